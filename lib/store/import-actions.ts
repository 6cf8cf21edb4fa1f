import type { Backup } from '@/lib/backup/backup';
import { listSeriesIds, planMerge, type MergePlan } from '@/lib/backup/plan-merge';
import type { Entry } from '@/lib/entries/entry';
import type { SqlConnection } from '@/lib/services';
import {
  deleteAllRecords,
  getBackupStatus,
  listAllEntryKeys,
  listAllSeries,
  saveBackupTimes,
} from '@/lib/storage/backup-repository';
import type { SqlReader } from '@/lib/storage/database';
import { saveEntries } from '@/lib/storage/entry-repository';
import { migrateDatabase } from '@/lib/storage/migrate';
import { insertSeries, reconcileSeries } from '@/lib/storage/series-repository';
import { findSettings, saveSettings } from '@/lib/storage/settings-repository';

import { finishEntryChange } from './entry-actions';
import { incrementRevision, type Runtime } from './runtime';

const BATCH_ENTRY_COUNT = 2000;

export interface ImportProgress {
  savedCount: number;
  totalCount: number;
}

type ProgressListener = (progress: ImportProgress) => void;

/** Writes `backup` in one transaction, and resolves to the number of entries that it added. */
export type ImportAction = (
  runtime: Runtime,
  backup: Backup,
  onProgress?: ProgressListener,
) => Promise<number>;

export interface ImportPreview {
  backup: Backup;
  storedCount: number;
  /** The number of entries that a merge adds. It skips the others. */
  newCount: number;
}

async function readMergePlan(sql: SqlReader, backup: Backup): Promise<MergePlan> {
  return planMerge(backup, await listAllEntryKeys(sql), await listAllSeries(sql));
}

export function previewImport({ database }: Runtime, backup: Backup): Promise<ImportPreview> {
  return database.read(async (sql) => ({
    backup,
    storedCount: (await getBackupStatus(sql)).entryCount,
    newCount: (await readMergePlan(sql, backup)).entries.length,
  }));
}

async function yieldToRenderer({ services }: Runtime): Promise<void> {
  // Timers stop in the background, where waiting for one would suspend the import.
  if (services.lifecycle.getStatus() === 'active') {
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

async function saveInBatches(
  runtime: Runtime,
  sql: SqlConnection,
  entries: readonly Entry[],
  onProgress?: ProgressListener,
): Promise<void> {
  for (let savedCount = 0; savedCount < entries.length; savedCount += BATCH_ENTRY_COUNT) {
    if (entries.length > BATCH_ENTRY_COUNT) {
      onProgress?.({ savedCount, totalCount: entries.length });
      await yieldToRenderer(runtime);
    }
    await saveEntries(sql, entries.slice(savedCount, savedCount + BATCH_ENTRY_COUNT));
  }
}

/** Keeps the stored entries and settings. Rejects with `EntryLimitError` past the entry limit. */
export const mergeBackup: ImportAction = async (runtime, backup, onProgress) => {
  const addedCount = await runtime.database.write(async (sql) => {
    const { series, entries } = await readMergePlan(sql, backup);
    if (entries.length > 0) {
      await insertSeries(sql, series);
      await saveInBatches(runtime, sql, entries, onProgress);
      await reconcileSeries(sql, listSeriesIds(entries));
      await finishEntryChange(sql, new Date().toISOString());
    }
    return entries.length;
  });
  incrementRevision(runtime);
  return addedCount;
};

/** Replaces everything except `lastUnlockAt`. The file then counts as the last backup. */
export const replaceWithBackup: ImportAction = async (runtime, backup, onProgress) => {
  const settings = await runtime.database.write(async (sql) => {
    const lastUnlockAt = (await findSettings(sql))?.lastUnlockAt ?? null;
    const restoredSettings = { ...backup.settings, lastUnlockAt };
    await deleteAllRecords(sql);
    await insertSeries(sql, backup.series);
    await saveInBatches(runtime, sql, backup.entries, onProgress);
    await saveSettings(sql, restoredSettings);
    await saveBackupTimes(sql, { lastBackupAt: backup.createdAt, backupOutdatedAt: null });
    return restoredSettings;
  });
  runtime.store.setState({ settings });
  incrementRevision(runtime);
  return backup.entries.length;
};

/** Renames the damaged database, which stays on the device, and restores into a new one. */
export const recoverFromBackup: ImportAction = async (runtime, backup, onProgress) => {
  const { database, store } = runtime;
  await database.quarantine();
  await database.runExclusive(migrateDatabase);
  const addedCount = await replaceWithBackup(runtime, backup, onProgress);
  store.setState({ databaseStatus: 'ready' });
  return addedCount;
};
