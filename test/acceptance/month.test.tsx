import { act, screen, within } from '@testing-library/react-native';

import { buildDraft, buildEntries, buildEntry } from '@/test/support/builders';
import { leaveApp, returnToApp } from '@/test/support/lifecycle';
import {
  advanceTime,
  listDayDots,
  listRowLabels,
  pressButton,
  pressByTestId,
  renderApp,
  waitForIdle,
} from '@/test/support/render-app';
import { failStatements, restoreStatements } from '@/test/support/statements';
import { HOUSEHOLD } from '@/test/support/test-runtime';
import { setTimeZone } from '@/test/support/time-zone';

function queryOverdueRing(date: string) {
  return within(screen.getByTestId(`day-cell-${date}`)).queryByTestId('ring-payable');
}

/** Calls the grid's responder handlers in the order that React Native does. */
async function dragOnGrid(pageX: number, pageY: number) {
  const { props } = screen.getByTestId('month-grid');
  const end = { nativeEvent: { pageX, pageY } };
  props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 0, pageY: 0 } });
  if (props.onMoveShouldSetResponderCapture(end)) {
    await act(async () => props.onResponderRelease(end));
  }
  await waitForIdle();
}

function listGridDates(): string[] {
  return screen
    .getAllByTestId(/^day-cell-/)
    .map((cell) => cell.props.testID.replace('day-cell-', ''));
}

describe('markers', () => {
  test('draws one dot of each kind in fixed order', async () => {
    await renderApp(HOUSEHOLD);

    expect(listDayDots('2027-01-12')).toEqual(['payable', 'receivable', 'paid']);
  });

  test('dims the dots of an adjacent month', async () => {
    await renderApp({ entries: [buildEntry({ dueDate: '2027-02-01' })] });

    expect(
      within(screen.getByTestId('day-cell-2027-02-01')).getByTestId('dot-payable').parent?.parent,
    ).toHaveStyle({ opacity: 0.4 });
  });

  test('shows the open net of a day', async () => {
    await renderApp(HOUSEHOLD);

    expect(screen.getByTestId('day-cell-2027-01-18')).toHaveTextContent('18−1.3k');
  });

  test('describes a day to screen readers', async () => {
    await renderApp(HOUSEHOLD);

    expect(screen.getByTestId('day-cell-2027-01-12')).toHaveAccessibleName(
      'Tuesday, January 12: 2 to pay, 1 to receive, 1 paid',
    );
  });

  test.each(['payable', 'receivable'] as const)(
    'acceptance check 5: an open %s dated yesterday has a red ring',
    async (type) => {
      await renderApp({ entries: [buildEntry({ type, dueDate: '2027-01-10' })] });

      expect(queryOverdueRing('2027-01-10')).toBeOnTheScreen();
    },
  );

  test('an entry becomes overdue at midnight', async () => {
    await renderApp({ now: '2027-01-11T23:59', entries: [buildEntry({ dueDate: '2027-01-11' })] });
    expect(queryOverdueRing('2027-01-11')).toBeNull();

    await advanceTime(60_000);

    expect(queryOverdueRing('2027-01-11')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('goes from January 31 to February', async () => {
    await renderApp({ now: '2027-01-31T12:00' });

    await pressByTestId('next-month');

    expect(screen.getByRole('heading', { name: /^Feb\w* 2027$/ })).toBeOnTheScreen();
  });

  test('Today returns to the current month', async () => {
    await renderApp();
    await pressByTestId('previous-month');

    await pressButton('Today');

    expect(listGridDates()[0]).toBe('2026-12-27');
  });

  test('a swipe to the left shows the next month', async () => {
    await renderApp();

    await dragOnGrid(-120, 10);

    expect(listGridDates()[0]).toBe('2027-01-31');
  });

  test('a mostly vertical drag keeps the month', async () => {
    await renderApp();

    await dragOnGrid(-60, 200);

    expect(listGridDates()[0]).toBe('2026-12-27');
  });

  test('follows the month-end rollover on foreground', async () => {
    const { services } = await renderApp({ now: '2027-01-31T22:00' });
    await leaveApp(services, 0);
    jest.setSystemTime(new Date('2027-02-01T08:00'));

    await returnToApp(services);

    expect(listGridDates()[0]).toBe('2027-01-31');
  });

  test('puts May 1, 2027 under Saturday in New York', async () => {
    setTimeZone('America/New_York');
    await renderApp({ now: '2027-05-10T12:00' });

    expect(listGridDates().indexOf('2027-05-01')).toBe(6);
  });

  test('draws six rows from the first weekday of the device', async () => {
    await renderApp({ locale: { firstWeekday: 1 } });

    expect(listGridDates()).toHaveLength(42);
    expect(listGridDates()[0]).toBe('2026-12-28');
  });
});

describe('list', () => {
  test('Up next starts with overdue entries of any month and omits paid ones', async () => {
    await renderApp({
      entries: [
        buildEntry({ description: 'Later', dueDate: '2027-03-01' }),
        buildEntry({ description: 'Paid', paidDate: '2027-01-10' }),
        buildEntry({ description: 'Old', dueDate: '2025-06-01' }),
      ],
    });

    expect(listRowLabels()).toEqual([
      'Old, −$1,200.00, Payable, Jun 1, 2025, Overdue',
      'Later, −$1,200.00, Payable, Mar 1, Open',
    ]);
  });

  test('Up next stops at ten rows and links to the rest', async () => {
    await renderApp({
      drafts: [buildDraft({ seriesPlan: { kind: 'recurring', count: 11, interval: 'monthly' } })],
    });

    expect(listRowLabels()).toHaveLength(10);
    expect(screen.getByRole('button', { name: 'See all open entries' })).toBeOnTheScreen();
  });

  test('Up next has no link when its ten rows are all the open entries', async () => {
    await renderApp({ entries: buildEntries(10) });

    expect(listRowLabels()).toHaveLength(10);
    expect(screen.queryByRole('button', { name: 'See all open entries' })).toBeNull();
  });

  test('another month lists its own entries', async () => {
    await renderApp(HOUSEHOLD);

    await pressByTestId('previous-month');

    expect(listRowLabels().map((label) => label.split(',')[0])).toEqual([
      'Laptop',
      'Car loan',
      'Loan repayment',
    ]);
  });
});

describe('states', () => {
  test('an empty database shows the first-run message', async () => {
    await renderApp();

    expect(screen.getByText('No bills yet, tap + to add one.')).toBeOnTheScreen();
  });

  test('an empty month in a used app says that nothing is due', async () => {
    await renderApp({ entries: [buildEntry({ dueDate: '2027-06-01' })] });

    expect(screen.getByText('Nothing is due in January')).toBeOnTheScreen();
  });

  test('a failed query can be retried', async () => {
    const { services } = await renderApp(HOUSEHOLD);
    failStatements(services, 'disk I/O error');
    await pressByTestId('next-month');
    restoreStatements(services);

    await pressButton('Try again');

    expect(listGridDates()[0]).toBe('2027-01-31');
  });
});
