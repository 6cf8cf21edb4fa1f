import * as fc from 'fast-check';

import { addCalendarDays, toCalendarDate } from '@/lib/dates/calendar-date';
import { createEntries, removeEntry, updateEntry } from '@/lib/store/entry-actions';
import { updateSettings } from '@/lib/store/settings-actions';
import { buildDraft } from '@/test/support/builders';
import { SEED } from '@/test/support/property';
import { ReminderModel, type ModelReminder } from '@/test/support/reminder-model';
import {
  createSyncRuntime,
  launchSync,
  triggerSync,
  type SyncRuntime,
} from '@/test/support/reminder-sync';
import { waitForSync } from '@/test/support/reminders';
import { setTimeZone } from '@/test/support/time-zone';

const HOUR_MS = 3_600_000;

interface TestState {
  runtime: SyncRuntime;
  model: ReminderModel;
  nextEntryNumber: number;
}

const dayOffset = fc.integer({ min: -15, max: 25 });
// A small range makes successive steps act on the same entries.
const entryIndex = fc.nat(3);
const step = fc.oneof(
  fc.record({
    kind: fc.constant('add'),
    dayOffsets: fc.array(dayOffset, { minLength: 1, maxLength: 40, size: 'max' }),
  }),
  fc.record({ kind: fc.constant('move'), entryIndex, dayOffset }),
  fc.record({ kind: fc.constantFrom('rename', 'delete'), entryIndex }),
  fc.record({ kind: fc.constant('pay'), entryIndex }),
  fc.record({ kind: fc.constant('undo'), entryIndex }),
  fc.record({
    kind: fc.constant('change-settings'),
    leadDays: fc.subarray([0, 1, 3, 7]),
    notifyTime: fc.constantFrom('00:00', '09:00', '13:37', '23:59'),
    soundOn: fc.boolean(),
  }),
  fc.record({ kind: fc.constant('advance-clock'), hourCount: fc.integer({ min: 1, max: 120 }) }),
  fc.record({ kind: fc.constantFrom('restart', 'toggle-failure') }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

function getRelativeDate(dayCount: number) {
  return addCalendarDays(toCalendarDate(new Date()), dayCount);
}

async function addEntry(state: TestState, dueDate: string) {
  const id = `entry-${state.nextEntryNumber++}`;
  state.runtime.services.generateId = () => id;
  await createEntries(state.runtime, buildDraft({ description: id, dueDate }));
  state.model.entries.push({ id, description: id, dueDate, isPaid: false });
}

async function changeEntry(
  { runtime, model }: TestState,
  action: Extract<Step, { entryIndex: number }>,
) {
  const entries = model.entries.filter(({ isPaid }) => isPaid || action.kind !== 'undo');
  const entry = entries[action.entryIndex % entries.length];
  if (entry === undefined) {
    return;
  }
  const previous = { ...entry };
  if (action.kind === 'delete') {
    model.entries.splice(model.entries.indexOf(entry), 1);
    await removeEntry(runtime, entry.id);
  } else if (action.kind === 'move') {
    entry.dueDate = getRelativeDate(action.dayOffset);
    await updateEntry(runtime, entry.id, { dueDate: entry.dueDate });
  } else if (action.kind === 'rename') {
    entry.description += '!';
    await updateEntry(runtime, entry.id, { description: entry.description });
  } else {
    entry.isPaid = action.kind === 'pay';
    await updateEntry(runtime, entry.id, { paidDate: entry.isPaid ? getRelativeDate(0) : null });
  }
  if (entry.dueDate !== previous.dueDate || entry.isPaid !== previous.isPaid) {
    model.remindedIds.delete(entry.id);
  }
}

/** The user swipes every notification away, so the app must infer what was delivered. */
async function advanceClock({ runtime, model }: TestState, hourCount: number) {
  const { notifier } = runtime.services;
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  for (const { id, content } of await notifier.listDelivered()) {
    if (content.title.endsWith('is overdue')) {
      model.remindedIds.add(content.entryId);
    }
    await notifier.dismiss(id);
  }
  await triggerSync(runtime);
}

async function applyStep(state: TestState, action: Step) {
  const { runtime, model } = state;
  if ('entryIndex' in action) {
    await changeEntry(state, action);
  } else if (action.kind === 'add') {
    for (const offset of action.dayOffsets) {
      await addEntry(state, getRelativeDate(offset));
    }
  } else if (action.kind === 'change-settings') {
    const { leadDays, notifyTime, soundOn } = action;
    model.settings = { leadDays, notifyTime, soundOn };
    await updateSettings(runtime, model.settings);
  } else if (action.kind === 'advance-clock') {
    await advanceClock(state, action.hourCount);
  } else if (action.kind === 'restart') {
    runtime.stopSync();
    state.runtime = await launchSync(runtime.services);
  } else {
    const { notifier } = runtime.services;
    notifier.shouldThrowOnSchedule = !notifier.shouldThrowOnSchedule;
    await triggerSync(runtime);
  }
  await waitForSync();
}

function serializeReminders(reminders: ModelReminder[]): string[] {
  return reminders
    .map(({ fireAtMs, entryId, title, sound, asksToOpenApp }) =>
      [new Date(fireAtMs).toISOString(), entryId, title, sound, asksToOpenApp].join(' | '),
    )
    .sort();
}

async function checkPendingReminders({ runtime, model }: TestState) {
  const { notifier } = runtime.services;
  const expected = serializeReminders(model.listExpectedReminders(Date.now()));
  const actual = serializeReminders(
    (await notifier.listPending()).map(({ fireAt, sound, content }) => ({
      entryId: content.entryId,
      title: content.title,
      fireAtMs: Date.parse(fireAt),
      sound,
      asksToOpenApp: content.body.includes('Open Duedot'),
    })),
  );

  if (runtime.store.getState().areRemindersOff) {
    // A failed sync may lack reminders, but leaves no wrong one.
    expect(notifier.shouldThrowOnSchedule).toBe(true);
    expect(actual.filter((reminder) => !expected.includes(reminder))).toEqual([]);
  } else {
    expect(actual).toEqual(expected);
  }
}

test('the pending reminders equal the model after every step of a random sequence', async () => {
  // The sequences cross this zone's change to daylight saving time on March 14.
  setTimeZone('America/New_York');

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }),
      async (steps) => {
        const runtime = await createSyncRuntime({ now: '2027-03-05T09:41' });
        const state = { runtime, model: new ReminderModel(), nextEntryNumber: 1 };
        for (const action of steps) {
          await applyStep(state, action);
          await checkPendingReminders(state);
        }
      },
    ),
    { seed: SEED, numRuns: 40 },
  );
});
