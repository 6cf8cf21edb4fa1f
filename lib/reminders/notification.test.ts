import { createI18n } from '@/lib/i18n/create-i18n';
import type { Language } from '@/lib/i18n/locale';
import { buildEntry } from '@/test/support/builders';

import { buildNotification } from './notification';
import type { Reminder } from './plan-reminders';

const ENTRY = {
  ...buildEntry({ id: 'rent', dueDate: '2027-01-20' }),
  isOverdueReminderDelivered: false,
};

function buildContent(overrides: Partial<Reminder>, language: Language = 'en') {
  const reminder = {
    entry: ENTRY,
    leadDays: 1,
    fireAt: '',
    isLastBeforeLimit: false,
    ...overrides,
  };
  return buildNotification(reminder, { t: createI18n(language).t, language, soundOn: true })
    .content;
}

test('names the entry and its due date, and carries no amount', () => {
  expect(buildContent({})).toEqual({
    title: 'Rent is due tomorrow',
    body: 'Payable · Wednesday, January 20',
    entryId: 'rent',
    entryType: 'payable',
    dueDate: '2027-01-20',
  });
});

test.each([
  ['en', 0, 'Rent is due today'],
  ['en', 7, 'Rent is due in 7 days'],
  ['en', -1, 'Rent is overdue'],
  ['pt', 1, 'Rent vence amanhã'],
  ['es', 3, 'Rent vence en 3 días'],
  ['id', 1, 'Rent jatuh tempo besok'],
] as const)('the title in %s for leadDays %i is "%s"', (language, leadDays, expected) => {
  expect(buildContent({ leadDays }, language).title).toBe(expected);
});

test('an overdue reminder gives the due date with its year', () => {
  expect(buildContent({ leadDays: -1 }).body).toBe('Payable · was due Jan 20, 2027');
});

test('the last reminder before the limit asks the user to open the app', () => {
  expect(buildContent({ isLastBeforeLimit: true }).body).toBe(
    'Open Duedot to keep your reminders coming.\nPayable · Wednesday, January 20',
  );
});

test('keeps interpolation syntax in a description literal', () => {
  const entry = { ...ENTRY, description: '$t(lock.title) <b>' };

  expect(buildContent({ entry }).title).toBe('$t(lock.title) <b> is due tomorrow');
});
