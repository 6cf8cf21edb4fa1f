import type {
  NotificationContent,
  NotificationPermission,
  NotificationResponse,
  Notifier,
  NotifierLabels,
  ScheduledNotification,
  Unsubscribe,
} from '@/lib/services';

import { EventQueue } from './event-queue';

const MAX_PENDING_COUNT = 64;

/** Delivers by `Date.now()`, and rejects the calls that a device would silently ignore. */
export class FakeNotifier implements Notifier {
  /** The status after the user answers the system prompt. */
  promptResult: NotificationPermission = 'granted';
  shouldThrowOnSchedule = false;
  /** Whether the user turned off the Android channels. */
  isBlocked = false;
  labels: NotifierLabels | null = null;
  scheduleCount = 0;
  cancelCount = 0;
  permissionRequestCount = 0;
  settingsOpenCount = 0;

  private status: NotificationPermission = 'granted';
  private readonly pending = new Map<string, ScheduledNotification>();
  private readonly delivered = new Map<string, ScheduledNotification>();
  private readonly responses = new EventQueue<NotificationResponse>();

  get permissionStatus(): NotificationPermission {
    return this.status;
  }

  /** Notifications that fell due before the change are handled under the previous status. */
  set permissionStatus(status: NotificationPermission) {
    this.deliverDueNotifications();
    this.status = status;
  }

  async configure(labels: NotifierLabels): Promise<void> {
    this.labels = labels;
  }

  async schedule(
    id: string,
    fireAt: string,
    sound: boolean,
    content: NotificationContent,
  ): Promise<void> {
    this.scheduleCount += 1;
    this.deliverDueNotifications();
    if (this.shouldThrowOnSchedule) {
      throw new Error(`Scheduling ${id} failed because shouldThrowOnSchedule is true`);
    }
    if (!(Date.parse(fireAt) > Date.now())) {
      throw new Error(`fireAt must be a future datetime, received ${fireAt}`);
    }
    if (!this.pending.has(id) && this.pending.size >= MAX_PENDING_COUNT) {
      throw new Error(`Scheduling ${id} exceeds ${MAX_PENDING_COUNT} pending notifications`);
    }
    this.pending.set(id, { id, fireAt, sound, content });
  }

  async cancel(id: string): Promise<void> {
    this.cancelCount += 1;
    this.deliverDueNotifications();
    this.pending.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.deliverDueNotifications();
    this.pending.clear();
  }

  async listPending(): Promise<ScheduledNotification[]> {
    this.deliverDueNotifications();
    return [...this.pending.values()];
  }

  async listDelivered(): Promise<ScheduledNotification[]> {
    this.deliverDueNotifications();
    return [...this.delivered.values()];
  }

  async dismiss(id: string): Promise<void> {
    this.deliverDueNotifications();
    this.delivered.delete(id);
  }

  async permission(): Promise<NotificationPermission> {
    return this.status;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permissionRequestCount += 1;
    if (this.status === 'requestable') {
      this.permissionStatus = this.promptResult;
    }
    return this.status;
  }

  async isChannelBlocked(): Promise<boolean> {
    return this.isBlocked;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
    return this.responses.subscribe(listener);
  }

  /** Simulates a tap on a notification or on its action button. */
  emitResponse(response: NotificationResponse): void {
    this.responses.emit(response);
  }

  private deliverDueNotifications(): void {
    for (const [id, notification] of this.pending) {
      if (Date.parse(notification.fireAt) <= Date.now()) {
        this.pending.delete(id);
        if (this.status === 'granted' && !this.isBlocked) {
          this.delivered.set(id, notification);
        }
      }
    }
  }
}
