import { addCalendarMonths, type CalendarDate, type DateRange } from './calendar-date';

export const MAX_PERIOD_YEARS = 10;

/** Returns the latest To date that a search starting on `from` may have. */
export function getMaxPeriodEnd(from: CalendarDate): CalendarDate {
  return addCalendarMonths(from, MAX_PERIOD_YEARS * 12);
}

/** Keeps the start of `period` and shortens it to the longest period that a search allows. */
export function limitPeriod({ from, to }: DateRange): DateRange {
  const maxPeriodEnd = getMaxPeriodEnd(from);
  return { from, to: to < maxPeriodEnd ? to : maxPeriodEnd };
}
