import { MAX_ENTRY_COUNT, type Entry } from '@/lib/entries/entry';
import { sumAmounts } from '@/lib/entries/entry-draft';
import type { Series } from '@/lib/entries/series';
import { isIntegerInRange } from '@/lib/entries/validate-entry';

import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup';
import { InvalidBackupError, rejectRecord, type RecordLocation } from './invalid-backup-error';
import { parseEntry, parseSeries, parseSettings } from './parse-records';
import { isArray, isDateTime, isObject, isOneOf, RecordReader } from './record-reader';

interface SeriesGroup {
  series: Series;
  entriesByIndex: Map<number, Entry>;
}

type SeriesGroupsById = Map<string, SeriesGroup>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new InvalidBackupError({ kind: 'unreadable' });
  }
}

function parseSeriesGroups(records: readonly unknown[]): SeriesGroupsById {
  const groups: SeriesGroupsById = new Map();
  records.forEach((record, index) => {
    const location: RecordLocation = { record: 'series', position: index + 1 };
    const series = parseSeries(record, location);
    if (groups.has(series.id)) {
      rejectRecord(location, 'repeatedId');
    }
    groups.set(series.id, { series, entriesByIndex: new Map() });
  });
  return groups;
}

function addToSeriesGroup(
  entry: Entry,
  group: SeriesGroup | undefined,
  location: RecordLocation,
): void {
  if (group === undefined) {
    rejectRecord(location, 'unknownSeries');
  }
  if (entry.seriesCount !== group.series.count) {
    rejectRecord(location, 'seriesCount');
  }
  if (!isIntegerInRange(entry.seriesIndex, 1, group.series.count)) {
    rejectRecord(location, 'seriesIndex');
  }
  if (group.entriesByIndex.has(entry.seriesIndex)) {
    rejectRecord(location, 'repeatedSeriesIndex');
  }
  group.entriesByIndex.set(entry.seriesIndex, entry);
}

/** Also adds each entry of a series to its item in `groups`. */
function parseEntries(records: readonly unknown[], groups: SeriesGroupsById): Entry[] {
  if (records.length > MAX_ENTRY_COUNT) {
    throw new InvalidBackupError({ kind: 'tooManyEntries' });
  }
  const ids = new Set<string>();
  return records.map((record, index) => {
    const location: RecordLocation = { record: 'entry', position: index + 1 };
    const entry = parseEntry(record, location);
    if (ids.has(entry.id)) {
      rejectRecord(location, 'repeatedId');
    }
    ids.add(entry.id);
    if (entry.seriesId !== null) {
      addToSeriesGroup(entry, groups.get(entry.seriesId), location);
    }
    return entry;
  });
}

/** Omits a series without entries, and derives `totalCents` from the entries in the file. */
function listSeries(groups: SeriesGroupsById): Series[] {
  return [...groups.values()]
    .filter(({ entriesByIndex }) => entriesByIndex.size > 0)
    .map(({ series, entriesByIndex }) => ({
      ...series,
      totalCents: series.kind === 'installments' ? sumAmounts([...entriesByIndex.values()]) : null,
    }));
}

/**
 * Validates all of `text`, and throws `InvalidBackupError` at the first problem.
 * The result satisfies every constraint of the database schema.
 */
export function parseBackup(text: string): Backup {
  const file = parseJson(text);
  if (!isObject(file) || file.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError({ kind: 'wrongFormat' });
  }
  if (isIntegerInRange(file.version, BACKUP_VERSION + 1, Infinity)) {
    throw new InvalidBackupError({ kind: 'newerVersion' });
  }
  const reader = new RecordReader(file, { record: 'file' });
  reader.readRequired('version', isOneOf([BACKUP_VERSION]));
  const createdAt = reader.readRequired('createdAt', isDateTime);
  const settings = parseSettings(file.settings);
  const groups = parseSeriesGroups(reader.readRequired('series', isArray));
  const entries = parseEntries(reader.readRequired('entries', isArray), groups);
  return { createdAt, settings, series: listSeries(groups), entries };
}
