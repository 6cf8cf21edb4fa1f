import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry } from '@/test/support/builders';
import {
  fillField,
  listDayDots,
  listRowLabels,
  pressButton,
  pressByRole,
  pressByTestId,
  renderApp,
  restartApp,
  waitForIdle,
} from '@/test/support/render-app';
import { readEntries, type TestOptions } from '@/test/support/test-runtime';
import { setTimeZone } from '@/test/support/time-zone';

async function startEntry(fields: Record<string, string> = {}, options: TestOptions = {}) {
  const app = await renderApp(options);
  await pressByTestId('add-entry');
  for (const [label, text] of Object.entries({
    Amount: '1200.00',
    Description: 'Rent',
    ...fields,
  })) {
    await fillField(label, text);
  }
  return app;
}

describe('saving', () => {
  test('acceptance check 1: the first entry shows a red dot and the total to pay', async () => {
    await startEntry({ 'Due date': '01/10/2027' }, { now: '2027-01-05T10:00' });

    await pressByTestId('save-entry');

    expect(listDayDots('2027-01-10')).toEqual(['payable']);
    expect(screen.getByTestId('total-open-payable')).toHaveTextContent('$1,200.00');
  });

  test('acceptance check 2: a total of 100.00 is split over 3 installments', async () => {
    await startEntry({ Amount: '100.00', Installments: '3' });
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
      await startEntry(
        { 'Due date': `01/31/${year}`, Installments: '2' },
        { now: `${year}-01-11T10:00` },
      );

      await pressByTestId('save-entry');
      await pressByTestId('next-month');

      expect(listDayDots(expected)).toEqual(['payable']);
    },
  );

  test('keeps September 1 in the grid, list and form west of UTC', async () => {
    setTimeZone('America/Sao_Paulo');
    await startEntry({ 'Due date': '09/01/2027' }, { now: '2027-08-31T22:30' });

    await pressByTestId('save-entry');

    expect(listDayDots('2027-09-01')).toEqual(['payable']);
    await pressButton(/^Rent.*Sep 1, Open$/);
    expect(screen.getByLabelText('Due date')).toHaveDisplayValue('09/01/2027');
  });

  test('an entry survives a restart', async () => {
    const { services } = await startEntry();
    await pressByTestId('save-entry');

    await restartApp(services);

    expect(listDayDots('2027-01-11')).toEqual(['payable']);
  });

  test('a double tap on Save creates one entry', async () => {
    const app = await startEntry();
    const saveButton = screen.getByTestId('save-entry');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitForIdle();

    expect(await readEntries(app)).toHaveLength(1);
  });

  test("the description's return key saves", async () => {
    const app = await startEntry();

    fireEvent(screen.getByLabelText('Description'), 'submitEditing');
    await waitForIdle();

    expect(await readEntries(app)).toHaveLength(1);
  });

  test('a failed save keeps the form and its input', async () => {
    const { services } = await startEntry();
    services.sqlite.beforeStatement = () => {
      throw new Error('database or disk is full');
    };

    await pressByTestId('save-entry');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The change could not be saved. Try again.',
    );
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Rent');
  });
});

describe('fields', () => {
  test.each([
    ['Amount', '0', 'Enter an amount above zero'],
    ['Amount', '1.200,50', 'Write the amount like 1,200.50'],
    ['Amount', '1000000000', 'The largest amount is 999,999,999.99'],
    ['Due date', '02/31/2027', 'Enter a valid date as MM/DD/YYYY'],
    ['Installments', '121', 'Enter a number from 1 to 120'],
  ])('%s "%s" gets its error and keeps the input', async (label, text, expected) => {
    await startEntry({ [label]: text });

    await pressByTestId('save-entry');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('the amount is formatted on blur, not while typing', async () => {
    await startEntry({ Amount: '1200' });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1200');

    fireEvent(screen.getByLabelText('Amount'), 'blur');
    await waitForIdle();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,200.00');
  });

  test('typed digits are read in the date order of the region', async () => {
    const app = await startEntry({ 'Due date': '03022027' }, { locale: { dateOrder: 'DMY' } });

    await pressByTestId('save-entry');

    expect(await readEntries(app)).toMatchObject([{ dueDate: '2027-02-03' }]);
  });

  test('the picker sets the due date', async () => {
    await startEntry();
    await pressButton('Choose on a calendar: Due date');
    await pressButton('Next month');

    await pressByRole('radio', 'Monday, February 15');

    expect(screen.getByLabelText('Due date')).toHaveDisplayValue('02/15/2027');
  });

  test('"+" prefills the first day of another visible month', async () => {
    await renderApp();
    await pressByTestId('next-month');

    await pressByTestId('add-entry');

    expect(screen.getByLabelText('Due date')).toHaveDisplayValue('02/01/2027');
  });

  test('a suggestion fills the type and an empty amount', async () => {
    const entries = [
      buildEntry({ description: 'Salary', type: 'receivable', amountCents: 245000 }),
    ];
    await startEntry({ Amount: '', Description: 'sa' }, { entries });

    await pressButton('Use Salary');

    expect(screen.getByRole('radio', { name: 'Receivable' })).toBeChecked();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,450.00');
  });

  test('a suggestion keeps a typed amount', async () => {
    await startEntry({ Amount: '99', Description: 're' }, { entries: [buildEntry()] });

    await pressButton('Use Rent');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('99');
  });
});

describe('series', () => {
  test('the amount toggle appears with a second installment, on "Per installment"', async () => {
    await startEntry();
    expect(screen.queryByRole('radio', { name: 'Per installment' })).toBeNull();

    await pressButton('Increase: Installments');

    expect(screen.getByRole('radio', { name: 'Per installment' })).toBeChecked();
  });

  test('previews the dates and amounts', async () => {
    await startEntry({ Amount: '1000', 'Due date': '01/31/2027', Installments: '3' });

    await pressByRole('radio', 'Total');

    expect(screen.getByTestId('series-preview')).toHaveTextContent(
      '1/3Jan 31, 2027$333.342/3Feb 28, 2027$333.333/3Mar 31, 2027$333.33',
    );
  });

  test('the repeat label and count follow the interval', async () => {
    await startEntry();
    await pressByRole('switch', 'Repeat monthly');

    await pressByRole('radio', 'Week');

    expect(screen.getByRole('switch', { name: 'Repeat weekly' })).toBeChecked();
    expect(screen.getByLabelText('Repeat count')).toHaveDisplayValue('52');
  });

  test('an edited repeat count stays when the interval changes', async () => {
    await startEntry();
    await pressByRole('switch', 'Repeat monthly');
    await fillField('Repeat count', '7');

    await pressByRole('radio', 'Week');

    expect(screen.getByLabelText('Repeat count')).toHaveDisplayValue('7');
  });

  test('"Earlier ones are paid" starts off and names the count', async () => {
    await startEntry({ 'Due date': '11/11/2026', Installments: '4' });

    expect(
      screen.getByRole('switch', { name: 'Earlier ones are paid', checked: false }),
    ).toHaveTextContent(/2 were due before today/);
  });

  test('"Earlier ones are paid" settles the past entries', async () => {
    const app = await startEntry({ 'Due date': '11/11/2026', Installments: '4' });
    await pressByRole('switch', /Earlier ones are paid/);

    await pressByTestId('save-entry');

    expect((await readEntries(app)).map((entry) => entry.paidDate)).toEqual([
      '2026-11-11',
      '2026-12-11',
      null,
      null,
    ]);
  });
});

describe('closing', () => {
  test('an untouched form closes without a question', async () => {
    await renderApp();
    await pressByTestId('add-entry');

    await pressButton('Close');

    expect(screen.getByTestId('add-entry')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps unsaved input', async () => {
    await startEntry();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Rent');
  });

  test('"Discard" closes the form without saving', async () => {
    await startEntry();
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByText('No bills yet, tap + to add one.')).toBeOnTheScreen();
  });
});
