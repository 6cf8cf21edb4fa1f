import { padTwoDigits } from './calendar-date';

export const HOURS_PER_PERIOD = 12;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export const DAY_PERIODS = ['am', 'pm'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

export interface TimeOfDay {
  /** From 0 to 23. */
  hour: number;
  minute: number;
}

/** `text` must be a valid `HH:MM`. */
export function parseTimeOfDay(text: string): TimeOfDay {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) };
}

/** Returns `HH:MM`, which is both the stored form and the 24-hour display. */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/** Returns the hour on a 12-hour clock, from 1 to 12. */
export function getPeriodHour(hour: number): number {
  return hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD;
}

export function getDayPeriod({ hour }: TimeOfDay): DayPeriod {
  return hour < HOURS_PER_PERIOD ? 'am' : 'pm';
}

/** Keeps the 12-hour reading of `time` and moves it to `period`. */
export function setDayPeriod(time: TimeOfDay, period: DayPeriod): TimeOfDay {
  const firstHour = period === 'am' ? 0 : HOURS_PER_PERIOD;
  return { ...time, hour: firstHour + (time.hour % HOURS_PER_PERIOD) };
}

/** Wraps around at midnight. `minuteOffset` must be within one day. */
export function shiftTimeOfDay({ hour, minute }: TimeOfDay, minuteOffset: number): TimeOfDay {
  const minuteOfDay =
    (hour * MINUTES_PER_HOUR + minute + minuteOffset + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return {
    hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minute: minuteOfDay % MINUTES_PER_HOUR,
  };
}
