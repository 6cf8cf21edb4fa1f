import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '@/lib/services';

/** These effects are cosmetic. They reject without a vibrator or an Android activity. */
function ignoreRejection(effect: Promise<void>): void {
  effect.catch(() => undefined);
}

export const systemUi: SystemUi = {
  applyTheme(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    ignoreRejection(setBackgroundColorAsync(backgroundColor));
  },
  hideSplashScreen: () => hide(),
  playLightHaptic: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
};
