import { endOfMonth } from 'date-fns/endOfMonth';

import {
  addCalendarDays,
  addCalendarMonths,
  isCalendarDate,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
  type DateRange,
} from './calendar-date';

/** A month as `YYYY-MM`. */
export type CalendarMonth = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

export const DAYS_PER_WEEK = 7;
export const GRID_WEEK_COUNT = 6;
const GRID_DAY_COUNT = GRID_WEEK_COUNT * DAYS_PER_WEEK;

export function getMonthOf(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getFirstDateOf(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function isCalendarMonth(month: string): boolean {
  return isCalendarDate(getFirstDateOf(month));
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getMonthOf(addCalendarMonths(getFirstDateOf(month), monthCount));
}

export function getMonthRange(month: CalendarMonth): DateRange {
  const from = getFirstDateOf(month);
  return { from, to: toCalendarDate(endOfMonth(toLocalDate(from))) };
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** Counts the grid cells before the 1st of `month`. */
export function countLeadingDays(month: CalendarMonth, firstWeekday: Weekday): number {
  const weekday = toLocalDate(getFirstDateOf(month)).getDay();
  return (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the period of the 6×7 grid, including days of the adjacent months. */
export function getGridRange(month: CalendarMonth, firstWeekday: Weekday): DateRange {
  const from = addCalendarDays(getFirstDateOf(month), -countLeadingDays(month, firstWeekday));
  return { from, to: addCalendarDays(from, GRID_DAY_COUNT - 1) };
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}
