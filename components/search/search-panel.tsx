import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryList } from '@/components/entries/entry-list';
import { ExportButtons } from '@/components/reports/export-buttons';
import { QueryErrorState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useSearchForm, type InitialSearch } from '@/hooks/use-search-form';
import { useSearchResults } from '@/hooks/use-search-results';
import type { Entry } from '@/lib/entries/entry';

import { EntryFilters } from './entry-filters';
import { PeriodFields } from './period-fields';
import { SearchBar } from './search-bar';
import { SearchSummary } from './search-summary';

const NO_ENTRIES: Entry[] = [];

/** The filters and their results. `initialSearch` is read on mount only. */
export function SearchPanel({ initialSearch }: { initialSearch?: InitialSearch }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useSearchForm(initialSearch);
  const { view, hasError, retry, loadMoreRows } = useSearchResults(form.filter);
  const hasPeriodError = Object.values(form.periodErrors).some(Boolean);
  const hasResults = view !== undefined && view.entries.length > 0 && !hasError && !hasPeriodError;

  // An element, not a component: the list would remount a new component and blur its inputs.
  const listHeader = (
    <View style={styles.header}>
      <PeriodFields form={form} />
      <EntryFilters control={form.control} />
      <View style={styles.summary}>
        {hasError ? (
          <QueryErrorState onRetry={retry} isInline />
        ) : (
          <SearchSummary
            view={view}
            hasPeriodError={hasPeriodError}
            onClearFilters={form.clearFilters}
          />
        )}
      </View>
      <ExportButtons filter={hasResults ? form.filter : null} />
      {hasResults && (
        <SectionHeader
          title={t('entries.count', formatter.buildCountOptions(view.totals.entryCount))}
        />
      )}
    </View>
  );

  return (
    <>
      <SearchBar form={form} />
      <EntryList
        testID="search-results"
        data={hasResults ? view.entries : NO_ENTRIES}
        ListHeaderComponent={listHeader}
        onEndReached={loadMoreRows}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  summary: { paddingTop: SPACING.xs },
});
