import { openDatabase } from '@/lib/store/open-database';
import { startReminderSync } from '@/lib/store/reminder-sync';
import { createRuntime } from '@/lib/store/runtime';
import type { FakeServices } from '@/test/fakes/create-fake-services';

import { waitForSync } from './reminders';
import { createTestRuntime, type TestOptions, type TestRuntime } from './test-runtime';

export interface SyncRuntime extends TestRuntime {
  stopSync: () => void;
}

/** Starts the reminder sync on a new runtime, as a cold start does. */
export async function launchSync(services: FakeServices): Promise<SyncRuntime> {
  const runtime = { ...createRuntime(services), services };
  await openDatabase(runtime);
  const stopSync = startReminderSync(runtime);
  await waitForSync();
  return { ...runtime, stopSync };
}

export async function createSyncRuntime(options: TestOptions): Promise<SyncRuntime> {
  return launchSync((await createTestRuntime(options)).services);
}

/** Closes the app and starts it again at the local datetime `now`. */
export function relaunchSync(runtime: SyncRuntime, now: string): Promise<SyncRuntime> {
  runtime.stopSync();
  jest.setSystemTime(new Date(now));
  return launchSync(runtime.services);
}

/** Runs the sync as a return to the foreground does. */
export async function triggerSync({ services }: TestRuntime) {
  services.lifecycle.setStatus('active');
  await waitForSync();
}
