import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildEntry } from '@/test/support/builders';
import { pressButton, pressByRole, pressByTestId, renderApp } from '@/test/support/render-app';
import { failStatements, restoreStatements } from '@/test/support/statements';
import { HOUSEHOLD, type TestOptions } from '@/test/support/test-runtime';

async function openYear(options: TestOptions = {}) {
  const app = await renderApp(options);
  await pressByTestId('tab-year');
  return app;
}

function getMiniMonth(month: string) {
  return screen.getByTestId(`mini-month-${month}`);
}

function listMarkers(month: string): string[] {
  return within(getMiniMonth(month))
    .queryAllByTestId(/^marker-/, { includeHiddenElements: true })
    .map((path) => path.props.testID.replace('marker-', ''));
}

beforeAll(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

test('a mini-month shows the same forecast net as the Month calendar', async () => {
  await renderApp(HOUSEHOLD);
  expect(screen.getByTestId('total-forecast-net')).toHaveTextContent('+$1,474.37');

  await pressByTestId('tab-year');

  expect(within(getMiniMonth('2027-01')).getByText('+$1,474.37')).toBeOnTheScreen();
});

test('each month has a label with its entries, overdue count and net', async () => {
  await openYear({
    entries: [
      buildEntry({ dueDate: '2027-01-08' }),
      buildEntry(),
      buildEntry({ dueDate: '2027-02-01' }),
    ],
  });

  const labels = screen
    .getAllByTestId(/^mini-month-/)
    .map((month) => month.props.accessibilityLabel);

  expect(labels).toHaveLength(12);
  expect(labels.slice(0, 3)).toEqual([
    'January 2027: 2 entries, 1 overdue, forecast net −$2,400.00',
    'February 2027: 1 entry, forecast net −$1,200.00',
    'March 2027: nothing due',
  ]);
});

test('each month draws the markers of its own entries', async () => {
  await openYear({
    entries: [
      buildEntry({ dueDate: '2027-01-08' }),
      buildEntry({ dueDate: '2027-02-01', type: 'receivable' }),
      buildEntry({ dueDate: '2027-03-31', paidDate: '2027-01-10' }),
    ],
  });

  expect(['2027-01', '2027-02', '2027-03', '2027-04'].map(listMarkers)).toEqual([
    ['overdue', 'today', 'payable'],
    ['receivable'],
    ['paid'],
    [],
  ]);
});

test.each([
  [0, '2 9 16 23 30'],
  [1, '3 10 17 24 31'],
])(
  'with firstWeekday %i the first column of May 2027 is %s',
  async (firstWeekday, expectedText) => {
    await openYear({ locale: { firstWeekday } });

    const [firstColumn] = within(getMiniMonth('2027-05')).getAllByText(/^\d/, {
      includeHiddenElements: true,
    });

    expect(firstColumn).toHaveTextContent(expectedText);
  },
);

test('a total that does not fit its mini-month is abbreviated', async () => {
  await openYear({ entries: [buildEntry({ amountCents: 12_345_678_900 })] });

  expect(within(getMiniMonth('2027-01')).getByText('−123M')).toBeOnTheScreen();
});

test('the forecast net covers January 1 to December 31', async () => {
  await openYear({
    entries: ['2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01'].map((dueDate) =>
      buildEntry({ dueDate }),
    ),
  });

  expect(screen.getByTestId('year-forecast-net')).toHaveTextContent('−$2,400.00');
});

test('the on-time record counts payables that are paid or overdue', async () => {
  await openYear({
    entries: [
      buildEntry({ dueDate: '2027-01-05', paidDate: '2027-01-05' }),
      buildEntry({ dueDate: '2027-03-01', paidDate: '2027-01-10' }),
      buildEntry({ dueDate: '2027-01-05', paidDate: '2027-01-06' }),
      buildEntry({ dueDate: '2027-01-10' }),
      buildEntry({ dueDate: '2027-01-11' }),
      buildEntry({ dueDate: '2027-01-05', type: 'receivable' }),
      buildEntry({ dueDate: '2027-01-05', type: 'receivable', paidDate: '2027-01-05' }),
    ],
  });

  expect(screen.getByTestId('on-time-record')).toHaveTextContent('2 of 4');
});

test('the on-time record is absent while no payable is paid or overdue', async () => {
  await openYear({ entries: [buildEntry()] });

  expect(screen.queryByText('Paid on time')).toBeNull();
});

test('a year without entries shows its empty state', async () => {
  await openYear();

  expect(screen.getByText('Nothing is due in 2027')).toBeOnTheScreen();
});

test('tapping a month of another year opens it in the Month calendar', async () => {
  await openYear();
  await pressButton('Next year');

  await pressButton(/^March 2028/);

  expect(screen.getByRole('heading', { name: 'March 2028' })).toBeOnTheScreen();
});

test('Today returns to the current year', async () => {
  await openYear();
  await pressButton('Previous year');
  expect(screen.getByRole('heading', { name: '2026' })).toBeOnTheScreen();

  await pressButton('Today');

  expect(screen.getByRole('heading', { name: '2027' })).toBeOnTheScreen();
});

test('the arrow stops at the last supported year', async () => {
  await openYear({ now: '2199-06-01T09:00' });

  await pressButton('Next year');

  expect(screen.getByRole('heading', { name: '2199' })).toBeOnTheScreen();
});

test('a payment on another tab shows on return', async () => {
  await openYear({ entries: [buildEntry()] });
  await pressByTestId('tab-month');
  await pressByRole('checkbox', 'Mark Rent as paid');

  await pressByTestId('tab-year');

  expect(listMarkers('2027-01')).toEqual(['today', 'paid']);
});

test('opening Year runs one statement', async () => {
  const { services } = await renderApp(HOUSEHOLD);
  const beforeStatement = jest.fn();
  services.sqlite.beforeStatement = beforeStatement;

  await pressByTestId('tab-year');

  expect(beforeStatement).toHaveBeenCalledTimes(1);
});

test('a failed query can be retried', async () => {
  const { services } = await renderApp();
  failStatements(services, 'disk I/O error');
  await pressByTestId('tab-year');
  restoreStatements(services);

  await pressButton('Try again');

  expect(getMiniMonth('2027-01')).toBeOnTheScreen();
});
