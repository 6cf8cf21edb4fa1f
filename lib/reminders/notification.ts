import type { TFunction } from 'i18next';

import { formatDate } from '@/lib/dates/date-format';
import type { Language } from '@/lib/i18n/locale';
import type { NotifierLabels, ScheduledNotification } from '@/lib/services';

import { OVERDUE_LEAD_DAYS, type Reminder } from './plan-reminders';
import { getNotificationId } from './reminder-link';

interface NotificationOptions {
  t: TFunction;
  language: Language;
  soundOn: boolean;
}

/** The title is worded as of `fireAt`, which is `leadDays` before the due date. */
function buildTitle({ entry: { description }, leadDays }: Reminder, t: TFunction): string {
  if (leadDays === OVERDUE_LEAD_DAYS) {
    return t('reminders.overdue', { description });
  }
  return leadDays === 0
    ? t('reminders.dueToday', { description })
    : t('reminders.dueIn', { description, count: leadDays });
}

function buildBody(reminder: Reminder, { t, language }: NotificationOptions): string {
  const { dueDate } = reminder.entry;
  const type = t(`entries.type.${reminder.entry.type}`);
  const detail =
    reminder.leadDays === OVERDUE_LEAD_DAYS
      ? t('reminders.overdueDetail', { type, date: formatDate(dueDate, 'monthDayYear', language) })
      : t('reminders.dueDetail', { type, date: formatDate(dueDate, 'weekdayMonthDay', language) });
  // The request comes first, because a collapsed notification shows one line.
  return reminder.isLastBeforeLimit ? `${t('reminders.openToContinue')}\n${detail}` : detail;
}

/** The text carries no amount, because a locked phone can show it. */
export function buildNotification(
  reminder: Reminder,
  options: NotificationOptions,
): ScheduledNotification {
  const { entry, fireAt } = reminder;
  return {
    id: getNotificationId(reminder),
    fireAt,
    sound: options.soundOn,
    content: {
      title: buildTitle(reminder, options.t),
      body: buildBody(reminder, options),
      entryId: entry.id,
      entryType: entry.type,
      dueDate: entry.dueDate,
    },
  };
}

export function buildNotifierLabels(t: TFunction): NotifierLabels {
  return {
    soundChannel: t('reminders.soundChannel'),
    silentChannel: t('reminders.silentChannel'),
    markPaidAction: {
      payable: t('reminders.markPaid.payable'),
      receivable: t('reminders.markPaid.receivable'),
    },
  };
}
