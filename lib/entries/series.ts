import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Cents } from '@/lib/money/cents';

export const SERIES_KINDS = ['installments', 'recurring'] as const;
type SeriesKind = (typeof SERIES_KINDS)[number];

export const SERIES_INTERVALS = [
  'weekly',
  'biweekly',
  'monthly',
  'quarterly',
  'semiannual',
  'yearly',
] as const;
export type SeriesInterval = (typeof SERIES_INTERVALS)[number];

export interface Series {
  id: string;
  kind: SeriesKind;
  /** Always `monthly` for installments. */
  interval: SeriesInterval;
  count: number;
  /** The sum of an installment series' present entries; null for a recurring series. */
  totalCents: Cents | null;
  firstDueDate: CalendarDate;
}

export const MIN_SERIES_COUNT = 2;
export const MAX_SERIES_COUNT = 120;

const INTERVAL_LENGTHS: Record<SeriesInterval, { dayCount: number } | { monthCount: number }> = {
  weekly: { dayCount: 7 },
  biweekly: { dayCount: 14 },
  monthly: { monthCount: 1 },
  quarterly: { monthCount: 3 },
  semiannual: { monthCount: 6 },
  yearly: { monthCount: 12 },
};

export function isMonthBased(interval: SeriesInterval): boolean {
  return 'monthCount' in INTERVAL_LENGTHS[interval];
}

/** Offsets are computed from `anchorDate` so that a clamped February does not shift later months. */
export function addIntervals(
  anchorDate: CalendarDate,
  interval: SeriesInterval,
  offset: number,
): CalendarDate {
  const length = INTERVAL_LENGTHS[interval];
  return 'dayCount' in length
    ? addCalendarDays(anchorDate, length.dayCount * offset)
    : addCalendarMonths(anchorDate, length.monthCount * offset);
}
