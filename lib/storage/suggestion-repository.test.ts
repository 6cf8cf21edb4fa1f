import type { Entry } from '@/lib/entries/entry';
import { buildEntry } from '@/test/support/builders';
import { createTestRuntime } from '@/test/support/test-runtime';

import { listSuggestions } from './suggestion-repository';

async function findSuggestions(text: string, entries: Partial<Entry>[]) {
  const { database } = await createTestRuntime({ entries: entries.map(buildEntry) });
  return database.read((sql) => listSuggestions(sql, text));
}

test('listSuggestions matches a prefix without case or accents', async () => {
  const suggestions = await findSuggestions('AG', [
    { description: 'Água' },
    { description: 'Aluguel' },
  ]);

  expect(suggestions).toMatchObject([{ description: 'Água' }]);
});

test('listSuggestions offers the latest amount of a description once', async () => {
  const suggestions = await findSuggestions('re', [
    { dueDate: '2027-02-01', amountCents: 95000 },
    { dueDate: '2027-01-01', amountCents: 90000 },
  ]);

  expect(suggestions).toEqual([{ description: 'Rent', type: 'payable', amountCents: 95000 }]);
});

test('listSuggestions keeps the three most recent descriptions', async () => {
  const entries = ['Cable', 'Car', 'Card', 'Club'].map((description, index) => ({
    description,
    dueDate: `2027-01-0${index + 1}`,
  }));

  expect((await findSuggestions('c', entries)).map(({ description }) => description)).toEqual([
    'Club',
    'Card',
    'Car',
  ]);
});

test.each([' ', '%', 'x'])('listSuggestions finds nothing for "%s"', async (text) => {
  expect(await findSuggestions(text, [{}])).toEqual([]);
});
