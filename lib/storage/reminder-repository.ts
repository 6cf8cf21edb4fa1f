import { addCalendarDays, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Entry } from '@/lib/entries/entry';
import {
  MAX_CATCH_UP_COUNT,
  MAX_REMINDER_COUNT,
  OVERDUE_LEAD_DAYS,
  type Reminder,
  type ReminderCandidate,
} from '@/lib/reminders/plan-reminders';
import { buildReminderLink, type ReminderLink } from '@/lib/reminders/reminder-link';
import type { SqlConnection } from '@/lib/services';

import { queryRow, type SqlReader } from './database';

type CandidateRow = Omit<ReminderCandidate, 'isOverdueReminderDelivered'> & { isDelivered: number };

const IS_DELIVERED = `EXISTS (
  SELECT 1 FROM reminder_links
  WHERE entry_id = entries.id AND lead_days = ${OVERDUE_LEAD_DAYS} AND is_delivered = 1)`;

/** One more than the plan keeps, which tells the planner that some were left out. */
const CANDIDATE_LIMIT = MAX_REMINDER_COUNT + 1;

function buildCandidateQuery(condition: string, order: 'ASC' | 'DESC', limit: number): string {
  return `SELECT * FROM (
    SELECT id, type, description, due_date AS dueDate, ${IS_DELIVERED} AS isDelivered
    FROM entries WHERE status = 'open' AND ${condition}
    ORDER BY due_date ${order}, id LIMIT ${limit})`;
}

/**
 * Lists the open entries that can be part of the plan: the nearest ones for each lead time and for
 * the overdue reminder, and the most recent ones that missed their overdue reminder.
 */
export async function listReminderCandidates(
  sql: SqlReader,
  firstFireDate: CalendarDate,
  leadDays: readonly number[],
): Promise<ReminderCandidate[]> {
  const queries = [
    ...leadDays.map(() => buildCandidateQuery('due_date >= ?', 'ASC', CANDIDATE_LIMIT)),
    buildCandidateQuery('due_date >= ? AND NOT isDelivered', 'ASC', CANDIDATE_LIMIT),
    buildCandidateQuery('due_date < ? AND NOT isDelivered', 'DESC', MAX_CATCH_UP_COUNT),
  ];
  const rows = await sql.queryRows<CandidateRow>(
    queries.join(' UNION '),
    [...leadDays, OVERDUE_LEAD_DAYS, OVERDUE_LEAD_DAYS].map((offset) =>
      addCalendarDays(firstFireDate, offset),
    ),
  );
  return rows.map(({ isDelivered, ...entry }) => ({
    ...entry,
    isOverdueReminderDelivered: isDelivered === 1,
  }));
}

/** Lists those of `entryIds` that name an open entry. */
export function listOpenDueDates(
  sql: SqlReader,
  entryIds: readonly string[],
): Promise<Pick<Entry, 'id' | 'dueDate'>[]> {
  // CROSS JOIN fixes the loop order, so that each id is one primary key lookup.
  return sql.queryRows(
    `SELECT entries.id, due_date AS dueDate
     FROM json_each(?) CROSS JOIN entries ON entries.id = value WHERE status = 'open'`,
    [JSON.stringify(entryIds)],
  );
}

export function listPendingLinks(sql: SqlReader): Promise<ReminderLink[]> {
  return sql.queryRows(
    `SELECT entry_id AS entryId, lead_days AS leadDays, notification_id AS notificationId,
       fire_at AS fireAt
     FROM reminder_links INDEXED BY pending_reminder_links WHERE is_delivered = 0`,
  );
}

export function markOverdueLinksDelivered(
  sql: SqlConnection,
  entryIds: readonly string[],
): Promise<void> {
  return sql.runStatement(
    `UPDATE reminder_links SET is_delivered = 1
     WHERE entry_id IN (SELECT value FROM json_each(?)) AND lead_days = ${OVERDUE_LEAD_DAYS}`,
    [JSON.stringify(entryIds)],
  );
}

/** Skips a reminder whose entry was paid, moved or deleted after it was planned. */
export async function replacePendingLinks(
  sql: SqlConnection,
  reminders: readonly Reminder[],
): Promise<void> {
  const rows = reminders.map((reminder) => ({
    ...buildReminderLink(reminder),
    dueDate: reminder.entry.dueDate,
  }));
  await sql.runStatement(
    'DELETE FROM reminder_links INDEXED BY pending_reminder_links WHERE is_delivered = 0',
  );
  await sql.runStatement(
    `INSERT INTO reminder_links (entry_id, lead_days, notification_id, fire_at)
     SELECT entries.id, value ->> 'leadDays', value ->> 'notificationId', value ->> 'fireAt'
     FROM json_each(?) CROSS JOIN entries ON entries.id = value ->> 'entryId'
     WHERE status = 'open' AND due_date = value ->> 'dueDate'`,
    [JSON.stringify(rows)],
  );
}

export async function readPermissionState(
  sql: SqlReader,
): Promise<{ hasRequested: boolean; hasOpenEntry: boolean }> {
  const row = await queryRow<{ hasRequested: number; hasOpenEntry: number }>(
    sql,
    `SELECT has_requested_permission AS hasRequested,
       (SELECT min(due_date) FROM entries WHERE status = 'open') IS NOT NULL AS hasOpenEntry
     FROM app_state`,
  );
  return { hasRequested: row.hasRequested === 1, hasOpenEntry: row.hasOpenEntry === 1 };
}

export function recordPermissionRequest(sql: SqlConnection): Promise<void> {
  return sql.runStatement('UPDATE app_state SET has_requested_permission = 1');
}
