import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { addCalendarDays } from '@/lib/dates/calendar-date';
import { formatDateInput } from '@/lib/dates/date-input';
import { MAX_AMOUNT_CENTS } from '@/lib/money/cents';
import { buildEntry } from '@/test/support/builders';
import { SEED } from '@/test/support/property';
import { fillField, pressButton } from '@/test/support/render-app';
import { fillPeriod, openSearch, SEARCH_TEXT_LABEL, selectFilter } from '@/test/support/search';

type CsvRow = Record<'type' | 'status' | 'amount', string>;

const RUN_COUNT = 12;

function buildDateArbitrary(minOffset: number, maxOffset: number) {
  return fc
    .integer({ min: minOffset, max: maxOffset })
    .map((offset) => addCalendarDays('2027-01-11', offset));
}

const entryArbitrary = fc
  .record({
    type: fc.constantFrom('payable', 'receivable'),
    description: fc.string({
      unit: fc.constantFrom(...'aÁb,";=\n%😀'),
      minLength: 1,
      maxLength: 12,
    }),
    amountCents: fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
    dueDate: buildDateArbitrary(-30, 30),
    paidDate: fc.option(buildDateArbitrary(-30, 0), { freq: 2 }),
  })
  .map((fields) => buildEntry(fields));

const searchArbitrary = fc.record({
  entries: fc.array(entryArbitrary, { minLength: 80, maxLength: 120 }),
  from: buildDateArbitrary(-35, -15),
  to: buildDateArbitrary(0, 35),
  type: fc.constantFrom('All', 'Payable', 'Receivable'),
  status: fc.constantFrom('All', 'Open', 'Paid', 'Overdue'),
  text: fc.constantFrom('', 'a', '"', '%'),
});

function sumCsvCents(rows: CsvRow[], type: string, status: string): number {
  return rows
    .filter((row) => row.type === type && row.status === status)
    .reduce((sum, row) => sum + Number(row.amount.replace('.', '')), 0);
}

function readScreenCents(name: string): number {
  const text: string = screen.getByTestId(`total-${name}`).props.children;
  return Number(text.replace('−', '-').replace(/[$,.]/g, ''));
}

test('the totals on screen equal the sums of the CSV rows for random entries and filters', async () => {
  const property = fc.asyncProperty(searchArbitrary, async (search) => {
    const { services } = await openSearch({ entries: search.entries });
    await fillPeriod(formatDateInput(search.from, 'MDY'), formatDateInput(search.to, 'MDY'));
    await selectFilter('Type', search.type);
    await selectFilter('Status', search.status);
    await fillField(SEARCH_TEXT_LABEL, search.text);
    // A search without matches has no totals and no export.
    fc.pre(screen.queryByText('No entries match') === null);

    await pressButton('Export CSV');

    const rows = parse<CsvRow>(services.files.sharedFiles[0]!.text, { bom: true, columns: true });
    const openPayableCents = sumCsvCents(rows, 'payable', 'open');
    const openReceivableCents = sumCsvCents(rows, 'receivable', 'open');
    const paidCents = sumCsvCents(rows, 'payable', 'paid');
    const receivedCents = sumCsvCents(rows, 'receivable', 'paid');
    expect(readScreenCents('open-payable')).toBe(openPayableCents);
    expect(readScreenCents('open-receivable')).toBe(openReceivableCents);
    expect(readScreenCents('paid')).toBe(paidCents);
    expect(readScreenCents('received')).toBe(receivedCents);
    expect(readScreenCents('open-net')).toBe(openReceivableCents - openPayableCents);
    expect(readScreenCents('forecast-net')).toBe(
      openReceivableCents + receivedCents - openPayableCents - paidCents,
    );
  });

  await fc.assert(
    property.afterEach(() => screen.unmount()),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
  );
}, 180_000);
