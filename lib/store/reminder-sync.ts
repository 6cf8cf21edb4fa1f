import type { Language } from '@/lib/i18n/locale';
import { buildNotification, buildNotifierLabels } from '@/lib/reminders/notification';
import { getFirstFireDate, planReminders, type Reminder } from '@/lib/reminders/plan-reminders';
import {
  areSameLinks,
  buildReminderLink,
  getNotificationId,
  isDeliveredOverdueLink,
  type NotifierSnapshot,
} from '@/lib/reminders/reminder-link';
import type { Notifier, Unsubscribe } from '@/lib/services';
import {
  listOpenDueDates,
  listPendingLinks,
  listReminderCandidates,
  markOverdueLinksDelivered,
  replacePendingLinks,
} from '@/lib/storage/reminder-repository';

import { startBackgroundTask } from './background-task';
import { resolveDeliveryStatus } from './reminder-permission';
import { reconcileNotifications } from './reminder-reconciler';
import type { Runtime } from './runtime';

async function readSnapshot(notifier: Notifier, canDeliver: boolean): Promise<NotifierSnapshot> {
  const now = new Date();
  const pending = await notifier.listPending();
  return { now, pending, delivered: await notifier.listDelivered(), canDeliver };
}

async function recordDeliveries({ database }: Runtime, snapshot: NotifierSnapshot): Promise<void> {
  const entryIds = (await database.read(listPendingLinks))
    .filter((link) => isDeliveredOverdueLink(link, snapshot))
    .map((link) => link.entryId);
  if (entryIds.length > 0) {
    await database.write((sql) => markOverdueLinksDelivered(sql, entryIds));
  }
}

async function loadPlan({ database, store }: Runtime, now: Date): Promise<Reminder[]> {
  const { settings } = store.getState();
  const firstFireDate = getFirstFireDate(settings.notifyTime, now);
  const entries = await database.read((sql) =>
    listReminderCandidates(sql, firstFireDate, settings.leadDays),
  );
  return planReminders(entries, settings, now);
}

async function saveLinks({ database }: Runtime, reminders: Reminder[]): Promise<void> {
  if (!areSameLinks(await database.read(listPendingLinks), reminders.map(buildReminderLink))) {
    await database.write((sql) => replacePendingLinks(sql, reminders));
  }
}

/** Removes from the system tray the reminders of entries that were paid, moved or deleted. */
async function dismissObsoleteNotifications(
  { database, services }: Runtime,
  { delivered }: NotifierSnapshot,
): Promise<void> {
  const entryIds = delivered.map(({ content }) => content.entryId);
  const openEntries = await database.read((sql) => listOpenDueDates(sql, entryIds));
  const dueDatesById = new Map(openEntries.map(({ id, dueDate }) => [id, dueDate]));
  for (const { id, content } of delivered) {
    if (dueDatesById.get(content.entryId) !== content.dueDate) {
      await services.notifier.dismiss(id);
    }
  }
}

/** Resolves to false if permission was refused, the channel is blocked or scheduling failed. */
async function syncReminders(runtime: Runtime, shouldRescheduleAll: boolean): Promise<boolean> {
  const { services, store, i18n } = runtime;
  const deliveryStatus = await resolveDeliveryStatus(runtime);
  const snapshot = await readSnapshot(services.notifier, deliveryStatus === 'enabled');
  await recordDeliveries(runtime, snapshot);

  // A reminder that cannot be shown gets no link, so it never counts as delivered.
  const plan = snapshot.canDeliver ? await loadPlan(runtime, snapshot.now) : [];
  const { settings, locale } = store.getState();
  const options = { t: i18n.t, language: locale.language, soundOn: settings.soundOn };
  const { pendingIds, hasFailure } = await reconcileNotifications(services.notifier, {
    expected: plan.map((reminder) => buildNotification(reminder, options)),
    pending: snapshot.pending,
    shouldRescheduleAll,
  });

  await saveLinks(
    runtime,
    plan.filter((reminder) => pendingIds.has(getNotificationId(reminder))),
  );
  await dismissObsoleteNotifications(runtime, snapshot);
  return deliveryStatus !== 'disabled' && !hasFailure;
}

/** Keeps the pending reminders, their links and `areRemindersOff` current. */
export function startReminderSync(runtime: Runtime): Unsubscribe {
  const { services, store, i18n } = runtime;
  let configuredLanguage: Language | null = null;
  // Android can lose its alarms and still list them, so a cold start does not trust that list.
  let shouldRescheduleAll = true;

  async function configureNotifier(): Promise<void> {
    const { language } = store.getState().locale;
    if (language !== configuredLanguage) {
      await services.notifier.configure(buildNotifierLabels(i18n.t));
      configuredLanguage = language;
    }
  }

  return startBackgroundTask(runtime, {
    selectInputs: ({ today, locale, settings, lockStatus }) => [
      today,
      locale.language,
      settings.leadDays,
      settings.notifyTime,
      settings.soundOn,
      // The permission request waits for the unlock.
      lockStatus === 'unlocked',
    ],
    async run() {
      try {
        await configureNotifier();
        const isSuccess = await syncReminders(runtime, shouldRescheduleAll);
        shouldRescheduleAll &&= !isSuccess;
        store.setState({ areRemindersOff: !isSuccess });
      } catch {
        // The next change or foreground tries again.
        store.setState({ areRemindersOff: true });
      }
    },
  });
}
