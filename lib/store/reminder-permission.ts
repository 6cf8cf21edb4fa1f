import { readPermissionState, recordPermissionRequest } from '@/lib/storage/reminder-repository';

import { isContentVisible } from './lock-controller';
import type { Runtime } from './runtime';

type DeliveryStatus = 'enabled' | 'disabled' | 'not-requested';

async function resolvePermission(runtime: Runtime): Promise<DeliveryStatus> {
  const { services, database, store } = runtime;
  let permission = await services.notifier.permission();
  if (permission === 'requestable') {
    // Android still reports `requestable` after one refusal, so the request is recorded.
    const { hasRequested, hasOpenEntry } = await database.read(readPermissionState);
    if (hasRequested) {
      return 'disabled';
    }
    if (!hasOpenEntry || !isContentVisible(store.getState())) {
      return 'not-requested';
    }
    permission = await services.notifier.requestPermission();
    await database.write(recordPermissionRequest);
  }
  return permission === 'granted' ? 'enabled' : 'disabled';
}

/** Requests permission once, when there is an open entry and the app is unlocked. */
export async function resolveDeliveryStatus(runtime: Runtime): Promise<DeliveryStatus> {
  const status = await resolvePermission(runtime);
  const { soundOn } = runtime.store.getState().settings;
  return status === 'enabled' && (await runtime.services.notifier.isChannelBlocked(soundOn))
    ? 'disabled'
    : status;
}
