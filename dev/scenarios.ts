import { addCalendarDays, addCalendarMonths } from '@/lib/dates/calendar-date';
import { MAX_AMOUNT_CENTS } from '@/lib/money/cents';
import type { Services } from '@/lib/services';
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
  await updateSettings(runtime, { fontFamily: 'serif', fontScale: 1.3 });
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
  damaged: damageDatabase,
  'newer-schema': raiseSchemaVersion,
};

export async function seedScenario(services: Services, scenario: string): Promise<void> {
  const seedDatabase = SCENARIOS[scenario];
  if (seedDatabase === undefined) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenario}`,
    );
  }
  const runtime = createRuntime(services);
  await openDatabase(runtime);
  await seedDatabase(runtime);
}
