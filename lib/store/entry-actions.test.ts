import type { Entry } from '@/lib/entries/entry';
import type { EntryDraft } from '@/lib/entries/entry-draft';
import { buildDraft, buildEntries } from '@/test/support/builders';
import {
  createTestRuntime,
  readEntries,
  readSeries,
  type TestRuntime,
} from '@/test/support/test-runtime';

import { createEntries, EntryLimitError, removeEntry, updateEntry } from './entry-actions';

const INSTALLMENTS = buildDraft({
  amountCents: 10000,
  dueDate: '2027-01-31',
  seriesPlan: { kind: 'installments', count: 3, amountMode: 'total' },
});

/** Four monthly entries of 900.00 from 2026-11-20, of which the first two are paid. */
const PARTLY_PAID = buildDraft({
  amountCents: 90000,
  dueDate: '2026-11-20',
  paidBeforeDate: '2027-01-11',
  seriesPlan: { kind: 'recurring', count: 4, interval: 'monthly' },
});

/** `getId` takes a `seriesIndex`. */
async function createSeries(draft: EntryDraft) {
  const runtime = await createTestRuntime({ drafts: [draft] });
  const entries = await readEntries(runtime);
  return { runtime, getId: (seriesIndex: number) => entries[seriesIndex - 1]!.id };
}

async function readField(runtime: TestRuntime, field: keyof Entry) {
  return (await readEntries(runtime)).map((entry) => entry[field]);
}

describe('createEntries', () => {
  test('stores the largest amount exactly', async () => {
    const { runtime } = await createSeries(buildDraft({ amountCents: 99999999999 }));

    expect(await readField(runtime, 'amountCents')).toEqual([99999999999]);
  });

  test.each(["'); DROP TABLE entries; --", '123', '{"a":[1]}', 'null'])(
    'stores the description %s as text',
    async (description) => {
      const { runtime } = await createSeries(buildDraft({ description }));

      expect(await readField(runtime, 'description')).toEqual([description]);
    },
  );

  test('names an invalid field', async () => {
    const runtime = await createTestRuntime();

    await expect(createEntries(runtime, buildDraft({ amountCents: 0 }))).rejects.toThrow(
      'amountCents is out of range, received 0',
    );
  });

  test('accepts a series that reaches exactly 50,000 entries', async () => {
    const runtime = await createTestRuntime({ entries: buildEntries(49_997) });

    await createEntries(runtime, INSTALLMENTS);

    expect(await readSeries(runtime)).toHaveLength(1);
  });

  test('refuses a whole series that would exceed 50,000 entries', async () => {
    const runtime = await createTestRuntime({
      entries: buildEntries(49_998),
    });

    await expect(createEntries(runtime, INSTALLMENTS)).rejects.toThrow(EntryLimitError);

    expect(await readSeries(runtime)).toEqual([]);
  });
});

describe('updateEntry', () => {
  test('with "following" leaves earlier entries unchanged', async () => {
    const { runtime, getId } = await createSeries(PARTLY_PAID);

    await updateEntry(runtime, getId(3), { amountCents: 95000 }, 'following');

    expect(await readField(runtime, 'amountCents')).toEqual([90000, 90000, 95000, 95000]);
  });

  test('with "one" changes only that entry', async () => {
    const { runtime, getId } = await createSeries(PARTLY_PAID);

    await updateEntry(runtime, getId(3), { amountCents: 95000 }, 'one');

    expect(await readField(runtime, 'amountCents')).toEqual([90000, 90000, 95000, 90000]);
  });

  test('keeps later due dates when the amount of a clamped entry changes', async () => {
    const { runtime, getId } = await createSeries(INSTALLMENTS);

    await updateEntry(runtime, getId(2), { amountCents: 5000 }, 'following');

    expect(await readField(runtime, 'dueDate')).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  test('keeps the remainder in the first installment when the description changes', async () => {
    const { runtime, getId } = await createSeries(INSTALLMENTS);

    await updateEntry(runtime, getId(2), { description: 'Sofa' }, 'all');

    expect(await readEntries(runtime)).toMatchObject(
      [3334, 3333, 3333].map((amountCents) => ({ description: 'Sofa', amountCents })),
    );
  });

  test('moves open entries with a new due date and leaves paid ones', async () => {
    const { runtime, getId } = await createSeries(PARTLY_PAID);

    await updateEntry(runtime, getId(3), { dueDate: '2027-01-31' }, 'all');

    expect(await readField(runtime, 'dueDate')).toEqual([
      '2026-11-20',
      '2026-12-20',
      '2027-01-31',
      '2027-02-28',
    ]);
  });

  test('moves the edited entry when it is paid', async () => {
    const { runtime, getId } = await createSeries(PARTLY_PAID);

    await updateEntry(runtime, getId(1), { dueDate: '2026-11-25' });

    expect((await readField(runtime, 'dueDate'))[0]).toBe('2026-11-25');
  });

  test('moves entries by the interval of their series', async () => {
    const { runtime, getId } = await createSeries(
      buildDraft({ seriesPlan: { kind: 'recurring', count: 3, interval: 'biweekly' } }),
    );

    await updateEntry(runtime, getId(2), { dueDate: '2027-02-05' }, 'all');

    expect(await readField(runtime, 'dueDate')).toEqual(['2027-01-22', '2027-02-05', '2027-02-19']);
  });

  test('keeps firstDueDate equal to the due date of the first entry', async () => {
    const { runtime, getId } = await createSeries(INSTALLMENTS);

    await updateEntry(runtime, getId(2), { dueDate: '2027-02-10' }, 'all');

    expect(await readSeries(runtime)).toMatchObject([{ firstDueDate: '2027-01-10' }]);
  });

  test('never spreads the paid date', async () => {
    const { runtime, getId } = await createSeries(INSTALLMENTS);

    await updateEntry(runtime, getId(1), { paidDate: '2027-01-11', note: 'Card' }, 'all');

    expect(await readField(runtime, 'status')).toEqual(['paid', 'open', 'open']);
  });

  test('recomputes totalCents', async () => {
    const { runtime, getId } = await createSeries(INSTALLMENTS);

    await updateEntry(runtime, getId(3), { amountCents: 5000 });

    expect(await readSeries(runtime)).toMatchObject([{ totalCents: 11667 }]);
  });
});

describe('removeEntry', () => {
  test('does not renumber the remaining entries', async () => {
    const { runtime, getId } = await createSeries(INSTALLMENTS);

    await removeEntry(runtime, getId(2));

    expect(await readEntries(runtime)).toMatchObject([
      { seriesIndex: 1, seriesCount: 3 },
      { seriesIndex: 3, seriesCount: 3 },
    ]);
  });

  test('with "following" goes by seriesIndex, not by due date', async () => {
    const { runtime, getId } = await createSeries(INSTALLMENTS);
    await updateEntry(runtime, getId(1), { dueDate: '2027-12-01' });

    await removeEntry(runtime, getId(2), 'following');

    expect(await readField(runtime, 'seriesIndex')).toEqual([1]);
  });

  test('recomputes totalCents', async () => {
    const { runtime, getId } = await createSeries(INSTALLMENTS);

    await removeEntry(runtime, getId(1));

    expect(await readSeries(runtime)).toMatchObject([{ totalCents: 6666 }]);
  });

  test('removes the series with its last entry', async () => {
    const { runtime, getId } = await createSeries(INSTALLMENTS);

    await removeEntry(runtime, getId(2), 'all');

    expect(await readSeries(runtime)).toEqual([]);
  });
});

test.each<[string, (runtime: TestRuntime, entryId: string) => Promise<void>]>([
  ['save', (runtime) => createEntries(runtime, PARTLY_PAID)],
  [
    'edit',
    (runtime, entryId) =>
      updateEntry(runtime, entryId, { amountCents: 1, dueDate: '2027-02-10' }, 'all'),
  ],
  ['delete', (runtime, entryId) => removeEntry(runtime, entryId, 'following')],
])('a failure at any statement of a series %s leaves the data as it was', async (_, runAction) => {
  const counted = await createSeries(INSTALLMENTS);
  let statementCount = 0;
  counted.runtime.services.sqlite.beforeStatement = () => statementCount++;
  await runAction(counted.runtime, counted.getId(2));
  expect(statementCount).toBeGreaterThan(3);

  const { runtime, getId } = await createSeries(INSTALLMENTS);
  const expected = [await readEntries(runtime), await readSeries(runtime)];
  for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
    let statementIndex = 0;
    runtime.services.sqlite.beforeStatement = () => {
      if (statementIndex++ === failingIndex) {
        throw new Error('Injected failure');
      }
    };

    await expect(runAction(runtime, getId(2))).rejects.toThrow('Injected failure');

    expect([await readEntries(runtime), await readSeries(runtime)]).toEqual(expected);
  }
});
