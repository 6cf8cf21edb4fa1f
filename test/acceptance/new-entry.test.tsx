import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEntry } from '@/test/support/builders';
import { renderNewEntry } from '@/test/support/entry-form';
import {
  blurField,
  listDayDots,
  pressButton,
  pressByRole,
  pressByTestId,
  pressTwice,
  renderApp,
  restartApp,
  waitForIdle,
} from '@/test/support/render-app';
import { failStatements } from '@/test/support/statements';
import { readEntries } from '@/test/support/test-runtime';
import { setTimeZone } from '@/test/support/time-zone';

describe('saving', () => {
  test('acceptance check 1: the first entry shows a red dot and the total to pay', async () => {
    await renderNewEntry({ 'Due date': '01/10/2027' }, { now: '2027-01-05T10:00' });

    await pressByTestId('save-entry');

    expect(listDayDots('2027-01-10')).toEqual(['payable']);
    expect(screen.getByTestId('total-open-payable')).toHaveTextContent('$1,200.00');
  });

  test('keeps September 1 in the grid, list and form west of UTC', async () => {
    setTimeZone('America/Sao_Paulo');
    await renderNewEntry({ 'Due date': '09/01/2027' }, { now: '2027-08-31T22:30' });

    await pressByTestId('save-entry');

    expect(listDayDots('2027-09-01')).toEqual(['payable']);
    await pressButton(/^Rent.*Sep 1, Open$/);
    expect(screen.getByLabelText('Due date')).toHaveDisplayValue('09/01/2027');
  });

  test('an entry survives a restart', async () => {
    const { services } = await renderNewEntry();
    await pressByTestId('save-entry');

    await restartApp(services);

    expect(listDayDots('2027-01-11')).toEqual(['payable']);
  });

  test('a double tap on Save creates one entry', async () => {
    const app = await renderNewEntry();

    await pressTwice(screen.getByTestId('save-entry'));

    expect(await readEntries(app)).toHaveLength(1);
  });

  test('a submission during the closing transition creates no second entry', async () => {
    const app = await renderNewEntry();
    // Jest has no transition and unmounts the form at once, so its handler is kept.
    const { onSubmitEditing } = screen.getByLabelText('Description').props;
    await pressByTestId('save-entry');

    await act(async () => onSubmitEditing());
    await waitForIdle();

    expect(await readEntries(app)).toHaveLength(1);
  });

  test('a save past 50,000 entries is refused with the limit', async () => {
    const { database } = await renderNewEntry();
    await database.write((sql) => sql.runStatement('UPDATE app_state SET entry_count = 50000'));

    await pressByTestId('save-entry');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Duedot holds up to 50,000 entries/);
  });

  test("the description's return key saves", async () => {
    const app = await renderNewEntry();

    fireEvent(screen.getByLabelText('Description'), 'submitEditing');
    await waitForIdle();

    expect(await readEntries(app)).toHaveLength(1);
  });

  test('a failed save keeps the form and its input', async () => {
    const { services } = await renderNewEntry();
    failStatements(services, 'database or disk is full');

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
    await renderNewEntry({ [label]: text });

    await pressByTestId('save-entry');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('the amount is formatted on blur, not while typing', async () => {
    await renderNewEntry({ Amount: '1200' });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1200');

    await blurField('Amount');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,200.00');
  });

  test('typed digits are read in the date order of the region', async () => {
    const app = await renderNewEntry({ 'Due date': '03022027' }, { locale: { dateOrder: 'DMY' } });

    await pressByTestId('save-entry');

    expect(await readEntries(app)).toMatchObject([{ dueDate: '2027-02-03' }]);
  });

  test('the picker sets the due date', async () => {
    await renderNewEntry();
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
    await renderNewEntry({ Amount: '', Description: 'sa' }, { entries });

    await pressButton('Use Salary $2,450.00');

    expect(screen.getByRole('radio', { name: 'Receivable' })).toBeChecked();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,450.00');
  });

  test('a suggestion keeps a typed amount', async () => {
    await renderNewEntry({ Amount: '99', Description: 're' }, { entries: [buildEntry()] });

    await pressButton('Use Rent');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('99');
  });
});

describe('closing', () => {
  test('an untouched form closes without a confirmation', async () => {
    await renderApp();
    await pressByTestId('add-entry');

    await pressButton('Close');

    expect(screen.getByTestId('add-entry')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps unsaved input', async () => {
    await renderNewEntry();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Rent');
  });

  test('"Discard" closes the form without saving', async () => {
    await renderNewEntry();
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByText('No bills yet, tap + to add one.')).toBeOnTheScreen();
  });
});
