import { isCalendarDate } from '@/lib/dates/calendar-date';
import { MAX_AMOUNT_CENTS } from '@/lib/money/cents';

import { MAX_DESCRIPTION_LENGTH, MAX_NOTE_LENGTH, type Entry } from './entry';
import { MAX_SERIES_COUNT, MIN_SERIES_COUNT } from './series';
import { isStorableText } from './text';

export function isIntegerInRange(
  value: unknown,
  minimum: number,
  maximum: number,
): value is number {
  return (
    typeof value === 'number' && Number.isInteger(value) && value >= minimum && value <= maximum
  );
}

export function isAmountCents(value: unknown): value is number {
  return isIntegerInRange(value, 1, MAX_AMOUNT_CENTS);
}

export function isSeriesCount(value: unknown): value is number {
  return isIntegerInRange(value, MIN_SERIES_COUNT, MAX_SERIES_COUNT);
}

export function isDescription(value: unknown): value is string {
  return isStorableText(value, MAX_DESCRIPTION_LENGTH) && value.trim() !== '';
}

export function isNote(value: unknown): value is string {
  return isStorableText(value, MAX_NOTE_LENGTH);
}

/** Throws a RangeError that names the first field that the data model does not allow. */
export function assertValidEntry(entry: Entry): void {
  const checks = [
    ['description', isDescription(entry.description)],
    ['note', isNote(entry.note)],
    ['amountCents', isAmountCents(entry.amountCents)],
    ['dueDate', isCalendarDate(entry.dueDate)],
    ['paidDate', entry.paidDate === null || isCalendarDate(entry.paidDate)],
    ['seriesCount', entry.seriesCount === null || isSeriesCount(entry.seriesCount)],
  ] as const;
  for (const [field, isValid] of checks) {
    if (!isValid) {
      throw new RangeError(`${field} is out of range, received ${JSON.stringify(entry[field])}`);
    }
  }
}
