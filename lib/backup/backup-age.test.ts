import { createI18n } from '@/lib/i18n/create-i18n';

import { formatBackupAge, isBackupOverdue } from './backup-age';

const { t } = createI18n('en');

function toInstant(localTime: string | null): string | null {
  return localTime && new Date(localTime).toISOString();
}

test.each([
  [null, 'Never'],
  ['2027-01-11T00:05', 'Today'],
  ['2027-01-10T23:55', 'Yesterday'],
  ['2027-01-02T12:00', '9 days ago'],
  ['2027-03-01T12:00', 'Today'],
])('formatBackupAge describes %s as "%s" on 2027-01-11', (localTime, expected) => {
  expect(formatBackupAge(toInstant(localTime), '2027-01-11', t)).toBe(expected);
});

test.each([
  [null, false],
  ['2026-12-13T12:00', false],
  ['2026-12-12T12:00', true],
])('isBackupOverdue for a change at %s is %s on 2027-01-11', (localTime, expected) => {
  expect(isBackupOverdue(toInstant(localTime), '2027-01-11')).toBe(expected);
});
