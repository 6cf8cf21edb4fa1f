import { ALL_DATES } from '@/lib/dates/calendar-date';
import type { Entry } from '@/lib/entries/entry';
import type { EntryDraft } from '@/lib/entries/entry-draft';
import { buildRangeFilter } from '@/lib/entries/entry-filter';
import type { Series } from '@/lib/entries/series';
import type { DeviceLocale } from '@/lib/i18n/locale';
import type { Settings } from '@/lib/settings/settings';
import { listEntries, saveEntries } from '@/lib/storage/entry-repository';
import { insertSeries, SERIES_COLUMNS } from '@/lib/storage/series-repository';
import { createEntries } from '@/lib/store/entry-actions';
import { openDatabase } from '@/lib/store/open-database';
import { createRuntime, type Runtime } from '@/lib/store/runtime';
import { updateSettings } from '@/lib/store/settings-actions';
import { createFakeServices, type FakeServices } from '@/test/fakes/create-fake-services';
import householdBackup from '@/test/fixtures/backup-v1-household.json';

export interface TestOptions {
  /** A local datetime. The default is Monday, 2027-01-11 at 09:41. */
  now?: string;
  locale?: Partial<DeviceLocale>;
  settings?: Partial<Settings>;
  series?: Series[];
  entries?: Entry[];
  drafts?: EntryDraft[];
}

export interface TestRuntime extends Runtime {
  services: FakeServices;
}

/** The sample household, as options. */
export const HOUSEHOLD = {
  series: householdBackup.series.map((series) => ({ ...series, interval: 'monthly' })) as Series[],
  entries: householdBackup.entries as Entry[],
};

/** Opens a seeded database on fake services, and switches to fake timers at `now`. */
export async function createTestRuntime(options: TestOptions = {}): Promise<TestRuntime> {
  jest.useRealTimers();
  const services = await createFakeServices({ locale: options.locale });
  jest.useFakeTimers({ now: new Date(options.now ?? '2027-01-11T09:41') });

  const runtime = { ...createRuntime(services), services };
  await openDatabase(runtime);
  await updateSettings(runtime, options.settings ?? {});
  await runtime.database.write(async (sql) => {
    await insertSeries(sql, options.series ?? []);
    await saveEntries(sql, options.entries ?? []);
  });
  for (const draft of options.drafts ?? []) {
    await createEntries(runtime, draft);
  }
  return runtime;
}

/** Reads every stored entry, in due date order. */
export function readEntries({ database }: Pick<Runtime, 'database'>): Promise<Entry[]> {
  return database.read((sql) => listEntries(sql, buildRangeFilter(ALL_DATES, ALL_DATES.from)));
}

export function readSeries({ database }: Pick<Runtime, 'database'>): Promise<Series[]> {
  return database.read((sql) => sql.queryRows(`SELECT ${SERIES_COLUMNS} FROM series ORDER BY id`));
}
