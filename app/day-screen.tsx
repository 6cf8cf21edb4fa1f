import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DaySummaryCard } from '@/components/entries/day-summary-card';
import { SwipeableEntryRow } from '@/components/entries/swipeable-entry-row';
import { Button } from '@/components/ui/button';
import { EmptyScreenBody, EmptyState, QueryErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { RecycledList } from '@/components/ui/recycled-list';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuery, type QueryLoader } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-runtime';
import { getYearOf } from '@/lib/dates/calendar-date';
import { ENTRY_STATUSES, type Entry, type EntryStatus } from '@/lib/entries/entry';
import { loadDayView, type DayView } from '@/lib/store/day-view';

import type { StackScreenProps } from './routes';

/** A status stands for the heading of its section. */
type ListItem = Entry | EntryStatus;

function buildListItems(entries: readonly Entry[]): ListItem[] {
  return ENTRY_STATUSES.flatMap((status) => {
    const sectionEntries = entries.filter((entry) => entry.status === status);
    return sectionEntries.length > 0 ? [status, ...sectionEntries] : [];
  });
}

export function DayScreen({ navigation, route }: StackScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const formatter = useFormatter();
  const today = useToday();
  const loadView = useCallback<QueryLoader<DayView>>(
    (sql) => loadDayView(sql, date, today),
    [date, today],
  );
  const { data: view, hasError, retry } = useQuery(loadView);
  const addEntry = (): void => navigation.navigate('EntryForm', { dueDate: date });

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    if (typeof item !== 'string') {
      return <SwipeableEntryRow entry={item} />;
    }
    return (
      <View style={styles.section}>
        <SectionHeader title={t(`entries.day.section.${item}`)} />
      </View>
    );
  }

  return (
    <Screen>
      <Header
        title={formatter.formatDateTitle(
          date,
          getYearOf(date) === getYearOf(today) ? 'weekdayMonthDay' : 'monthDayYear',
        )}
        onBack={closeScreen}
      >
        <IconButton icon="add" label={t('entries.add')} onPress={addEntry} />
      </Header>
      {hasError && <QueryErrorState onRetry={retry} />}
      {!hasError && !view && <LoadingIndicator />}
      {!hasError && view && view.entries.length > 0 && (
        <RecycledList
          data={buildListItems(view.entries)}
          renderItem={renderItem}
          keyExtractor={(item) => (typeof item === 'string' ? item : `${item.status}-${item.id}`)}
          getItemType={(item) => (typeof item === 'string' ? 'heading' : item.status)}
          ListHeaderComponent={<DaySummaryCard date={date} totals={view.totals} />}
        />
      )}
      {!hasError && view?.entries.length === 0 && (
        <EmptyScreenBody>
          <EmptyState
            icon="sunny-outline"
            title={t('entries.day.empty')}
            message={t('entries.day.emptyHint')}
          >
            <Button
              label={t('entries.day.addFirst')}
              variant="tinted"
              isCompact
              onPress={addEntry}
            />
          </EmptyState>
        </EmptyScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SCREEN_MARGIN },
});
