import { act } from '@testing-library/react-native';

import type { LifecycleStatus } from '@/lib/services';
import type { FakeServices } from '@/test/fakes/create-fake-services';

import { waitForIdle } from './render-app';

export async function setLifecycleStatus({ lifecycle }: FakeServices, status: LifecycleStatus) {
  await act(async () => lifecycle.setStatus(status));
}

/** Moves the clock without running timers, which stop in the background. */
export async function leaveApp(services: FakeServices, durationMs: number) {
  await setLifecycleStatus(services, 'background');
  jest.setSystemTime(Date.now() + durationMs);
}

export async function returnToApp(services: FakeServices) {
  await setLifecycleStatus(services, 'active');
  await waitForIdle();
}

export async function returnAfter(services: FakeServices, durationMs: number) {
  await leaveApp(services, durationMs);
  await returnToApp(services);
}
