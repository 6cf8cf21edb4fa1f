import { screen } from '@testing-library/react-native';

import { buildEntry } from '@/test/support/builders';
import {
  advanceTime,
  blurField,
  fillField,
  pressButton,
  pressByRole,
} from '@/test/support/render-app';
import {
  fillPeriod,
  getPeriodTexts,
  listResultDescriptions,
  openSearch,
} from '@/test/support/search';

const BEFORE_MONTH_END = '2027-01-31T23:59';
const TWO_MINUTES_MS = 120_000;

test("the default period is the current month in the region's date order", async () => {
  await openSearch({ locale: { dateOrder: 'DMY' } });

  expect(getPeriodTexts()).toEqual(['01/01/2027', '31/01/2027']);
});

test('the default period follows the month at midnight', async () => {
  await openSearch({ now: BEFORE_MONTH_END });

  await advanceTime(TWO_MINUTES_MS);

  expect(getPeriodTexts()).toEqual(['02/01/2027', '02/28/2027']);
});

test('an edited period stays at midnight', async () => {
  await openSearch({ now: BEFORE_MONTH_END });
  await fillField('From', '01/05/2027');

  await advanceTime(TWO_MINUTES_MS);

  expect(getPeriodTexts()).toEqual(['01/05/2027', '01/31/2027']);
});

test('both end dates are included', async () => {
  await openSearch({
    entries: ['03-31', '04-01', '04-30', '05-01'].map((day) =>
      buildEntry({ description: day, dueDate: `2027-${day}` }),
    ),
  });

  await fillPeriod('04/01/2027', '04/30/2027');

  expect(listResultDescriptions()).toEqual(['04-01', '04-30']);
});

test('a preset fills both dates', async () => {
  await openSearch();
  await pressButton('Choose a period');

  await pressByRole('radio', /^Next 30 days/);

  expect(getPeriodTexts()).toEqual(['01/11/2027', '02/10/2027']);
});

test.each([
  ['12/31/2026', 'From must be on or before To'],
  ['01/02/2037', 'The period can span at most 10 years'],
  ['02/30/2027', 'Enter a valid date as MM/DD/YYYY'],
])('To %s replaces the results with "%s"', async (to, expectedMessage) => {
  await openSearch({ entries: [buildEntry()] });

  await fillField('To', to);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listResultDescriptions()).toEqual([]);
});

test('a partly typed date keeps the results and shows no error', async () => {
  await openSearch({ entries: [buildEntry()] });

  await fillField('From', '01/1');

  expect(screen.queryByText(/^Enter a valid date/)).toBeNull();
  expect(listResultDescriptions()).toEqual(['Rent']);
});

test('an incomplete date gets its error on blur', async () => {
  await openSearch();
  await fillField('From', '01/1');

  await blurField('From');

  expect(screen.getByText('Enter a valid date as MM/DD/YYYY')).toBeOnTheScreen();
});
