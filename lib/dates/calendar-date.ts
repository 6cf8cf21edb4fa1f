import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** A local date as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** A period that includes both of its ends. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;
export const ALL_DATES: DateRange = { from: `${MIN_YEAR}-01-01`, to: `${MAX_YEAR}-12-31` };

const CALENDAR_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAY_COUNT = 28;

export function getYearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns local noon of `date`, a time that no daylight saving transition skips. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(getYearOf(date), Number(date.slice(5, 7)) - 1, getDayOfMonth(date), 12);
}

export function toCalendarDate(instant: Date): CalendarDate {
  return `${instant.getFullYear()}-${padTwoDigits(instant.getMonth() + 1)}-${padTwoDigits(instant.getDate())}`;
}

/** Accepts an existing date from `MIN_YEAR` to `MAX_YEAR`. */
export function isCalendarDate(value: unknown): value is CalendarDate {
  if (typeof value !== 'string' || !CALENDAR_DATE_PATTERN.test(value)) {
    return false;
  }
  const year = getYearOf(value);
  const day = getDayOfMonth(value);
  return (
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    (day <= SHORTEST_MONTH_DAY_COUNT ||
      day <= getDaysInMonth(toLocalDate(`${value.slice(0, 7)}-01`)))
  );
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Moves within the month of `date`, and clamps to its last day. */
export function moveToDay(date: CalendarDate, dayOfMonth: number): CalendarDate {
  return date.slice(0, 8) + padTwoDigits(Math.min(dayOfMonth, getDaysInMonth(toLocalDate(date))));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}
