import { MAX_ENTRY_COUNT, type Entry } from '@/lib/entries/entry';
import { buildRecords, type EntryDraft } from '@/lib/entries/entry-draft';
import {
  applyEntryChanges,
  selectEntriesInScope,
  type EntryChanges,
  type SeriesScope,
} from '@/lib/entries/entry-edit';
import { assertValidEntry } from '@/lib/entries/validate-entry';
import type { SqlConnection } from '@/lib/services';
import { recordEntryChange } from '@/lib/storage/app-state-repository';
import {
  deleteEntries,
  findEntry,
  listSeriesEntries,
  saveEntries,
} from '@/lib/storage/entry-repository';
import {
  getSeries,
  insertSeries,
  reconcileSeries,
  setFirstDueDate,
} from '@/lib/storage/series-repository';

import { incrementRevision, type Runtime } from './runtime';

export class EntryLimitError extends Error {}

/** Throws `EntryLimitError`, and so rolls the transaction back, past `MAX_ENTRY_COUNT`. */
export async function finishEntryChange(sql: SqlConnection, changedAt: string): Promise<void> {
  const entryCount = await recordEntryChange(sql, changedAt);
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new EntryLimitError(
      `entryCount must be at most ${MAX_ENTRY_COUNT}, received ${entryCount}`,
    );
  }
}

async function commitEntryChange(
  runtime: Runtime,
  task: (sql: SqlConnection, changedAt: string) => Promise<void>,
): Promise<void> {
  const changedAt = new Date().toISOString();
  await runtime.database.write(async (sql) => {
    await task(sql, changedAt);
    await finishEntryChange(sql, changedAt);
  });
  incrementRevision(runtime);
}

async function readScope(
  sql: SqlConnection,
  entryId: string,
  scope: SeriesScope,
): Promise<{ target: Entry; entries: Entry[] }> {
  const target = await findEntry(sql, entryId);
  if (target === undefined) {
    throw new Error(`entryId must name an existing entry, received ${entryId}`);
  }
  if (scope === 'one' || target.seriesId === null) {
    return { target, entries: [target] };
  }
  const seriesEntries = await listSeriesEntries(sql, target.seriesId);
  return { target, entries: selectEntriesInScope(seriesEntries, target, scope) };
}

export function createEntries(runtime: Runtime, draft: EntryDraft): Promise<void> {
  return commitEntryChange(runtime, async (sql, changedAt) => {
    const { series, entries } = buildRecords(draft, changedAt, () => runtime.services.generateId());
    entries.forEach(assertValidEntry);
    if (series !== null) {
      await insertSeries(sql, [series]);
    }
    await saveEntries(sql, entries);
  });
}

/** Also marks paid and undoes it: `changes.paidDate` decides the status. */
export function updateEntry(
  runtime: Runtime,
  entryId: string,
  changes: EntryChanges,
  scope: SeriesScope = 'one',
): Promise<void> {
  return commitEntryChange(runtime, async (sql, changedAt) => {
    const { target, entries } = await readScope(sql, entryId, scope);
    const series = target.seriesId === null ? null : await getSeries(sql, target.seriesId);
    const updatedEntries = entries.map((entry) => ({
      ...applyEntryChanges(entry, target, changes, series?.interval ?? 'monthly'),
      updatedAt: changedAt,
    }));
    updatedEntries.forEach(assertValidEntry);
    await saveEntries(sql, updatedEntries);

    const firstEntry = updatedEntries.find((entry) => entry.seriesIndex === 1);
    if (series && firstEntry && changes.dueDate !== undefined) {
      await setFirstDueDate(sql, series.id, firstEntry.dueDate);
    }
    if (series && changes.amountCents !== undefined) {
      await reconcileSeries(sql, [series.id]);
    }
  });
}

export function removeEntry(
  runtime: Runtime,
  entryId: string,
  scope: SeriesScope = 'one',
): Promise<void> {
  return commitEntryChange(runtime, async (sql) => {
    const { target, entries } = await readScope(sql, entryId, scope);
    await deleteEntries(
      sql,
      entries.map((entry) => entry.id),
    );
    if (target.seriesId !== null) {
      await reconcileSeries(sql, [target.seriesId]);
    }
  });
}
