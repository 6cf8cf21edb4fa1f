import { screen } from '@testing-library/react-native';

import { buildDraft, buildEntry } from '@/test/support/builders';
import { pressButton, pressByTestId, renderApp, restartApp } from '@/test/support/render-app';

/** Ends on 2027-12-01. */
const RENT = buildDraft({
  dueDate: '2027-01-01',
  seriesPlan: { kind: 'recurring', count: 12, interval: 'monthly' },
});
const NOVEMBER = { now: '2027-11-15T10:00', drafts: [RENT] };

function hasNotice() {
  return screen.queryByText('Rent ends on Dec 1') !== null;
}

test.each([
  ['2027-10-30', false],
  ['2027-10-31', true],
  ['2028-01-01', true],
  ['2028-01-02', false],
])('on %s the notice for a series ending on 2027-12-01 is shown: %s', async (today, expected) => {
  await renderApp({ now: `${today}T10:00`, drafts: [RENT] });

  expect(hasNotice()).toBe(expected);
});

test('installments get no notice', async () => {
  await renderApp({
    ...NOVEMBER,
    drafts: [
      { ...RENT, seriesPlan: { kind: 'installments', count: 12, amountMode: 'perInstallment' } },
    ],
  });

  expect(hasNotice()).toBe(false);
});

test('a later entry of the other type does not hide the notice', async () => {
  await renderApp({
    ...NOVEMBER,
    entries: [buildEntry({ type: 'receivable', dueDate: '2028-01-01' })],
  });

  expect(hasNotice()).toBe(true);
});

test('a later entry with another description does not hide the notice', async () => {
  await renderApp({
    ...NOVEMBER,
    entries: [buildEntry({ description: 'Water', dueDate: '2028-01-01' })],
  });

  expect(hasNotice()).toBe(true);
});

test('Renew prefills the amount, the interval and the next date', async () => {
  await renderApp({
    ...NOVEMBER,
    drafts: [
      buildDraft({
        dueDate: '2027-08-31',
        seriesPlan: { kind: 'recurring', count: 2, interval: 'quarterly' },
      }),
    ],
  });

  await pressButton('Renew');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,200.00');
  expect(screen.getByRole('switch', { name: 'Repeat every 3 months' })).toBeChecked();
  expect(screen.getByLabelText('Due date')).toHaveDisplayValue('02/29/2028');
});

test('saving the renewal ends the notice', async () => {
  await renderApp(NOVEMBER);
  await pressButton('Renew');

  await pressByTestId('save-entry');

  expect(screen.getByText('Up next')).toBeOnTheScreen();
  expect(hasNotice()).toBe(false);
});

test('Dismiss lasts through a restart', async () => {
  const { services } = await renderApp(NOVEMBER);

  await pressButton('Dismiss');
  await restartApp(services);

  expect(hasNotice()).toBe(false);
});

test('a renewal that starts on a clamped date returns to the original day', async () => {
  const seriesPlan = { kind: 'recurring', count: 6, interval: 'monthly' } as const;
  await renderApp({ drafts: [buildDraft({ dueDate: '2026-08-31', seriesPlan })] });
  await pressButton('Renew');

  await pressByTestId('save-entry');

  expect(screen.getByRole('button', { name: /^Rent, 2\/12.*Mar 31/ })).toBeOnTheScreen();
});
