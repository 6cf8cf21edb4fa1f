import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/lib/services';

import type { AppState, Runtime } from './runtime';

/** Lets the visible screen's query and render go before the background work. */
export const BACKGROUND_TASK_DELAY_MS = 250;

interface BackgroundTask {
  /** Selects the state that the task follows, besides the data revision. */
  selectInputs(state: AppState): unknown[];
  /** Must not reject. Runs never overlap. */
  run(): Promise<void>;
}

/** Runs `task` at the start, on foreground, and after each change to the data or its inputs. */
export function startBackgroundTask(
  { store, services }: Runtime,
  task: BackgroundTask,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let lastRun = Promise.resolve();

  function cancelRun(): void {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
    }
  }

  function runNow(): void {
    cancelRun();
    lastRun = lastRun.then(() => task.run());
  }

  function scheduleRun(): void {
    if (services.lifecycle.getStatus() === 'active') {
      timer ??= setTimeout(runNow, BACKGROUND_TASK_DELAY_MS);
    } else {
      runNow();
    }
  }

  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (
      state.revision !== previous.revision ||
      !shallow(task.selectInputs(state), task.selectInputs(previous))
    ) {
      scheduleRun();
    }
  });
  const unsubscribeFromLifecycle = services.lifecycle.subscribe((status) => {
    // Timers stop in the background, so a scheduled run starts at once when the app leaves.
    if (status === 'active' || timer !== null) {
      scheduleRun();
    }
  });
  scheduleRun();

  return () => {
    cancelRun();
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
