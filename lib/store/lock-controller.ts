import { hasLockTimedOut } from '@/lib/lock/lock-timeout';
import type { LifecycleStatus, Unsubscribe } from '@/lib/services';

import { showToast } from './feedback';
import type { AppState, Runtime } from './runtime';
import { updateSettings } from './settings-actions';

type AuthenticationResult = 'success' | 'failure' | 'no-device-lock';

/**
 * True while the user can see the app's screens. `lockStatus` alone is not enough: it stays
 * `unlocked` in the background, until the return to the foreground shows how long that lasted.
 */
export function isContentVisible({ lockStatus, isAppActive }: AppState): boolean {
  return lockStatus === 'unlocked' && isAppActive;
}

export function retryUnlock({ store }: Runtime): void {
  store.setState({ lockStatus: 'prompt-due' });
}

async function authenticateUser({ services, i18n }: Runtime): Promise<AuthenticationResult> {
  try {
    if (!(await services.authenticator.hasDeviceLock())) {
      return 'no-device-lock';
    }
    const isSuccess = await services.authenticator.authenticate(i18n.t('lock.prompt'));
    return isSuccess ? 'success' : 'failure';
  } catch {
    return 'failure';
  }
}

function applyResult(runtime: Runtime, result: AuthenticationResult): void {
  const { store, i18n } = runtime;
  store.setState({ lockStatus: result === 'failure' ? 'refused' : 'unlocked' });
  if (result === 'no-device-lock') {
    showToast(runtime, {
      message: i18n.t('lock.noDeviceLock'),
      action: { label: i18n.t('common.ok'), onPress: () => undefined },
    });
  }
  if (result === 'success' && store.getState().databaseStatus === 'ready') {
    // Nothing depends on lastUnlockAt, so a failed write is ignored.
    updateSettings(runtime, { lastUnlockAt: new Date().toISOString() }).catch(() => undefined);
  }
}

/** Prompts at the start, on Retry, and on a return from the background after the timeout. */
export function startLockController(runtime: Runtime): Unsubscribe {
  const { store, services } = runtime;
  let backgroundedAtMs: number | null = null;
  let latestPromptId = 0;

  async function promptIfDue({ lockStatus, isAppActive }: AppState): Promise<void> {
    if (lockStatus !== 'prompt-due' || !isAppActive) {
      return;
    }
    const promptId = ++latestPromptId;
    store.setState({ lockStatus: 'prompting' });
    const result = await authenticateUser(runtime);
    if (promptId === latestPromptId) {
      applyResult(runtime, result);
      // If the prompt ended in the background, the timeout counts from now.
      handleLifecycleStatus(services.lifecycle.getStatus());
    }
  }

  function handleLifecycleStatus(status: LifecycleStatus): void {
    const { lockStatus } = store.getState();
    if (status !== 'active') {
      // Android's PIN screen is another activity, so the prompt itself can report `background`.
      if (status === 'background' && lockStatus !== 'prompting') {
        backgroundedAtMs ??= Date.now();
      }
      store.setState({ isAppActive: false });
      return;
    }
    const hasTimedOut = backgroundedAtMs !== null && hasLockTimedOut(backgroundedAtMs, Date.now());
    backgroundedAtMs = null;
    store.setState({ isAppActive: true, lockStatus: hasTimedOut ? 'prompt-due' : lockStatus });
  }

  const unsubscribeFromStore = store.subscribe(() => void promptIfDue(store.getState()));
  const unsubscribeFromLifecycle = services.lifecycle.subscribe(handleLifecycleStatus);
  handleLifecycleStatus(services.lifecycle.getStatus());

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
