import type { Entry } from '@/lib/entries/entry';
import { buildEntry } from '@/test/support/builders';
import { createTestRuntime } from '@/test/support/test-runtime';

import { saveEntries } from './entry-repository';

test.each<Partial<Entry>>([
  { amountCents: 0 },
  { amountCents: 100000000000 },
  { amountCents: 10.5 },
  { description: '' },
  { dueDate: '2027-02-30' },
  { dueDate: '2200-01-01' },
  { status: 'paid' },
  { seriesIndex: 1 },
  { seriesId: 'unknown', seriesIndex: 1, seriesCount: 2 },
])('the schema rejects an entry with %j', async (overrides) => {
  const { database } = await createTestRuntime();

  await expect(database.write((sql) => saveEntries(sql, [buildEntry(overrides)]))).rejects.toThrow(
    /constraint failed|cannot store/,
  );
});
