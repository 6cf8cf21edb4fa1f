import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntries, buildEntry } from '@/test/support/builders';
import {
  fillField,
  pressButton,
  pressByRole,
  pressByTestId,
  renderApp,
  waitForIdle,
} from '@/test/support/render-app';
import {
  fillPeriod,
  listResultDescriptions,
  openSearch,
  SEARCH_TEXT_LABEL,
  selectFilter,
} from '@/test/support/search';
import { failStatements, restoreStatements } from '@/test/support/statements';

const ENTRIES = [
  buildEntry({ description: 'Água', amountCents: 4620, dueDate: '2027-01-10' }),
  buildEntry({
    description: 'Gym',
    amountCents: 3900,
    dueDate: '2027-01-04',
    paidDate: '2027-01-04',
  }),
  buildEntry({ description: 'Rent', dueDate: '2027-01-11', note: `Tom's 5% "late" fee_rule` }),
  buildEntry({
    description: 'Salary',
    type: 'receivable',
    amountCents: 245000,
    dueDate: '2027-01-12',
    paidDate: '2027-01-05',
  }),
  buildEntry({
    description: 'Tutoring',
    type: 'receivable',
    amountCents: 18000,
    dueDate: '2027-01-31',
  }),
  buildEntry({ description: 'Insurance', dueDate: '2027-02-01' }),
];

describe('results', () => {
  test('the current month is listed with its totals', async () => {
    await openSearch({ entries: ENTRIES });

    expect(screen.getByRole('heading', { name: '5 entries' })).toBeOnTheScreen();
    expect(screen.getByTestId('total-open-payable')).toHaveTextContent('$1,246.20');
    expect(screen.getByTestId('total-open-receivable')).toHaveTextContent('$180.00');
    expect(screen.getByTestId('total-paid')).toHaveTextContent('$39.00');
    expect(screen.getByTestId('total-received')).toHaveTextContent('$2,450.00');
    expect(screen.getByTestId('total-open-net')).toHaveTextContent('−$1,066.20');
    expect(screen.getByTestId('total-forecast-net')).toHaveTextContent('+$1,344.80');
  });

  test('the chart has a label with its lowest point and final net', async () => {
    await openSearch({ entries: ENTRIES });

    expect(
      screen.getByRole('img', {
        name: 'Running net chart. Lowest −$1,285.20 on Jan 11, ends at +$1,344.80',
      }),
    ).toBeOnTheScreen();
  });

  test.each([
    [1, '1 entry'],
    [1200, '1,200 entries'],
  ])('a match count of %i reads "%s"', async (entryCount, expectedHeading) => {
    await openSearch({ entries: buildEntries(entryCount) });

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('a late layout event of a removed row is ignored', async () => {
    await openSearch({ entries: ENTRIES });
    const cells = screen.root.findAll(
      (node) => typeof node.type === 'string' && node.props.index === 4,
    );
    const { onLayout } = cells[0]!.props;
    await fillField(SEARCH_TEXT_LABEL, 'gym');

    expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 64 } } })).not.toThrow();
  });

  test('a net of zero has no sign', async () => {
    await openSearch({ entries: [buildEntry(), buildEntry({ type: 'receivable' })] });

    expect(screen.getByText('Lowest $0.00 · Jan 20')).toBeOnTheScreen();
    expect(screen.getByTestId('total-forecast-net')).toHaveTextContent('$0.00');
  });

  test('marking a row paid updates the totals', async () => {
    await openSearch({ entries: ENTRIES });

    await pressByRole('checkbox', 'Mark Rent as paid');

    expect(screen.getByTestId('total-paid')).toHaveTextContent('$1,239.00');
  });

  test('tapping a row opens it in the Entry form', async () => {
    await openSearch({ entries: ENTRIES });

    await pressButton(/^Tutoring/);

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Tutoring');
  });

  test('a period without entries shows its empty state', async () => {
    await openSearch();

    expect(screen.getByText('Nothing is due in this period')).toBeOnTheScreen();
  });

  test('a failed query can be retried', async () => {
    const { services } = await renderApp({ entries: [buildEntry()] });
    failStatements(services, 'disk I/O error');
    await pressByTestId('tab-search');
    restoreStatements(services);

    await pressButton('Try again');

    expect(listResultDescriptions()).toEqual(['Rent']);
  });

  test('rows are read in pages as the end of the list is reached', async () => {
    const { services } = await renderApp({
      entries: buildEntries(120),
    });
    const rowCounts: number[] = [];
    services.sqlite.afterStatement = ({ statement, rowCount }) => {
      if (statement.includes('LIMIT')) {
        rowCounts.push(rowCount);
      }
    };
    await pressByTestId('tab-search');

    for (let scrollCount = 0; scrollCount < 3; scrollCount++) {
      fireEvent(screen.getByTestId('search-results'), 'endReached');
      await waitForIdle();
    }

    expect(rowCounts).toEqual([50, 100, 120]);
  });
});

describe('filters', () => {
  test.each([
    ['Type', 'Payable', ['Gym', 'Rent', 'Água']],
    ['Type', 'Receivable', ['Salary', 'Tutoring']],
    ['Status', 'Open', ['Rent', 'Tutoring', 'Água']],
    ['Status', 'Paid', ['Gym', 'Salary']],
    ['Status', 'Overdue', ['Água']],
  ] as const)('%s %s lists %j', async (group, option, expectedDescriptions) => {
    await openSearch({ entries: ENTRIES });

    await selectFilter(group, option);

    expect(listResultDescriptions()).toEqual(expectedDescriptions);
  });

  test.each([
    ['agua', 'Água'],
    [' GÝM ', 'Gym'],
    ['%', 'Rent'],
    ['_', 'Rent'],
    [`'s 5% "`, 'Rent'],
  ])('the text %j finds only %s', async (text, expectedDescription) => {
    await openSearch({ entries: ENTRIES });

    await fillField(SEARCH_TEXT_LABEL, text);

    expect(listResultDescriptions()).toEqual([expectedDescription]);
  });

  test('a renamed entry is found by its new description', async () => {
    await openSearch({ entries: ENTRIES });
    await pressButton(/^Tutoring/);
    await fillField('Description', 'Lessons');
    await pressByTestId('save-entry');

    await fillField(SEARCH_TEXT_LABEL, 'lessons');

    expect(listResultDescriptions()).toEqual(['Lessons']);
  });

  test('the clear button empties the search text', async () => {
    await openSearch({ entries: ENTRIES });
    await fillField(SEARCH_TEXT_LABEL, 'gym');

    await pressButton('Clear search text');

    expect(listResultDescriptions()).toHaveLength(5);
  });

  test('Clear filters, offered when nothing matches, keeps the period', async () => {
    await openSearch({ entries: ENTRIES });
    await fillPeriod('02/01/2027', '02/28/2027');
    await selectFilter('Type', 'Receivable');
    await selectFilter('Status', 'Paid');
    await fillField(SEARCH_TEXT_LABEL, 'boat');

    await pressButton('Clear filters');

    expect(listResultDescriptions()).toEqual(['Insurance']);
  });

  test('the search is kept across tabs', async () => {
    await openSearch({ entries: ENTRIES });
    await fillField(SEARCH_TEXT_LABEL, 'gym');

    await pressByTestId('tab-month');
    await pressByTestId('tab-search');

    expect(listResultDescriptions()).toEqual(['Gym']);
  });
});
