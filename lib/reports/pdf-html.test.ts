import type { Entry } from '@/lib/entries/entry';
import { buildRangeFilter, type EntryFilter } from '@/lib/entries/entry-filter';
import { computePeriodTotals } from '@/lib/forecast/period-totals';
import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatter } from '@/lib/i18n/formatter';
import { buildDaySummary, buildEntries, buildEntry } from '@/test/support/builders';

import { buildPdfHtml } from './pdf-html';
import { PDF_PAGES } from './pdf-layout';

const FILTER = buildRangeFilter({ from: '2027-01-01', to: '2027-01-31' }, '2027-01-11');
const TOTALS = computePeriodTotals([
  buildDaySummary({
    openPayableCents: 100,
    openReceivableCents: 2000,
    paidCents: 30_000,
    receivedCents: 400_000,
  }),
]);

function buildHtml(
  entries: Entry[],
  filter: Partial<EntryFilter> = {},
  currencySymbol = '$',
): string {
  return buildPdfHtml(
    { entries, totals: TOTALS, filter: { ...FILTER, ...filter } },
    {
      t: createI18n('en').t,
      formatter: createFormatter('en', { currencySymbol, decimalSeparator: '.' }),
      language: 'en',
      accentColor: '#2563EB',
      page: PDF_PAGES.letter,
    },
  );
}

function extractText(html: string): string {
  return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

function listPages(html: string): string[] {
  return html.split('<section>').slice(1).map(extractText);
}

test('the first page names the app, the period and the filters', () => {
  const [page] = listPages(buildHtml([], { type: 'payable', status: 'overdue', text: ' gym ' }));

  expect(page).toMatch(
    /Duedot .* Jan 1, 2027 – Jan 31, 2027 Type Payable Status Overdue .* Containing gym /,
  );
});

test('the first page shows every total', () => {
  expect(listPages(buildHtml([]))[0]).toContain(
    'Open payable $1.00 Open receivable $20.00 Still to settle +$19.00 ' +
      'Paid $300.00 Received $4,000.00 Forecast net +$3,719.00',
  );
});

test.each([
  [{ dueDate: '2027-01-08' }, 'Jan 8, 2027 Rent Overdue 1,200.00'],
  [{ seriesIndex: 3, seriesCount: 10 }, 'Jan 20, 2027 Rent 3/10 Open 1,200.00'],
  [
    { type: 'receivable', paidDate: '2027-01-05' },
    'Jan 20, 2027 Rent Received Jan 5, 2027 1,200.00',
  ],
] as const)('the row of %j reads "%s"', (overrides, expectedText) => {
  expect(extractText(buildHtml([buildEntry(overrides)]))).toContain(expectedText);
});

test('descriptions, the search text and the currency symbol are escaped', () => {
  const html = buildHtml(
    [buildEntry({ description: '<script>alert("x")</script>' })],
    { text: '<img src=x>' },
    '<q>',
  );

  expect(html).not.toMatch(/<script|<img|<q>/);
  expect(html).toContain('&#60;script&#62;alert(&#34;x&#34;)&#60;/script&#62;');
});

test('a description that spells a character reference is kept literal', () => {
  expect(buildHtml([buildEntry({ description: 'R&amp;D' })])).toContain('>R&#38;amp;D<');
});

test('every page has the column headings and its page number', () => {
  const pages = listPages(buildHtml(buildEntries(60)));

  expect(pages).toEqual(
    [1, 2, 3].map((pageNumber) =>
      expect.stringMatching(`Page ${pageNumber} of 3 .*Due date Description Status Settled on`),
    ),
  );
});

test('every entry is listed once', () => {
  expect(buildHtml(buildEntries(500)).match(/>Rent</g)).toHaveLength(500);
});

test('only the last page has the total row', () => {
  const pages = listPages(buildHtml(buildEntries(60)));

  expect(pages.map((page) => page.includes('Total 301.00 4,020.00'))).toEqual([false, false, true]);
});

test('descriptions that wrap reduce the rows on a page', () => {
  expect(listPages(buildHtml(buildEntries(60, { description: 'W'.repeat(60) })))).toHaveLength(7);
});
