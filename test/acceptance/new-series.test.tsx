import { screen } from '@testing-library/react-native';

import { renderNewEntry } from '@/test/support/entry-form';
import {
  fillField,
  listDayDots,
  listRowLabels,
  pressButton,
  pressByRole,
  pressByTestId,
} from '@/test/support/render-app';
import { readEntries } from '@/test/support/test-runtime';

test('acceptance check 2: a total of 100.00 is split over 3 installments', async () => {
  await renderNewEntry({ Amount: '100.00', Installments: '3' });
  await pressByRole('radio', 'Total');

  await pressByTestId('save-entry');

  expect(listRowLabels()).toEqual([
    'Rent, 1/3, −$33.34, Payable, Jan 11, Open',
    'Rent, 2/3, −$33.33, Payable, Feb 11, Open',
    'Rent, 3/3, −$33.33, Payable, Mar 11, Open',
  ]);
});

test.each([
  [2027, '2027-02-28'],
  [2028, '2028-02-29'],
])(
  'acceptance check 3: the installment after January 31, %i falls on %s',
  async (year, expected) => {
    await renderNewEntry(
      { 'Due date': `01/31/${year}`, Installments: '2' },
      { now: `${year}-01-11T10:00` },
    );

    await pressByTestId('save-entry');
    await pressByTestId('next-month');

    expect(listDayDots(expected)).toEqual(['payable']);
  },
);

test('the amount toggle appears with a second installment, on "Per installment"', async () => {
  await renderNewEntry();
  expect(screen.queryByRole('radio', { name: 'Per installment' })).toBeNull();

  await pressButton('Increase: Installments');

  expect(screen.getByRole('radio', { name: 'Per installment' })).toBeChecked();
});

test('previews the dates and amounts', async () => {
  await renderNewEntry({ Amount: '1000', 'Due date': '01/31/2027', Installments: '3' });

  await pressByRole('radio', 'Total');

  expect(screen.getByTestId('series-preview')).toHaveTextContent(
    '1/3Jan 31, 2027$333.342/3Feb 28, 2027$333.333/3Mar 31, 2027$333.33',
  );
});

test('Repeat hides the installment count', async () => {
  await renderNewEntry({ Installments: '3' });

  await pressByRole('switch', 'Repeat monthly');

  expect(screen.queryByLabelText('Installments')).toBeNull();
});

test('the repeat label and count follow the interval', async () => {
  await renderNewEntry();
  await pressByRole('switch', 'Repeat monthly');

  await pressByRole('radio', 'Week');

  expect(screen.getByRole('switch', { name: 'Repeat weekly' })).toBeChecked();
  expect(screen.getByLabelText('Repeat count')).toHaveDisplayValue('52');
});

test('an edited repeat count stays when the interval changes', async () => {
  await renderNewEntry();
  await pressByRole('switch', 'Repeat monthly');
  await fillField('Repeat count', '7');

  await pressByRole('radio', 'Week');

  expect(screen.getByLabelText('Repeat count')).toHaveDisplayValue('7');
});

test('"Earlier ones are paid" starts off and names the count', async () => {
  await renderNewEntry({ 'Due date': '11/11/2026', Installments: '4' });

  expect(
    screen.getByRole('switch', { name: 'Earlier ones are paid', checked: false }),
  ).toHaveTextContent(/2 were due before today/);
});

test('"Earlier ones are paid" settles the past entries', async () => {
  const app = await renderNewEntry({ 'Due date': '11/11/2026', Installments: '4' });
  await pressByRole('switch', /Earlier ones are paid/);

  await pressByTestId('save-entry');

  expect((await readEntries(app)).map((entry) => entry.paidDate)).toEqual([
    '2026-11-11',
    '2026-12-11',
    null,
    null,
  ]);
});
