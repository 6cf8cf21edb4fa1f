import type { RunningNet } from '@/lib/forecast/running-net';

import { computeChartGeometry } from './chart-geometry';

const SIZE = { width: 100, height: 40 };
const PERIOD = { from: '2027-01-01', to: '2027-01-10' };
const LOWEST_POINT = { date: '2027-01-02', netCents: -100 };
const RUNNING_NET: RunningNet = {
  points: [LOWEST_POINT, { date: '2027-01-06', netCents: 300 }],
  lowestPoint: LOWEST_POINT,
};

test('the line steps from zero to the final net', () => {
  const { linePath } = computeChartGeometry(RUNNING_NET, PERIOD, '2027-01-04', SIZE);

  expect(linePath).toBe('M0 30H15V40H55V0H100');
});

test('today and the lowest point are positioned on their dates', () => {
  expect(computeChartGeometry(RUNNING_NET, PERIOD, '2027-01-04', SIZE)).toMatchObject({
    todayX: 35,
    lowestX: 15,
    lowestY: 40,
  });
});

test.each(['2026-12-31', '2027-01-11'])('today has no position when it is %s', (today) => {
  expect(computeChartGeometry(RUNNING_NET, PERIOD, today, SIZE).todayX).toBeNull();
});

test('a single day with a net of zero is a centered flat line', () => {
  const point = { date: '2027-01-01', netCents: 0 };
  const period = { from: point.date, to: point.date };

  const { linePath } = computeChartGeometry(
    { points: [point], lowestPoint: point },
    period,
    point.date,
    SIZE,
  );

  expect(linePath).toBe('M0 20H50V20H100');
});
