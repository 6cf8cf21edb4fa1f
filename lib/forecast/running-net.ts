import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Cents } from '@/lib/money/cents';

import type { DaySummary } from './day-summary';
import { computePeriodTotals } from './period-totals';

/** About one point for each unit of a phone chart's width. */
const MAX_POINT_COUNT = 300;
/** A bucket keeps its lowest, its highest and its last point. */
const POINTS_PER_BUCKET = 3;

interface RunningNetPoint {
  date: CalendarDate;
  /** The net of all entries through `date`. */
  netCents: Cents;
}

export interface RunningNet {
  /** In date order. The last one is the forecast net. */
  points: RunningNetPoint[];
  /** The first point with the lowest net. */
  lowestPoint: RunningNetPoint;
}

function findLowestPoint(points: readonly RunningNetPoint[]): RunningNetPoint {
  return points.reduce((lowest, point) => (point.netCents < lowest.netCents ? point : lowest));
}

function findHighestPoint(points: readonly RunningNetPoint[]): RunningNetPoint {
  return points.reduce((highest, point) => (point.netCents > highest.netCents ? point : highest));
}

/** Reduces `points` to at most `MAX_POINT_COUNT` without losing a peak or the final value. */
function downsamplePoints(points: RunningNetPoint[]): RunningNetPoint[] {
  if (points.length <= MAX_POINT_COUNT) {
    return points;
  }
  const bucketSize = Math.ceil(points.length / (MAX_POINT_COUNT / POINTS_PER_BUCKET));
  const keptPoints: RunningNetPoint[] = [];
  for (let start = 0; start < points.length; start += bucketSize) {
    const bucket = points.slice(start, start + bucketSize);
    const selection = [findLowestPoint(bucket), findHighestPoint(bucket), bucket.at(-1)];
    keptPoints.push(...bucket.filter((point) => selection.includes(point)));
  }
  return keptPoints;
}

/** Accumulates the net of `days`, which are in date order. Returns null when there are none. */
export function computeRunningNet(days: readonly DaySummary[]): RunningNet | null {
  if (days.length === 0) {
    return null;
  }
  let netCents = 0;
  const points = days.map((day) => {
    netCents += computePeriodTotals([day]).forecastNetCents;
    return { date: day.date, netCents };
  });
  return { points: downsamplePoints(points), lowestPoint: findLowestPoint(points) };
}
