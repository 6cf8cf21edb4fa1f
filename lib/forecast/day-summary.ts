import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Cents } from '@/lib/money/cents';

/** The entries that are due on one day, summed by type and status. */
export interface DaySummary {
  date: CalendarDate;
  openPayableCents: Cents;
  openReceivableCents: Cents;
  paidCents: Cents;
  receivedCents: Cents;
  openPayableCount: number;
  openReceivableCount: number;
  settledCount: number;
}

export type MarkerDot = 'payable' | 'receivable' | 'paid';

export interface DayMarker {
  /** At most one dot of each kind, in fixed order. */
  dots: MarkerDot[];
  isOverdue: boolean;
}

export function hasOpenEntries(day: DaySummary): boolean {
  return day.openPayableCount + day.openReceivableCount > 0;
}

export function getOpenNetCents(
  sums: Pick<DaySummary, 'openPayableCents' | 'openReceivableCents'>,
): Cents {
  return sums.openReceivableCents - sums.openPayableCents;
}

export function getDayMarker(day: DaySummary, today: CalendarDate): DayMarker {
  const dots: MarkerDot[] = [];
  if (day.openPayableCount > 0) {
    dots.push('payable');
  }
  if (day.openReceivableCount > 0) {
    dots.push('receivable');
  }
  if (day.settledCount > 0) {
    dots.push('paid');
  }
  return { dots, isOverdue: day.date < today && hasOpenEntries(day) };
}
