import type { Settings } from '@/lib/settings/settings';
import { findSettings, saveSettings } from '@/lib/storage/settings-repository';

import type { Runtime } from './runtime';

export async function updateSettings(
  { database, store }: Runtime,
  changes: Partial<Settings>,
): Promise<void> {
  await database.write(async (sql) => {
    // The store may not hold an update that is queued before this one yet.
    const current = (await findSettings(sql)) ?? store.getState().settings;
    await saveSettings(sql, { ...current, ...changes });
  });
  store.setState((state) => ({ settings: { ...state.settings, ...changes } }));
}
