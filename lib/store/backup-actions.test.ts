import { parseBackup } from '@/lib/backup/parse-backup';
import { getBackupStatus } from '@/lib/storage/backup-repository';
import householdFile from '@/test/fixtures/backup-v1-household.json';
import { buildLoanEntry, buildLoanSeries, DEFAULT_SETTINGS } from '@/test/support/backup-builders';
import { buildDraft } from '@/test/support/builders';
import { createTestRuntime } from '@/test/support/test-runtime';

import { buildBackupFile, recordBackup } from './backup-actions';
import { createEntries } from './entry-actions';
import { replaceWithBackup } from './import-actions';

test('buildBackupFile writes the version 1 format with the series interval', async () => {
  const series = [buildLoanSeries({ kind: 'recurring', interval: 'weekly', totalCents: null })];
  const entries = [buildLoanEntry(1)];
  const runtime = await createTestRuntime({ series, entries, now: '2027-01-11T12:00Z' });

  const { text } = await buildBackupFile(runtime);

  expect(JSON.parse(text)).toEqual({
    format: 'fincal-backup',
    version: 1,
    createdAt: '2027-01-11T12:00:00.000Z',
    settings: DEFAULT_SETTINGS,
    series,
    entries,
  });
});

test('the version 1 fixture is unchanged by an import and an export', async () => {
  const runtime = await createTestRuntime({
    now: householdFile.createdAt,
    settings: { lastUnlockAt: householdFile.settings.lastUnlockAt },
  });
  const backup = parseBackup(JSON.stringify(householdFile));
  await replaceWithBackup(runtime, backup);

  const { text } = await buildBackupFile(runtime);

  expect(parseBackup(text)).toEqual(backup);
});

test('recordBackup marks the data as backed up', async () => {
  const runtime = await createTestRuntime({ drafts: [buildDraft()], now: '2027-01-11T12:00Z' });
  const { version } = await buildBackupFile(runtime);

  await recordBackup(runtime, version);

  expect(await runtime.database.read(getBackupStatus)).toMatchObject({
    lastBackupAt: '2027-01-11T12:00:00.000Z',
    backupOutdatedAt: null,
  });
});

test('recordBackup does not cover a change made after the file was built', async () => {
  const runtime = await createTestRuntime({ now: '2027-01-11T12:00Z' });
  const { version } = await buildBackupFile(runtime);
  await createEntries(runtime, buildDraft());

  await recordBackup(runtime, version);

  expect(await runtime.database.read(getBackupStatus)).toMatchObject({
    backupOutdatedAt: '2027-01-11T12:00:00.000Z',
  });
});

test('a later change keeps the time of the oldest change that has no backup', async () => {
  const runtime = await createTestRuntime({ drafts: [buildDraft()], now: '2027-01-11T12:00Z' });
  jest.setSystemTime(new Date('2027-01-20T12:00Z'));

  await createEntries(runtime, buildDraft());

  expect(await runtime.database.read(getBackupStatus)).toMatchObject({
    backupOutdatedAt: '2027-01-11T12:00:00.000Z',
  });
});
