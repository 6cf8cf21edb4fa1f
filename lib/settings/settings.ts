import { ACCENTS } from '@/constants/theme';
import type { MoneyFormat } from '@/lib/money/cents';

export const FONT_FAMILIES = ['system', 'serif', 'rounded'] as const;
export type FontFamily = (typeof FONT_FAMILIES)[number];

export const THEME_MODES = ['light', 'dark', 'system'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const LEAD_DAY_OPTIONS = [0, 1, 3, 7] as const;
export const MIN_FONT_SCALE = 0.9;
export const MAX_FONT_SCALE = 1.3;
export const MAX_CURRENCY_SYMBOL_LENGTH = 4;

export interface Settings extends MoneyFormat {
  fontFamily: FontFamily;
  fontScale: number;
  /** The light value of an accent. Any other hex color is kept and drawn as the default. */
  accentColor: string;
  theme: ThemeMode;
  soundOn: boolean;
  /** Local time as `HH:MM`. */
  notifyTime: string;
  leadDays: number[];
  /** Recorded only. It never lets the user skip the Lock gate. */
  lastUnlockAt: string | null;
}

export function buildDefaultSettings(regionFormat: MoneyFormat): Settings {
  return {
    fontFamily: 'system',
    fontScale: 1,
    accentColor: ACCENTS.blue.light,
    theme: 'system',
    soundOn: true,
    notifyTime: '09:00',
    leadDays: [0, 1],
    currencySymbol: regionFormat.currencySymbol,
    decimalSeparator: regionFormat.decimalSeparator,
    lastUnlockAt: null,
  };
}
