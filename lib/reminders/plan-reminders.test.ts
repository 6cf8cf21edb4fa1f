import { addCalendarDays } from '@/lib/dates/calendar-date';
import { formatFireAt } from '@/test/support/reminders';
import { setTimeZone } from '@/test/support/time-zone';

import { planReminders, type Reminder, type ReminderCandidate } from './plan-reminders';

function buildCandidate(dueDate: string, overrides: Partial<ReminderCandidate> = {}) {
  const candidate: ReminderCandidate = {
    id: dueDate,
    type: 'payable',
    description: 'Rent',
    dueDate,
    isOverdueReminderDelivered: false,
  };
  return { ...candidate, ...overrides };
}

function buildDailyCandidates(firstDueDate: string, count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildCandidate(addCalendarDays(firstDueDate, index)),
  );
}

function buildPlan(entries: ReminderCandidate[], leadDays = [0, 1], now = '2027-01-11T09:41') {
  return planReminders(entries, { leadDays, notifyTime: '09:00' }, new Date(now));
}

function listTimes(plan: Reminder[]) {
  return plan.map(({ fireAt, leadDays }) => [formatFireAt(fireAt), leadDays]);
}

test('plans one reminder for each lead time and one for the day after the due date', () => {
  expect(listTimes(buildPlan([buildCandidate('2027-01-20')], [0, 1, 3, 7]))).toEqual([
    ['01-13 09:00', 7],
    ['01-17 09:00', 3],
    ['01-19 09:00', 1],
    ['01-20 09:00', 0],
    ['01-21 09:00', -1],
  ]);
});

test('plans only the overdue reminder without lead times', () => {
  expect(listTimes(buildPlan([buildCandidate('2027-01-20')], []))).toEqual([['01-21 09:00', -1]]);
});

test('plans a repeated lead time once', () => {
  expect(buildPlan([buildCandidate('2027-01-20')], [1, 1])).toHaveLength(2);
});

test.each([
  ['2027-01-11T08:59:59', [1, 0, -1]],
  ['2027-01-11T09:00:00', [0, -1]],
])('at %s an entry due tomorrow keeps the lead times %j', (now, expected) => {
  const plan = buildPlan([buildCandidate('2027-01-12')], [0, 1], now);

  expect(plan.map(({ leadDays }) => leadDays)).toEqual(expected);
});

test.each([
  ['2027-01-11T08:00', '01-11 09:00'],
  ['2027-01-11T09:41', '01-12 09:00'],
])('at %s an overdue entry is reminded at %s', (now, expected) => {
  expect(listTimes(buildPlan([buildCandidate('2026-11-05')], [0, 1], now))).toEqual([
    [expected, -1],
  ]);
});

test('does not repeat a delivered overdue reminder', () => {
  const entry = buildCandidate('2027-01-05', { isOverdueReminderDelivered: true });

  expect(buildPlan([entry])).toEqual([]);
});

test('keeps the 20 catch-up reminders with the most recent due dates', () => {
  const dueDates = buildPlan(buildDailyCandidates('2026-12-01', 31)).map(
    ({ entry }) => entry.dueDate,
  );

  expect([dueDates.length, dueDates[0], dueDates.at(-1)]).toEqual([20, '2026-12-31', '2026-12-12']);
});

test('keeps the nearest 60', () => {
  const plan = buildPlan(buildDailyCandidates('2027-02-01', 100).reverse(), []);

  expect([plan.length, plan[0]?.entry.dueDate, plan.at(-1)?.entry.dueDate]).toEqual([
    60,
    '2027-02-01',
    '2027-04-01',
  ]);
});

test('orders lead reminders before overdue ones at the same time', () => {
  const entries = ['2027-01-02', '2027-01-11', '2027-01-13'].map((date) => buildCandidate(date));

  expect(listTimes(buildPlan(entries, [1])).slice(0, 3)).toEqual([
    ['01-12 09:00', 1],
    ['01-12 09:00', -1],
    ['01-12 09:00', -1],
  ]);
});

test.each([
  [60, []],
  [61, [59]],
])('with %i reminders, flags the indexes %j as last before the limit', (count, expected) => {
  const plan = buildPlan(buildDailyCandidates('2027-02-01', count), []);

  expect(plan.flatMap((reminder, index) => (reminder.isLastBeforeLimit ? [index] : []))).toEqual(
    expected,
  );
});

test('regression, daylight saving: reminders stay at 09:00 local time in Paris', () => {
  setTimeZone('Europe/Paris');

  const plan = buildPlan([buildCandidate('2027-11-01')], [0, 1, 3]);

  expect(plan.map(({ fireAt }) => fireAt)).toEqual([
    '2027-10-29T07:00:00.000Z',
    '2027-10-31T08:00:00.000Z',
    '2027-11-01T08:00:00.000Z',
    '2027-11-02T08:00:00.000Z',
  ]);
});

test('moves a notifyTime that daylight saving skips to the next hour', () => {
  setTimeZone('Europe/Paris');

  const settings = { leadDays: [0], notifyTime: '02:30' };
  const plan = planReminders([buildCandidate('2027-03-28')], settings, new Date('2027-03-01'));

  expect(listTimes(plan)).toEqual([
    ['03-28 03:30', 0],
    ['03-29 02:30', -1],
  ]);
});
