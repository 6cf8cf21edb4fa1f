import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Entry } from '@/lib/entries/entry';

import { updateEntry } from './entry-actions';
import { reportSaveFailure } from './failure-feedback';
import { showToast } from './feedback';
import type { Runtime } from './runtime';

/** Resolves to false after telling the user that the save failed. */
async function savePaidDate(
  runtime: Runtime,
  entry: Entry,
  paidDate: CalendarDate | null,
): Promise<boolean> {
  try {
    await updateEntry(runtime, entry.id, { paidDate });
    return true;
  } catch (error) {
    reportSaveFailure(runtime, error);
    return false;
  }
}

/** Marks an open entry as paid today, or reopens a paid one, and offers Undo. Never rejects. */
export async function togglePaid(runtime: Runtime, entry: Entry): Promise<void> {
  const { services, store, i18n } = runtime;
  const isOpen = entry.status === 'open';
  if (!(await savePaidDate(runtime, entry, isOpen ? store.getState().today : null))) {
    return;
  }
  services.systemUi.playLightHaptic();
  showToast(runtime, {
    message: i18n.t(isOpen ? `entries.markedPaid.${entry.type}` : 'entries.reopened', {
      description: entry.description,
    }),
    action: {
      label: i18n.t('common.undo'),
      onPress: () => void savePaidDate(runtime, entry, entry.paidDate),
    },
  });
}
