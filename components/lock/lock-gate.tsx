import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PressGuardContext } from '@/components/ui/touchable';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { isContentVisible, retryUnlock, startLockController } from '@/lib/store/lock-controller';

import { LockScreen } from './lock-screen';

/** An interrupted Android prompt may never report a result, so Retry appears after this long. */
const PROMPT_TIMEOUT_MS = 5000;

function UnlockRequest({ isRefused }: { isRefused: boolean }): ReactElement {
  const runtime = useRuntime();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useBackHandler(() => undefined);
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (isRefused || hasTimedOut) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), PROMPT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRefused, hasTimedOut]);

  function retryPrompt(): void {
    setHasTimedOut(false);
    retryUnlock(runtime);
  }

  return <LockScreen onRetry={isRefused || hasTimedOut ? retryPrompt : undefined} />;
}

/**
 * Hides `children` while the app is locked or not active. They stay mounted, so that they load
 * during the prompt and keep their navigation state and form input.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const isLocked = useAppState((state) => state.lockStatus !== 'unlocked');
  const isRefused = useAppState((state) => state.lockStatus === 'refused');
  const isVisible = useAppState(isContentVisible);
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  const isPressAllowed = useCallback(
    () => runtime.store.getState().lockStatus === 'unlocked',
    [runtime],
  );

  useEffect(() => startLockController(runtime), [runtime]);

  return (
    <>
      <View
        testID="gated-content"
        collapsable={false}
        aria-hidden={!isVisible}
        style={[styles.content, !isVisible && styles.hidden]}
      >
        {/* Before the first unlock there is no state to keep, so a refusal unloads the entries. */}
        {(wasUnlocked || !isRefused) && (
          <PressGuardContext value={isPressAllowed}>{children}</PressGuardContext>
        )}
      </View>
      {isLocked && <UnlockRequest isRefused={isRefused} />}
      {!isLocked && !isVisible && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard the layout, and with it the scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
