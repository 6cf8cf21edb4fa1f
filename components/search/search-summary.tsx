import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import type { SearchView } from '@/lib/store/search-view';

import { SearchTotals } from './search-totals';

interface SearchSummaryProps {
  view: SearchView | undefined;
  hasPeriodError: boolean;
  onClearFilters: () => void;
}

/** The totals of a search, or the reason why there are none. */
export function SearchSummary({
  view,
  hasPeriodError,
  onClearFilters,
}: SearchSummaryProps): ReactElement {
  const { t } = useTranslation();
  if (hasPeriodError) {
    return (
      <Card>
        <EmptyState
          icon="calendar-outline"
          title={t('search.invalidPeriod')}
          message={t('search.invalidPeriodHint')}
        />
      </Card>
    );
  }
  if (view === undefined) {
    return <LoadingIndicator />;
  }
  if (view.totals.entryCount > 0) {
    return <SearchTotals view={view} />;
  }
  const { text, type, status } = view.filter;
  const hasFilters = text.trim() !== '' || type !== 'all' || status !== 'all';
  return (
    <Card>
      {hasFilters ? (
        <EmptyState
          icon="search-outline"
          title={t('search.noMatches')}
          message={t('search.noMatchesHint')}
        >
          <Button
            label={t('search.clearFilters')}
            variant="tinted"
            isCompact
            onPress={onClearFilters}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="sunny-outline"
          title={t('search.emptyPeriod')}
          message={t('search.emptyPeriodHint')}
        />
      )}
    </Card>
  );
}
