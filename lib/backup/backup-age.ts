import type { TFunction } from 'i18next';

import { countDaysBetween, toCalendarDate, type CalendarDate } from '@/lib/dates/calendar-date';

const BACKUP_REMINDER_DAY_COUNT = 30;

/** Counts the local calendar days since the ISO datetime `instant`. A future one counts as 0. */
function countDaysSince(instant: string, today: CalendarDate): number {
  return Math.max(0, countDaysBetween(toCalendarDate(new Date(instant)), today));
}

/** Returns "Never", "Today", "Yesterday" or "9 days ago". */
export function formatBackupAge(
  lastBackupAt: string | null,
  today: CalendarDate,
  t: TFunction,
): string {
  if (lastBackupAt === null) {
    return t('backup.age.never');
  }
  const dayCount = countDaysSince(lastBackupAt, today);
  return dayCount === 0 ? t('backup.age.today') : t('backup.age.daysAgo', { count: dayCount });
}

export function isBackupOverdue(backupOutdatedAt: string | null, today: CalendarDate): boolean {
  return (
    backupOutdatedAt !== null &&
    countDaysSince(backupOutdatedAt, today) >= BACKUP_REMINDER_DAY_COUNT
  );
}
