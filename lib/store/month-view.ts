import { ALL_DATES, type CalendarDate } from '@/lib/dates/calendar-date';
import {
  getGridRange,
  getMonthOf,
  getMonthRange,
  isCalendarMonth,
  type CalendarMonth,
  type Weekday,
} from '@/lib/dates/calendar-month';
import type { Entry } from '@/lib/entries/entry';
import { buildRangeFilter, type EntryFilter } from '@/lib/entries/entry-filter';
import type { DaySummary } from '@/lib/forecast/day-summary';
import { computePeriodTotals, type PeriodTotals } from '@/lib/forecast/period-totals';
import {
  computeRequiredBalance,
  getRequiredBalanceRange,
  type RequiredBalance,
} from '@/lib/forecast/required-balance';
import type { SqlReader } from '@/lib/storage/database';
import { listEntries } from '@/lib/storage/entry-repository';
import { getOverview, listDaySummaries, type Overview } from '@/lib/storage/summary-repository';

import type { Runtime } from './runtime';

const MAX_UPCOMING_ENTRY_COUNT = 10;

export interface MonthView {
  month: CalendarMonth;
  /** Covers the whole grid, including days of the adjacent months. */
  days: DaySummary[];
  totals: PeriodTotals;
  requiredBalance: RequiredBalance | null;
  isCurrentMonth: boolean;
  /** The upcoming entries under the current month; that month's entries under any other. */
  entries: Entry[];
  hasMoreEntries: boolean;
  overview: Overview;
}

/** Ignores a month outside the supported years. */
export function showMonth({ store }: Runtime, month: CalendarMonth): void {
  if (isCalendarMonth(month)) {
    store.setState({ visibleMonth: month });
  }
}

export async function loadMonthView(
  sql: SqlReader,
  month: CalendarMonth,
  today: CalendarDate,
  firstWeekday: Weekday,
): Promise<MonthView> {
  const openFilter: EntryFilter = { ...buildRangeFilter(ALL_DATES, today), status: 'open' };
  const isCurrentMonth = month === getMonthOf(today);
  const balanceRange = getRequiredBalanceRange(month, today);

  const overview = await getOverview(sql, today, MAX_UPCOMING_ENTRY_COUNT + 1);
  const days = await listDaySummaries(
    sql,
    buildRangeFilter(getGridRange(month, firstWeekday), today),
  );
  const entries = isCurrentMonth
    ? await listEntries(sql, openFilter, MAX_UPCOMING_ENTRY_COUNT)
    : await listEntries(sql, buildRangeFilter(getMonthRange(month), today));
  const balanceDays =
    balanceRange && (await listDaySummaries(sql, { ...openFilter, ...balanceRange }));

  return {
    month,
    days,
    totals: computePeriodTotals(days.filter((day) => getMonthOf(day.date) === month)),
    requiredBalance:
      balanceDays && computeRequiredBalance(overview.overduePayableCents, balanceDays, today),
    isCurrentMonth,
    entries,
    hasMoreEntries:
      isCurrentMonth && overview.overdueCount + overview.cappedUpcomingCount > entries.length,
    overview,
  };
}
