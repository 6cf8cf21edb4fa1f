import { buildRenewalDraft, type EndingSeries } from './renewal';

function getRenewalDate(overrides: Partial<EndingSeries>) {
  return buildRenewalDraft({
    seriesId: 'series',
    type: 'payable',
    description: 'Rent',
    amountCents: 120000,
    note: '',
    interval: 'monthly',
    count: 12,
    firstDueDate: '2026-03-31',
    previousDueDate: null,
    dueDate: '2027-02-28',
    ...overrides,
  }).dueDate;
}

test('buildRenewalDraft returns a clamped date to the day of the first entry', () => {
  expect(getRenewalDate({})).toBe('2027-03-31');
});

test('buildRenewalDraft returns a clamped date to the day that the series was moved to', () => {
  expect(getRenewalDate({ firstDueDate: '2026-03-05', previousDueDate: '2027-01-30' })).toBe(
    '2027-03-30',
  );
});

test('buildRenewalDraft continues from a final entry that was moved alone', () => {
  expect(getRenewalDate({ previousDueDate: '2027-01-31', dueDate: '2027-02-10' })).toBe(
    '2027-03-10',
  );
});
