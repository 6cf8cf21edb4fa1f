import type { SqlConnection } from '@/lib/services';

import { queryRow } from './database';

/** Marks the last backup as outdated and resolves to the number of entries. */
export async function recordEntryChange(sql: SqlConnection, changedAt: string): Promise<number> {
  const { entryCount } = await queryRow<{ entryCount: number }>(
    sql,
    `UPDATE app_state SET backup_outdated_at = coalesce(backup_outdated_at, ?)
     RETURNING entry_count AS entryCount`,
    [changedAt],
  );
  return entryCount;
}
