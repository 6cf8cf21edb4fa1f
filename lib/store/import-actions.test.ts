import { getBackupStatus } from '@/lib/storage/backup-repository';
import {
  buildBackup,
  buildLoanEntry,
  buildLoanSeries,
  DEFAULT_SETTINGS,
  readBackupData,
} from '@/test/support/backup-builders';
import { buildDraft, buildEntries, buildEntry } from '@/test/support/builders';
import {
  createTestRuntime,
  readEntries,
  readSeries,
  type TestRuntime,
} from '@/test/support/test-runtime';

import { EntryLimitError } from './entry-actions';
import { mergeBackup, previewImport, replaceWithBackup } from './import-actions';

const STORED_LOAN = { series: [buildLoanSeries()], entries: [buildLoanEntry(1)] };
const DARK_SETTINGS = { ...DEFAULT_SETTINGS, theme: 'dark' } as const;
const WITHOUT_SERIES = { seriesId: null, seriesIndex: null, seriesCount: null };

function insertReminderLink({ database }: TestRuntime) {
  return database.write((sql) =>
    sql.runStatement(
      `INSERT INTO reminder_links (entry_id, lead_days, notification_id, fire_at)
       VALUES ('loan-1', -1, 'overdue', '2027-01-21T12:00:00.000Z')`,
    ),
  );
}

function readReminderLinks({ database }: TestRuntime) {
  return database.read((sql) => sql.queryRows('SELECT * FROM reminder_links'));
}

describe('mergeBackup', () => {
  test('keeps the stored entry when an id is in both', async () => {
    const stored = buildEntry({ id: 'rent', amountCents: 100 });
    const runtime = await createTestRuntime({ entries: [stored] });

    await mergeBackup(runtime, buildBackup({ entries: [{ ...stored, amountCents: 200 }] }));

    expect(await readEntries(runtime)).toEqual([stored]);
  });

  test('adds as many entries as the preview announced', async () => {
    const runtime = await createTestRuntime(STORED_LOAN);
    const backup = buildBackup({
      ...STORED_LOAN,
      entries: [1, 2, 3].map((n) => buildLoanEntry(n)),
    });

    expect(await previewImport(runtime, backup)).toMatchObject({ storedCount: 1, newCount: 2 });
    expect(await mergeBackup(runtime, backup)).toBe(2);
  });

  test('keeps the current settings', async () => {
    const runtime = await createTestRuntime();

    await mergeBackup(runtime, buildBackup({ settings: DARK_SETTINGS, entries: [buildEntry()] }));

    expect((await readBackupData(runtime)).settings).toEqual(DEFAULT_SETTINGS);
  });

  test('updates totalCents of a series that gains an entry', async () => {
    const runtime = await createTestRuntime(STORED_LOAN);

    await mergeBackup(runtime, buildBackup({ ...STORED_LOAN, entries: [buildLoanEntry(2)] }));

    expect(await readSeries(runtime)).toEqual([buildLoanSeries({ totalCents: 2000 })]);
  });

  test('does not add a series whose entries are all skipped', async () => {
    const runtime = await createTestRuntime({ entries: [buildEntry({ id: 'loan-1' })] });
    const entries = [buildLoanEntry(1), buildEntry()];

    await mergeBackup(runtime, buildBackup({ ...STORED_LOAN, entries }));

    expect(await readSeries(runtime)).toEqual([]);
  });

  test.each([
    ['its seriesIndex is taken', {}, { seriesIndex: 1 }],
    ['the stored series has another kind', { kind: 'recurring', totalCents: null }, {}],
    ['the stored series has another count', { count: 12 }, { seriesCount: 12 }],
  ] as const)('adds a single entry when %s', async (_name, seriesFields, entryFields) => {
    const runtime = await createTestRuntime(STORED_LOAN);
    const entry = buildLoanEntry(2, entryFields);

    await mergeBackup(
      runtime,
      buildBackup({ series: [buildLoanSeries(seriesFields)], entries: [entry] }),
    );

    expect(await readEntries(runtime)).toEqual([
      buildLoanEntry(1),
      { ...entry, ...WITHOUT_SERIES },
    ]);
  });

  test.each([
    ['needs a new backup after adding an entry', [buildEntry()], expect.any(String)],
    ['needs no new backup after adding nothing', [], null],
  ])('%s', async (_name, entries, backupOutdatedAt) => {
    const runtime = await createTestRuntime();

    await mergeBackup(runtime, buildBackup({ entries }));

    expect(await runtime.database.read(getBackupStatus)).toMatchObject({ backupOutdatedAt });
  });

  test('is refused whole past 50,000 entries', async () => {
    const runtime = await createTestRuntime({ entries: buildEntries(49_999) });

    const result = mergeBackup(runtime, buildBackup({ entries: buildEntries(2) }));

    await expect(result).rejects.toThrow(EntryLimitError);
    expect(await runtime.database.read(getBackupStatus)).toMatchObject({ entryCount: 49_999 });
  });
});

describe('replaceWithBackup', () => {
  test('leaves exactly the data of the backup', async () => {
    const runtime = await createTestRuntime(STORED_LOAN);
    const data = { settings: DARK_SETTINGS, series: [], entries: [buildEntry()] };

    await replaceWithBackup(runtime, buildBackup(data));

    expect(await readBackupData(runtime)).toEqual(data);
  });

  test('does not restore lastUnlockAt', async () => {
    const lastUnlockAt = '2027-01-11T08:00:00.000Z';
    const runtime = await createTestRuntime({ settings: { lastUnlockAt } });
    const settings = { ...DEFAULT_SETTINGS, lastUnlockAt: '2199-01-01T00:00:00.000Z' };

    await replaceWithBackup(runtime, buildBackup({ settings }));

    expect((await readBackupData(runtime)).settings).toMatchObject({ lastUnlockAt });
  });

  test('deletes the reminder links of an entry that the backup also holds', async () => {
    const runtime = await createTestRuntime(STORED_LOAN);
    await insertReminderLink(runtime);

    await replaceWithBackup(runtime, buildBackup(STORED_LOAN));

    expect(await readReminderLinks(runtime)).toEqual([]);
  });

  test('counts the file as a current backup', async () => {
    const runtime = await createTestRuntime({ drafts: [buildDraft()] });

    await replaceWithBackup(runtime, buildBackup({ entries: buildEntries(2) }));

    expect(await runtime.database.read(getBackupStatus)).toEqual({
      entryCount: 2,
      lastBackupAt: '2026-05-02T12:00:00.000Z',
      backupOutdatedAt: null,
    });
  });

  test('reports progress before each batch of a large backup', async () => {
    const runtime = await createTestRuntime();
    jest.useRealTimers();
    const savedCounts: number[] = [];

    await replaceWithBackup(runtime, buildBackup({ entries: buildEntries(4001) }), (progress) =>
      savedCounts.push(progress.savedCount),
    );

    expect(savedCounts).toEqual([0, 2000, 4000]);
  });

  test('finishes a large backup in the background, where timers do not run', async () => {
    const runtime = await createTestRuntime();
    runtime.services.lifecycle.setStatus('background');

    await replaceWithBackup(runtime, buildBackup({ entries: buildEntries(2001) }));

    expect(await readEntries(runtime)).toHaveLength(2001);
  });
});

test.each([
  ['mergeBackup', mergeBackup],
  ['replaceWithBackup', replaceWithBackup],
])('%s changes nothing when any of its statements fails', async (_name, importBackup) => {
  const backup = buildBackup({
    settings: DARK_SETTINGS,
    series: [buildLoanSeries(), buildLoanSeries({ id: 'other' })],
    entries: [
      buildLoanEntry(2),
      buildLoanEntry(3, { seriesId: 'other' }),
      // A second batch, which runs after the first one is written.
      ...buildEntries(2000),
    ],
  });
  const successfulRuntime = await createTestRuntime(STORED_LOAN);
  const runtime = await createTestRuntime(STORED_LOAN);
  jest.useRealTimers();
  await insertReminderLink(runtime);
  const statements: string[] = [];
  successfulRuntime.services.sqlite.beforeStatement = (statement) => statements.push(statement);
  await importBackup(successfulRuntime, backup);
  const { sqlite } = runtime.services;
  const fileBefore = Buffer.from(sqlite.exportFile());
  const stateBefore = runtime.store.getState();

  for (const failingIndex of statements.keys()) {
    let statementIndex = 0;
    sqlite.beforeStatement = () => {
      if (statementIndex++ === failingIndex) {
        throw new Error('Injected failure');
      }
    };

    await expect(importBackup(runtime, backup)).rejects.toThrow('Injected failure');

    expect(fileBefore.equals(sqlite.exportFile())).toBe(true);
    expect(runtime.store.getState()).toBe(stateBefore);
  }
  expect(statements.at(-1)).toBe('COMMIT');
});
