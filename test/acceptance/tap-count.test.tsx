import { screen } from '@testing-library/react-native';

import { buildEntry } from '@/test/support/builders';
import { fillField, pressByRole, pressByTestId, renderApp } from '@/test/support/render-app';
import { readEntries, readSeries } from '@/test/support/test-runtime';

// Each step is one tap. Typing into the field that a tap focused is not counted.
async function tapAddAndTypeAmount() {
  await pressByTestId('add-entry');
  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
  await fillField('Amount', '50');
}
const tapDescription = () => fillField('Description', 'Bill');
const tapInstallments = () => fillField('Installments', '10');
const tapTotal = () => pressByRole('radio', 'Total');
const tapReceivable = () => pressByRole('radio', 'Receivable');
const tapRepeat = () => pressByRole('switch', 'Repeat monthly');
const tapTwoWeeks = () => pressByRole('radio', '2 weeks');
const tapSave = () => pressByTestId('save-entry');

async function runTaps(taps: (() => Promise<void>)[]) {
  const app = await renderApp();
  for (const tap of taps) {
    await tap();
  }
  return { entries: await readEntries(app), series: await readSeries(app) };
}

test('a one-off bill takes 3 taps', async () => {
  const { entries } = await runTaps([tapAddAndTypeAmount, tapDescription, tapSave]);

  expect(entries).toMatchObject([{ type: 'payable', amountCents: 5000, dueDate: '2027-01-11' }]);
});

test('monthly rent takes 4 taps', async () => {
  const { series } = await runTaps([tapAddAndTypeAmount, tapDescription, tapRepeat, tapSave]);

  expect(series).toMatchObject([{ kind: 'recurring', interval: 'monthly', count: 12 }]);
});

test('a purchase in 10 installments takes 5 taps', async () => {
  const { series } = await runTaps([
    tapAddAndTypeAmount,
    tapDescription,
    tapInstallments,
    tapTotal,
    tapSave,
  ]);

  expect(series).toMatchObject([{ kind: 'installments', count: 10, totalCents: 5000 }]);
});

test('a paycheck every two weeks takes 6 taps', async () => {
  const { entries } = await runTaps([
    tapAddAndTypeAmount,
    tapReceivable,
    tapDescription,
    tapRepeat,
    tapTwoWeeks,
    tapSave,
  ]);

  expect(entries[1]).toMatchObject({ type: 'receivable', dueDate: '2027-01-25', seriesCount: 26 });
});

test('paying the next bill takes 1 tap', async () => {
  const app = await renderApp({ entries: [buildEntry({ dueDate: '2027-01-11' })] });

  await pressByRole('checkbox', 'Mark Rent as paid');

  expect(await readEntries(app)).toMatchObject([{ status: 'paid' }]);
});
