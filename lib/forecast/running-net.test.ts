import { addCalendarDays } from '@/lib/dates/calendar-date';
import { buildDaySummary } from '@/test/support/builders';

import { computeRunningNet } from './running-net';

test('computeRunningNet returns null without entries', () => {
  expect(computeRunningNet([])).toBeNull();
});

test('computeRunningNet accumulates open and settled entries', () => {
  const runningNet = computeRunningNet([
    buildDaySummary({ date: '2027-01-01', paidCents: 500 }),
    buildDaySummary({ date: '2027-01-05', receivedCents: 900, openPayableCents: 100 }),
    buildDaySummary({ date: '2027-01-09', openReceivableCents: 50 }),
  ]);

  expect(runningNet?.points).toEqual([
    { date: '2027-01-01', netCents: -500 },
    { date: '2027-01-05', netCents: 300 },
    { date: '2027-01-09', netCents: 350 },
  ]);
});

test('the lowest point is the first date with the lowest net', () => {
  const runningNet = computeRunningNet([
    buildDaySummary({ date: '2027-01-01', paidCents: 500 }),
    buildDaySummary({ date: '2027-01-02', receivedCents: 200 }),
    buildDaySummary({ date: '2027-01-03', paidCents: 200 }),
  ]);

  expect(runningNet?.lowestPoint).toEqual({ date: '2027-01-01', netCents: -500 });
});

describe('over ten years of daily entries', () => {
  const days = Array.from({ length: 3653 }, (_, index) =>
    buildDaySummary({
      date: addCalendarDays('2027-01-01', index),
      paidCents: [0, 1000, 2001].includes(index) ? 90_000 : 1,
      receivedCents: [1, 1001, 2000].includes(index) ? 90_001 : 0,
    }),
  );
  const points = computeRunningNet(days)?.points ?? [];

  test('at most 300 points remain', () => {
    expect(points.length).toBeLessThanOrEqual(300);
  });

  test('a minimum and a maximum that last one day remain', () => {
    expect(points).toContainEqual({ date: '2029-09-27', netCents: -90_998 });
    expect(points).toContainEqual({ date: '2032-06-23', netCents: 88_004 });
  });

  test('the last point is the forecast net', () => {
    expect(points.at(-1)).toEqual({ date: '2036-12-31', netCents: -3647 });
  });
});
