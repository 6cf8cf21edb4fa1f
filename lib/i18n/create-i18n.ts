import { createInstance, type i18n } from 'i18next';

import en from '@/constants/translations/en.json';
import es from '@/constants/translations/es.json';
import id from '@/constants/translations/id.json';
import pt from '@/constants/translations/pt.json';

import type { Language } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { en, pt, es, id } satisfies Record<Language, unknown>;

/**
 * Hermes has no `Intl.PluralRules`, so i18next selects `_one` for exactly 1 and `_other` otherwise.
 * That is correct in all four languages as long as each defines both keys.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
    ),
    initAsync: false,
    // React Native draws text literally. The PDF report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
