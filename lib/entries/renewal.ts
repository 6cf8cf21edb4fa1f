import {
  addCalendarDays,
  getDayOfMonth,
  type CalendarDate,
  type DateRange,
} from '@/lib/dates/calendar-date';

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
function findAnchor(ending: EndingSeries): { date: CalendarDate; offset: number } {
  const { dueDate, interval, previousDueDate } = ending;
  const anchors = [
    { date: ending.firstDueDate, offset: ending.count - 1 },
    ...(previousDueDate === null ? [] : [{ date: previousDueDate, offset: 1 }]),
  ];
  return (
    anchors.find(({ date, offset }) => addIntervals(date, interval, offset) === dueDate) ?? {
      date: dueDate,
      offset: 0,
    }
  );
}

export function buildRenewalDraft(ending: EndingSeries): EntryDraft {
  const { type, description, amountCents, note, interval } = ending;
  const anchor = findAnchor(ending);
  return {
    type,
    description,
    amountCents,
    note,
    dueDate: addIntervals(anchor.date, interval, anchor.offset + 1),
    seriesPlan: {
      kind: 'recurring',
      interval,
      count: DEFAULT_REPEAT_COUNTS[interval],
      originalDay: getDayOfMonth(anchor.date),
    },
    paidBeforeDate: null,
  };
}
