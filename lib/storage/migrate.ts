import type { SqlConnection } from '@/lib/services';

import { queryRow, runTransaction } from './database';
import { MIGRATIONS } from './schema';

export class NewerSchemaError extends Error {}

/** Configures the connection and applies pending migrations, each in its own transaction. */
export async function migrateDatabase(sql: SqlConnection): Promise<void> {
  // The version is read first: changing journal_mode would write to a newer app's file.
  const { user_version: version } = await queryRow<{ user_version: number }>(
    sql,
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  await sql.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= version) {
      await runTransaction(sql, () =>
        sql.executeScript(`${script} PRAGMA user_version = ${index + 1};`),
      );
    }
  }
}
