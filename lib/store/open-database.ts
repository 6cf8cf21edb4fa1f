import { migrateDatabase, NewerSchemaError } from '@/lib/storage/migrate';
import { findSettings, saveSettings } from '@/lib/storage/settings-repository';

import type { Runtime } from './runtime';

/** Reports its outcome through `databaseStatus`. A file that fails to open is left untouched. */
export async function openDatabase({ database, store }: Runtime): Promise<void> {
  try {
    await database.runExclusive(migrateDatabase);
    let settings = await database.read(findSettings);
    if (settings === undefined) {
      const defaultSettings = store.getState().settings;
      await database.write((sql) => saveSettings(sql, defaultSettings));
      settings = defaultSettings;
    }
    store.setState({ databaseStatus: 'ready', settings });
  } catch (error) {
    store.setState({
      databaseStatus: error instanceof NewerSchemaError ? 'newer-schema' : 'damaged',
    });
  }
}

/** Renames the damaged database, which stays on the device, and opens an empty one. */
export async function openEmptyDatabase(runtime: Runtime): Promise<void> {
  // After a failed rename, the damaged file is opened and reported again.
  await runtime.database.quarantine().catch(() => undefined);
  await openDatabase(runtime);
}
