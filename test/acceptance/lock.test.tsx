import { screen } from '@testing-library/react-native';

import { findSettings } from '@/lib/storage/settings-repository';
import { returnAfter, returnToApp } from '@/test/support/lifecycle';
import { HIDDEN, isContentExposed, renderGate, resolvePrompt } from '@/test/support/lock-gate';
import {
  advanceTime,
  listDayDots,
  pressButton,
  renderApp,
  restartApp,
} from '@/test/support/render-app';
import { failStatements } from '@/test/support/statements';

const NO_LOCK_NOTICE = 'Duedot stays unprotected until you set a screen lock on this phone.';

describe('on a cold start', () => {
  test('acceptance check 7: after a cancel the calendar stays hidden and Retry is shown', async () => {
    const { services } = await renderGate();

    services.authenticator.outcome = 'cancel';
    await restartApp(services);

    expect(screen.getByText('Unlock to continue')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.queryByTestId('day-cell-2027-01-20', HIDDEN)).toBeNull();
  });

  test.each([
    ['regression, lockout: a lockout', { outcome: 'lockout' }],
    ['an exception', { outcome: 'throws' }],
    ['a cancel on a phone with only a PIN', { outcome: 'cancel', credential: 'pin' }],
  ] as const)('%s stays locked, with Retry', async (_, state) => {
    await renderGate(state);

    expect(isContentExposed()).toBe(false);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('a failure to read the device lock stays locked', async () => {
    await renderApp({
      configure: ({ authenticator }) =>
        jest.spyOn(authenticator, 'hasDeviceLock').mockRejectedValue(new Error('Injected')),
    });

    expect(isContentExposed()).toBe(false);
  });

  test('Retry opens Month after a success', async () => {
    const { services } = await renderGate({ outcome: 'cancel' });

    services.authenticator.outcome = 'success';
    await pressButton('Retry');

    expect(listDayDots('2027-01-20')).toEqual(['payable']);
  });

  test('Month loads during the prompt, undrawn and hidden from screen readers', async () => {
    await renderGate({ outcome: 'pending' });

    expect(screen.getByTestId('total-open-payable', HIDDEN)).toHaveTextContent('$1,200.00');
    expect(screen.getByTestId('gated-content', HIDDEN)).toHaveStyle({ opacity: 0 });
    expect(isContentExposed()).toBe(false);
  });

  test('the prompt waits until the app is active', async () => {
    const { services } = await renderApp({
      configure: ({ lifecycle }) => lifecycle.setStatus('inactive'),
    });
    expect(services.authenticator.promptCount).toBe(0);

    await returnToApp(services);

    expect(services.authenticator.promptCount).toBe(1);
  });

  test('a prompt that reports no result can be retried after 5 seconds', async () => {
    const { services } = await renderGate({ outcome: 'pending' });
    await advanceTime(5000);

    await pressButton('Retry');
    expect(screen.queryByText('Unlock to continue')).toBeNull();
    await resolvePrompt(services, true);

    expect(isContentExposed()).toBe(true);
  });

  test('the gate also covers the error screen of a damaged database', async () => {
    const { services } = await renderApp({
      configure: (fakes) => {
        fakes.authenticator.outcome = 'pending';
        failStatements(fakes, 'file is not a database');
      },
    });
    expect(screen.queryByRole('heading')).toBeNull();

    await resolvePrompt(services, true);

    expect(screen.getByRole('heading')).toBeVisible();
  });
});

describe('without a device lock', () => {
  test('the app shows the notice and continues', async () => {
    await renderGate({ credential: 'none' });

    expect(screen.getByText(NO_LOCK_NOTICE)).toBeOnTheScreen();
    expect(listDayDots('2027-01-20')).toEqual(['payable']);
  });

  test('a lock that is set later applies at the next timeout', async () => {
    const { services } = await renderGate({ credential: 'none', outcome: 'cancel' });

    services.authenticator.credential = 'pin';
    await returnAfter(services, 30_000);

    expect(isContentExposed()).toBe(false);
  });
});

describe('lastUnlockAt', () => {
  test('is recorded after a success', async () => {
    const { database } = await renderGate();

    const settings = await database.read(findSettings);

    expect(settings?.lastUnlockAt).toBe(new Date('2027-01-11T09:41').toISOString());
  });

  test('does not block the unlock when its write fails', async () => {
    const { services } = await renderGate({ outcome: 'pending' });
    failStatements(services, 'database or disk is full');

    await resolvePrompt(services, true);

    expect(isContentExposed()).toBe(true);
  });
});
