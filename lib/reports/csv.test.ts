import { parse } from 'csv-parse/sync';

import type { Entry } from '@/lib/entries/entry';
import { MAX_AMOUNT_CENTS } from '@/lib/money/cents';
import { buildEntry } from '@/test/support/builders';

import { buildCsv } from './csv';

function buildRow(overrides: Partial<Entry>): string {
  const csv = buildCsv([buildEntry({ id: 'a', ...overrides })]);
  return csv.slice(csv.indexOf('\r\n') + 2, -2);
}

test('the file is a header and one CRLF-terminated row for each entry', () => {
  const csv = buildCsv([
    buildEntry({ id: 'a' }),
    buildEntry({ id: 'b', type: 'receivable', description: 'Salary', paidDate: '2027-01-05' }),
  ]);

  expect(csv).toBe(
    '\uFEFFid,type,description,amount,due_date,status,paid_date,installment\r\n' +
      'a,payable,Rent,1200.00,2027-01-20,open,,\r\n' +
      'b,receivable,Salary,1200.00,2027-01-20,paid,2027-01-05,\r\n',
  );
});

test('the UTF-8 bytes start with a byte order mark and keep accents', () => {
  const bytes = Buffer.from(buildCsv([buildEntry({ description: 'Água' })]));

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(bytes, { bom: true })[1]?.[2]).toBe('Água');
});

test.each([
  [5, '0.05'],
  [1990, '19.90'],
  [MAX_AMOUNT_CENTS, '999999999.99'],
])('%i cents is written as %s', (amountCents, expectedField) => {
  expect(buildRow({ amountCents })).toBe(`a,payable,Rent,${expectedField},2027-01-20,open,,`);
});

test('an installment is written as "3 of 10"', () => {
  expect(buildRow({ seriesId: 's', seriesIndex: 3, seriesCount: 10 })).toMatch(/,3 of 10$/);
});

test.each([
  ['TV 50"', '"TV 50"""'],
  ['Gas, water', '"Gas, water"'],
  ['Gas\nwater', '"Gas\nwater"'],
  ['Gas;=2+3', '"Gas;=2+3"'],
  ['=2+3', "'=2+3"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1', `"'\t=1"`],
  ['\r=1', `"'\r=1"`],
  ['=A1,"x"', `"'=A1,""x"""`],
  ['2+3=5', '2+3=5'],
])('the description %j is written as %j', (description, expectedField) => {
  expect(buildRow({ description })).toBe(`a,payable,${expectedField},1200.00,2027-01-20,open,,`);
});

test('an id is encoded like any other text', () => {
  expect(buildRow({ id: '=1,2' })).toMatch(/^"'=1,2",payable,/);
});
