import { getCalendars, getLocales, type Locale } from 'expo-localization';

import type { DateOrder } from '@/lib/dates/date-input';
import { countCodePoints } from '@/lib/entries/text';
import { LANGUAGES, type DeviceLocale, type Language } from '@/lib/i18n/locale';
import { MAX_CURRENCY_SYMBOL_LENGTH } from '@/lib/settings/settings';

const MONTH_FIRST_REGIONS = 'AS FM GU MH MP PA PH PR PW UM US VI'.split(' ');
const YEAR_FIRST_REGIONS = 'CA CN HU JP KP KR LT MN SE TW ZA'.split(' ');
const LETTER_PAPER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

function selectLanguage(locales: Locale[]): Language {
  const supportedLanguages = locales.flatMap(({ languageCode }) => {
    // Android 14 and earlier report Indonesian with its withdrawn ISO 639 code.
    const code = languageCode === 'in' ? 'id' : languageCode;
    return LANGUAGES.filter((language) => language === code);
  });
  return supportedLanguages[0] ?? 'en';
}

function getDateOrder(regionCode: string): DateOrder {
  if (MONTH_FIRST_REGIONS.includes(regionCode)) {
    return 'MDY';
  }
  return YEAR_FIRST_REGIONS.includes(regionCode) ? 'YMD' : 'DMY';
}

function selectCurrencySymbol({ currencySymbol, currencyCode }: Locale): string {
  if (currencySymbol && countCodePoints(currencySymbol) <= MAX_CURRENCY_SYMBOL_LENGTH) {
    return currencySymbol;
  }
  return currencyCode ?? '$';
}

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  // A per-app language on Android can precede the system's locale and have no region.
  const regionalLocale = locales.find(({ regionCode }) => regionCode) ?? locales[0];
  const regionCode = regionalLocale.regionCode ?? '';
  return {
    language: selectLanguage(locales),
    dateOrder: getDateOrder(regionCode),
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    currencySymbol: selectCurrencySymbol(regionalLocale),
    decimalSeparator: regionalLocale.decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: calendar.uses24hourClock ?? true,
    paperSize: LETTER_PAPER_REGIONS.includes(regionCode) ? 'letter' : 'a4',
  };
}
