import type { CalendarDate } from '@/lib/dates/calendar-date';
import { parseDayLink } from '@/lib/links/day-link';
import type { Unsubscribe } from '@/lib/services';
import { findEntry } from '@/lib/storage/entry-repository';

import { reportSaveFailure } from './failure-feedback';
import { showToast } from './feedback';
import { isContentVisible } from './lock-controller';
import { togglePaid } from './payment-actions';
import type { IncomingLink, Runtime } from './runtime';

/** A link that waited longer than this for the unlock was abandoned. */
const LINK_TIMEOUT_MS = 120_000;

/** Queues URLs and taps on reminders, including the one that launched the app. */
export function collectIncomingLinks({ services, store }: Runtime): Unsubscribe {
  function enqueueLink(target: Omit<IncomingLink, 'receivedAtMs'>): void {
    const link = { ...target, receivedAtMs: Date.now() };
    store.setState(({ pendingLinks }) => ({ pendingLinks: [...pendingLinks, link] }));
  }

  const subscriptions = [
    services.links.subscribe((url) => enqueueLink({ date: parseDayLink(url) })),
    services.notifier.subscribeToResponses(({ action, content }) =>
      enqueueLink({
        date: content.dueDate,
        entryIdToMarkPaid: action === 'mark-paid' ? content.entryId : undefined,
      }),
    ),
    // A tap by someone who left without unlocking must not act at the next unlock.
    services.lifecycle.subscribe((status) => {
      if (status === 'background' && store.getState().lockStatus === 'refused') {
        store.setState({ pendingLinks: [] });
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** The reminder may be older than the entry's last change. Never rejects. */
async function markPaidFromReminder(runtime: Runtime, entryId: string): Promise<void> {
  const { database, i18n } = runtime;
  try {
    const entry = await database.read((sql) => findEntry(sql, entryId));
    if (entry === undefined) {
      showToast(runtime, { message: i18n.t('reminders.entryDeleted') });
    } else if (entry.status === 'paid') {
      const { type, description } = entry;
      showToast(runtime, { message: i18n.t(`reminders.alreadyPaid.${type}`, { description }) });
    } else {
      await togglePaid(runtime, entry);
    }
  } catch (error) {
    reportSaveFailure(runtime, error);
  }
}

/** Acts on each queued link once the Lock gate is passed. `date` is null for a malformed link. */
export function followIncomingLinks(
  runtime: Runtime,
  openDate: (date: CalendarDate | null) => void,
): Unsubscribe {
  const { store } = runtime;

  function followPendingLinks(): void {
    const state = store.getState();
    if (state.pendingLinks.length === 0 || !isContentVisible(state)) {
      return;
    }
    store.setState({ pendingLinks: [] });
    // An open dialog belongs to the screen that the link is about to cover.
    state.dialog?.onClose(false);
    const links = state.pendingLinks.filter(
      ({ receivedAtMs }) => Date.now() - receivedAtMs <= LINK_TIMEOUT_MS,
    );
    for (const { date, entryIdToMarkPaid } of links) {
      openDate(date);
      if (entryIdToMarkPaid !== undefined) {
        void markPaidFromReminder(runtime, entryIdToMarkPaid);
      }
    }
  }

  followPendingLinks();
  return store.subscribe(followPendingLinks);
}
