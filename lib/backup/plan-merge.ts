import type { Entry } from '@/lib/entries/entry';
import type { Series } from '@/lib/entries/series';

import type { Backup } from './backup';

export type EntryKeys = Pick<Entry, 'id' | 'seriesId' | 'seriesIndex'>;

/** The records that a merge inserts. */
export type MergePlan = Pick<Backup, 'series' | 'entries'>;

function formatSeriesKey({ seriesId, seriesIndex }: EntryKeys): string {
  return `${seriesIndex}:${seriesId}`;
}

function hasSameSchedule(first: Series, second: Series): boolean {
  return (
    first.kind === second.kind && first.interval === second.interval && first.count === second.count
  );
}

export function listSeriesIds(entries: readonly EntryKeys[]): string[] {
  return [...new Set(entries.map((entry) => entry.seriesId))].filter((id) => id !== null);
}

/**
 * Skips each entry whose id is stored, and adds every other. An entry that cannot join its stored
 * series, because its `seriesIndex` is taken or the schedules differ, is added as a single entry.
 */
export function planMerge(
  backup: Backup,
  storedEntries: readonly EntryKeys[],
  storedSeries: readonly Series[],
): MergePlan {
  const storedIds = new Set(storedEntries.map((entry) => entry.id));
  const storedSeriesKeys = new Set(storedEntries.map(formatSeriesKey));
  const storedSeriesById = new Map(storedSeries.map((series) => [series.id, series]));
  const conflictingSeriesIds = new Set(
    backup.series
      .filter((series) => !hasSameSchedule(series, storedSeriesById.get(series.id) ?? series))
      .map((series) => series.id),
  );

  function hasSeriesConflict(entry: Entry): boolean {
    return (
      entry.seriesId !== null &&
      (conflictingSeriesIds.has(entry.seriesId) || storedSeriesKeys.has(formatSeriesKey(entry)))
    );
  }

  const entries = backup.entries
    .filter((entry) => !storedIds.has(entry.id))
    .map((entry) =>
      hasSeriesConflict(entry)
        ? { ...entry, seriesId: null, seriesIndex: null, seriesCount: null }
        : entry,
    );
  const referencedSeriesIds = new Set(listSeriesIds(entries));
  return {
    series: backup.series.filter(
      ({ id }) => referencedSeriesIds.has(id) && !storedSeriesById.has(id),
    ),
    entries,
  };
}
