import { addCalendarDays, type CalendarDate, type DateRange } from '@/lib/dates/calendar-date';
import { getMonthRange, type CalendarMonth } from '@/lib/dates/calendar-month';
import type { Cents } from '@/lib/money/cents';

import { getOpenNetCents, type DaySummary } from './day-summary';

const MIN_HORIZON_DAYS = 30;

export interface RequiredBalance {
  requiredBalanceCents: Cents;
  /** The first date on which the running sum reaches its lowest value. */
  throughDate: CalendarDate;
}

/** Returns the period whose open entries count toward the balance, or null for a past month. */
export function getRequiredBalanceRange(
  month: CalendarMonth,
  today: CalendarDate,
): DateRange | null {
  const monthEnd = getMonthRange(month).to;
  if (monthEnd < today) {
    return null;
  }
  const minimumEnd = addCalendarDays(today, MIN_HORIZON_DAYS);
  return { from: today, to: monthEnd > minimumEnd ? monthEnd : minimumEnd };
}

/**
 * Returns the cash that keeps the running sum from going below zero, or null if it never does.
 * `days` is in date order and starts on or after `today`.
 */
export function computeRequiredBalance(
  overduePayableCents: Cents,
  days: readonly DaySummary[],
  today: CalendarDate,
): RequiredBalance | null {
  let runningCents = -overduePayableCents;
  let lowest = { cents: runningCents, date: today };
  for (const day of days) {
    runningCents += getOpenNetCents(day);
    if (runningCents < lowest.cents) {
      lowest = { cents: runningCents, date: day.date };
    }
  }
  return lowest.cents < 0
    ? { requiredBalanceCents: -lowest.cents, throughDate: lowest.date }
    : null;
}
