import { createI18n, TRANSLATIONS } from './create-i18n';
import { LANGUAGES } from './locale';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const MARKUP_PATTERN = /\{\{.*?\}\}|<\/?\w+\s*\/?>/g;

/** Maps each dotted key to its text. */
function flattenTexts(tree: object, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tree).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenTexts(value, `${prefix}${key}.`)),
    ),
  );
}

/** Lists the placeholders and tags of `text`, sorted because word order differs by language. */
function listMarkup(text: string): string[] {
  return [...(text.match(MARKUP_PATTERN) ?? [])].sort();
}

const englishTexts = flattenTexts(TRANSLATIONS.en);

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s against en', (language) => {
  const texts = flattenTexts(TRANSLATIONS[language]);

  test('has no missing key', () => {
    expect(Object.keys(englishTexts).filter((key) => !(key in texts))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(Object.keys(texts).filter((key) => !(key in englishTexts))).toEqual([]);
  });

  test('has the same placeholders and tags in each text', () => {
    const mismatchedTexts = Object.entries(texts).filter(
      ([key, text]) => listMarkup(text).join() !== listMarkup(englishTexts[key] ?? text).join(),
    );

    expect(mismatchedTexts).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flattenTexts(TRANSLATIONS[language]);

  test('defines _one and _other for each plural', () => {
    const missingKeys = Object.keys(texts)
      .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
      .flatMap((key) => ['_one', '_other'].map((form) => key.replace(PLURAL_SUFFIX_PATTERN, form)))
      .filter((key) => !(key in texts));

    expect(missingKeys).toEqual([]);
  });

  test('uses the count placeholder in plurals only', () => {
    const singleFormTexts = Object.entries(texts).filter(
      ([key, text]) => text.includes('{{count}}') && !PLURAL_SUFFIX_PATTERN.test(key),
    );

    expect(singleFormTexts).toEqual([]);
  });

  test('has no empty text', () => {
    expect(Object.entries(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each([
  ['en', 1, '1 day'],
  ['en', 3, '3 days'],
  ['pt', 1, '1 dia'],
  ['pt', 3, '3 dias'],
  ['es', 1, '1 día'],
  ['es', 3, '3 días'],
  ['id', 1, '1 hari'],
  ['id', 3, '3 hari'],
] as const)('createI18n(%s) selects the plural form for %i', (language, count, expected) => {
  expect(createI18n(language).t('settings.leadDays.dayCount', { count })).toBe(expected);
});

test('createI18n does not HTML-escape an interpolated value', () => {
  expect(createI18n('en').t('settings.about.version', { version: '<1&2>' })).toBe('Version <1&2>');
});
