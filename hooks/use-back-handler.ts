import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useRuntime } from './use-runtime';

/** Consumes Android Back while mounted. The component that mounted last receives it. */
export function useBackHandler(onBack: () => void): void {
  const { store } = useRuntime();
  const handleBack = useEffectEvent(() => {
    // A sheet that mounts under the Lock gate receives Back before the gate does.
    if (store.getState().lockStatus === 'unlocked') {
      onBack();
    }
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
