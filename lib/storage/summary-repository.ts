import type { CalendarDate, DateRange } from '@/lib/dates/calendar-date';
import type { EntryFilter } from '@/lib/entries/entry-filter';
import type { DaySummary } from '@/lib/forecast/day-summary';
import type { Cents } from '@/lib/money/cents';

import { queryRow, type SqlReader } from './database';
import { buildFilterClause } from './filter-clause';

/** Selects a group of entries in the shape of `DaySummary`. */
export const DAY_SUMMARY_COLUMNS = `
  due_date AS date,
  sum(iif(status = 'open' AND type = 'payable', amount_cents, 0)) AS openPayableCents,
  sum(iif(status = 'open' AND type = 'receivable', amount_cents, 0)) AS openReceivableCents,
  sum(iif(status = 'paid' AND type = 'payable', amount_cents, 0)) AS paidCents,
  sum(iif(status = 'paid' AND type = 'receivable', amount_cents, 0)) AS receivedCents,
  sum(status = 'open' AND type = 'payable') AS openPayableCount,
  sum(status = 'open' AND type = 'receivable') AS openReceivableCount,
  sum(status = 'paid') AS settledCount`;

/** Lists one summary for each day that has matching entries, in date order. */
export function listDaySummaries(sql: SqlReader, filter: EntryFilter): Promise<DaySummary[]> {
  const { condition, parameters } = buildFilterClause(filter);
  return sql.queryRows(
    `SELECT ${DAY_SUMMARY_COLUMNS} FROM entries WHERE ${condition}
     GROUP BY due_date ORDER BY due_date`,
    parameters,
  );
}

export interface Overview {
  entryCount: number;
  overdueCount: number;
  overduePayableCents: Cents;
  /** Open entries due today or later, counted no further than `upcomingCountLimit`. */
  cappedUpcomingCount: number;
  lastOpenDueDate: CalendarDate | null;
  backupOutdatedAt: string | null;
}

export function getOverview(
  sql: SqlReader,
  today: CalendarDate,
  upcomingCountLimit: number,
): Promise<Overview> {
  return queryRow(
    sql,
    `SELECT entry_count AS entryCount, backup_outdated_at AS backupOutdatedAt, overdue.*,
       (SELECT count(*) FROM (
         SELECT 1 FROM entries WHERE status = 'open' AND due_date >= ?2 LIMIT ?1))
         AS cappedUpcomingCount,
       (SELECT max(due_date) FROM entries WHERE status = 'open') AS lastOpenDueDate
     FROM app_state, (
       SELECT count(*) AS overdueCount,
         coalesce(sum(iif(type = 'payable', amount_cents, 0)), 0) AS overduePayableCents
       FROM entries WHERE status = 'open' AND due_date < ?2) AS overdue`,
    [upcomingCountLimit, today],
  );
}

/** Lists the dates in `range` that have entries, with one index lookup for each date. */
export async function listDueDates(sql: SqlReader, range: DateRange): Promise<CalendarDate[]> {
  const rows = await sql.queryRows<{ date: CalendarDate }>(
    `WITH RECURSIVE due_dates (date) AS (
       SELECT min(due_date) FROM entries WHERE due_date >= ?1
       UNION ALL
       SELECT (SELECT min(due_date) FROM entries WHERE due_date > date)
       FROM due_dates WHERE date < ?2)
     SELECT date FROM due_dates WHERE date <= ?2`,
    [range.from, range.to],
  );
  return rows.map((row) => row.date);
}
