import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { authenticator } from './authenticator';

jest.mock('expo-local-authentication');
jest.mock('./device-locale', () => ({ getDeviceLocale: () => ({ language: 'pt' }) }));

const library = jest.mocked(LocalAuthentication);

beforeEach(() => {
  jest.clearAllMocks();
  library.authenticateAsync.mockResolvedValue({ success: true });
});

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
  ['BIOMETRIC_STRONG', true],
] as const)('hasDeviceLock for the level %s is %s', async (level, expected) => {
  library.getEnrolledLevelAsync.mockResolvedValue(LocalAuthentication.SecurityLevel[level]);

  expect(await authenticator.hasDeviceLock()).toBe(expected);
});

test('authenticate keeps the PIN fallback and translates the cancel button', async () => {
  expect(await authenticator.authenticate('Desbloquear')).toBe(true);
  expect(library.authenticateAsync.mock.calls).toEqual([
    [{ promptMessage: 'Desbloquear', cancelLabel: 'Cancelar' }],
  ]);
});

test.each(['user_cancel', 'lockout', 'not_enrolled'] as const)(
  'authenticate resolves to false on %s',
  async (error) => {
    library.authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await authenticator.authenticate('Unlock')).toBe(false);
  },
);

test('authenticate cancels an earlier prompt first, on Android only', async () => {
  const calls: string[] = [];
  library.cancelAuthenticate.mockImplementation(async () => void calls.push('cancel'));
  library.authenticateAsync.mockImplementation(async () => {
    calls.push('prompt');
    return { success: true };
  });

  await authenticator.authenticate('Unlock');

  expect(calls).toEqual(Platform.select({ android: ['cancel', 'prompt'], ios: ['prompt'] }));
});
