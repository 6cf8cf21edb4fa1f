import { act, screen, within } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildDraft, buildEntry } from '@/test/support/builders';
import { swipeHorizontally } from '@/test/support/gestures';
import {
  advanceTime,
  listDayDots,
  listRowLabels,
  pressButton,
  pressByTestId,
  renderApp,
  waitForIdle,
} from '@/test/support/render-app';
import { HOUSEHOLD } from '@/test/support/test-runtime';
import { setTimeZone } from '@/test/support/time-zone';

function queryOverdueRing(date: string) {
  return within(screen.getByTestId(`day-cell-${date}`)).queryByTestId('ring-payable');
}

function listGridDates(): string[] {
  return screen
    .getAllByTestId(/^day-cell-/)
    .map((cell) => cell.props.testID.replace('day-cell-', ''));
}

describe('totals', () => {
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

  test('does not count on an overdue receivable for the cash needed', async () => {
    await renderApp({
      entries: [
        buildEntry({ type: 'receivable', dueDate: '2027-01-05' }),
        buildEntry({ amountCents: 500 }),
      ],
    });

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
});

describe('markers', () => {
  test('draws one dot of each kind in fixed order', async () => {
    await renderApp(HOUSEHOLD);

    expect(listDayDots('2027-01-12')).toEqual(['payable', 'receivable', 'paid']);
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

    await swipeHorizontally(getByGestureTestId('month-swipe') as never, -120);

    expect(listGridDates()[0]).toBe('2027-01-31');
  });

  test('follows the month-end rollover on foreground', async () => {
    const { services } = await renderApp({ now: '2027-01-31T22:00' });
    act(() => services.lifecycle.setStatus('background'));
    jest.setSystemTime(new Date('2027-02-01T08:00'));

    act(() => services.lifecycle.setStatus('active'));
    await waitForIdle();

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
  test('an empty database invites the first bill', async () => {
    await renderApp();

    expect(screen.getByText('No bills yet, tap + to add one.')).toBeOnTheScreen();
  });

  test('an empty month in a used app says that nothing is due', async () => {
    await renderApp({ entries: [buildEntry({ dueDate: '2027-06-01' })] });

    expect(screen.getByText('Nothing is due in January')).toBeOnTheScreen();
  });

  test('a failed query can be retried', async () => {
    const { services } = await renderApp(HOUSEHOLD);
    services.sqlite.beforeStatement = () => {
      throw new Error('disk I/O error');
    };
    await pressByTestId('next-month');
    services.sqlite.beforeStatement = undefined;

    await pressButton('Try again');

    expect(listGridDates()[0]).toBe('2027-01-31');
  });
});
