import type { Weekday } from '@/lib/dates/calendar-month';
import type { DateOrder } from '@/lib/dates/date-input';
import type { DecimalSeparator } from '@/lib/money/cents';

export const LANGUAGES = ['en', 'pt', 'es', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The device's language and regional conventions. */
export interface DeviceLocale {
  language: Language;
  dateOrder: DateOrder;
  firstWeekday: Weekday;
  currencySymbol: string;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  paperSize: 'a4' | 'letter';
}
