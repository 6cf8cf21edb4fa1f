import type { Settings } from '@/lib/settings/settings';
import { findSettings, saveSettings } from '@/lib/storage/settings-repository';

import { reportSaveFailure } from './failure-feedback';
import type { Runtime } from './runtime';

/** The fields to change. A function computes them from the result of all earlier updates. */
type SettingsUpdate = Partial<Settings> | ((current: Settings) => Partial<Settings>);

export async function updateSettings(
  { database, store }: Runtime,
  update: SettingsUpdate,
): Promise<void> {
  const savedChanges = await database.write(async (sql) => {
    // The store may not hold an update that is queued before this one yet.
    const current = (await findSettings(sql)) ?? store.getState().settings;
    const changes = typeof update === 'function' ? update(current) : update;
    await saveSettings(sql, { ...current, ...changes });
    return changes;
  });
  store.setState((state) => ({ settings: { ...state.settings, ...savedChanges } }));
}

/** Starts `updateSettings` and reports a failure in a toast. */
export function requestSettingsUpdate(runtime: Runtime, update: SettingsUpdate): void {
  updateSettings(runtime, update).catch((error: unknown) => reportSaveFailure(runtime, error));
}
