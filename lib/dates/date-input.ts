import { isCalendarDate, type CalendarDate } from './calendar-date';

/** The order in which the device's region writes day, month and year. */
export type DateOrder = 'DMY' | 'MDY' | 'YMD';

const INPUT_PATTERNS: Record<DateOrder, RegExp> = {
  DMY: /^(\d{1,2})\D(\d{1,2})\D(\d{4})$/,
  MDY: /^(\d{1,2})\D(\d{1,2})\D(\d{4})$/,
  YMD: /^(\d{4})\D(\d{1,2})\D(\d{1,2})$/,
};

export function formatDateInput(date: CalendarDate, dateOrder: DateOrder): string {
  const [year, month, day] = date.split('-');
  const parts = { DMY: [day, month, year], MDY: [month, day, year], YMD: [year, month, day] };
  return parts[dateOrder].join('/');
}

/** Returns null unless `text` is a complete, existing date with a four-digit year. */
export function parseDateInput(text: string, dateOrder: DateOrder): CalendarDate | null {
  const match = INPUT_PATTERNS[dateOrder].exec(text.trim());
  if (!match) {
    return null;
  }
  const date = ['Y', 'M', 'D']
    .map((part) => match[dateOrder.indexOf(part) + 1]?.padStart(2, '0'))
    .join('-');
  return isCalendarDate(date) ? date : null;
}
