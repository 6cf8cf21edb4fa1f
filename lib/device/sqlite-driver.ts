import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqliteDriver } from '@/lib/services';

const DATABASE_NAME = 'duedot.db';
// The main file is renamed last: SQLite would discard a `-wal` file left beside a new database.
const FILE_SUFFIXES = ['-wal', '-shm', ''];

interface OpenDatabase {
  database: SQLiteDatabase;
  connection: SqlConnection;
}

async function openNativeDatabase(): Promise<OpenDatabase> {
  // The native cache is keyed by path, so it could return the handle of a quarantined file.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  const connection: SqlConnection = {
    executeScript: (script) => database.execAsync(script),
    async runStatement(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    queryRows: (statement, parameters = []) => database.getAllAsync(statement, parameters),
  };
  return { database, connection };
}

/** `SQLite` in the document directory is expo-sqlite's default location on both platforms. */
function getDatabaseFile(fileName: string): File {
  return new File(Paths.document, 'SQLite', fileName);
}

function findUnusedQuarantineName(index = 1): string {
  const name = `duedot-damaged-${index}.db`;
  const isUsed = FILE_SUFFIXES.some((suffix) => getDatabaseFile(name + suffix).exists);
  return isUsed ? findUnusedQuarantineName(index + 1) : name;
}

/** Create one driver per process: it owns the only connection. */
export function createSqliteDriver(): SqliteDriver {
  let opening: Promise<OpenDatabase> | null = null;

  return {
    async openConnection() {
      opening ??= openNativeDatabase().catch((error: unknown) => {
        opening = null;
        throw error;
      });
      return (await opening).connection;
    },

    async quarantineDatabase() {
      // A damaged file can fail to open or to close. It is renamed in either case.
      await opening?.then(({ database }) => database.closeAsync()).catch(() => undefined);
      opening = null;
      const quarantineName = findUnusedQuarantineName();
      for (const suffix of FILE_SUFFIXES) {
        const file = getDatabaseFile(DATABASE_NAME + suffix);
        if (file.exists) {
          file.rename(quarantineName + suffix);
        }
      }
    },
  };
}
