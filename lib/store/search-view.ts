import type { Entry } from '@/lib/entries/entry';
import type { EntryFilter } from '@/lib/entries/entry-filter';
import { computePeriodTotals, type PeriodTotals } from '@/lib/forecast/period-totals';
import { computeRunningNet, type RunningNet } from '@/lib/forecast/running-net';
import type { SqlReader } from '@/lib/storage/database';
import { listEntries } from '@/lib/storage/entry-repository';
import { listDaySummaries } from '@/lib/storage/summary-repository';

export interface SearchView {
  filter: EntryFilter;
  /** Covers every match, including those beyond `entries`. */
  totals: PeriodTotals;
  /** Null when nothing matches. */
  runningNet: RunningNet | null;
  /** The first `rowLimit` matches. */
  entries: Entry[];
}

export async function loadSearchView(
  sql: SqlReader,
  filter: EntryFilter,
  rowLimit: number,
): Promise<SearchView> {
  const days = await listDaySummaries(sql, filter);
  return {
    filter,
    totals: computePeriodTotals(days),
    runningNet: computeRunningNet(days),
    entries: days.length > 0 ? await listEntries(sql, filter, rowLimit) : [],
  };
}
