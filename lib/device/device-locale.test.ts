import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';

import { getDeviceLocale } from './device-locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

const BRAZIL: Partial<Locale> = {
  languageCode: 'pt',
  regionCode: 'BR',
  currencyCode: 'BRL',
  currencySymbol: 'R$',
  decimalSeparator: ',',
};

function readLocale(locales: Partial<Locale>[], calendar: Partial<Calendar> = {}) {
  jest.mocked(getLocales).mockReturnValue(locales as [Locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
  return getDeviceLocale();
}

test("reads the region's conventions", () => {
  expect(readLocale([BRAZIL], { firstWeekday: 2, uses24hourClock: false })).toEqual({
    language: 'pt',
    dateOrder: 'DMY',
    firstWeekday: 1,
    currencySymbol: 'R$',
    decimalSeparator: ',',
    uses24HourClock: false,
    paperSize: 'a4',
  });
});

test('uses defaults for the values that the device does not report', () => {
  expect(readLocale([{}])).toEqual({
    language: 'en',
    dateOrder: 'DMY',
    firstWeekday: 0,
    currencySymbol: '$',
    decimalSeparator: '.',
    uses24HourClock: true,
    paperSize: 'a4',
  });
});

test.each([
  [['es', 'pt'], 'es'],
  [['fr', 'pt', 'en'], 'pt'],
  [['fr'], 'en'],
  [['in'], 'id'],
])('selects from the languages %j the language %s', (languageCodes, expected) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(readLocale(locales).language).toBe(expected);
});

test.each([
  ['US', 'MDY', 'letter'],
  ['MX', 'DMY', 'letter'],
  ['GB', 'DMY', 'a4'],
  ['JP', 'YMD', 'a4'],
])('the region %s has the date order %s and %s paper', (regionCode, dateOrder, paperSize) => {
  expect(readLocale([{ languageCode: 'en', regionCode }])).toMatchObject({ dateOrder, paperSize });
});

test('takes the region from the system when the per-app language has none', () => {
  const locale = readLocale([{ languageCode: 'en', regionCode: null }, BRAZIL]);

  expect(locale).toMatchObject({ language: 'en', currencySymbol: 'R$', decimalSeparator: ',' });
});

test('replaces a currency symbol longer than 4 code points with the currency code', () => {
  expect(readLocale([{ currencySymbol: 'F CFA', currencyCode: 'XOF' }]).currencySymbol).toBe('XOF');
});

test('replaces an unsupported decimal separator with a dot', () => {
  expect(readLocale([{ decimalSeparator: '٫' }]).decimalSeparator).toBe('.');
});
