import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell } from '@/components/calendar/day-cell';
import { MonthFooter } from '@/components/calendar/month-footer';
import { MonthGrid } from '@/components/calendar/month-grid';
import { MonthSummary } from '@/components/calendar/month-summary';
import { MonthTitle } from '@/components/calendar/month-title';
import { PeriodControls } from '@/components/calendar/period-controls';
import { EntryList } from '@/components/entries/entry-list';
import { RemindersOffBanner } from '@/components/reminders/reminders-off-banner';
import { QueryErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useQuery, type QueryLoader } from '@/hooks/use-query';
import { useAppState, useRuntime, useToday } from '@/hooks/use-runtime';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getMonthOf, shiftMonth } from '@/lib/dates/calendar-month';
import { loadMonthView, showMonth, type MonthView } from '@/lib/store/month-view';

import type { TabScreenProps } from './routes';

export function MonthScreen({ navigation }: TabScreenProps<'Month'>): ReactElement {
  const runtime = useRuntime();
  const today = useToday();
  const visibleMonth = useAppState((state) => state.visibleMonth);
  const firstWeekday = useAppState((state) => state.locale.firstWeekday);
  const loadView = useCallback<QueryLoader<MonthView>>(
    (sql) => loadMonthView(sql, visibleMonth, today, firstWeekday),
    [visibleMonth, today, firstWeekday],
  );
  const { data: view, hasError, retry } = useQuery(loadView);

  const shiftVisibleMonth = useCallback(
    (offset: number) =>
      showMonth(runtime, shiftMonth(runtime.store.getState().visibleMonth, offset)),
    [runtime],
  );
  const openDay = useCallback(
    (date: CalendarDate) => navigation.navigate('Day', { date }),
    [navigation],
  );

  // The list depends on `view` alone, so the old month stays untouched until the new one is ready.
  const list = useMemo(
    () =>
      view && (
        <EntryList
          data={view.entries}
          ListHeaderComponent={
            <>
              <View style={styles.grid}>
                <MonthGrid
                  month={view.month}
                  markings={Object.fromEntries(
                    view.days.map((summary) => [summary.date, { summary }]),
                  )}
                  cellComponent={DayCell}
                  onDayPress={openDay}
                  onSwipe={shiftVisibleMonth}
                />
              </View>
              <MonthSummary view={view} />
            </>
          }
          ListFooterComponent={<MonthFooter view={view} />}
        />
      ),
    [view, openDay, shiftVisibleMonth],
  );

  return (
    <Screen>
      <Header title={<MonthTitle month={view && !hasError ? view.month : visibleMonth} />}>
        <PeriodControls
          unit="month"
          onToday={() => showMonth(runtime, getMonthOf(today))}
          onShift={shiftVisibleMonth}
        />
      </Header>
      <RemindersOffBanner />
      {hasError ? <QueryErrorState onRetry={retry} /> : list}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: '2%' },
});
