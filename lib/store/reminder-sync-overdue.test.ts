import { deleteEntries, saveEntries } from '@/lib/storage/entry-repository';
import { buildEntry } from '@/test/support/builders';
import { createSyncRuntime, relaunchSync, triggerSync } from '@/test/support/reminder-sync';
import {
  listDeliveredReminders,
  listPendingReminders,
  waitForSync,
} from '@/test/support/reminders';

import { updateEntry } from './entry-actions';
import { incrementRevision } from './runtime';
import { updateSettings } from './settings-actions';

const RENT = buildEntry({ id: 'rent', dueDate: '2027-03-10' });
const AFTER_OVERDUE_REMINDER = '2027-03-11T10:00';
const CATCH_UP_REMINDER = '03-12 09:00 Rent is overdue';

function createRentRuntime() {
  return createSyncRuntime({ entries: [RENT], settings: { leadDays: [] } });
}

/** Opens the app after the user received the overdue reminder and swiped it away. */
async function createRemindedRuntime() {
  const runtime = await createRentRuntime();
  jest.setSystemTime(new Date(AFTER_OVERDUE_REMINDER));
  await runtime.services.notifier.dismiss('rent:-1');
  return relaunchSync(runtime, AFTER_OVERDUE_REMINDER);
}

test('regression, silent overdue: the reminder arrives while the app stays closed', async () => {
  const { services, stopSync } = await createRentRuntime();

  stopSync();
  jest.setSystemTime(new Date('2027-04-01T12:00'));

  expect(await listDeliveredReminders(services)).toEqual(['03-11 09:00 Rent is overdue']);
});

describe('a delivered overdue reminder', () => {
  test('is not repeated at a later start', async () => {
    const runtime = await relaunchSync(await createRemindedRuntime(), '2027-03-20T10:00');

    expect(await listPendingReminders(runtime.services)).toEqual([]);
  });

  test('is not repeated when notifyTime moves to later that day', async () => {
    const runtime = await createRemindedRuntime();

    await updateSettings(runtime, { notifyTime: '18:00' });
    await waitForSync();

    expect(await listPendingReminders(runtime.services)).toEqual([]);
  });

  test('is not repeated after a rename', async () => {
    const runtime = await createRemindedRuntime();

    await updateEntry(runtime, 'rent', { description: 'Lease' });
    await waitForSync();

    expect(await listPendingReminders(runtime.services)).toEqual([]);
  });

  test('is not repeated after permission is revoked and granted again', async () => {
    const runtime = await createRemindedRuntime();

    runtime.services.notifier.permissionStatus = 'denied';
    await triggerSync(runtime);
    runtime.services.notifier.permissionStatus = 'granted';
    await triggerSync(runtime);

    expect(await listPendingReminders(runtime.services)).toEqual([]);
  });

  test('is reset by a new due date', async () => {
    const runtime = await createRemindedRuntime();

    await updateEntry(runtime, 'rent', { dueDate: '2027-03-09' });
    await waitForSync();

    expect(await listPendingReminders(runtime.services)).toEqual([CATCH_UP_REMINDER]);
  });

  test('is reset by an undo', async () => {
    const runtime = await createRemindedRuntime();

    await updateEntry(runtime, 'rent', { paidDate: '2027-03-11' });
    await updateEntry(runtime, 'rent', { paidDate: null });
    await waitForSync();

    expect(await listPendingReminders(runtime.services)).toEqual([CATCH_UP_REMINDER]);
  });

  test('is reset when the entry is deleted and inserted again, as in a Replace import', async () => {
    const runtime = await createRemindedRuntime();

    await runtime.database.write(async (sql) => {
      await deleteEntries(sql, ['rent']);
      await saveEntries(sql, [RENT]);
    });
    incrementRevision(runtime);
    await waitForSync();

    expect(await listPendingReminders(runtime.services)).toEqual([CATCH_UP_REMINDER]);
  });
});

describe('an overdue reminder does not count as delivered', () => {
  test('if it fell due while permission was denied', async () => {
    const firstRuntime = await createRentRuntime();
    firstRuntime.services.notifier.permissionStatus = 'denied';
    const runtime = await relaunchSync(firstRuntime, AFTER_OVERDUE_REMINDER);

    runtime.services.notifier.permissionStatus = 'granted';
    await triggerSync(runtime);

    expect(await listPendingReminders(runtime.services)).toEqual([CATCH_UP_REMINDER]);
  });

  test('if permission was denied when the app was last open', async () => {
    const runtime = await createRentRuntime();
    runtime.services.notifier.permissionStatus = 'denied';
    await triggerSync(runtime);

    jest.setSystemTime(new Date(AFTER_OVERDUE_REMINDER));
    runtime.services.notifier.permissionStatus = 'granted';
    await triggerSync(runtime);

    expect(await listPendingReminders(runtime.services)).toEqual([CATCH_UP_REMINDER]);
  });

  test('if it is still listed as pending after its time, as after a force stop', async () => {
    const runtime = await createRentRuntime();
    const { notifier } = runtime.services;
    const pending = await notifier.listPending();
    await notifier.cancelAll();
    jest.spyOn(notifier, 'listPending').mockResolvedValueOnce(pending);

    await relaunchSync(runtime, AFTER_OVERDUE_REMINDER);

    expect(await listPendingReminders(runtime.services)).toEqual([CATCH_UP_REMINDER]);
  });
});

test('the entries past the catch-up limit are reminded after the first 20', async () => {
  const entries = Array.from({ length: 23 }, () => buildEntry({ dueDate: '2026-12-01' }));

  const runtime = await relaunchSync(await createSyncRuntime({ entries }), '2027-01-12T10:00');

  expect(await listPendingReminders(runtime.services)).toEqual(
    Array(3).fill('01-13 09:00 Rent is overdue'),
  );
});
