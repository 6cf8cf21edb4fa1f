import type { DateRange } from '@/lib/dates/calendar-date';
import type { Entry } from '@/lib/entries/entry';
import type { EntryFilter } from '@/lib/entries/entry-filter';
import type { PeriodTotals } from '@/lib/forecast/period-totals';

export type ReportFormat = 'pdf' | 'csv';

/** The entries that match `filter`, with their totals. */
export interface Report {
  filter: EntryFilter;
  entries: readonly Entry[];
  totals: PeriodTotals;
}

export function buildReportFileName({ from, to }: DateRange, format: ReportFormat): string {
  return `duedot-${from}-to-${to}.${format}`;
}
