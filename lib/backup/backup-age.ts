import { countDaysBetween, toCalendarDate, type CalendarDate } from '@/lib/dates/calendar-date';

/** Counts the local calendar days since the ISO datetime `instant`. A future one counts as 0. */
export function countDaysSince(instant: string, today: CalendarDate): number {
  return Math.max(0, countDaysBetween(toCalendarDate(new Date(instant)), today));
}
