import type { TFunction } from 'i18next';

import { countDaysBetween, type CalendarDate } from '@/lib/dates/calendar-date';

import { getDisplayStatus, type Entry } from './entry';

/** Returns "Due tomorrow", "Due in 5 days" or "Overdue by 3 days". */
export function describeDueDate(dueDate: CalendarDate, today: CalendarDate, t: TFunction): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return t('entries.overdueBy', { count: -dayCount });
  }
  return dayCount === 0 ? t('entries.dueToday') : t('entries.dueIn', { count: dayCount });
}

export function describeStatus(entry: Entry, today: CalendarDate, t: TFunction): string {
  const status = getDisplayStatus(entry, today);
  return t(status === 'paid' ? `entries.settled.${entry.type}` : `entries.status.${status}`);
}
