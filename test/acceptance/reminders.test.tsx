import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/create-fake-services';
import { buildEntries, buildEntry } from '@/test/support/builders';
import { addEntry } from '@/test/support/entry-form';
import { returnAfter } from '@/test/support/lifecycle';
import { resolvePrompt } from '@/test/support/lock-gate';
import { listDeliveredReminders, listPendingReminders } from '@/test/support/reminders';
import {
  advanceTime,
  listDayDots,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
} from '@/test/support/render-app';

const BANNER_TEXT = 'Reminders are off';
const RENT = buildEntry({ dueDate: '2027-01-20' });

function markRentPaid() {
  return pressByRole('checkbox', 'Mark Rent as paid');
}

function makePermissionRequestable({ notifier }: FakeServices) {
  notifier.permissionStatus = 'requestable';
}

test('acceptance check 4: marking paid turns the dot grey and cancels the reminder', async () => {
  const { services } = await renderApp({
    now: '2027-01-11T08:00',
    settings: { leadDays: [1] },
    entries: [buildEntry({ dueDate: '2027-01-12' })],
  });
  expect(await listPendingReminders(services)).toContain('01-11 09:00 Rent is due tomorrow');

  await markRentPaid();

  expect(listDayDots('2027-01-12')).toEqual(['paid']);
  expect(await listPendingReminders(services)).toEqual([]);
});

test('acceptance check 6: a reminder with sound arrives at notifyTime, a minute from now', async () => {
  const { services } = await renderApp({
    settings: { notifyTime: '09:42', leadDays: [0], soundOn: true },
  });

  await addEntry();
  await advanceTime(60_000);

  expect(await listDeliveredReminders(services)).toEqual(['01-11 09:42 Rent is due today']);
  expect(await services.notifier.listDelivered()).toMatchObject([{ sound: true }]);
});

test('regression, paid but reminded: paying cancels all reminders and Undo restores them', async () => {
  const { services } = await renderApp({
    settings: { leadDays: [0, 1, 3] },
    entries: [buildEntry({ dueDate: '2027-01-16' })],
  });

  await markRentPaid();
  expect(await listPendingReminders(services)).toEqual([]);
  await pressButton('Undo');

  expect(await listPendingReminders(services)).toEqual([
    '01-13 09:00 Rent is due in 3 days',
    '01-15 09:00 Rent is due tomorrow',
    '01-16 09:00 Rent is due today',
    '01-17 09:00 Rent is overdue',
  ]);
});

test('a change of language translates the reminders and their action button', async () => {
  const { services } = await renderApp({ entries: [RENT], settings: { leadDays: [] } });

  services.locale = { ...services.locale, language: 'pt' };
  await returnAfter(services, 1000);

  expect(await listPendingReminders(services)).toEqual(['01-21 09:00 Rent está em atraso']);
  expect(services.notifier.labels?.markPaidAction.payable).toBe('Marcar como pago');
});

test('the plan returns to 60 reminders at midnight while the app stays open', async () => {
  const { services } = await renderApp({
    now: '2027-01-11T23:58',
    settings: { notifyTime: '23:59', leadDays: [0] },
    entries: [buildEntry({ dueDate: '2027-01-11' }), ...buildEntries(40)],
  });

  await advanceTime(121_000);

  expect(await listPendingReminders(services)).toHaveLength(60);
});

describe('notification permission', () => {
  test('is not requested, and no banner shows, without an open entry', async () => {
    const { services } = await renderApp({
      entries: [buildEntry({ paidDate: '2027-01-05' })],
      configure: makePermissionRequestable,
    });

    expect(services.notifier.permissionRequestCount).toBe(0);
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('is requested when the first open entry is saved', async () => {
    const { services } = await renderApp({ configure: makePermissionRequestable });

    await addEntry();

    expect(services.notifier.permissionRequestCount).toBe(1);
    expect(await listPendingReminders(services)).toEqual(['01-12 09:00 Rent is overdue']);
  });

  test('is not requested above the Lock gate', async () => {
    const { services } = await renderApp({
      entries: [RENT],
      configure: ({ notifier, authenticator }) => {
        notifier.permissionStatus = 'requestable';
        authenticator.outcome = 'pending';
      },
    });
    expect(services.notifier.permissionRequestCount).toBe(0);

    await resolvePrompt(services, true);

    expect(services.notifier.permissionRequestCount).toBe(1);
  });

  test('is requested once, although Android would show its prompt again', async () => {
    const { services } = await renderApp({
      entries: [RENT],
      configure: ({ notifier }) => {
        notifier.permissionStatus = 'requestable';
        notifier.promptResult = 'requestable';
      },
    });

    await restartApp(services);

    expect(services.notifier.permissionRequestCount).toBe(1);
    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });
});

describe('the "Reminders are off" banner', () => {
  function renderDeniedApp() {
    return renderApp({
      entries: [RENT],
      configure: ({ notifier }) => (notifier.permissionStatus = 'denied'),
    });
  }

  test('shows after a refusal, while the markers keep working', async () => {
    await renderDeniedApp();

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
    expect(listDayDots('2027-01-20')).toEqual(['payable']);
  });

  test('shows when the channel is blocked', async () => {
    await renderApp({ configure: ({ notifier }) => (notifier.isBlocked = true) });

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  test('opens the system settings', async () => {
    const { services } = await renderDeniedApp();

    await pressButton('Open settings');

    expect(services.notifier.settingsOpenCount).toBe(1);
  });

  test('says what to do when the system settings cannot be opened', async () => {
    const { services } = await renderDeniedApp();
    jest.spyOn(services.notifier, 'openSystemSettings').mockRejectedValue(new Error('Injected'));

    await pressButton('Open settings');

    expect(screen.getByText(/allow notifications for Duedot/)).toBeOnTheScreen();
  });

  test('is hidden on a return with permission granted', async () => {
    const { services } = await renderDeniedApp();

    services.notifier.permissionStatus = 'granted';
    await returnAfter(services, 5000);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    expect(await listPendingReminders(services)).toHaveLength(3);
  });
});

describe('a scheduling failure', () => {
  function renderFailingApp(entries = [RENT]) {
    return renderApp({
      entries,
      configure: ({ notifier }) => (notifier.shouldThrowOnSchedule = true),
    });
  }

  test('keeps the entry and shows the banner', async () => {
    await renderFailingApp([]);

    await addEntry();

    expect(listDayDots('2027-01-11')).toEqual(['payable']);
    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  test('is retried at the next open', async () => {
    const { services } = await renderFailingApp();

    services.notifier.shouldThrowOnSchedule = false;
    await restartApp(services);

    expect(await listPendingReminders(services)).toHaveLength(3);
  });
});
