import { getYearRange } from '@/lib/dates/calendar-month';
import type { DayPaymentSummary } from '@/lib/forecast/on-time-record';

import type { SqlReader } from './database';
import { DAY_SUMMARY_COLUMNS } from './summary-repository';

/** Lists one summary for each day of `year` that has entries, in date order. */
export function listYearSummaries(sql: SqlReader, year: number): Promise<DayPaymentSummary[]> {
  const { from, to } = getYearRange(year);
  return sql.queryRows(
    `SELECT ${DAY_SUMMARY_COLUMNS},
       sum(type = 'payable' AND status = 'paid') AS paidPayableCount,
       sum(type = 'payable' AND status = 'paid' AND paid_date <= due_date) AS onTimePayableCount
     FROM entries WHERE due_date BETWEEN ? AND ? GROUP BY due_date ORDER BY due_date`,
    [from, to],
  );
}
