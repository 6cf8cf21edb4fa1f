import { addCalendarDays, type CalendarDate, type DateRange } from '@/lib/dates/calendar-date';

import type { Entry } from './entry';
import type { EntryDraft } from './entry-draft';
import { DEFAULT_REPEAT_COUNTS } from './entry-form';
import { addIntervals, type Series } from './series';

const RENEWAL_NOTICE_DAYS = 31;

/** The final entry of a recurring series that nothing continues. */
export interface EndingSeries
  extends
    Pick<Entry, 'type' | 'description' | 'amountCents' | 'dueDate' | 'note'>,
    Pick<Series, 'interval' | 'count' | 'firstDueDate'> {
  seriesId: string;
  /** The due date of the entry before the final one, if it still exists. */
  previousDueDate: CalendarDate | null;
}

export function getRenewalRange(today: CalendarDate): DateRange {
  return {
    from: addCalendarDays(today, -RENEWAL_NOTICE_DAYS),
    to: addCalendarDays(today, RENEWAL_NOTICE_DAYS),
  };
}

/**
 * The final date may have been clamped to a month's end. An earlier date that leads to it still
 * has the original day: the first one, or the previous one after the series was moved.
 */
function getNextDueDate(ending: EndingSeries): CalendarDate {
  const { dueDate, interval } = ending;
  const anchors = [
    { date: ending.firstDueDate, offset: ending.count - 1 },
    { date: ending.previousDueDate, offset: 1 },
  ];
  for (const { date, offset } of anchors) {
    if (date !== null && addIntervals(date, interval, offset) === dueDate) {
      return addIntervals(date, interval, offset + 1);
    }
  }
  return addIntervals(dueDate, interval, 1);
}

export function buildRenewalDraft(ending: EndingSeries): EntryDraft {
  const { type, description, amountCents, note, interval } = ending;
  return {
    type,
    description,
    amountCents,
    note,
    dueDate: getNextDueDate(ending),
    seriesPlan: { kind: 'recurring', interval, count: DEFAULT_REPEAT_COUNTS[interval] },
    paidBeforeDate: null,
  };
}
