import { screen } from '@testing-library/react-native';

import { buildEntries, buildEntry } from '@/test/support/builders';
import {
  fillField,
  pressButton,
  pressByRole,
  pressByTestId,
  renderApp,
} from '@/test/support/render-app';
import {
  getFilterOption,
  getPeriodTexts,
  listResultDescriptions,
  openSearch,
  SEARCH_TEXT_LABEL,
  selectFilter,
} from '@/test/support/search';

const ENTRIES = [
  buildEntry({ description: 'Tax', dueDate: '2026-11-15' }),
  buildEntry({ description: 'Gym', dueDate: '2027-01-04', paidDate: '2027-01-04' }),
  buildEntry({ description: 'Água', dueDate: '2027-01-10' }),
  buildEntry({ description: 'Rent', dueDate: '2027-01-11' }),
];

test('acceptance check 5: the overdue link lists the overdue entries of every month', async () => {
  await renderApp({ entries: ENTRIES });

  await pressByRole('link', '2 overdue');

  expect(getPeriodTexts()).toEqual(['11/15/2026', '01/11/2027']);
  expect(getFilterOption('Status', 'Overdue')).toBeChecked();
  expect(listResultDescriptions()).toEqual(['Tax', 'Água']);
});

test('the overdue link limits its period to 10 years', async () => {
  await renderApp({ entries: [buildEntry({ dueDate: '2015-03-01' })] });

  await pressByRole('link', '1 overdue');

  expect(getPeriodTexts()).toEqual(['03/01/2015', '03/01/2025']);
});

test('following the same link again resets the other filters', async () => {
  await renderApp({ entries: ENTRIES });
  await pressByRole('link', '2 overdue');
  await selectFilter('Type', 'Receivable');
  await fillField(SEARCH_TEXT_LABEL, 'salary');
  await pressByTestId('tab-month');

  await pressByRole('link', '2 overdue');

  expect(listResultDescriptions()).toEqual(['Tax', 'Água']);
});

test('the tab button keeps the search that a link started', async () => {
  await renderApp({ entries: ENTRIES });
  await pressByRole('link', '2 overdue');

  await pressByTestId('tab-month');
  await pressByTestId('tab-search');

  expect(listResultDescriptions()).toEqual(['Tax', 'Água']);
});

test('"See all open entries" spans the first to the last open entry', async () => {
  await openSearch({
    entries: [...ENTRIES, ...buildEntries(8, { dueDate: '2028-03-01' })],
  });
  await pressByTestId('tab-month');

  await pressButton('See all open entries');

  expect(getPeriodTexts()).toEqual(['11/15/2026', '03/01/2028']);
  expect(screen.getByRole('heading', { name: '11 entries' })).toBeOnTheScreen();
});
