import { buildPaymentFields, type Entry } from './entry';
import { addIntervals, type SeriesInterval } from './series';

export const SERIES_SCOPES = ['one', 'following', 'all'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

const EDITABLE_FIELDS = [
  'type',
  'description',
  'amountCents',
  'dueDate',
  'note',
  'paidDate',
] as const;

export type EditableFields = Pick<Entry, (typeof EDITABLE_FIELDS)[number]>;

/** Holds only the fields that the user changed. */
export type EntryChanges = Partial<EditableFields>;

export function getChangedFields(before: EditableFields, after: EditableFields): EntryChanges {
  return Object.fromEntries(
    EDITABLE_FIELDS.filter((field) => before[field] !== after[field]).map((field) => [
      field,
      after[field],
    ]),
  );
}

/** `paidDate` belongs to one entry and is never applied to the rest of its series. */
export function hasSeriesWideChange(changes: EntryChanges): boolean {
  return Object.keys(changes).some((field) => field !== 'paidDate');
}

function getSeriesOffset(entry: Entry, target: Entry): number {
  return (entry.seriesIndex ?? 0) - (target.seriesIndex ?? 0);
}

export function selectEntriesInScope(
  seriesEntries: readonly Entry[],
  target: Entry,
  scope: SeriesScope,
): Entry[] {
  return seriesEntries.filter((entry) => {
    const offset = getSeriesOffset(entry, target);
    return scope === 'all' || offset === 0 || (scope === 'following' && offset > 0);
  });
}

/**
 * Applies `changes`, which the user made to `target`, to `entry`. Under a new due date, another
 * open entry is dated from `target` by its series offset, and another paid entry keeps its date.
 */
export function applyEntryChanges(
  entry: Entry,
  target: Entry,
  changes: EntryChanges,
  interval: SeriesInterval,
): Entry {
  const { dueDate, paidDate, ...sharedChanges } = changes;
  const isTarget = entry.id === target.id;
  const updated = { ...entry, ...sharedChanges };
  if (dueDate !== undefined && (isTarget || entry.status === 'open')) {
    updated.dueDate = addIntervals(dueDate, interval, getSeriesOffset(entry, target));
  }
  return isTarget && paidDate !== undefined
    ? { ...updated, ...buildPaymentFields(paidDate) }
    : updated;
}
