import { screen } from '@testing-library/react-native';

import { buildEntry } from '@/test/support/builders';
import { listDayDots, pressByTestId, renderApp } from '@/test/support/render-app';
import { HOUSEHOLD } from '@/test/support/test-runtime';

test('shows the figures of the sample household', async () => {
  await renderApp(HOUSEHOLD);

  const expected = {
    'total-forecast-net': '+$1,474.37',
    'total-open-net': '+$298.37',
    'total-open-payable': '$2,481.63',
    'total-open-receivable': '$2,780.00',
    'total-paid': '$1,274.00',
    'total-received': '$2,450.00',
  };
  for (const [testId, text] of Object.entries(expected)) {
    expect(screen.getByTestId(testId)).toHaveTextContent(text);
  }
});

test('shows the cash that the sample household needs', async () => {
  await renderApp(HOUSEHOLD);

  expect(screen.getByText('Keep $1,501.64 on hand for bills through Jan 18')).toBeOnTheScreen();
});

test('excludes an overdue receivable from the cash needed', async () => {
  await renderApp({
    entries: [
      buildEntry({ type: 'receivable', dueDate: '2027-01-05' }),
      buildEntry({ amountCents: 500 }),
    ],
  });

  expect(screen.getByTestId('required-balance')).toHaveTextContent('$5.00');
});

test('includes an overdue payable of an earlier month in the cash needed', async () => {
  await renderApp({
    entries: [
      buildEntry({ amountCents: 700, dueDate: '2026-11-05' }),
      buildEntry({ amountCents: 500 }),
    ],
  });

  expect(screen.getByTestId('required-balance')).toHaveTextContent('$12.00');
});

test('counts a payable that is due today once in the cash needed', async () => {
  await renderApp({ entries: [buildEntry({ amountCents: 500, dueDate: '2027-01-11' })] });

  expect(screen.getByTestId('required-balance')).toHaveTextContent('$5.00');
});

test('hides the cash needed for a past month', async () => {
  await renderApp(HOUSEHOLD);

  await pressByTestId('previous-month');

  expect(screen.queryByTestId('required-balance')).toBeNull();
});

test('marks a day of an adjacent month without counting it', async () => {
  await renderApp({
    entries: [buildEntry({ amountCents: 500 }), buildEntry({ dueDate: '2027-02-01' })],
  });

  expect(listDayDots('2027-02-01')).toEqual(['payable']);
  expect(screen.getByTestId('total-open-payable')).toHaveTextContent('$5.00');
});
