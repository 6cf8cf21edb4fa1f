import { setTimeZone } from '@/test/support/time-zone';

import { addCalendarDays, countDaysBetween, isCalendarDate, toCalendarDate } from './calendar-date';

test.each(['1900-01-01', '2028-02-29', '2199-12-31'])('isCalendarDate accepts %s', (date) => {
  expect(isCalendarDate(date)).toBe(true);
});

test.each([
  '1899-12-31',
  '2200-01-01',
  '2027-02-29',
  '2100-02-29',
  '2027-04-31',
  '2027-1-5',
  '',
  20270105,
])('isCalendarDate rejects %p', (date) => {
  expect(isCalendarDate(date)).toBe(false);
});

test.each([
  ['America/Sao_Paulo', '2027-08-31'],
  ['Asia/Jakarta', '2027-09-01'],
])('toCalendarDate returns the local date in %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toCalendarDate(new Date('2027-09-01T01:00:00Z'))).toBe(expected);
});

test('addCalendarDays reaches a date whose midnight daylight saving skips', () => {
  setTimeZone('America/Santiago');

  expect(addCalendarDays('2027-09-04', 1)).toBe('2027-09-05');
});

test('countDaysBetween counts a 23-hour day as one day', () => {
  setTimeZone('Europe/Paris');

  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
