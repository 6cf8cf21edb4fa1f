import type { Database, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlConnection, SqliteDriver, SqlValue } from '@/lib/services';

export interface ExecutedStatement {
  statement: string;
  parameters: SqlValue[];
  rowCount: number;
}

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Real SQLite, compiled to WebAssembly, on an in-memory file. */
export class FakeSqliteDriver implements SqliteDriver {
  /** The contents of each file that `quarantineDatabase` renamed. */
  readonly quarantinedFiles: Uint8Array[] = [];
  /** Runs before each statement. Throw from it to inject a failure. */
  beforeStatement?: (statement: string) => void;
  afterStatement?: (executed: ExecutedStatement) => void;

  private database: Database;

  private constructor(
    private readonly engine: SqlJsStatic,
    fileBytes?: Uint8Array,
  ) {
    this.database = new engine.Database(fileBytes);
  }

  /** Call this before `jest.useFakeTimers()`: compiling the WebAssembly needs real timers. */
  static async create(fileBytes?: Uint8Array): Promise<FakeSqliteDriver> {
    sqlJs ??= initSqlJs();
    return new FakeSqliteDriver(await sqlJs, fileBytes);
  }

  private readonly connection: SqlConnection = {
    executeScript: async (script) => {
      this.beforeStatement?.(script);
      this.database.exec(script);
      this.afterStatement?.({ statement: script, parameters: [], rowCount: 0 });
    },
    runStatement: async (statement, parameters = []) => {
      this.executeStatement(statement, parameters);
    },
    queryRows: async <Row>(statement: string, parameters: SqlValue[] = []) =>
      this.executeStatement(statement, parameters) as Row[],
  };

  async openConnection(): Promise<SqlConnection> {
    return this.connection;
  }

  async quarantineDatabase(): Promise<void> {
    this.quarantinedFiles.push(this.database.export());
    this.database.close();
    this.database = new this.engine.Database();
  }

  /** Must not be called inside a transaction. */
  exportFile(): Uint8Array {
    const fileBytes = this.database.export();
    // export() reopens the connection, which resets this pragma.
    this.database.exec('PRAGMA foreign_keys = ON');
    return fileBytes;
  }

  private executeStatement(statement: string, parameters: SqlValue[]): unknown[] {
    this.beforeStatement?.(statement);
    const prepared = this.database.prepare(statement);
    const rows: unknown[] = [];
    try {
      prepared.bind(parameters);
      while (prepared.step()) {
        rows.push(prepared.getAsObject());
      }
    } finally {
      prepared.free();
    }
    this.afterStatement?.({ statement, parameters, rowCount: rows.length });
    return rows;
  }
}
