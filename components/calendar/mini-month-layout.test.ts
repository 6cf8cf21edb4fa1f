import { buildDaySummary } from '@/test/support/builders';

import { buildMarkerPaths, listColumnDays } from './mini-month-layout';

/** January 2027 with Sunday as the first weekday. */
const GRID = { cellWidth: 100, cellHeight: 130, leadingDayCount: 5 };
const TODAY = '2027-01-11';

/** Lists the leftmost point of each circle in `path`. */
function listCircleOrigins(path: string): number[][] {
  return [...path.matchAll(/M([\d.]+) ([\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)]);
}

test.each([
  [0, [3, 10, 17, 24, 31]],
  [5, [1, 8, 15, 22, 29]],
  [6, [2, 9, 16, 23, 30]],
])('listColumnDays for column %i is %j', (columnIndex, expectedDays) => {
  expect(listColumnDays(columnIndex, 31, GRID)).toEqual(expectedDays);
});

test('the dots of a day are centered under its number in fixed order', () => {
  const day = buildDaySummary({
    date: '2027-01-12',
    openPayableCount: 2,
    openReceivableCount: 1,
    settledCount: 1,
  });

  const paths = buildMarkerPaths([day], GRID, TODAY, true);

  expect([paths.payable, paths.receivable, paths.paid].flatMap(listCircleOrigins)).toEqual([
    [210.5, 378],
    [238.5, 378],
    [266.5, 378],
  ]);
});

test('only a past day with an open entry has a ring', () => {
  const days = [
    buildDaySummary({ date: '2027-01-04', settledCount: 1 }),
    buildDaySummary({ date: '2027-01-08', openReceivableCount: 1 }),
    buildDaySummary({ date: TODAY, openPayableCount: 1 }),
  ];

  expect(listCircleOrigins(buildMarkerPaths(days, GRID, TODAY, true).overdue)).toEqual([
    [504, 195],
  ]);
});
