import { useCallback, useRef, useState } from 'react';

interface ExclusiveAction {
  isBusy: boolean;
  /** Does nothing while an earlier action is running, so a double tap acts once. */
  runExclusive: (action: () => Promise<void>) => Promise<void>;
}

export function useExclusiveAction(): ExclusiveAction {
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  const runExclusive = useCallback(async (action: () => Promise<void>) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }, []);

  return { isBusy, runExclusive };
}
