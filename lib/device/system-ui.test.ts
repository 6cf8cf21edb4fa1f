import { impactAsync } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { systemUi } from './system-ui';

jest.mock('expo-haptics');
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applyTheme maps %s to the color scheme %s', (theme, expected) => {
  systemUi.applyTheme(theme, '#FFFFFF');

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('applyTheme sets the window background', () => {
  systemUi.applyTheme('dark', '#1C1C1E');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#1C1C1E');
});

test('hideSplashScreen hides the splash screen', () => {
  systemUi.hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});

test('playLightHaptic plays a light impact', () => {
  jest.mocked(impactAsync).mockResolvedValue();

  systemUi.playLightHaptic();

  expect(impactAsync).toHaveBeenLastCalledWith('light');
});

test('playLightHaptic handles a rejection', async () => {
  const rejection = Promise.reject<void>(new Error('No vibrator'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValue(rejection);

  systemUi.playLightHaptic();

  await expect(catchRejection.mock.results[0]?.value).resolves.toBeUndefined();
});
