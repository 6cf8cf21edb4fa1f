import { queryRow, type SqlReader } from './database';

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
