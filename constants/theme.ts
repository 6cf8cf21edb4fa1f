export type ColorScheme = 'light' | 'dark';
export type HexColor = `#${string}`;

export const ACCENTS = {
  blue: { light: '#2563EB', dark: '#60A5FA' },
  indigo: { light: '#4F46E5', dark: '#A5B4FC' },
  violet: { light: '#7C3AED', dark: '#C4B5FD' },
  fuchsia: { light: '#A21CAF', dark: '#E879F9' },
  pink: { light: '#BE185D', dark: '#F9A8D4' },
  amber: { light: '#B45309', dark: '#FBBF24' },
  teal: { light: '#0F766E', dark: '#2DD4BF' },
  slate: { light: '#334155', dark: '#CBD5E1' },
} as const;

const LIGHT_PALETTE = {
  background: '#FFFFFF',
  /** Inputs, chips and day cells. */
  surface: '#F4F6FA',
  card: '#FFFFFF',
  /** A panel inside a card. */
  inset: '#F4F6FA',
  /** The selected segment of a segmented control. */
  thumb: '#FFFFFF',
  border: '#E8ECF2',
  /** The outline or track of an unchecked control. */
  control: '#7C899D',
  text: '#0F172A',
  textSecondary: '#5B6779',
  payable: '#D11F2F',
  payableTint: '#FEF1F1',
  receivable: '#047857',
  receivableTint: '#E9F9F1',
  receivableMarker: '#059669',
  paidMarker: '#7C899D',
  warning: '#92400E',
  warningTint: '#FEF6DC',
  onAccent: '#FFFFFF',
  inverseSurface: '#0F172A',
  onInverseSurface: '#F8FAFC',
  scrim: '#0F172A73',
  shadow: '#0F172A17',
} satisfies Record<string, HexColor>;

type PaletteToken = keyof typeof LIGHT_PALETTE;

const DARK_PALETTE: Record<PaletteToken, HexColor> = {
  background: '#1C1C1E',
  surface: '#2C2C2E',
  card: '#2C2C2E',
  inset: '#1C1C1E',
  thumb: '#1C1C1E',
  border: '#3A3A3C',
  control: '#8E8E98',
  text: '#F8FAFC',
  textSecondary: '#A8A8B3',
  payable: '#FB7F7F',
  payableTint: '#3B2426',
  receivable: '#34D399',
  receivableTint: '#1C3430',
  receivableMarker: '#34D399',
  paidMarker: '#8E8E98',
  warning: '#FCD34D',
  warningTint: '#3A3220',
  onAccent: '#1C1C1E',
  inverseSurface: '#F8FAFC',
  onInverseSurface: '#0F172A',
  scrim: '#000000A6',
  shadow: '#00000040',
};

export type ColorToken = PaletteToken | 'accent' | 'accentTint' | 'inverseAccent';
export type Colors = Record<ColorToken, HexColor>;

const TINT_OPACITY: Record<ColorScheme, number> = { light: 0.07, dark: 0.12 };

function blendColors(foreground: HexColor, background: HexColor, opacity: number): HexColor {
  const channels = [1, 3, 5].map((index) => {
    const foregroundValue = parseInt(foreground.slice(index, index + 2), 16);
    const backgroundValue = parseInt(background.slice(index, index + 2), 16);
    return Math.round(foregroundValue * opacity + backgroundValue * (1 - opacity));
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the accent whose light value is `accentColor`, or the default accent. */
export function findAccent(accentColor: string): Record<ColorScheme, HexColor> {
  return (
    Object.values(ACCENTS).find(({ light }) => light === accentColor.toUpperCase()) ?? ACCENTS.blue
  );
}

export function buildColors(colorScheme: ColorScheme, accentColor: string): Colors {
  const palette = colorScheme === 'light' ? LIGHT_PALETTE : DARK_PALETTE;
  const accent = findAccent(accentColor);
  return {
    ...palette,
    accent: accent[colorScheme],
    accentTint: blendColors(accent[colorScheme], palette.background, TINT_OPACITY[colorScheme]),
    inverseAccent: colorScheme === 'light' ? accent.dark : accent.light,
  };
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADII = { badge: 7, control: 12, button: 14, panel: 18, card: 28, sheet: 32 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const MAX_CONTENT_WIDTH = 480;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;
