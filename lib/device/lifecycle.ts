import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleStatus } from '@/lib/services';

/** iOS can report `unknown` during launch, before the app becomes active. */
function toLifecycleStatus(status: AppStateStatus): LifecycleStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: Lifecycle = {
  getStatus: () => toLifecycleStatus(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toLifecycleStatus(status)),
    );
    return () => subscription.remove();
  },
};
