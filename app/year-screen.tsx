import { useCallback, useState, type ReactElement } from 'react';

import { PeriodControls } from '@/components/calendar/period-controls';
import { YearCalendar } from '@/components/calendar/year-calendar';
import { QueryErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Screen } from '@/components/ui/screen';
import { useQuery, type QueryLoader } from '@/hooks/use-query';
import { useRuntime, useToday } from '@/hooks/use-runtime';
import { getYearOf, MAX_YEAR, MIN_YEAR } from '@/lib/dates/calendar-date';
import type { CalendarMonth } from '@/lib/dates/calendar-month';
import { showMonth } from '@/lib/store/month-view';
import { loadYearView, type YearView } from '@/lib/store/year-view';

import type { TabScreenProps } from './routes';

export function YearScreen({ navigation }: TabScreenProps<'Year'>): ReactElement {
  const runtime = useRuntime();
  const today = useToday();
  // Null follows the current year.
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const year = selectedYear ?? getYearOf(today);
  const loadView = useCallback<QueryLoader<YearView>>(
    (sql) => loadYearView(sql, year, today),
    [year, today],
  );
  const { data: view, hasError, retry } = useQuery(loadView);

  const openMonth = useCallback(
    (month: CalendarMonth) => {
      showMonth(runtime, month);
      navigation.navigate('Month');
    },
    [runtime, navigation],
  );

  const calendar = view ? (
    <YearCalendar view={view} onMonthPress={openMonth} />
  ) : (
    <LoadingIndicator />
  );
  return (
    <Screen>
      <Header title={view && !hasError ? view.year : year}>
        <PeriodControls
          unit="year"
          onToday={() => setSelectedYear(null)}
          onShift={(offset) =>
            setSelectedYear(Math.min(Math.max(year + offset, MIN_YEAR), MAX_YEAR))
          }
        />
      </Header>
      {hasError ? <QueryErrorState onRetry={retry} /> : calendar}
    </Screen>
  );
}
