import {
  ACCENTS,
  buildColors,
  findAccent,
  type Colors,
  type ColorToken,
  type HexColor,
} from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type BackgroundsByForeground = Partial<Record<ColorToken, ColorToken[]>>;

const NEUTRAL_BACKGROUNDS: ColorToken[] = ['background', 'surface', 'card', 'inset', 'thumb'];
const TINTS: ColorToken[] = ['accentTint', 'payableTint', 'receivableTint', 'warningTint'];

const TEXT_BACKGROUNDS: BackgroundsByForeground = {
  text: [...NEUTRAL_BACKGROUNDS, ...TINTS],
  textSecondary: [...NEUTRAL_BACKGROUNDS, ...TINTS],
  accent: [...NEUTRAL_BACKGROUNDS, 'accentTint'],
  payable: [...NEUTRAL_BACKGROUNDS, 'payableTint'],
  receivable: [...NEUTRAL_BACKGROUNDS, 'receivableTint'],
  warning: [...NEUTRAL_BACKGROUNDS, 'warningTint'],
  onAccent: ['accent', 'payable', 'receivable', 'textSecondary'],
  onInverseSurface: ['inverseSurface'],
  inverseAccent: ['inverseSurface'],
};

const GRAPHIC_BACKGROUNDS: BackgroundsByForeground = {
  payable: ['accentTint'],
  receivableMarker: [...NEUTRAL_BACKGROUNDS, 'accentTint'],
  paidMarker: [...NEUTRAL_BACKGROUNDS, 'accentTint'],
  control: NEUTRAL_BACKGROUNDS,
  // The fill of a progress bar on its track.
  accent: ['border'],
};

/** Implements the relative luminance of WCAG 2. */
function computeLuminance(color: HexColor): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast(first: HexColor, second: HexColor): number {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(
  colors: Colors,
  pairs: BackgroundsByForeground,
  minContrast: number,
): string[] {
  return Object.entries(pairs).flatMap(([foreground, backgrounds]) =>
    backgrounds.flatMap((background) => {
      const contrast = computeContrast(colors[foreground as ColorToken], colors[background]);
      return contrast >= minContrast
        ? []
        : `${foreground} on ${background}: ${contrast.toFixed(2)}`;
    }),
  );
}

test('the contrast check reports a gray just below the WCAG AA limit', () => {
  const colors: Colors = { ...buildColors('light', ACCENTS.blue.light), text: '#777777' };

  expect(listLowContrastPairs(colors, { text: ['background'] }, MIN_TEXT_CONTRAST)).toEqual([
    'text on background: 4.48',
  ]);
});

describe.each(['light', 'dark'] as const)('%s theme', (colorScheme) => {
  describe.each(Object.entries(ACCENTS))('with the %s accent', (_name, accent) => {
    const colors = buildColors(colorScheme, accent.light);

    test('text has a contrast of 4.5 on each of its backgrounds', () => {
      expect(listLowContrastPairs(colors, TEXT_BACKGROUNDS, MIN_TEXT_CONTRAST)).toEqual([]);
    });

    test('markers and controls have a contrast of 3 on each of their backgrounds', () => {
      expect(listLowContrastPairs(colors, GRAPHIC_BACKGROUNDS, MIN_GRAPHIC_CONTRAST)).toEqual([]);
    });
  });
});

test('every color token that is not decorative has a contrast check', () => {
  const checkedTokens = [TEXT_BACKGROUNDS, GRAPHIC_BACKGROUNDS].flatMap(Object.entries).flat(2);
  const tokens = Object.keys(buildColors('light', ACCENTS.blue.light));

  expect(tokens.filter((token) => !checkedTokens.includes(token))).toEqual(['scrim', 'shadow']);
});

test('findAccent ignores the case of the hex digits', () => {
  expect(findAccent('#0f766e')).toBe(ACCENTS.teal);
});

test('findAccent returns blue for a color outside the swatches', () => {
  expect(findAccent('#123456')).toBe(ACCENTS.blue);
});
