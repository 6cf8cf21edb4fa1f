import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { App } from '@/app/app';
import { leaveApp, returnAfter, returnToApp, setLifecycleStatus } from '@/test/support/lifecycle';
import { HIDDEN, isContentExposed, renderGate, resolvePrompt } from '@/test/support/lock-gate';
import {
  advanceTime,
  fillField,
  pressButton,
  pressByTestId,
  waitForIdle,
} from '@/test/support/render-app';
import { createTestRuntime } from '@/test/support/test-runtime';

/** Locks the app with the form's discard dialog open. */
async function lockAboveDialog() {
  const { services } = await renderGate();
  await pressByTestId('add-entry');
  await fillField('Description', 'Water');
  await pressButton('Close');
  services.authenticator.outcome = 'cancel';
  await returnAfter(services, 30_000);
  return services;
}

describe('on a return to the app', () => {
  test.each([
    [29_999, true],
    [30_000, false],
    [-1000, false],
  ])('after %i ms in the background, the content is exposed: %s', async (durationMs, expected) => {
    const { services } = await renderGate();
    services.authenticator.outcome = 'cancel';

    await returnAfter(services, durationMs);

    expect(isContentExposed()).toBe(expected);
  });

  test('time in the foreground or under a system overlay does not count', async () => {
    const { services } = await renderGate();
    await setLifecycleStatus(services, 'inactive');
    await advanceTime(60_000);

    await returnAfter(services, 1000);

    expect(services.authenticator.promptCount).toBe(1);
  });

  test('no commit exposes the content after the timeout', async () => {
    const { services } = await createTestRuntime();
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await waitForIdle();
    services.authenticator.outcome = 'pending';
    await leaveApp(services, 30_000);

    const exposures = new Set<boolean>();
    onRender.mockImplementation(() => exposures.add(isContentExposed()));
    await returnToApp(services);

    expect([...exposures]).toEqual([false]);
  });

  test.each([true, false])(
    'a minute on the PIN screen causes no second prompt (success: %s)',
    async (isSuccess) => {
      const { services } = await renderGate({ outcome: 'pending' });

      await leaveApp(services, 60_000);
      await resolvePrompt(services, isSuccess);
      await returnToApp(services);

      expect([services.authenticator.promptCount, isContentExposed()]).toEqual([1, isSuccess]);
    },
  );

  test('a prompt that succeeded in the background does not suspend the timeout', async () => {
    const { services } = await renderGate({ outcome: 'pending' });
    await leaveApp(services, 0);
    await resolvePrompt(services, true);

    jest.setSystemTime(Date.now() + 30_000);
    await returnToApp(services);

    expect(isContentExposed()).toBe(false);
  });

  test('a half-filled form is still there after a cancel and an unlock', async () => {
    const { services } = await renderGate();
    await pressByTestId('add-entry');
    await fillField('Description', 'Water');
    services.authenticator.outcome = 'cancel';
    await returnAfter(services, 30_000);

    services.authenticator.outcome = 'success';
    await pressButton('Retry');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Water');
  });

  test('the lock dismisses the keyboard', async () => {
    const { services } = await renderGate();
    services.authenticator.outcome = 'pending';
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await returnAfter(services, 30_000);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('an open dialog stays under the gate', async () => {
    await lockAboveDialog();

    expect(screen.getByText('Discard changes?', HIDDEN)).not.toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('Back dismisses neither the gate nor the dialog under it', async () => {
      await lockAboveDialog();

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText('Unlock to continue')).toBeVisible();
      expect(screen.getByText('Discard changes?', HIDDEN)).toBeOnTheScreen();
    });
  }
});

test.each(['inactive', 'background'] as const)(
  'the app switcher shows a cover while the app is %s',
  async (status) => {
    const { services } = await renderGate();

    await setLifecycleStatus(services, status);

    expect(screen.getByTestId('lock-screen')).toBeVisible();
    expect(isContentExposed()).toBe(false);
  },
);
