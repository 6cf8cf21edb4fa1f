import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { shallow } from 'zustand/vanilla/shallow';

import { toCalendarDate } from '@/lib/dates/calendar-date';
import { getMonthOf } from '@/lib/dates/calendar-month';
import type { Unsubscribe } from '@/lib/services';

import type { Runtime } from './runtime';

function refreshToday({ store }: Runtime, now: Date): void {
  const today = toCalendarDate(now);
  store.setState((state) => ({
    today,
    // A calendar that shows the current month follows the rollover.
    visibleMonth:
      state.visibleMonth === getMonthOf(state.today) ? getMonthOf(today) : state.visibleMonth,
  }));
}

function refreshLocale({ services, store, i18n }: Runtime): void {
  const locale = services.getLocale();
  if (!shallow(locale, store.getState().locale)) {
    void i18n.changeLanguage(locale.language);
    store.setState({ locale });
  }
}

/** Keeps `today` and `locale` current, on foreground and at midnight. */
export function watchDateAndLocale(runtime: Runtime): Unsubscribe {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshState(): void {
    const now = new Date();
    refreshToday(runtime, now);
    refreshLocale(runtime);
    // Timers stop in the background, so each foreground starts a new one.
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshState, startOfDay(addDays(now, 1)).getTime() - now.getTime());
  }

  refreshState();
  const unsubscribe = runtime.services.lifecycle.subscribe((status) => {
    if (status === 'active') {
      refreshState();
    }
  });
  return () => {
    clearTimeout(midnightTimer);
    unsubscribe();
  };
}
