import type { ScheduledNotification } from '@/lib/services';

import { OVERDUE_LEAD_DAYS, type Reminder } from './plan-reminders';

/** The stored record of a scheduled reminder. */
export interface ReminderLink {
  entryId: string;
  leadDays: number;
  notificationId: string;
  fireAt: string;
}

/** What the system reports about the app's notifications. */
export interface NotifierSnapshot {
  /** Read before the two lists. */
  now: Date;
  pending: ScheduledNotification[];
  delivered: ScheduledNotification[];
  /** False without permission, or with the channel blocked. */
  canDeliver: boolean;
}

/** The id is stable, so that scheduling a reminder again replaces it. */
export function getNotificationId({ entry, leadDays }: Reminder): string {
  return `${entry.id}:${leadDays}`;
}

export function buildReminderLink(reminder: Reminder): ReminderLink {
  return {
    entryId: reminder.entry.id,
    leadDays: reminder.leadDays,
    notificationId: getNotificationId(reminder),
    fireAt: reminder.fireAt,
  };
}

function includesLink(notifications: ScheduledNotification[], link: ReminderLink): boolean {
  return notifications.some(
    ({ id, fireAt }) => id === link.notificationId && fireAt === link.fireAt,
  );
}

/**
 * No code runs when a reminder fires, so delivery is inferred. A reminder that is still pending
 * after its time lost its alarm, as after a force stop on Android.
 */
export function isDeliveredOverdueLink(link: ReminderLink, snapshot: NotifierSnapshot): boolean {
  const hasFired = new Date(link.fireAt) <= snapshot.now && !includesLink(snapshot.pending, link);
  return (
    link.leadDays === OVERDUE_LEAD_DAYS &&
    (includesLink(snapshot.delivered, link) || (hasFired && snapshot.canDeliver))
  );
}

/** Compares regardless of order. */
export function areSameLinks(left: ReminderLink[], right: ReminderLink[]): boolean {
  const fireAtById = new Map(left.map((link) => [link.notificationId, link.fireAt]));
  return (
    left.length === right.length &&
    right.every((link) => fireAtById.get(link.notificationId) === link.fireAt)
  );
}
