import { buildEntry } from '@/test/support/builders';

import { getDisplayStatus } from './entry';

test.each([
  [{ dueDate: '2027-01-10' }, 'overdue'],
  [{ dueDate: '2027-01-11' }, 'open'],
  [{ dueDate: '2027-01-10', paidDate: '2027-01-11' }, 'paid'],
])('getDisplayStatus of %j on 2027-01-11 is %s', (overrides, expected) => {
  expect(getDisplayStatus(buildEntry(overrides), '2027-01-11')).toBe(expected);
});
