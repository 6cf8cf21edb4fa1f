import { Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { clearFileSystem, createFile, readDirectory } from '@/test/support/file-system';

import { createSqliteDriver } from './sqlite-driver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const database = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
};

function createDatabaseFile(fileName: string, text: string) {
  createFile(Paths.document, `SQLite/${fileName}`, text);
}

function readDatabaseFiles() {
  return readDirectory(Paths.document, 'SQLite');
}

beforeEach(() => {
  clearFileSystem();
  Object.values(database).forEach((method) => method.mockReset());
  jest
    .mocked(openDatabaseAsync)
    .mockReset()
    .mockResolvedValue(database as unknown as SQLiteDatabase);
});

describe('openConnection', () => {
  test('opens the database once for concurrent calls', async () => {
    const driver = createSqliteDriver();

    const [first, second] = await Promise.all([driver.openConnection(), driver.openConnection()]);

    expect(second).toBe(first);
    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([
      ['duedot.db', { useNewConnection: true }],
    ]);
  });

  test('opens the database again after a failure', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk I/O error'));
    const driver = createSqliteDriver();
    await expect(driver.openConnection()).rejects.toThrow('disk I/O error');

    await driver.openConnection();

    expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
  });
});

describe('connection', () => {
  test('executeScript passes the script to execAsync', async () => {
    const connection = await createSqliteDriver().openConnection();

    await connection.executeScript('BEGIN');

    expect(database.execAsync.mock.calls).toEqual([['BEGIN']]);
  });

  test('runStatement binds its parameters', async () => {
    const connection = await createSqliteDriver().openConnection();

    await connection.runStatement('DELETE FROM entries WHERE id = ?', ['rent']);

    expect(database.runAsync.mock.calls).toEqual([['DELETE FROM entries WHERE id = ?', ['rent']]]);
  });

  test('queryRows binds no parameters by default and returns the rows', async () => {
    database.getAllAsync.mockResolvedValue([{ user_version: 1 }]);
    const connection = await createSqliteDriver().openConnection();

    const rows = await connection.queryRows('PRAGMA user_version');

    expect(database.getAllAsync.mock.calls).toEqual([['PRAGMA user_version', []]]);
    expect(rows).toEqual([{ user_version: 1 }]);
  });
});

describe('quarantineDatabase', () => {
  test('renames the database with its -wal and -shm files', async () => {
    createDatabaseFile('duedot.db', 'main');
    createDatabaseFile('duedot.db-wal', 'log');
    createDatabaseFile('duedot.db-shm', 'index');

    await createSqliteDriver().quarantineDatabase();

    expect(readDatabaseFiles()).toEqual({
      'duedot-damaged-1.db': 'main',
      'duedot-damaged-1.db-wal': 'log',
      'duedot-damaged-1.db-shm': 'index',
    });
  });

  test('keeps the files of earlier quarantines', async () => {
    createDatabaseFile('duedot-damaged-1.db', 'first');
    createDatabaseFile('duedot-damaged-2.db-wal', 'second');
    createDatabaseFile('duedot.db', 'third');

    await createSqliteDriver().quarantineDatabase();

    expect(readDatabaseFiles()).toEqual({
      'duedot-damaged-1.db': 'first',
      'duedot-damaged-2.db-wal': 'second',
      'duedot-damaged-3.db': 'third',
    });
  });

  test('closes the connection, so that the next call opens a new one', async () => {
    const driver = createSqliteDriver();
    const previousConnection = await driver.openConnection();

    await driver.quarantineDatabase();

    expect(database.closeAsync).toHaveBeenCalledTimes(1);
    expect(await driver.openConnection()).not.toBe(previousConnection);
  });

  test('renames a file that failed to open', async () => {
    createDatabaseFile('duedot.db', 'damaged');
    jest.mocked(openDatabaseAsync).mockRejectedValue(new Error('file is not a database'));
    const driver = createSqliteDriver();
    await expect(driver.openConnection()).rejects.toThrow('file is not a database');

    await driver.quarantineDatabase();

    expect(readDatabaseFiles()).toEqual({ 'duedot-damaged-1.db': 'damaged' });
  });

  test('renames a file that failed to close', async () => {
    createDatabaseFile('duedot.db', 'damaged');
    database.closeAsync.mockRejectedValue(new Error('database disk image is malformed'));
    const driver = createSqliteDriver();
    await driver.openConnection();

    await driver.quarantineDatabase();

    expect(readDatabaseFiles()).toEqual({ 'duedot-damaged-1.db': 'damaged' });
  });
});
