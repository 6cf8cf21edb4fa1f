import type { ReactElement } from 'react';

import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useAppState } from '@/hooks/use-runtime';

// A separate module, so that Reanimated loads with the first toast and not at start-up.
import { ToastBar } from './toast-bar';

/** Draws the current toast on the focused screen. Under the Lock gate it waits for the unlock. */
export function ToastOutlet(): ReactElement | null {
  const isFocused = useIsScreenFocused();
  const toast = useAppState((state) =>
    isFocused && state.lockStatus === 'unlocked' ? state.toast : null,
  );
  return toast && <ToastBar toast={toast} />;
}
