import { useTranslation } from 'react-i18next';

import { padTwoDigits } from '@/lib/dates/calendar-date';
import {
  formatTimeOfDay,
  getDayPeriod,
  getPeriodHour,
  type TimeOfDay,
} from '@/lib/dates/time-of-day';

import { useAppState } from './use-runtime';

interface TimeFormat {
  uses24HourClock: boolean;
  /** `21:05` or `9:05 PM`, by the device's clock setting. */
  formatTime: (time: TimeOfDay) => string;
}

export function useTimeFormat(): TimeFormat {
  const { t } = useTranslation();
  const uses24HourClock = useAppState((state) => state.locale.uses24HourClock);

  function formatTwelveHourTime(time: TimeOfDay): string {
    const periodLabel = t(`settings.time.${getDayPeriod(time)}`);
    return `${getPeriodHour(time.hour)}:${padTwoDigits(time.minute)} ${periodLabel}`;
  }

  return { uses24HourClock, formatTime: uses24HourClock ? formatTimeOfDay : formatTwelveHourTime };
}
