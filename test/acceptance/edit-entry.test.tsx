import { screen } from '@testing-library/react-native';

import { buildEntry } from '@/test/support/builders';
import {
  fillField,
  listRowLabels,
  pressButton,
  pressByRole,
  pressByTestId,
  renderApp,
} from '@/test/support/render-app';
import { HOUSEHOLD, readEntries } from '@/test/support/test-runtime';

async function editSingleEntry() {
  const app = await renderApp({ entries: [buildEntry()] });
  await pressButton(/^Rent,/);
  return app;
}

/** Opens installment 3/10, which follows two paid ones. */
async function editLaptop() {
  const app = await renderApp(HOUSEHOLD);
  await pressButton(/^Laptop, 3\/10/);
  return async () => (await readEntries(app)).filter((entry) => entry.description === 'Laptop');
}

test('the list shows a changed date at once', async () => {
  await editSingleEntry();
  await fillField('Due date', '01/25/2027');

  await pressByTestId('save-entry');

  expect(listRowLabels()).toEqual(['Rent, −$1,200.00, Payable, Jan 25, Open']);
});

test('the paid date can be edited', async () => {
  const app = await editSingleEntry();
  await pressByRole('switch', 'Paid');
  await fillField('Paid on', '01/09/2027');

  await pressByTestId('save-entry');

  expect(await readEntries(app)).toMatchObject([{ status: 'paid', paidDate: '2027-01-09' }]);
});

test('deleting a single entry takes a confirmation', async () => {
  const app = await editSingleEntry();
  await pressButton('Delete entry');
  expect(await readEntries(app)).toHaveLength(1);

  await pressByTestId('confirm-dialog');

  expect(screen.getByText('No bills yet, tap + to add one.')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the entry', async () => {
  const app = await editSingleEntry();
  await pressButton('Delete entry');

  await pressButton('Cancel');

  expect(await readEntries(app)).toHaveLength(1);
});

test('shows the progress of the series', async () => {
  await editLaptop();

  expect(screen.getByText('2 of 10 paid · $1,039.20 left')).toBeOnTheScreen();
});

test('the scope sheet starts on "This one" and counts each choice', async () => {
  await editLaptop();
  await fillField('Amount', '140');

  await pressByTestId('save-entry');

  expect(screen.getByRole('radio', { name: 'This one', checked: true })).toHaveTextContent(
    /Only 3\/10, due Jan 12/,
  );
  expect(screen.getByRole('radio', { name: 'This and following' })).toHaveTextContent(
    /8 entries, none paid/,
  );
  expect(screen.getByRole('radio', { name: 'All' })).toHaveTextContent(
    /10 entries, 2 already paid/,
  );
});

test('"This and following" changes the amount from this entry on', async () => {
  const readLaptopEntries = await editLaptop();
  await fillField('Amount', '140');
  await pressByTestId('save-entry');
  await pressByRole('radio', /^This and following/);

  await pressButton('Save');

  expect((await readLaptopEntries()).map((entry) => entry.amountCents)).toEqual([
    12990,
    12990,
    ...Array(8).fill(14000),
  ]);
});

test('marking a series entry as paid needs no scope', async () => {
  const readLaptopEntries = await editLaptop();
  await pressByRole('switch', 'Paid');

  await pressByTestId('save-entry');

  expect((await readLaptopEntries()).filter((entry) => entry.status === 'paid')).toHaveLength(3);
});

test('deleting in a series takes the scope and then a confirmation', async () => {
  const readLaptopEntries = await editLaptop();
  await pressButton('Delete entry');
  await pressByRole('radio', /^This and following/);
  await pressButton('Delete');
  expect(screen.getByText('Delete 8 entries?')).toBeOnTheScreen();

  await pressByTestId('confirm-dialog');

  expect(await readLaptopEntries()).toHaveLength(2);
});
