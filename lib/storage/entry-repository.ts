import type { Entry } from '@/lib/entries/entry';
import type { EntryFilter } from '@/lib/entries/entry-filter';
import { foldText } from '@/lib/entries/text';
import type { SqlConnection } from '@/lib/services';

import type { SqlReader } from './database';
import { buildFilterClause } from './filter-clause';

/** Selects a row in the shape of `Entry`. */
export const ENTRY_COLUMNS = `
  id, type, description, amount_cents AS amountCents, due_date AS dueDate, status,
  paid_date AS paidDate, series_id AS seriesId, series_index AS seriesIndex,
  series_count AS seriesCount, note, created_at AS createdAt, updated_at AS updatedAt`;

const LIST_ORDER = 'ORDER BY due_date, type, folded_description, id';

/** SQLite reads a negative LIMIT as no limit. */
const NO_LIMIT = -1;

export async function findEntry(sql: SqlReader, id: string): Promise<Entry | undefined> {
  const [entry] = await sql.queryRows<Entry>(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ?`, [
    id,
  ]);
  return entry;
}

export function listEntries(
  sql: SqlReader,
  filter: EntryFilter,
  limit = NO_LIMIT,
): Promise<Entry[]> {
  const { condition, parameters } = buildFilterClause(filter);
  return sql.queryRows(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE ${condition} ${LIST_ORDER} LIMIT ?`,
    [...parameters, limit],
  );
}

export function listSeriesEntries(sql: SqlReader, seriesId: string): Promise<Entry[]> {
  return sql.queryRows(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE series_id = ? ORDER BY series_index`,
    [seriesId],
  );
}

/** Inserts `entries`, or updates those whose id exists, in one statement. */
export function saveEntries(sql: SqlConnection, entries: readonly Entry[]): Promise<void> {
  const rows = entries.map((entry) => [
    entry.id,
    entry.type,
    entry.description,
    entry.amountCents,
    entry.dueDate,
    entry.status,
    entry.paidDate,
    entry.seriesId,
    entry.seriesIndex,
    entry.seriesCount,
    entry.note,
    entry.createdAt,
    entry.updatedAt,
    foldText(entry.description),
    foldText(entry.note),
  ]);
  // "WHERE true" keeps the parser from reading ON CONFLICT as a join condition.
  return sql.runStatement(
    `INSERT INTO entries (
       id, type, description, amount_cents, due_date, status, paid_date, series_id, series_index,
       series_count, note, created_at, updated_at, folded_description, folded_note)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11,
       value ->> 12, value ->> 13, value ->> 14
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       type = excluded.type, description = excluded.description,
       amount_cents = excluded.amount_cents, due_date = excluded.due_date,
       status = excluded.status, paid_date = excluded.paid_date, note = excluded.note,
       updated_at = excluded.updated_at, folded_description = excluded.folded_description,
       folded_note = excluded.folded_note`,
    [JSON.stringify(rows)],
  );
}

export function deleteEntries(sql: SqlConnection, ids: readonly string[]): Promise<void> {
  return sql.runStatement('DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
