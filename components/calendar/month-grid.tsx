import { createContext, memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useHorizontalSwipe } from '@/hooks/use-horizontal-swipe';
import { useMonthAnnouncement } from '@/hooks/use-month-announcement';
import { useRequiredContext } from '@/hooks/use-required-context';
import { useAppState } from '@/hooks/use-runtime';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import {
  getFirstDateOf,
  getMonthOf,
  listWeekdays,
  type CalendarMonth,
} from '@/lib/dates/calendar-month';
import { formatWeekday } from '@/lib/dates/date-format';
import type { DaySummary } from '@/lib/forecast/day-summary';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library compares a marking deeply, and re-renders only the days whose marking changed. */
interface DayMarking {
  summary?: DaySummary;
  selected?: boolean;
}

export interface GridCellProps extends DayMarking {
  date: CalendarDate;
  isOutsideMonth: boolean;
  onPress: (date: CalendarDate) => void;
}

interface GridConfig {
  month: CalendarMonth;
  cellComponent: ComponentType<GridCellProps>;
  /** Must be stable, or every cell re-renders. */
  onDayPress: (date: CalendarDate) => void;
}

const GridContext = createContext<GridConfig | null>(null);

const GridDay: CalendarProps['dayComponent'] = ({ date, marking }) => {
  const { month, cellComponent: Cell, onDayPress } = useRequiredContext(GridContext, 'MonthGrid');
  // The library's `timestamp` is UTC midnight, so only `dateString` is used.
  const dateString = date?.dateString ?? '';
  return (
    <Cell
      {...marking}
      date={dateString}
      isOutsideMonth={getMonthOf(dateString) !== month}
      onPress={onDayPress}
    />
  );
};

const WeekdayHeader = memo(function WeekdayHeader(): ReactElement {
  const { firstWeekday, language } = useAppState((state) => state.locale);
  return (
    <View style={styles.weekdays} aria-hidden>
      {listWeekdays(firstWeekday).map((weekday) => (
        <AppText
          key={weekday}
          variant="overline"
          color="textSecondary"
          maxScale={1.15}
          style={styles.weekday}
        >
          {formatWeekday(weekday, 3, language)}
        </AppText>
      ))}
    </View>
  );
});

function EmptyHeader(): null {
  return null;
}

interface MonthGridProps extends GridConfig {
  markings: Record<CalendarDate, DayMarking>;
  /** Receives 1 for a swipe toward the next month and -1 toward the previous one. */
  onSwipe: (monthOffset: number) => void;
}

/** The 6×7 grid that the Month screen and the date picker share. */
export const MonthGrid = memo(function MonthGrid({
  month,
  cellComponent,
  onDayPress,
  markings,
  onSwipe,
}: MonthGridProps): ReactElement {
  const firstWeekday = useAppState((state) => state.locale.firstWeekday);
  const config = useMemo(
    () => ({ month, cellComponent, onDayPress }),
    [month, cellComponent, onDayPress],
  );
  useMonthAnnouncement(month);
  const swipeHandlers = useHorizontalSwipe(onSwipe);

  return (
    <View testID="month-grid" {...swipeHandlers}>
      <WeekdayHeader />
      <GridContext value={config}>
        <Calendar
          initialDate={getFirstDateOf(month)}
          firstDay={firstWeekday}
          showSixWeeks
          markedDates={markings}
          dayComponent={GridDay}
          customHeader={EmptyHeader}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </GridContext>
    </View>
  );
});

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1, textAlign: 'center' },
});
