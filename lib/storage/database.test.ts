import { FakeSqliteDriver } from '@/test/fakes/fake-sqlite-driver';

import { getDatabase, type SqlReader } from './database';

async function createDatabase() {
  const database = getDatabase(await FakeSqliteDriver.create());
  await database.write((sql) => sql.executeScript('CREATE TABLE numbers (value INTEGER)'));
  return database;
}

function listNumbers(sql: SqlReader) {
  return sql.queryRows('SELECT value FROM numbers');
}

function writeThenFail(database: Awaited<ReturnType<typeof createDatabase>>) {
  return database.write(async (sql) => {
    await sql.runStatement('INSERT INTO numbers VALUES (1)');
    throw new Error('Injected failure');
  });
}

test('a write that throws is rolled back', async () => {
  const database = await createDatabase();

  await expect(writeThenFail(database)).rejects.toThrow('Injected failure');

  expect(await database.read(listNumbers)).toEqual([]);
});

test('a rollback does not undo an overlapping write', async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    writeThenFail(database),
    database.write((sql) => sql.runStatement('INSERT INTO numbers VALUES (2)')),
  ]);

  expect(await database.read(listNumbers)).toEqual([{ value: 2 }]);
});

test('a read waits for the write that was queued before it', async () => {
  const database = await createDatabase();

  void database.write((sql) => sql.runStatement('INSERT INTO numbers VALUES (3)'));

  expect(await database.read(listNumbers)).toEqual([{ value: 3 }]);
});

test('getDatabase returns one queue for a driver', async () => {
  const driver = await FakeSqliteDriver.create();

  expect(getDatabase(driver)).toBe(getDatabase(driver));
});
