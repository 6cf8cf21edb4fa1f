import type { EntryKeys } from '@/lib/backup/plan-merge';
import type { Entry } from '@/lib/entries/entry';
import type { Series } from '@/lib/entries/series';
import type { SqlConnection } from '@/lib/services';

import { queryRow, type SqlReader } from './database';
import { ENTRY_COLUMNS } from './entry-repository';
import { SERIES_COLUMNS } from './series-repository';

export interface BackupStatus {
  entryCount: number;
  lastBackupAt: string | null;
  /** The time of the oldest change to entries that no backup holds. */
  backupOutdatedAt: string | null;
}

export function getBackupStatus(sql: SqlReader): Promise<BackupStatus> {
  return queryRow(
    sql,
    `SELECT entry_count AS entryCount, last_backup_at AS lastBackupAt,
       backup_outdated_at AS backupOutdatedAt
     FROM app_state`,
  );
}

export function saveBackupTimes(
  sql: SqlConnection,
  { lastBackupAt, backupOutdatedAt }: Omit<BackupStatus, 'entryCount'>,
): Promise<void> {
  return sql.runStatement('UPDATE app_state SET last_backup_at = ?, backup_outdated_at = ?', [
    lastBackupAt,
    backupOutdatedAt,
  ]);
}

/** Lists in insertion order, which needs no sort. */
export function listAllEntries(sql: SqlReader): Promise<Entry[]> {
  return sql.queryRows(`SELECT ${ENTRY_COLUMNS} FROM entries ORDER BY rowid`);
}

export function listAllEntryKeys(sql: SqlReader): Promise<EntryKeys[]> {
  return sql.queryRows(
    'SELECT id, series_id AS seriesId, series_index AS seriesIndex FROM entries',
  );
}

export function listAllSeries(sql: SqlReader): Promise<Series[]> {
  return sql.queryRows(`SELECT ${SERIES_COLUMNS} FROM series ORDER BY rowid`);
}

/** Cascades to reminder links and dismissed renewals. */
export function deleteAllRecords(sql: SqlConnection): Promise<void> {
  return sql.executeScript('DELETE FROM entries; DELETE FROM series;');
}
