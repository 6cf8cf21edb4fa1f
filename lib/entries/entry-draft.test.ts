import { buildDraft } from '@/test/support/builders';

import { buildRecords, listOccurrences } from './entry-draft';

function buildTestRecords(overrides: Parameters<typeof buildDraft>[0]) {
  let idCount = 0;
  return buildRecords(buildDraft(overrides), '2027-01-11T12:00:00.000Z', () => `id-${idCount++}`);
}

test.each([
  ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['monthly', ['2028-01-31', '2028-02-29']],
  ['monthly', ['2027-08-31', '2027-09-30', '2027-10-31', '2027-11-30']],
  ['weekly', ['2027-12-24', '2027-12-31', '2028-01-07']],
  ['biweekly', ['2027-02-19', '2027-03-05', '2027-03-19']],
  ['quarterly', ['2027-08-31', '2027-11-30', '2028-02-29', '2028-05-31']],
  ['semiannual', ['2027-08-31', '2028-02-29', '2028-08-31']],
  ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
] as const)('listOccurrences dates a %s series from its anchor: %j', (interval, expected) => {
  const seriesPlan = { kind: 'recurring', interval, count: expected.length } as const;

  const occurrences = listOccurrences({ amountCents: 100, dueDate: expected[0], seriesPlan });

  expect(occurrences.map((occurrence) => occurrence.dueDate)).toEqual(expected);
});

test('buildRecords gives a single entry no series', () => {
  expect(buildTestRecords({})).toMatchObject({
    series: null,
    entries: [{ seriesId: null, seriesIndex: null, seriesCount: null, status: 'open' }],
  });
});

test('buildRecords totals an amount per installment', () => {
  const { series } = buildTestRecords({
    amountCents: 12990,
    seriesPlan: { kind: 'installments', count: 10, amountMode: 'perInstallment' },
  });

  expect(series).toMatchObject({ totalCents: 129900, interval: 'monthly' });
});

test('buildRecords gives a recurring series no total', () => {
  const { series } = buildTestRecords({
    seriesPlan: { kind: 'recurring', count: 2, interval: 'weekly' },
  });

  expect(series).toMatchObject({ totalCents: null, interval: 'weekly' });
});

test('buildRecords marks entries before paidBeforeDate as paid on their due date', () => {
  const { entries } = buildTestRecords({
    dueDate: '2026-11-11',
    paidBeforeDate: '2027-01-11',
    seriesPlan: { kind: 'recurring', count: 3, interval: 'monthly' },
  });

  expect(entries.map((entry) => entry.paidDate)).toEqual(['2026-11-11', '2026-12-11', null]);
});

test.each([
  ['2027-02-28', '2027-03-31'],
  ['2027-02-10', '2027-03-10'],
])('listOccurrences with the original day 31 follows %s with %s', (dueDate, expected) => {
  const seriesPlan = { kind: 'recurring', interval: 'monthly', count: 2, originalDay: 31 } as const;

  expect(listOccurrences({ amountCents: 100, dueDate, seriesPlan })[1]?.dueDate).toBe(expected);
});
