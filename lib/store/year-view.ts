import { padTwoDigits, type CalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarMonth } from '@/lib/dates/calendar-month';
import type { DaySummary } from '@/lib/forecast/day-summary';
import { computeOnTimeRecord, type OnTimeRecord } from '@/lib/forecast/on-time-record';
import { computePeriodTotals, type PeriodTotals } from '@/lib/forecast/period-totals';
import type { SqlReader } from '@/lib/storage/database';
import { listYearSummaries } from '@/lib/storage/year-repository';

const MONTHS_PER_YEAR = 12;

export interface MiniMonthView {
  month: CalendarMonth;
  days: DaySummary[];
  totals: PeriodTotals;
}

export interface YearView {
  year: number;
  months: MiniMonthView[];
  totals: PeriodTotals;
  onTimeRecord: OnTimeRecord | null;
}

export async function loadYearView(
  sql: SqlReader,
  year: number,
  today: CalendarDate,
): Promise<YearView> {
  const yearDays = await listYearSummaries(sql, year);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const month = `${year}-${padTwoDigits(index + 1)}`;
    const days = yearDays.filter((day) => day.date.startsWith(month));
    return { month, days, totals: computePeriodTotals(days) };
  });
  return {
    year,
    months,
    totals: computePeriodTotals(yearDays),
    onTimeRecord: computeOnTimeRecord(yearDays, today),
  };
}
