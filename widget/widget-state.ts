import { ACCENTS } from '@/constants/theme';
import { listWeekdays } from '@/lib/dates/calendar-month';
import { LANGUAGES, type DeviceLocale } from '@/lib/i18n/locale';
import type { WidgetSnapshot, WidgetState } from '@/lib/services';
import { THEME_MODES } from '@/lib/settings/settings';

export type WidgetLocale = Pick<DeviceLocale, 'language' | 'firstWeekday'>;

/** The state of a widget that was added before the app first stored one. */
export function buildEmptyWidgetState({ language, firstWeekday }: WidgetLocale): WidgetState {
  return {
    snapshots: [],
    theme: 'system',
    accentColor: ACCENTS.blue.light,
    language,
    firstWeekday,
  };
}

function isWidgetSnapshot(value: unknown): value is WidgetSnapshot {
  const { month, days }: Record<string, unknown> = Object(value);
  return typeof month === 'string' && Array.isArray(days) && days.every(Number.isInteger);
}

export function isWidgetState(value: unknown): value is WidgetState {
  const state: Record<string, unknown> = Object(value);
  return (
    Array.isArray(state.snapshots) &&
    state.snapshots.every(isWidgetSnapshot) &&
    THEME_MODES.some((theme) => theme === state.theme) &&
    typeof state.accentColor === 'string' &&
    LANGUAGES.some((language) => language === state.language) &&
    listWeekdays(0).some((weekday) => weekday === state.firstWeekday)
  );
}
