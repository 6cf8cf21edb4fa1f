import { shallow } from 'zustand/vanilla/shallow';

import type { Notifier, ScheduledNotification } from '@/lib/services';

/** A time that passes during the call makes iOS reject, and Android drop the pending request. */
const SCHEDULING_MARGIN_MS = 2000;

interface ReconciliationInput {
  expected: ScheduledNotification[];
  pending: ScheduledNotification[];
  /** Schedules unchanged notifications too. */
  shouldRescheduleAll: boolean;
}

interface ReconciliationResult {
  /** The ids of the expected notifications that are now pending. */
  pendingIds: Set<string>;
  hasFailure: boolean;
}

function isSameNotification(
  { content: leftContent, ...left }: ScheduledNotification,
  { content: rightContent, ...right }: ScheduledNotification,
): boolean {
  return left.id === right.id && shallow(left, right) && shallow(leftContent, rightContent);
}

/** Makes the pending notifications equal `expected`. One failure does not stop the others. */
export async function reconcileNotifications(
  notifier: Notifier,
  { expected, pending, shouldRescheduleAll }: ReconciliationInput,
): Promise<ReconciliationResult> {
  const pendingIds = new Set<string>();
  // Cancelling first keeps the count under the platform's limit, and leaves no outdated text
  // behind when its replacement fails.
  for (const notification of pending) {
    if (expected.some((other) => isSameNotification(notification, other))) {
      pendingIds.add(notification.id);
    } else {
      await notifier.cancel(notification.id);
    }
  }

  let hasFailure = false;
  for (const { id, fireAt, sound, content } of expected) {
    const isImminent = Date.parse(fireAt) - Date.now() < SCHEDULING_MARGIN_MS;
    if (isImminent || (pendingIds.has(id) && !shouldRescheduleAll)) {
      continue;
    }
    try {
      await notifier.schedule(id, fireAt, sound, content);
      pendingIds.add(id);
    } catch {
      hasFailure = true;
    }
  }
  return { pendingIds, hasFailure };
}
