import type { CalendarDate } from '@/lib/dates/calendar-date';

import type { DaySummary } from './day-summary';

export interface DayPaymentSummary extends DaySummary {
  paidPayableCount: number;
  /** Payables with `paidDate <= dueDate`. */
  onTimePayableCount: number;
}

export interface OnTimeRecord {
  onTimeCount: number;
  /** Payables that are paid or overdue. */
  dueCount: number;
}

/** Returns null while no payable is paid or overdue. */
export function computeOnTimeRecord(
  days: readonly DayPaymentSummary[],
  today: CalendarDate,
): OnTimeRecord | null {
  const record = { onTimeCount: 0, dueCount: 0 };
  for (const day of days) {
    record.onTimeCount += day.onTimePayableCount;
    record.dueCount += day.paidPayableCount + (day.date < today ? day.openPayableCount : 0);
  }
  return record.dueCount > 0 ? record : null;
}
