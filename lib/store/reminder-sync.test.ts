import { addCalendarDays } from '@/lib/dates/calendar-date';
import { listPendingLinks } from '@/lib/storage/reminder-repository';
import type { ExecutedStatement } from '@/test/fakes/fake-sqlite-driver';
import { buildDraft, buildEntries, buildEntry } from '@/test/support/builders';
import { createSyncRuntime, relaunchSync, triggerSync } from '@/test/support/reminder-sync';
import {
  listDeliveredReminders,
  listPendingReminders,
  waitForSync,
} from '@/test/support/reminders';
import { listPlanSteps } from '@/test/support/statements';
import type { TestRuntime } from '@/test/support/test-runtime';

import { createEntries, removeEntry, updateEntry } from './entry-actions';
import { updateSettings } from './settings-actions';

const RENT = buildEntry({ id: 'rent', dueDate: '2027-01-20' });

const ENTRY_CHANGES: [string, (runtime: TestRuntime) => Promise<void>][] = [
  ['paid', (runtime) => updateEntry(runtime, 'rent', { paidDate: '2027-01-11' })],
  ['deleted', (runtime) => removeEntry(runtime, 'rent')],
  ['moved', (runtime) => updateEntry(runtime, 'rent', { dueDate: '2027-02-20' })],
];

async function recordSyncStatements(runtime: TestRuntime): Promise<ExecutedStatement[]> {
  const statements: ExecutedStatement[] = [];
  runtime.services.sqlite.afterStatement = (executed) => statements.push(executed);
  await triggerSync(runtime);
  runtime.services.sqlite.afterStatement = undefined;
  return statements;
}

test('schedules the default reminders of a receivable', async () => {
  const { services } = await createSyncRuntime({
    entries: [{ ...RENT, type: 'receivable', description: 'Salary' }],
  });

  expect(await listPendingReminders(services)).toEqual([
    '01-19 09:00 Salary is due tomorrow',
    '01-20 09:00 Salary is due today',
    '01-21 09:00 Salary is overdue',
  ]);
});

test('replaces the reminders after a rename', async () => {
  const runtime = await createSyncRuntime({ entries: [RENT], settings: { leadDays: [] } });

  await updateEntry(runtime, 'rent', { description: 'Lease' });
  await waitForSync();

  expect(await listPendingReminders(runtime.services)).toEqual(['01-21 09:00 Lease is overdue']);
});

test('makes the reminders silent when the sound is turned off', async () => {
  const runtime = await createSyncRuntime({ entries: [RENT] });

  await updateSettings(runtime, { soundOn: false });
  await waitForSync();

  const pending = await runtime.services.notifier.listPending();
  expect(pending.map(({ sound }) => sound)).toEqual([false, false, false]);
});

test('a sync with nothing changed schedules and cancels nothing', async () => {
  const runtime = await createSyncRuntime({ entries: [RENT] });

  await triggerSync(runtime);

  expect(runtime.services.notifier).toMatchObject({ scheduleCount: 3, cancelCount: 0 });
});

test('a sync with nothing changed only reads the database', async () => {
  const runtime = await createSyncRuntime({ entries: [RENT] });

  const statements = await recordSyncStatements(runtime);

  expect(new Set(statements.map(({ statement }) => statement.split(' ')[0]))).toEqual(
    new Set(['SELECT']),
  );
});

test('a cold start schedules the reminders that are already listed as pending', async () => {
  const runtime = await createSyncRuntime({ entries: [RENT] });

  await relaunchSync(runtime, '2027-01-11T10:00');

  expect(runtime.services.notifier).toMatchObject({ scheduleCount: 6, cancelCount: 0 });
});

test('a cold start one second before a reminder leaves it to fire', async () => {
  const runtime = await createSyncRuntime({ entries: [RENT] });

  await relaunchSync(runtime, '2027-01-19T08:59:59');
  await jest.advanceTimersByTimeAsync(1000);

  expect(await listDeliveredReminders(runtime.services)).toEqual([
    '01-19 09:00 Rent is due tomorrow',
  ]);
});

test('a new reminder that is one second away is not scheduled', async () => {
  const { services } = await createSyncRuntime({ entries: [RENT], now: '2027-01-20T08:59:59' });

  expect(await listPendingReminders(services)).toEqual(['01-21 09:00 Rent is overdue']);
});

test('replaces a full plan without passing the platform limit', async () => {
  const entries = buildEntries(30, { dueDate: '2027-06-10' });
  const runtime = await createSyncRuntime({ entries });

  for (let index = 0; index < 30; index++) {
    await createEntries(runtime, buildDraft({ dueDate: '2027-02-10' }));
  }
  await waitForSync();

  const pending = await runtime.services.notifier.listPending();
  expect(pending.map(({ content }) => content.dueDate)).toEqual(Array(60).fill('2027-02-10'));
});

test.each(ENTRY_CHANGES)(
  'dismisses a delivered reminder once its entry is %s',
  async (_, change) => {
    const water = buildEntry({ description: 'Water', dueDate: '2027-01-20' });
    const firstRuntime = await createSyncRuntime({ entries: [RENT, water] });
    const runtime = await relaunchSync(firstRuntime, '2027-01-19T10:00');

    await change(runtime);
    await waitForSync();

    expect(await listDeliveredReminders(runtime.services)).toEqual([
      '01-19 09:00 Water is due tomorrow',
    ]);
  },
);

test.each(ENTRY_CHANGES)(
  'stores no link for an entry that is %s during a sync',
  async (_, change) => {
    const runtime = await createSyncRuntime({ entries: [RENT] });
    jest.spyOn(runtime.services.notifier, 'schedule').mockImplementationOnce(() => change(runtime));

    await updateSettings(runtime, { notifyTime: '10:00' });
    await waitForSync();

    expect(await runtime.database.read(listPendingLinks)).toEqual([]);
    expect(runtime.store.getState().areRemindersOff).toBe(false);
  },
);

test('one scheduling failure does not stop the other reminders', async () => {
  const runtime = await createSyncRuntime({});
  jest.spyOn(runtime.services.notifier, 'schedule').mockRejectedValueOnce(new Error('Injected'));

  await createEntries(runtime, buildDraft());
  await waitForSync();

  expect(await runtime.services.notifier.listPending()).toHaveLength(2);
});

describe('with 50,000 entries from 2022 to 2031, half of them open', () => {
  function createLargeRuntime() {
    const dates = Array.from({ length: 3651 }, (_, index) => addCalendarDays('2022-01-01', index));
    const entries = Array.from({ length: 50_000 }, (_, index) =>
      buildEntry({ dueDate: dates[index % 3651], paidDate: index % 2 ? '2022-01-01' : null }),
    );
    return createSyncRuntime({ entries, settings: { leadDays: [0, 1, 3, 7] } });
  }

  test('a sync reads fewer than 450 rows', async () => {
    const runtime = await createLargeRuntime();

    const statements = await recordSyncStatements(runtime);

    expect(await runtime.services.notifier.listPending()).toHaveLength(60);
    expect(statements.reduce((sum, { rowCount }) => sum + rowCount, 0)).toBeLessThan(450);
  });

  test('a sync scans only the index of pending links', async () => {
    const runtime = await createLargeRuntime();
    await updateSettings(runtime, { notifyTime: '08:00' });

    const statements = await recordSyncStatements(runtime);

    const steps = await runtime.database.read((sql) => listPlanSteps(sql, statements));
    const scans = steps
      .filter((step) => /^SCAN (entries|reminder_links)/.test(step))
      .map((step) => step.replace('COVERING ', ''));
    expect([...new Set(scans)]).toEqual(['SCAN reminder_links USING INDEX pending_reminder_links']);
  });
});
