import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { toCalendarDate, type CalendarDate } from '@/lib/dates/calendar-date';
import { getMonthOf, type CalendarMonth } from '@/lib/dates/calendar-month';
import { createI18n } from '@/lib/i18n/create-i18n';
import type { DeviceLocale } from '@/lib/i18n/locale';
import type { Services } from '@/lib/services';
import { buildDefaultSettings, type Settings } from '@/lib/settings/settings';
import { getDatabase, type Database } from '@/lib/storage/database';

type DatabaseStatus = 'opening' | 'ready' | 'damaged' | 'newer-schema';

/** `prompt-due` is locked, with a system prompt to show as soon as the app is active. */
type LockStatus = 'prompt-due' | 'prompting' | 'refused' | 'unlocked';

/** A URL or a tap on a reminder. */
export interface IncomingLink {
  /** The Day list to open. Null for a malformed URL. */
  date: CalendarDate | null;
  /** Set by a reminder's "Mark as paid" action. */
  entryIdToMarkPaid?: string;
  receivedAtMs: number;
}

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface DialogContent {
  title: string;
  message: string;
  confirmLabel: string;
  /** Without it, the dialog has only the confirm button. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface AppState {
  databaseStatus: DatabaseStatus;
  /** Incremented after every committed change to the data. Queries and syncs follow it. */
  revision: number;
  settings: Settings;
  locale: DeviceLocale;
  today: CalendarDate;
  visibleMonth: CalendarMonth;
  lockStatus: LockStatus;
  /** Changes in the same update as `lockStatus`, so no frame lies between the two. */
  isAppActive: boolean;
  /** Links that wait for the Lock gate and the navigator, oldest first. */
  pendingLinks: IncomingLink[];
  areRemindersOff: boolean;
  toast: Toast | null;
  dialog: (DialogContent & { onClose: (isConfirmed: boolean) => void }) | null;
}

/** The dependencies of every use case. One instance lives as long as the root component. */
export interface Runtime {
  services: Services;
  database: Database;
  store: StoreApi<AppState>;
  i18n: i18n;
}

export function createRuntime(services: Services): Runtime {
  const locale = services.getLocale();
  const today = toCalendarDate(new Date());
  return {
    services,
    database: getDatabase(services.sqlite),
    i18n: createI18n(locale.language),
    store: createStore<AppState>(() => ({
      databaseStatus: 'opening',
      revision: 0,
      settings: buildDefaultSettings(locale),
      locale,
      today,
      visibleMonth: getMonthOf(today),
      lockStatus: 'prompt-due',
      isAppActive: false,
      pendingLinks: [],
      areRemindersOff: false,
      toast: null,
      dialog: null,
    })),
  };
}

export function incrementRevision({ store }: Runtime): void {
  store.setState((state) => ({ revision: state.revision + 1 }));
}
