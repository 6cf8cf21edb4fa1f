import { isCalendarDate } from '@/lib/dates/calendar-date';

import { rejectRecord, type FieldName, type RecordLocation } from './invalid-backup-error';

type Guard<Value> = (value: unknown) => value is Value;

// The length limit is part of what keeps every backup under MAX_BACKUP_SIZE_BYTES.
const ID_PATTERN = /^[\w.:-]{1,40}$/;
const DATETIME_PATTERN =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)?$/;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isArray(value: unknown): value is unknown[] {
  return Array.isArray(value);
}

export function matchesPattern(pattern: RegExp): Guard<string> {
  return (value): value is string => typeof value === 'string' && pattern.test(value);
}

export function isOneOf<Value>(options: readonly Value[]): Guard<Value> {
  return (value): value is Value => (options as readonly unknown[]).includes(value);
}

export const isId = matchesPattern(ID_PATTERN);

export function isDateTime(value: unknown): value is string {
  return (
    typeof value === 'string' && DATETIME_PATTERN.test(value) && isCalendarDate(value.slice(0, 10))
  );
}

/** Reads the fields of one record, and throws `InvalidBackupError` at the first invalid one. */
export class RecordReader {
  private readonly fields: Record<string, unknown>;

  constructor(
    record: unknown,
    private readonly location: RecordLocation,
  ) {
    this.fields = isObject(record) ? record : rejectRecord(location, 'notAnObject');
  }

  readRequired<Value>(name: FieldName, isValid: Guard<Value>): Value {
    const value = this.fields[name];
    return isValid(value) ? value : rejectRecord(this.location, name);
  }

  /** Returns null for a field that is absent or null. */
  readOptional<Value>(name: FieldName, isValid: Guard<Value>): Value | null {
    const value = this.fields[name] ?? null;
    return value === null ? null : this.readRequired(name, isValid);
  }
}
