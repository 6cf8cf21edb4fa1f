import { readFileSync } from 'node:fs';

import { createFakeServices } from '@/test/fakes/create-fake-services';
import { readEntries, readSeries } from '@/test/support/test-runtime';

import { openDatabase } from './open-database';
import { createRuntime } from './runtime';

async function openVersion1Database() {
  const runtime = createRuntime(await createFakeServices());
  const dump = readFileSync('test/fixtures/database-v1.sql', 'utf8');
  await runtime.database.runExclusive((sql) => sql.executeScript(dump));
  await openDatabase(runtime);
  return runtime;
}

describe('a version 1 database', () => {
  test('keeps its entries', async () => {
    expect(await readEntries(await openVersion1Database())).toMatchObject([
      { description: 'Sofá', amountCents: 3334, paidDate: '2026-12-31', note: 'Living room' },
      { description: 'Salary', amountCents: 245000, dueDate: '2027-01-15', type: 'receivable' },
      { description: 'Salary', dueDate: '2027-01-29', seriesIndex: 2 },
      { description: 'Sofá', amountCents: 3333, dueDate: '2027-01-31', status: 'open' },
      { description: 'Sofá', amountCents: 3333, dueDate: '2027-02-28', seriesCount: 3 },
    ]);
  });

  test('keeps its series', async () => {
    expect(await readSeries(await openVersion1Database())).toMatchObject([
      { kind: 'installments', totalCents: 10000 },
      { kind: 'recurring', interval: 'biweekly' },
    ]);
  });

  test('keeps its settings', async () => {
    const { store } = await openVersion1Database();

    expect(store.getState().settings).toMatchObject({
      theme: 'dark',
      leadDays: [0, 7],
      currencySymbol: 'R$',
    });
  });
});
