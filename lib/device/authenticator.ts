import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { TRANSLATIONS } from '@/lib/i18n/create-i18n';
import type { Authenticator } from '@/lib/services';

import { getDeviceLocale } from './device-locale';

export const authenticator: Authenticator = {
  // `isEnrolledAsync` covers biometrics only, and would leave a PIN-only phone unprotected.
  hasDeviceLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate(promptMessage) {
    if (Platform.OS === 'android') {
      // An interrupted prompt stays active in the library and makes every later call fail.
      await cancelAuthenticate();
    }
    // The library's default label is English in every language.
    const cancelLabel = TRANSLATIONS[getDeviceLocale().language].common.cancel;
    const { success } = await authenticateAsync({ promptMessage, cancelLabel });
    return success;
  },
};
