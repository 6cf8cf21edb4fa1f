import {
  addCalendarDays,
  addCalendarMonths,
  getYearOf,
  type CalendarDate,
  type DateRange,
} from './calendar-date';
import { getMonthOf, getMonthRange, getYearRange, shiftMonth } from './calendar-month';
import { formatDateInput, parseDateInput, type DateOrder } from './date-input';

export const MAX_PERIOD_YEARS = 10;

export const PERIOD_PRESETS = ['thisMonth', 'next30Days', 'lastMonth', 'thisYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export type PeriodField = keyof DateRange;

/** The texts of the From and To fields, in the device's date order. */
export type PeriodInput = Record<PeriodField, string>;

export type PeriodError = 'invalidDate' | 'reversed' | 'tooLong';
export type PeriodErrors = Partial<Record<PeriodField, PeriodError>>;

/** Returns the latest To date that a search starting on `from` may have. */
function getMaxPeriodEnd(from: CalendarDate): CalendarDate {
  return addCalendarMonths(from, MAX_PERIOD_YEARS * 12);
}

/** Keeps the start of `period` and shortens it to the longest period that a search allows. */
export function limitPeriod({ from, to }: DateRange): DateRange {
  const maxPeriodEnd = getMaxPeriodEnd(from);
  return { from, to: to < maxPeriodEnd ? to : maxPeriodEnd };
}

export function getPresetRange(preset: PeriodPreset, today: CalendarDate): DateRange {
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(getMonthOf(today));
    case 'next30Days':
      return { from: today, to: addCalendarDays(today, 30) };
    case 'lastMonth':
      return getMonthRange(shiftMonth(getMonthOf(today), -1));
    case 'thisYear':
      return getYearRange(getYearOf(today));
  }
}

export function formatPeriodInput({ from, to }: DateRange, dateOrder: DateOrder): PeriodInput {
  return { from: formatDateInput(from, dateOrder), to: formatDateInput(to, dateOrder) };
}

/** `range` is null exactly when `errors` names a field. */
export function parsePeriodInput(
  input: PeriodInput,
  dateOrder: DateOrder,
): { range: DateRange | null; errors: PeriodErrors } {
  const from = parseDateInput(input.from, dateOrder);
  const to = parseDateInput(input.to, dateOrder);
  if (from === null || to === null) {
    return {
      range: null,
      errors: {
        ...(from === null && { from: 'invalidDate' }),
        ...(to === null && { to: 'invalidDate' }),
      },
    };
  }
  if (from > to) {
    return { range: null, errors: { to: 'reversed' } };
  }
  if (to > getMaxPeriodEnd(from)) {
    return { range: null, errors: { to: 'tooLong' } };
  }
  return { range: { from, to }, errors: {} };
}
