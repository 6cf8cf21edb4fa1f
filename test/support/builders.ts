import type { Entry } from '@/lib/entries/entry';
import type { EntryDraft } from '@/lib/entries/entry-draft';
import type { DaySummary } from '@/lib/forecast/day-summary';

export function buildDraft(overrides: Partial<EntryDraft> = {}): EntryDraft {
  return {
    type: 'payable',
    description: 'Rent',
    amountCents: 120000,
    dueDate: '2027-01-20',
    note: '',
    seriesPlan: null,
    paidBeforeDate: null,
    ...overrides,
  };
}

let nextEntryNumber = 1;

/** A `paidDate` makes the entry paid. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    id: `entry-${nextEntryNumber++}`,
    type: 'payable',
    description: 'Rent',
    amountCents: 120000,
    dueDate: '2027-01-20',
    status: overrides.paidDate ? 'paid' : 'open',
    paidDate: null,
    seriesId: null,
    seriesIndex: null,
    seriesCount: null,
    note: '',
    createdAt: '2027-01-01T12:00:00.000Z',
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildEntries(entryCount: number, overrides: Partial<Entry> = {}): Entry[] {
  return Array.from({ length: entryCount }, () => buildEntry(overrides));
}

export function buildDaySummary(overrides: Partial<DaySummary> = {}): DaySummary {
  return {
    date: '2027-01-20',
    openPayableCents: 0,
    openReceivableCents: 0,
    paidCents: 0,
    receivedCents: 0,
    openPayableCount: 0,
    openReceivableCount: 0,
    settledCount: 0,
    ...overrides,
  };
}
