import { buildDaySummary } from '@/test/support/builders';

import { computeRequiredBalance, getRequiredBalanceRange } from './required-balance';

const TODAY = '2027-01-11';

test('computeRequiredBalance reports the first date of the lowest running sum', () => {
  const days = [
    buildDaySummary({ date: '2027-01-12', openPayableCents: 500 }),
    buildDaySummary({ date: '2027-01-15', openReceivableCents: 300 }),
    buildDaySummary({ date: '2027-01-18', openPayableCents: 300 }),
  ];

  expect(computeRequiredBalance(100, days, TODAY)).toEqual({
    requiredBalanceCents: 600,
    throughDate: '2027-01-12',
  });
});

test('computeRequiredBalance dates overdue payables today', () => {
  expect(computeRequiredBalance(4620, [], TODAY)).toEqual({
    requiredBalanceCents: 4620,
    throughDate: TODAY,
  });
});

test('computeRequiredBalance returns null when income covers every bill', () => {
  const days = [
    buildDaySummary({ date: '2027-01-12', openReceivableCents: 500 }),
    buildDaySummary({ date: '2027-01-15', openPayableCents: 500 }),
  ];

  expect(computeRequiredBalance(0, days, TODAY)).toBeNull();
});

test.each([
  ['2026-12', null],
  ['2027-01', { from: TODAY, to: '2027-02-10' }],
  ['2027-03', { from: TODAY, to: '2027-03-31' }],
])('getRequiredBalanceRange for %s is %j', (month, expected) => {
  expect(getRequiredBalanceRange(month, TODAY)).toEqual(expected);
});

test('getRequiredBalanceRange includes the current month on its last day', () => {
  expect(getRequiredBalanceRange('2027-01', '2027-01-31')).toEqual({
    from: '2027-01-31',
    to: '2027-03-02',
  });
});
