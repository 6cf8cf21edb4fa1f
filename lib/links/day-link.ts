import { isCalendarDate, type CalendarDate } from '@/lib/dates/calendar-date';

const DAY_LINK_PREFIX = 'duedot://day/';

export function buildDayLink(date: CalendarDate): string {
  return DAY_LINK_PREFIX + date;
}

/** Returns null for a malformed link. Any app can send one. */
export function parseDayLink(url: string): CalendarDate | null {
  const date = url.slice(DAY_LINK_PREFIX.length);
  return url.startsWith(DAY_LINK_PREFIX) && isCalendarDate(date) ? date : null;
}
