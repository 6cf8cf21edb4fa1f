import { subDays } from 'date-fns/subDays';

import { addCalendarDays, addCalendarMonths } from '@/lib/dates/calendar-date';
import { MAX_AMOUNT_CENTS } from '@/lib/money/cents';
import type { Services } from '@/lib/services';
import { saveBackupTimes } from '@/lib/storage/backup-repository';
import { loadDayView } from '@/lib/store/day-view';
import { createEntries, updateEntry } from '@/lib/store/entry-actions';
import { openDatabase } from '@/lib/store/open-database';
import { createRuntime, type Runtime } from '@/lib/store/runtime';
import { updateSettings } from '@/lib/store/settings-actions';

import { buildHouseholdDrafts } from './sample-household';

async function seedHousehold(runtime: Runtime): Promise<void> {
  const { today } = runtime.store.getState();
  for (const draft of buildHouseholdDrafts(today)) {
    await createEntries(runtime, draft);
  }
  const { entries } = await runtime.database.read((sql) =>
    loadDayView(sql, addCalendarDays(today, 1), today),
  );
  for (const entry of entries.filter(({ description }) => description === 'Phone')) {
    await updateEntry(runtime, entry.id, { paidDate: today });
  }
}

async function enlargeText(runtime: Runtime): Promise<void> {
  await updateSettings(runtime, { fontFamily: 'serif', fontScale: 1.3 });
}

/** Adds the longest description, the largest amount and the largest text to the household. */
async function seedExtremes(runtime: Runtime): Promise<void> {
  await seedHousehold(runtime);
  const tomorrow = addCalendarDays(runtime.store.getState().today, 1);
  await createEntries(runtime, {
    type: 'payable',
    description: 'Financiamento do apartamento da Avenida Paulista, bloco nº 2',
    amountCents: MAX_AMOUNT_CENTS,
    dueDate: addCalendarMonths(tomorrow, -119),
    note: '',
    seriesPlan: { kind: 'recurring', count: 120, interval: 'monthly' },
    paidBeforeDate: tomorrow,
  });
  await enlargeText(runtime);
}

/** Adds a series that is about to end, and changes that have gone 40 days without a backup. */
async function seedNotices(runtime: Runtime): Promise<void> {
  const { today } = runtime.store.getState();
  await createEntries(runtime, {
    type: 'payable',
    description: 'Parking',
    amountCents: 8500,
    dueDate: addCalendarMonths(addCalendarDays(today, 10), -11),
    note: '',
    seriesPlan: { kind: 'recurring', count: 12, interval: 'monthly' },
    paidBeforeDate: today,
  });
  const backupTime = subDays(new Date(), 40).toISOString();
  await runtime.database.write((sql) =>
    saveBackupTimes(sql, { lastBackupAt: backupTime, backupOutdatedAt: backupTime }),
  );
}

async function damageDatabase({ database }: Runtime): Promise<void> {
  await database.write((sql) => sql.executeScript('DROP TABLE settings'));
}

async function raiseSchemaVersion({ database }: Runtime): Promise<void> {
  await database.write((sql) => sql.executeScript('PRAGMA user_version = 999'));
}

const SCENARIOS: Record<string, (runtime: Runtime) => Promise<void>> = {
  empty: () => Promise.resolve(),
  household: seedHousehold,
  extremes: seedExtremes,
  notices: seedNotices,
  'large-text': enlargeText,
  damaged: damageDatabase,
  'newer-schema': raiseSchemaVersion,
};

/** `scenario` is one name, or several that are separated by commas and applied in order. */
export async function seedScenario(services: Services, scenario: string): Promise<void> {
  const runtime = createRuntime(services);
  await openDatabase(runtime);
  for (const name of scenario.split(',')) {
    const seedDatabase = SCENARIOS[name];
    if (seedDatabase === undefined) {
      throw new Error(
        `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`,
      );
    }
    await seedDatabase(runtime);
  }
}
