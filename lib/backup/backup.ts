import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { Entry } from '@/lib/entries/entry';
import type { Series } from '@/lib/entries/series';
import type { Settings } from '@/lib/settings/settings';

export const BACKUP_FORMAT = 'fincal-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 100;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1024 * 1024;

export interface Backup {
  /** An ISO datetime. */
  createdAt: string;
  settings: Settings;
  series: Series[];
  entries: Entry[];
}

/** Writes no indentation, which keeps the largest database under `MAX_BACKUP_SIZE_BYTES`. */
export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

/** Returns the local date of `createdAt`, which the file name and the import preview share. */
export function getBackupDate({ createdAt }: Backup): string {
  return toCalendarDate(new Date(createdAt));
}

export function getBackupFileName(backup: Backup): string {
  return `duedot-backup-${getBackupDate(backup)}.json`;
}
