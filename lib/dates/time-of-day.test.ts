import {
  formatTimeOfDay,
  getDayPeriod,
  getPeriodHour,
  parseTimeOfDay,
  setDayPeriod,
  shiftTimeOfDay,
} from './time-of-day';

test('parseTimeOfDay reads the hour and the minute', () => {
  expect(parseTimeOfDay('08:09')).toEqual({ hour: 8, minute: 9 });
});

test.each([
  [0, 12, 'am'],
  [11, 11, 'am'],
  [12, 12, 'pm'],
  [23, 11, 'pm'],
])('hour %i is %i %s on a 12-hour clock', (hour, expectedHour, expectedPeriod) => {
  expect(getPeriodHour(hour)).toBe(expectedHour);
  expect(getDayPeriod({ hour, minute: 0 })).toBe(expectedPeriod);
});

test.each([
  ['09:30', 'pm', '21:30'],
  ['21:30', 'pm', '21:30'],
  ['12:05', 'am', '00:05'],
  ['00:05', 'pm', '12:05'],
] as const)('setDayPeriod(%s, %s) returns %s', (time, period, expected) => {
  expect(formatTimeOfDay(setDayPeriod(parseTimeOfDay(time), period))).toBe(expected);
});

test.each([
  ['09:59', 1, '10:00'],
  ['09:00', -1, '08:59'],
  ['23:59', 1, '00:00'],
  ['00:00', -1, '23:59'],
])('shiftTimeOfDay(%s, %i) returns %s', (time, minuteOffset, expected) => {
  expect(formatTimeOfDay(shiftTimeOfDay(parseTimeOfDay(time), minuteOffset))).toBe(expected);
});
