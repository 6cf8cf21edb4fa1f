import { getDayOfMonth } from '@/lib/dates/calendar-date';
import { getFirstDateOf, getMonthOf, getMonthRange, shiftMonth } from '@/lib/dates/calendar-month';
import type { Unsubscribe, WidgetState } from '@/lib/services';
import { listDueDates } from '@/lib/storage/summary-repository';

import { startBackgroundTask } from './background-task';
import type { Runtime } from './runtime';

/** The widget stays right for this many months after the current one while the app is closed. */
const FUTURE_MONTH_COUNT = 12;

async function buildWidgetState({ database, store }: Runtime): Promise<WidgetState> {
  const { today, settings, locale } = store.getState();
  const currentMonth = getMonthOf(today);
  const range = {
    from: getFirstDateOf(currentMonth),
    to: getMonthRange(shiftMonth(currentMonth, FUTURE_MONTH_COUNT)).to,
  };
  const dueDates = await database.read((sql) => listDueDates(sql, range));
  return {
    snapshots: Array.from({ length: FUTURE_MONTH_COUNT + 1 }, (_, offset) => {
      const month = shiftMonth(currentMonth, offset);
      return {
        month,
        days: dueDates.filter((date) => getMonthOf(date) === month).map(getDayOfMonth),
      };
    }),
    theme: settings.theme,
    accentColor: settings.accentColor,
    language: locale.language,
    firstWeekday: locale.firstWeekday,
  };
}

export function startWidgetSync(runtime: Runtime): Unsubscribe | undefined {
  const { widget } = runtime.services;
  if (widget === null) {
    return undefined;
  }
  return startBackgroundTask(runtime, {
    selectInputs: ({ today, locale, settings }) => [
      today,
      locale,
      settings.theme,
      settings.accentColor,
    ],
    async run() {
      try {
        await widget.updateWidget(await buildWidgetState(runtime));
      } catch {
        // The widget keeps its last state, and the next change or foreground tries again.
      }
    },
  });
}
