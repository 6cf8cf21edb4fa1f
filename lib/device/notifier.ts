import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { ENTRY_TYPES, type EntryType } from '@/lib/entries/entry';
import type {
  NotificationPermission,
  NotificationResponse,
  Notifier,
  NotifierLabels,
  ScheduledNotification,
  Unsubscribe,
} from '@/lib/services';

const MARK_PAID_ACTION_ID = 'mark_paid';

/** Android fixes a channel's sound at creation, so a change of sound needs a new version. */
function getChannelId(sound: boolean): string {
  return sound ? 'reminders_sound_v1' : 'reminders_silent_v1';
}

function getCategoryId(entryType: EntryType): string {
  return `reminder_${entryType}`;
}

/**
 * Reads the copy that `schedule` stores in `data`, since iOS does not report a trigger's date.
 * Returns null for a notification of another origin, such as Android's group summary.
 */
function readReminder(request: Notifications.NotificationRequest): ScheduledNotification | null {
  return (request.content.data?.reminder as ScheduledNotification | undefined) ?? null;
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  // Android 13 and later report the status `denied` before the first prompt.
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

async function configureNotifications(labels: NotifierLabels): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  // An omitted `sound` selects the default sound.
  await Notifications.setNotificationChannelAsync(getChannelId(true), {
    name: labels.soundChannel,
    importance,
  });
  await Notifications.setNotificationChannelAsync(getChannelId(false), {
    name: labels.silentChannel,
    importance,
    sound: null,
  });
  for (const entryType of ENTRY_TYPES) {
    await Notifications.setNotificationCategoryAsync(getCategoryId(entryType), [
      {
        identifier: MARK_PAID_ACTION_ID,
        buttonTitle: labels.markPaidAction[entryType],
        options: { opensAppToForeground: true },
      },
    ]);
  }
}

/**
 * The library stores each response before it emits the event. Reading and clearing the stored
 * one reports a tap once, whether it arrived before, during or after the subscription.
 */
function subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
  function consumeResponse(): void {
    const response = Notifications.getLastNotificationResponse();
    if (!response) {
      return;
    }
    Notifications.clearLastNotificationResponse();
    const reminder = readReminder(response.notification.request);
    if (reminder) {
      const action = response.actionIdentifier === MARK_PAID_ACTION_ID ? 'mark-paid' : 'open';
      listener({ action, content: reminder.content });
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  consumeResponse();
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, a reminder that fires while the app is open is discarded.
  // `shouldPlaySound: false` would also hide Android's banner, so each reminder's `sound` decides.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    configure: configureNotifications,

    async schedule(id, fireAt, sound, content) {
      const reminder: ScheduledNotification = { id, fireAt, sound, content };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title: content.title,
          body: content.body,
          sound,
          categoryIdentifier: getCategoryId(content.entryType),
          data: { reminder },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: getChannelId(sound),
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => readReminder(request) ?? []);
    },

    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap(({ request }) => readReminder(request) ?? []);
    },

    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      const ios = { allowAlert: true, allowSound: true };
      return toPermission(await Notifications.requestPermissionsAsync({ ios }));
    },

    async isChannelBlocked(sound) {
      const channel = await Notifications.getNotificationChannelAsync(getChannelId(sound));
      return channel?.importance === Notifications.AndroidImportance.NONE;
    },

    openSystemSettings: () => openSettings(),
    subscribeToResponses,
  };
}
