import { useCallback, type ReactElement } from 'react';

import { MonthList } from '@/components/calendar/month-list';
import { MonthTitle } from '@/components/calendar/month-title';
import { PeriodControls } from '@/components/calendar/period-controls';
import { RemindersOffBanner } from '@/components/reminders/reminders-off-banner';
import { QueryErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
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

  const goToToday = useCallback(() => showMonth(runtime, getMonthOf(today)), [runtime, today]);

  return (
    <Screen>
      <Header title={<MonthTitle month={view && !hasError ? view.month : visibleMonth} />}>
        <PeriodControls unit="month" onToday={goToToday} onShift={shiftVisibleMonth} />
      </Header>
      <RemindersOffBanner />
      {hasError && <QueryErrorState onRetry={retry} />}
      {!hasError && !view && <LoadingIndicator />}
      {!hasError && view && (
        <MonthList view={view} onDayPress={openDay} onSwipe={shiftVisibleMonth} />
      )}
    </Screen>
  );
}
