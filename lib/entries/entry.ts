import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Cents } from '@/lib/money/cents';

export const ENTRY_TYPES = ['payable', 'receivable'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const ENTRY_STATUSES = ['open', 'paid'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export interface Entry {
  id: string;
  type: EntryType;
  description: string;
  amountCents: Cents;
  dueDate: CalendarDate;
  status: EntryStatus;
  paidDate: CalendarDate | null;
  seriesId: string | null;
  /** Starts at 1 and is never renumbered. */
  seriesIndex: number | null;
  seriesCount: number | null;
  note: string;
  createdAt: string;
  updatedAt: string;
}

/** Text lengths are in Unicode code points. */
export const MAX_DESCRIPTION_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

/** Keeps every sum of amounts below `Number.MAX_SAFE_INTEGER`. */
export const MAX_ENTRY_COUNT = 50_000;

export function getDisplayStatus(entry: Entry, today: CalendarDate): EntryStatus | 'overdue' {
  return entry.status === 'open' && entry.dueDate < today ? 'overdue' : entry.status;
}

/** Negative for a payable and positive for a receivable. */
export function getSignedCents(entry: Pick<Entry, 'type' | 'amountCents'>): Cents {
  return entry.type === 'payable' ? -entry.amountCents : entry.amountCents;
}

/** Returns `3/10`, or null outside a series. */
export function formatSeriesLabel(
  entry: Pick<Entry, 'seriesIndex' | 'seriesCount'>,
): string | null {
  return entry.seriesIndex === null ? null : `${entry.seriesIndex}/${entry.seriesCount}`;
}

/** Derives `status` from `paidDate`, so that the two cannot disagree. */
export function buildPaymentFields(
  paidDate: CalendarDate | null,
): Pick<Entry, 'status' | 'paidDate'> {
  return { status: paidDate === null ? 'open' : 'paid', paidDate };
}
