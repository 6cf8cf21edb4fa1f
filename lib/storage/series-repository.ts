import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Series } from '@/lib/entries/series';
import type { SqlConnection } from '@/lib/services';

import { queryRow, type SqlReader } from './database';

/** Selects a row in the shape of `Series`. */
export const SERIES_COLUMNS =
  'id, kind, interval, count, total_cents AS totalCents, first_due_date AS firstDueDate';

export function getSeries(sql: SqlReader, id: string): Promise<Series> {
  return queryRow(sql, `SELECT ${SERIES_COLUMNS} FROM series WHERE id = ?`, [id]);
}

export function insertSeries(sql: SqlConnection, seriesList: readonly Series[]): Promise<void> {
  return sql.runStatement(
    `INSERT INTO series (id, kind, interval, count, total_cents, first_due_date)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'interval', value ->> 'count',
       value ->> 'totalCents', value ->> 'firstDueDate'
     FROM json_each(?)`,
    [JSON.stringify(seriesList)],
  );
}

export function setFirstDueDate(
  sql: SqlConnection,
  id: string,
  firstDueDate: CalendarDate,
): Promise<void> {
  return sql.runStatement('UPDATE series SET first_due_date = ? WHERE id = ?', [firstDueDate, id]);
}

/** Deletes each of the series that has no entries, and recomputes `totalCents` for the others. */
export async function reconcileSeries(sql: SqlConnection, ids: readonly string[]): Promise<void> {
  const parameters = [JSON.stringify(ids)];
  await sql.runStatement(
    `DELETE FROM series WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM entries WHERE series_id = series.id)`,
    parameters,
  );
  await sql.runStatement(
    `UPDATE series
     SET total_cents = (SELECT sum(amount_cents) FROM entries WHERE series_id = series.id)
     WHERE id IN (SELECT value FROM json_each(?)) AND kind = 'installments'`,
    parameters,
  );
}
