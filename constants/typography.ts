export const TEXT_VARIANTS = {
  amount: { fontSize: 46, lineHeight: 56, weight: 'heavy', letterSpacing: -1.2 },
  figure: { fontSize: 30, lineHeight: 37, weight: 'heavy', letterSpacing: -0.7 },
  title: { fontSize: 22, lineHeight: 28, weight: 'heavy', letterSpacing: -0.4 },
  heading: { fontSize: 19, lineHeight: 24, weight: 'heavy', letterSpacing: -0.3 },
  section: { fontSize: 16, lineHeight: 22, weight: 'heavy', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 20, weight: 'regular', letterSpacing: 0 },
  label: { fontSize: 13.5, lineHeight: 18, weight: 'medium', letterSpacing: 0 },
  caption: { fontSize: 12.5, lineHeight: 17, weight: 'regular', letterSpacing: 0 },
  overline: { fontSize: 11, lineHeight: 15, weight: 'bold', letterSpacing: 0.8 },
  micro: { fontSize: 11, lineHeight: 14, weight: 'medium', letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const FONT_WEIGHTS = { regular: '400', medium: '600', bold: '700', heavy: '800' } as const;
export type FontWeight = keyof typeof FONT_WEIGHTS;

/** Android ignores `fontWeight` for a font loaded at run time, so each weight is its own family. */
export const BUNDLED_FAMILIES = {
  serif: { regular: 'Lora-Regular', bold: 'Lora-Bold' },
  rounded: { regular: 'Nunito-Medium', bold: 'Nunito-ExtraBold' },
} as const;

/** The limit for the app's text scale multiplied by the system's. */
export const MAX_TOTAL_FONT_SCALE = 1.6;

/** Titles are large already, and share their line with buttons. */
export const MAX_TITLE_SCALE = 1.1;
