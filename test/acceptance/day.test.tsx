import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Entry } from '@/lib/entries/entry';
import { buildEntry } from '@/test/support/builders';
import { swipeHorizontally } from '@/test/support/gestures';
import {
  listDayDots,
  listRowLabels,
  pressButton,
  pressByRole,
  pressByTestId,
  renderApp,
} from '@/test/support/render-app';
import { failStatements } from '@/test/support/statements';
import { HOUSEHOLD, readEntries } from '@/test/support/test-runtime';

// Jest has no layout. The swipeable measures its left action, left wrapper and right action in turn.
jest.mock('react-native-reanimated', () => {
  let callCount = 0;
  return {
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    measure: () => ({ pageX: [100, 0, -100][callCount++ % 3] }),
  };
});

async function openDayWithEntry(overrides: Partial<Entry> = {}) {
  const app = await renderApp({ entries: [buildEntry({ dueDate: '2027-01-12', ...overrides })] });
  await pressByTestId('day-cell-2027-01-12');
  return app;
}

function swipeRow() {
  const [detector] = screen.UNSAFE_getByType(ReanimatedSwipeable).findAllByType(GestureDetector);
  return swipeHorizontally(detector!.props.gesture, -120);
}

test('lists open entries before settled ones, with their installment labels', async () => {
  await renderApp(HOUSEHOLD);

  await pressByTestId('day-cell-2027-01-12');

  expect(listRowLabels()).toEqual([
    'Electricity, 1/12, −$118.40, Payable, Jan 12, Open',
    'Laptop, 3/10, −$129.90, Payable, Jan 12, Open',
    'Tutoring, +$180.00, Receivable, Jan 12, Open',
    'Phone, 1/12, −$35.00, Payable, Jan 12, Paid Jan 11',
  ]);
});

test('shows what is still to settle that day', async () => {
  await renderApp(HOUSEHOLD);

  await pressByTestId('day-cell-2027-01-12');

  expect(screen.getByText('−$68.30')).toBeOnTheScreen();
});

test('acceptance check 4: marking paid turns the dot grey', async () => {
  await openDayWithEntry();

  await pressByRole('checkbox', 'Mark Rent as paid');
  await pressButton('Back');

  expect(listDayDots('2027-01-12')).toEqual(['paid']);
});

test('marking paid plays a haptic', async () => {
  const { services } = await openDayWithEntry();

  await pressByRole('checkbox', 'Mark Rent as paid');

  expect(services.systemUi.hapticCount).toBe(1);
});

test('a swipe marks an entry as paid today', async () => {
  const app = await openDayWithEntry();

  await swipeRow();

  expect(await readEntries(app)).toMatchObject([{ status: 'paid', paidDate: '2027-01-11' }]);
});

test('a swipe reopens a paid entry', async () => {
  const app = await openDayWithEntry({ paidDate: '2027-01-05' });

  await swipeRow();

  expect(await readEntries(app)).toMatchObject([{ status: 'open', paidDate: null }]);
});

test('Undo reopens an entry that was marked as paid', async () => {
  const app = await openDayWithEntry();
  await pressByRole('checkbox', 'Mark Rent as paid');

  await pressButton('Undo');

  expect(await readEntries(app)).toMatchObject([{ status: 'open' }]);
});

test('Undo after reopening restores the earlier paid date', async () => {
  const app = await openDayWithEntry({ paidDate: '2027-01-05' });
  await pressByRole('checkbox', 'Mark Rent as paid');

  await pressButton('Undo');

  expect(await readEntries(app)).toMatchObject([{ paidDate: '2027-01-05' }]);
});

test('a failure to mark paid is shown', async () => {
  const { services } = await openDayWithEntry();
  failStatements(services, 'database or disk is full');

  await pressByRole('checkbox', 'Mark Rent as paid');

  expect(screen.getByText('The change could not be saved. Try again.')).toBeOnTheScreen();
});

test('an empty day offers to add an entry on that day', async () => {
  await renderApp();
  await pressByTestId('day-cell-2027-01-20');

  await pressButton('Add an entry');

  expect(screen.getByLabelText('Due date')).toHaveDisplayValue('01/20/2027');
});

test('"+" prefills the date of the Day list', async () => {
  await openDayWithEntry();

  await pressButton('Add entry');

  expect(screen.getByLabelText('Due date')).toHaveDisplayValue('01/12/2027');
});
