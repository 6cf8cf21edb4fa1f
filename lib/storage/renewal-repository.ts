import type { DateRange } from '@/lib/dates/calendar-date';
import type { EndingSeries } from '@/lib/entries/renewal';
import type { SqlConnection } from '@/lib/services';

import type { SqlReader } from './database';

/** Lists the recurring series that end in `range` and were neither continued nor dismissed. */
export function listEndingSeries(
  sql: SqlReader,
  range: DateRange,
  limit: number,
): Promise<EndingSeries[]> {
  return sql.queryRows(
    `SELECT final.series_id AS seriesId, final.type, final.description, final.note,
       final.amount_cents AS amountCents, final.due_date AS dueDate,
       series.interval, series.count, series.first_due_date AS firstDueDate,
       (SELECT due_date FROM entries
        WHERE series_id = final.series_id AND series_index = final.series_index - 1)
         AS previousDueDate
     FROM entries AS final INDEXED BY final_entries_by_due_date
     JOIN series ON series.id = final.series_id
     WHERE final.series_index = final.series_count AND final.due_date BETWEEN ? AND ?
       AND series.kind = 'recurring'
       AND NOT EXISTS (SELECT 1 FROM dismissed_renewals WHERE series_id = series.id)
       AND NOT EXISTS (
         SELECT 1 FROM entries AS later
         WHERE later.folded_description = final.folded_description
           AND later.due_date > final.due_date AND later.type = final.type)
     ORDER BY final.due_date LIMIT ?`,
    [range.from, range.to, limit],
  );
}

export function saveDismissedRenewal(sql: SqlConnection, seriesId: string): Promise<void> {
  return sql.runStatement('INSERT OR IGNORE INTO dismissed_renewals (series_id) VALUES (?)', [
    seriesId,
  ]);
}
