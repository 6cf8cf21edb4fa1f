import { countDaysBetween, type CalendarDate, type DateRange } from '@/lib/dates/calendar-date';
import type { RunningNet } from '@/lib/forecast/running-net';
import type { Cents } from '@/lib/money/cents';

interface ChartSize {
  width: number;
  height: number;
}

export interface ChartGeometry {
  /** SVG path data for the step line, from zero to the forecast net. */
  linePath: string;
  /** `linePath`, closed along the zero line. */
  areaPath: string;
  zeroY: number;
  lowestX: number;
  lowestY: number;
  /** Null when today is outside the period. */
  todayX: number | null;
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Maps the running net onto `size`. Each day has an equal width, with its step at the center. */
export function computeChartGeometry(
  { points, lowestPoint }: RunningNet,
  period: DateRange,
  today: CalendarDate,
  { width, height }: ChartSize,
): ChartGeometry {
  const dayWidth = width / (countDaysBetween(period.from, period.to) + 1);
  const maxCents = Math.max(0, ...points.map((point) => point.netCents));
  const spanCents = maxCents - Math.min(0, lowestPoint.netCents);

  function getX(date: CalendarDate): number {
    return roundCoordinate((countDaysBetween(period.from, date) + 0.5) * dayWidth);
  }

  function getY(cents: Cents): number {
    return roundCoordinate(
      spanCents === 0 ? height / 2 : ((maxCents - cents) / spanCents) * height,
    );
  }

  const zeroY = getY(0);
  const steps = points.map((point) => `H${getX(point.date)}V${getY(point.netCents)}`).join('');
  const linePath = `M0 ${zeroY}${steps}H${width}`;
  return {
    linePath,
    areaPath: `${linePath}V${zeroY}Z`,
    zeroY,
    lowestX: getX(lowestPoint.date),
    lowestY: getY(lowestPoint.netCents),
    todayX: today >= period.from && today <= period.to ? getX(today) : null,
  };
}
