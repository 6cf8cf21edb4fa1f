import { page } from 'react-native-calendars/src/dateutils';
import { parseDate, toMarkingFormat } from 'react-native-calendars/src/interface';

import { getGridRange, getMonthRange, shiftMonth } from './calendar-month';

test('shiftMonth crosses a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('getMonthRange ends on February 29 in a leap year', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('getGridRange starts on the first weekday', () => {
  expect(getGridRange('2027-01', 1)).toEqual({ from: '2026-12-28', to: '2027-02-07' });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'the patched calendar library draws the 42 days of getGridRange when weeks start on day %i',
  (firstWeekday) => {
    for (let offset = 0; offset < 144; offset++) {
      const month = shiftMonth('2026-01', offset);
      const dates = page(parseDate(`${month}-01`), firstWeekday, true).map(toMarkingFormat);

      expect({
        dayCount: new Set(dates).size,
        from: dates[0],
        to: dates[dates.length - 1],
      }).toEqual({
        dayCount: 42,
        ...getGridRange(month, firstWeekday),
      });
    }
  },
);
