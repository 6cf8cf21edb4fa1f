import { format } from 'date-fns/format';

import type { ScheduledNotification, Services } from '@/lib/services';
import { BACKGROUND_TASK_DELAY_MS } from '@/lib/store/background-task';

/** Formats an ISO datetime as local `MM-dd HH:mm`. */
export function formatFireAt(fireAt: string): string {
  return format(new Date(fireAt), 'MM-dd HH:mm');
}

function summarizeNotifications(notifications: ScheduledNotification[]): string[] {
  return notifications
    .map(({ fireAt, content }) => `${formatFireAt(fireAt)} ${content.title}`)
    .sort();
}

/** Lists each pending reminder as its local time and title, in time order. */
export async function listPendingReminders({ notifier }: Services): Promise<string[]> {
  return summarizeNotifications(await notifier.listPending());
}

export async function listDeliveredReminders({ notifier }: Services): Promise<string[]> {
  return summarizeNotifications(await notifier.listDelivered());
}

/** For tests without a rendered app. */
export async function waitForSync() {
  await jest.advanceTimersByTimeAsync(BACKGROUND_TASK_DELAY_MS);
}
