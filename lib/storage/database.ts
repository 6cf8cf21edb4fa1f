import type { SqlConnection, SqliteDriver } from '@/lib/services';

/** The part of a connection that a task outside a transaction may use. */
export type SqlReader = Pick<SqlConnection, 'queryRows'>;

/**
 * Passes all access through one queue. A statement issued during another task's transaction would
 * otherwise join that transaction. A task must not await a second task, which would deadlock.
 */
export class Database {
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly driver: SqliteDriver) {}

  /** Runs `task` alone on the connection, outside a transaction. */
  runExclusive<Result>(task: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => task(await this.driver.openConnection()));
  }

  /** No write runs between the statements of `task`. */
  read<Result>(task: (sql: SqlReader) => Promise<Result>): Promise<Result> {
    return this.runExclusive(task);
  }

  /** Runs `task` in a transaction, which is rolled back if it throws. */
  write<Result>(task: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.runExclusive((sql) => runTransaction(sql, task));
  }

  /** Renames the database file, so that the next task opens an empty one. */
  quarantine(): Promise<void> {
    return this.enqueueTask(() => this.driver.quarantineDatabase());
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}

export async function runTransaction<Result>(
  sql: SqlConnection,
  task: (sql: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await sql.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk. ROLLBACK then fails.
    await sql.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

const databasesByDriver = new WeakMap<SqliteDriver, Database>();

/** On Android the root component can mount twice in one process. Both mounts share the queue. */
export function getDatabase(driver: SqliteDriver): Database {
  const database = databasesByDriver.get(driver) ?? new Database(driver);
  databasesByDriver.set(driver, database);
  return database;
}

/** Runs a query that always yields exactly one row. */
export async function queryRow<Row>(
  sql: SqlReader,
  ...query: Parameters<SqlReader['queryRows']>
): Promise<Row> {
  const [row] = await sql.queryRows<Row>(...query);
  if (row === undefined) {
    throw new Error(`Expected one row, received none: ${query[0]}`);
  }
  return row;
}

/** Matches SQLITE_CORRUPT and SQLITE_NOTADB. */
export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|file is not a database/.test(String(error));
}
