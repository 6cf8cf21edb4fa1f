import {
  addCalendarDays,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '@/lib/dates/calendar-date';
import { parseTimeOfDay } from '@/lib/dates/time-of-day';
import type { Entry } from '@/lib/entries/entry';
import type { Settings } from '@/lib/settings/settings';

/** The overdue reminder fires one day after the due date. */
export const OVERDUE_LEAD_DAYS = -1;

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

/** Keeps a backlog of old entries from displacing the reminders of coming ones. */
export const MAX_CATCH_UP_COUNT = 20;

/** An open entry, reduced to the fields that its reminders depend on. */
export interface ReminderCandidate extends Pick<Entry, 'id' | 'type' | 'description' | 'dueDate'> {
  isOverdueReminderDelivered: boolean;
}

export interface Reminder {
  entry: ReminderCandidate;
  leadDays: number;
  /** An ISO datetime. */
  fireAt: string;
  /** True for the last reminder of a plan that left later ones out. */
  isLastBeforeLimit: boolean;
}

type ReminderSettings = Pick<Settings, 'leadDays' | 'notifyTime'>;

interface DatedReminder extends Pick<Reminder, 'entry' | 'leadDays'> {
  fireDate: CalendarDate;
}

function toFireTime(date: CalendarDate, notifyTime: string): Date {
  const fireTime = toLocalDate(date);
  const { hour, minute } = parseTimeOfDay(notifyTime);
  fireTime.setHours(hour, minute);
  return fireTime;
}

/** Returns the first date whose `notifyTime` is after `now`: today or tomorrow. */
export function getFirstFireDate(notifyTime: string, now: Date): CalendarDate {
  const today = toCalendarDate(now);
  return toFireTime(today, notifyTime) > now ? today : addCalendarDays(today, 1);
}

function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** On one date: lead reminders, soonest due first, then overdue ones, most recently due first. */
function compareReminders(left: DatedReminder, right: DatedReminder): number {
  const isLeftOverdue = left.leadDays === OVERDUE_LEAD_DAYS;
  const isRightOverdue = right.leadDays === OVERDUE_LEAD_DAYS;
  return (
    compareStrings(left.fireDate, right.fireDate) ||
    Number(isLeftOverdue) - Number(isRightOverdue) ||
    compareStrings(left.entry.dueDate, right.entry.dueDate) * (isLeftOverdue ? -1 : 1) ||
    compareStrings(left.entry.id, right.entry.id)
  );
}

function listEntryReminders(entry: ReminderCandidate, leadDays: number[]): DatedReminder[] {
  const offsets = entry.isOverdueReminderDelivered ? leadDays : [...leadDays, OVERDUE_LEAD_DAYS];
  return [...new Set(offsets)].map((offset) => ({
    entry,
    leadDays: offset,
    fireDate: addCalendarDays(entry.dueDate, -offset),
  }));
}

/** Returns the reminders that should be pending at `now`, nearest first. */
export function planReminders(
  entries: readonly ReminderCandidate[],
  { leadDays, notifyTime }: ReminderSettings,
  now: Date,
): Reminder[] {
  const firstFireDate = getFirstFireDate(notifyTime, now);
  const allReminders = entries.flatMap((entry) => listEntryReminders(entry, leadDays));
  const futureReminders = allReminders.filter(({ fireDate }) => fireDate >= firstFireDate);
  // A lead reminder whose time has passed is skipped. An overdue one moves to the next notifyTime.
  const catchUpReminders = allReminders
    .filter((reminder) => reminder.leadDays === OVERDUE_LEAD_DAYS)
    .filter(({ fireDate }) => fireDate < firstFireDate)
    .map((reminder) => ({ ...reminder, fireDate: firstFireDate }))
    .sort(compareReminders)
    .slice(0, MAX_CATCH_UP_COUNT);

  const reminders = [...futureReminders, ...catchUpReminders].sort(compareReminders);
  const isTruncated = reminders.length > MAX_REMINDER_COUNT;
  return reminders.slice(0, MAX_REMINDER_COUNT).map(({ fireDate, ...reminder }, index) => ({
    ...reminder,
    fireAt: toFireTime(fireDate, notifyTime).toISOString(),
    isLastBeforeLimit: isTruncated && index === MAX_REMINDER_COUNT - 1,
  }));
}
