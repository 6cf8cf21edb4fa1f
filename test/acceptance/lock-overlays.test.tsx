import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { PickedFile } from '@/lib/services';
import householdBackup from '@/test/fixtures/backup-v1-household.json';
import { buildEntry } from '@/test/support/builders';
import { returnAfter } from '@/test/support/lifecycle';
import { HIDDEN } from '@/test/support/lock-gate';
import {
  advanceTime,
  pressButton,
  pressByRole,
  renderApp,
  waitForIdle,
} from '@/test/support/render-app';

test('a pending import survives the lock, and Back under the gate', async () => {
  const { services } = await renderApp();
  services.files.setPickedFile(JSON.stringify(householdBackup));
  const file = await services.files.pickFile();
  let closePicker: (file: PickedFile | null) => void;
  services.files.pickFile = () => new Promise((resolve) => (closePicker = resolve));
  await pressButton('Import backup');
  services.authenticator.outcome = 'cancel';
  await returnAfter(services, 30_000);
  await act(async () => closePicker(file));
  await waitForIdle();
  expect(screen.getByTestId('confirm-import', HIDDEN)).not.toBeVisible();

  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  }
  services.authenticator.outcome = 'success';
  await pressButton('Retry');

  expect(screen.getByTestId('confirm-import')).toBeOnTheScreen();
});

test('a toast waits for the unlock', async () => {
  const { services } = await renderApp({ entries: [buildEntry()] });
  await pressByRole('checkbox', 'Mark Rent as paid');
  services.authenticator.outcome = 'cancel';
  await returnAfter(services, 30_000);
  await advanceTime(10_000);

  services.authenticator.outcome = 'success';
  await pressButton('Retry');

  expect(screen.getByText('Rent marked as paid')).toBeOnTheScreen();
});
