import { moveToDay, type CalendarDate } from '@/lib/dates/calendar-date';
import { splitTotal, type Cents } from '@/lib/money/cents';

import { buildPaymentFields, type Entry } from './entry';
import { addIntervals, isMonthBased, type Series, type SeriesInterval } from './series';

export const AMOUNT_MODES = ['perInstallment', 'total'] as const;
export type AmountMode = (typeof AMOUNT_MODES)[number];

export type SeriesPlan =
  | { kind: 'installments'; count: number; amountMode: AmountMode }
  | {
      kind: 'recurring';
      count: number;
      interval: SeriesInterval;
      /** The day of the month of a renewed series, whose first new date may itself be clamped. */
      originalDay?: number;
    };

/** The fields of a draft that decide when and how much is due. */
export interface DraftSchedule extends Pick<Entry, 'amountCents' | 'dueDate'> {
  /** Null for a single entry. */
  seriesPlan: SeriesPlan | null;
}

export interface EntryDraft extends DraftSchedule, Pick<Entry, 'type' | 'description' | 'note'> {
  /** Entries that are due before this date start as paid on their due date. */
  paidBeforeDate: CalendarDate | null;
}

export interface Occurrence {
  dueDate: CalendarDate;
  amountCents: Cents;
}

function getPlanInterval(plan: SeriesPlan): SeriesInterval {
  return plan.kind === 'recurring' ? plan.interval : 'monthly';
}

export function getOccurrenceDate(
  firstDueDate: CalendarDate,
  plan: SeriesPlan,
  offset: number,
): CalendarDate {
  const interval = getPlanInterval(plan);
  const date = addIntervals(firstDueDate, interval, offset);
  const originalDay = plan.kind === 'recurring' && isMonthBased(interval) && plan.originalDay;
  // A first date that the user moved to another day anchors the series itself.
  return originalDay && moveToDay(firstDueDate, originalDay) === firstDueDate
    ? moveToDay(date, originalDay)
    : date;
}

export function listOccurrences({ amountCents, dueDate, seriesPlan }: DraftSchedule): Occurrence[] {
  if (seriesPlan === null) {
    return [{ dueDate, amountCents }];
  }
  const amounts =
    seriesPlan.kind === 'installments' && seriesPlan.amountMode === 'total'
      ? splitTotal(amountCents, seriesPlan.count)
      : new Array<Cents>(seriesPlan.count).fill(amountCents);
  return amounts.map((cents, offset) => ({
    dueDate: getOccurrenceDate(dueDate, seriesPlan, offset),
    amountCents: cents,
  }));
}

export function sumAmounts(items: readonly { amountCents: Cents }[]): Cents {
  return items.reduce((sum, item) => sum + item.amountCents, 0);
}

export function buildRecords(
  draft: EntryDraft,
  createdAt: string,
  generateId: () => string,
): { series: Series | null; entries: Entry[] } {
  const { seriesPlan, paidBeforeDate } = draft;
  const occurrences = listOccurrences(draft);
  const series: Series | null = seriesPlan && {
    id: generateId(),
    kind: seriesPlan.kind,
    interval: getPlanInterval(seriesPlan),
    count: seriesPlan.count,
    totalCents: seriesPlan.kind === 'installments' ? sumAmounts(occurrences) : null,
    firstDueDate: draft.dueDate,
  };
  const entries = occurrences.map(({ dueDate, amountCents }, offset): Entry => ({
    id: generateId(),
    type: draft.type,
    description: draft.description.trim(),
    amountCents,
    dueDate,
    ...buildPaymentFields(paidBeforeDate !== null && dueDate < paidBeforeDate ? dueDate : null),
    seriesId: series && series.id,
    seriesIndex: series && offset + 1,
    seriesCount: series && series.count,
    note: draft.note.trim(),
    createdAt,
    updatedAt: createdAt,
  }));
  return { series, entries };
}
