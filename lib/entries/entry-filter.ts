import type { CalendarDate, DateRange } from '@/lib/dates/calendar-date';

import type { EntryStatus, EntryType } from './entry';

export type TypeFilter = 'all' | EntryType;

/** `open` includes overdue entries. */
export type StatusFilter = 'all' | EntryStatus | 'overdue';

export interface EntryFilter extends DateRange {
  type: TypeFilter;
  status: StatusFilter;
  /** Matches description or note, ignoring case and accents. Empty matches everything. */
  text: string;
  /** Decides which open entries are overdue. */
  today: CalendarDate;
}

/** Matches every entry that is due in `range`. */
export function buildRangeFilter(range: DateRange, today: CalendarDate): EntryFilter {
  return { from: range.from, to: range.to, type: 'all', status: 'all', text: '', today };
}
