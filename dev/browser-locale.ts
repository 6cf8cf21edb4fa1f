import type { DeviceLocale } from '@/lib/i18n/locale';

const DAY_FIRST_REGION = {
  dateOrder: 'DMY',
  decimalSeparator: ',',
  uses24HourClock: true,
  paperSize: 'a4',
} as const;

/** One typical region for each language. Absent values are the fake's defaults. */
const SAMPLE_LOCALES: Record<string, Partial<DeviceLocale>> = {
  en: { uses24HourClock: false },
  pt: { ...DAY_FIRST_REGION, language: 'pt', currencySymbol: 'R$' },
  es: { ...DAY_FIRST_REGION, language: 'es', currencySymbol: '€', firstWeekday: 1 },
  id: { ...DAY_FIRST_REGION, language: 'id', currencySymbol: 'Rp' },
};

export function readBrowserLocale(): Partial<DeviceLocale> {
  return SAMPLE_LOCALES[navigator.language.slice(0, 2)] ?? {};
}
