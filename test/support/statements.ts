import type { SqlReader } from '@/lib/storage/database';
import type { FakeServices } from '@/test/fakes/create-fake-services';
import type { ExecutedStatement } from '@/test/fakes/fake-sqlite-driver';

/** Makes each statement that matches `pattern` throw an error with `message`. */
export function failStatements({ sqlite }: FakeServices, message: string, pattern = /./) {
  sqlite.beforeStatement = (statement) => {
    if (pattern.test(statement)) {
      throw new Error(message);
    }
  };
}

export function restoreStatements({ sqlite }: FakeServices) {
  sqlite.beforeStatement = undefined;
}

/** Lists the steps of the query plan of each of `statements`. */
export async function listPlanSteps(sql: SqlReader, statements: ExecutedStatement[]) {
  const steps: string[] = [];
  for (const { statement, parameters } of statements) {
    const rows = await sql.queryRows<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${statement}`,
      parameters,
    );
    steps.push(...rows.map((row) => row.detail));
  }
  return steps;
}
