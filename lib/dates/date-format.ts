import type { Day, Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { id } from 'date-fns/locale/id';
import { ptBR } from 'date-fns/locale/pt-BR';

import type { Language } from '@/lib/i18n/locale';

import { toLocalDate, type CalendarDate } from './calendar-date';
import type { Weekday } from './calendar-month';

const ENGLISH_PATTERNS = {
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  monthDay: 'MMM d',
  monthDayYear: 'MMM d, yyyy',
  weekdayMonthDay: 'EEEE, MMMM d',
};

export type DateStyle = keyof typeof ENGLISH_PATTERNS;

const DAY_FIRST_PATTERNS = {
  ...ENGLISH_PATTERNS,
  monthDay: 'd MMM',
  monthDayYear: 'd MMM yyyy',
  weekdayMonthDay: 'EEEE, d MMMM',
};

const IBERIAN_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  monthYear: "MMMM 'de' yyyy",
  weekdayMonthDay: "EEEE, d 'de' MMMM",
};

const DATE_FORMATS: Record<Language, { locale: Locale; patterns: Record<DateStyle, string> }> = {
  en: { locale: enUS, patterns: ENGLISH_PATTERNS },
  pt: { locale: ptBR, patterns: IBERIAN_PATTERNS },
  es: { locale: es, patterns: IBERIAN_PATTERNS },
  id: { locale: id, patterns: DAY_FIRST_PATTERNS },
};

/** Formats `date` for use inside a sentence. */
export function formatDate(date: CalendarDate, style: DateStyle, language: Language): string {
  const { locale, patterns } = DATE_FORMATS[language];
  return format(toLocalDate(date), patterns[style], { locale });
}

/** Formats `date` as a heading. Portuguese and Spanish names are otherwise lowercase. */
export function formatDateTitle(date: CalendarDate, style: DateStyle, language: Language): string {
  const text = formatDate(date, style, language);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the first `letterCount` letters of the weekday's name, in capitals. */
export function formatWeekday(weekday: Weekday, letterCount: number, language: Language): string {
  const name = DATE_FORMATS[language].locale.localize.day(weekday as Day, { width: 'wide' });
  return name.slice(0, letterCount).toUpperCase();
}
