import { getYearOf, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate, formatDateTitle, type DateStyle } from '@/lib/dates/date-format';
import { getGroupSeparator, type Cents, type MoneyFormat } from '@/lib/money/cents';
import { abbreviateSignedAmount, formatMoney, formatSignedMoney } from '@/lib/money/format-money';

import type { Language } from './locale';

/** The format functions, bound to the user's language and money settings. */
export interface Formatter {
  moneyFormat: MoneyFormat;
  formatMoney(cents: Cents): string;
  formatSignedMoney(cents: Cents): string;
  abbreviateSignedAmount(cents: Cents): string;
  formatCount(count: number): string;
  /** Builds i18next options in which `count` selects the plural and `formattedCount` is shown. */
  buildCountOptions(count: number): { count: number; formattedCount: string };
  formatDate(date: CalendarDate, style: DateStyle): string;
  formatDateTitle(date: CalendarDate, style: DateStyle): string;
  /** `Jan 18`, with the year only when it differs from that of `today`. */
  formatNearDate(date: CalendarDate, today: CalendarDate): string;
}

export function createFormatter(language: Language, moneyFormat: MoneyFormat): Formatter {
  const { decimalSeparator } = moneyFormat;
  const formatCount = (count: number): string =>
    String(count).replace(/\B(?=(\d{3})+$)/g, getGroupSeparator(decimalSeparator));
  return {
    moneyFormat,
    formatMoney: (cents) => formatMoney(cents, moneyFormat),
    formatSignedMoney: (cents) => formatSignedMoney(cents, moneyFormat),
    abbreviateSignedAmount: (cents) => abbreviateSignedAmount(cents, decimalSeparator),
    formatCount,
    buildCountOptions: (count) => ({ count, formattedCount: formatCount(count) }),
    formatDate: (date, style) => formatDate(date, style, language),
    formatDateTitle: (date, style) => formatDateTitle(date, style, language),
    formatNearDate: (date, today) =>
      formatDate(
        date,
        getYearOf(date) === getYearOf(today) ? 'monthDay' : 'monthDayYear',
        language,
      ),
  };
}
