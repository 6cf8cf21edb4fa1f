import type { Entry } from '@/lib/entries/entry';
import type { Series } from '@/lib/entries/series';
import type { SqlReader } from '@/lib/storage/database';
import { findEntry, listSeriesEntries } from '@/lib/storage/entry-repository';
import { getSeries } from '@/lib/storage/series-repository';

export interface SeriesDetail extends Series {
  /** The entries that still exist, by `seriesIndex`. */
  entries: Entry[];
}

export interface EntryDetail {
  entry: Entry;
  series: SeriesDetail | null;
}

/** Resolves to null for a deleted entry. */
export async function loadEntryDetail(
  sql: SqlReader,
  entryId: string,
): Promise<EntryDetail | null> {
  const entry = await findEntry(sql, entryId);
  if (entry === undefined) {
    return null;
  }
  const { seriesId } = entry;
  if (seriesId === null) {
    return { entry, series: null };
  }
  return {
    entry,
    series: {
      ...(await getSeries(sql, seriesId)),
      entries: await listSeriesEntries(sql, seriesId),
    },
  };
}
