import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/create-fake-services';
import { buildEntries, buildEntry } from '@/test/support/builders';
import { fillField, pressButton, pressByTestId, pressTwice } from '@/test/support/render-app';
import { fillPeriod, openSearch, SEARCH_TEXT_LABEL, selectFilter } from '@/test/support/search';
import { setTimeZone } from '@/test/support/time-zone';

const ENTRIES = [
  buildEntry({ id: 'a', description: 'Água', amountCents: 4620, dueDate: '2027-01-08' }),
  buildEntry({ id: 'b', description: 'Rent' }),
  buildEntry({
    id: 'c',
    description: 'Salary',
    type: 'receivable',
    amountCents: 245000,
    dueDate: '2027-01-25',
  }),
];

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function listCsvRows({ files }: FakeServices): string[] | undefined {
  return files.sharedFiles.at(-1)?.text.split('\r\n').slice(1, -1);
}

test('acceptance check 8: the CSV of a month has its 3 rows, matching the screen', async () => {
  const { services } = await openSearch({
    entries: [...ENTRIES, buildEntry({ dueDate: '2027-02-01' })],
  });

  await pressButton('Export CSV');

  expect(listCsvRows(services)).toEqual([
    'a,payable,Água,46.20,2027-01-08,open,,',
    'b,payable,Rent,1200.00,2027-01-20,open,,',
    'c,receivable,Salary,2450.00,2027-01-25,open,,',
  ]);
  expect(screen.getByTestId('total-open-payable')).toHaveTextContent('$1,246.20');
  expect(screen.getByTestId('total-open-receivable')).toHaveTextContent('$2,450.00');
});

test.each([
  ['Export CSV', 'duedot-2027-01-01-to-2027-01-31.csv', 'text/csv'],
  ['Export PDF', 'duedot-2027-01-01-to-2027-01-31.pdf', 'application/pdf'],
])('%s shares %s', async (button, fileName, mimeType) => {
  const { services } = await openSearch({ entries: ENTRIES });

  await pressButton(button);

  expect(services.files.sharedFiles).toMatchObject([{ fileName, mimeType }]);
});

test.each(['Export CSV', 'Export PDF'])('%s follows the filters on screen', async (button) => {
  const { services } = await openSearch({ entries: ENTRIES });
  await selectFilter('Type', 'Payable');
  await fillField(SEARCH_TEXT_LABEL, 'a');

  await pressButton(button);

  expect(services.files.sharedFiles[0]?.text.match(/Água|Rent|Salary/g)).toEqual(['Água']);
});

test('the CSV includes the rows that the list has not loaded', async () => {
  const { services } = await openSearch({ entries: buildEntries(120) });

  await pressButton('Export CSV');

  expect(listCsvRows(services)).toHaveLength(120);
});

test('the CSV keeps a dot decimal when the separator is a comma', async () => {
  const { services } = await openSearch({ entries: ENTRIES, settings: { decimalSeparator: ',' } });

  await pressButton('Export CSV');

  expect(listCsvRows(services)?.[0]).toContain(',46.20,');
});

test.each([
  ['Export CSV', ',2027-09-01,'],
  ['Export PDF', '>Sep 1, 2027<'],
])('%s keeps the due date west of UTC', async (button, expectedText) => {
  setTimeZone('America/Sao_Paulo');
  const { services } = await openSearch({ entries: [buildEntry({ dueDate: '2027-09-01' })] });
  await fillPeriod('08/15/2027', '09/15/2027');

  await pressButton(button);

  expect(services.files.sharedFiles[0]?.text).toContain(expectedText);
});

test.each([
  ['a4', { width: 595, height: 842 }],
  ['letter', { width: 612, height: 792 }],
] as const)('the PDF uses the paper size %s of the region', async (paperSize, expectedPage) => {
  const { services } = await openSearch({ entries: ENTRIES, locale: { paperSize } });

  await pressButton('Export PDF');

  expect(services.pdfRenderer.page).toMatchObject(expectedPage);
});

test('the PDF has light colors in the dark theme', async () => {
  const { services } = await openSearch({ entries: ENTRIES, settings: { theme: 'dark' } });

  await pressButton('Export PDF');

  expect(services.files.sharedFiles[0]?.text).toContain('background: #FFFFFF; color: #0F172A;');
});

test.each(['12/31/2026', '01/3'])('nothing is exported while To is %s', async (to) => {
  const { services } = await openSearch({ entries: ENTRIES });
  await fillField('To', to);

  await pressButton('Export CSV');
  await pressButton('Export PDF');

  expect(services.files.sharedFiles).toEqual([]);
});

test('a double tap starts one export', async () => {
  const { services } = await openSearch({ entries: ENTRIES });

  await pressTwice(getButton('Export PDF'));

  expect(services.pdfRenderer.renderCount).toBe(1);
});

test('a running export is busy and disables the other one', async () => {
  const { services } = await openSearch({ entries: ENTRIES });
  services.pdfRenderer.outcome = 'pending';

  await pressButton('Export PDF');

  expect(getButton('Export PDF')).toBeBusy();
  expect(getButton('Export CSV')).toBeDisabled();
});

test.each(['writeTemporaryFile', 'shareFile'] as const)(
  'a failure of %s is reported',
  async (operation) => {
    const { services } = await openSearch({ entries: ENTRIES });
    services.files.failingOperations.add(operation);

    await pressButton('Export CSV');

    expect(screen.getByText('The CSV could not be exported')).toBeOnTheScreen();
  },
);

test('a failed PDF can be exported again', async () => {
  const { services } = await openSearch({ entries: ENTRIES });
  services.pdfRenderer.outcome = 'throws';
  await pressButton('Export PDF');
  expect(screen.getByText('The PDF could not be exported')).toBeOnTheScreen();
  await pressButton('OK');
  services.pdfRenderer.outcome = 'success';

  await pressButton('Export PDF');

  expect(services.files.sharedFiles).toHaveLength(1);
});

test('a PDF of 5,000 rows is exported', async () => {
  const { services } = await openSearch({ entries: buildEntries(5000) });

  await pressButton('Export PDF');

  expect(services.files.sharedFiles[0]?.text.match(/>Rent</g)).toHaveLength(5000);
});

test('a PDF of 5,001 rows is refused in favor of a CSV', async () => {
  const { services } = await openSearch({ entries: buildEntries(5001) });

  await pressButton('Export PDF');
  expect(screen.getByText(/up to 5,000 entries, and this search has 5,001/)).toBeOnTheScreen();
  await pressByTestId('confirm-dialog');

  expect(services.pdfRenderer.renderCount).toBe(0);
  expect(listCsvRows(services)).toHaveLength(5001);
});
