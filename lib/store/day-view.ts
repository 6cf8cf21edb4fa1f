import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Entry } from '@/lib/entries/entry';
import { buildRangeFilter } from '@/lib/entries/entry-filter';
import { computePeriodTotals, type PeriodTotals } from '@/lib/forecast/period-totals';
import type { SqlReader } from '@/lib/storage/database';
import { listEntries } from '@/lib/storage/entry-repository';
import { listDaySummaries } from '@/lib/storage/summary-repository';

export interface DayView {
  entries: Entry[];
  totals: PeriodTotals;
}

export async function loadDayView(
  sql: SqlReader,
  date: CalendarDate,
  today: CalendarDate,
): Promise<DayView> {
  const filter = buildRangeFilter({ from: date, to: date }, today);
  return {
    entries: await listEntries(sql, filter),
    totals: computePeriodTotals(await listDaySummaries(sql, filter)),
  };
}
