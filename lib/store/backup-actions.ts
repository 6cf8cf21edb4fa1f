import { getBackupFileName, serializeBackup, type Backup } from '@/lib/backup/backup';
import { listAllEntries, listAllSeries, saveBackupTimes } from '@/lib/storage/backup-repository';
import { findSettings } from '@/lib/storage/settings-repository';

import { incrementRevision, type Runtime } from './runtime';

/** Identifies the data that a backup file holds. */
export interface BackupVersion {
  createdAt: string;
  revision: number;
}

export interface BackupFile {
  fileName: string;
  text: string;
  version: BackupVersion;
}

export async function buildBackupFile({ database, store }: Runtime): Promise<BackupFile> {
  const { revision, settings } = store.getState();
  const createdAt = new Date().toISOString();
  const backup = await database.read(async (sql): Promise<Backup> => ({
    createdAt,
    settings: (await findSettings(sql)) ?? settings,
    series: await listAllSeries(sql),
    entries: await listAllEntries(sql),
  }));
  return {
    fileName: getBackupFileName(backup),
    text: serializeBackup(backup),
    version: { createdAt, revision },
  };
}

/** Call this once the user has the file. Changes made since it was built still need a backup. */
export async function recordBackup(
  runtime: Runtime,
  { createdAt, revision }: BackupVersion,
): Promise<void> {
  await runtime.database.write((sql) =>
    saveBackupTimes(sql, {
      lastBackupAt: createdAt,
      backupOutdatedAt: runtime.store.getState().revision === revision ? null : createdAt,
    }),
  );
  incrementRevision(runtime);
}
