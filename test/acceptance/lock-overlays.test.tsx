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
import { readEntries } from '@/test/support/test-runtime';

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

test('a key press on a control under the gate does nothing', async () => {
  const app = await renderApp({ entries: [buildEntry()] });
  const checkbox = screen.getByRole('checkbox', { name: 'Mark Rent as paid' });
  app.services.authenticator.outcome = 'cancel';
  await returnAfter(app.services, 30_000);

  // Android reports Enter on a focused view as a click, whatever its pointerEvents.
  await act(async () => checkbox.props.onClick({ nativeEvent: {} }));
  await waitForIdle();

  expect(await readEntries(app)).toMatchObject([{ status: 'open' }]);
});

test('a text field under the gate is read-only', async () => {
  const { services } = await renderApp();
  await pressButton('Add entry');
  services.authenticator.outcome = 'cancel';

  await returnAfter(services, 30_000);

  expect(screen.getByLabelText('Description', HIDDEN)).toHaveProp('readOnly', true);
});
