import { StyleSheet, type TextStyle } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import {
  BUNDLED_FAMILIES,
  FONT_WEIGHTS,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import type { Theme } from '@/hooks/use-theme';

/** An upper estimate of a figure's mean glyph width, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;
/** The same for words, whose spaces and narrow letters lower the mean. */
const LETTER_WIDTH_RATIO = 0.57;

export interface TextAppearance {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
}

/** Estimates the width of `text` in points, at a scale of 1. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  return text.length * GLYPH_WIDTH_RATIO * TEXT_VARIANTS[variant].fontSize;
}

/** A closer estimate than `estimateTextWidth` for text that is mostly letters and may wrap. */
export function estimateWordsWidth(text: string, variant: TextVariant): number {
  return text.length * LETTER_WIDTH_RATIO * TEXT_VARIANTS[variant].fontSize;
}

/** Applies the user's font family and scale. It sets no line height, which text inputs mishandle. */
export function buildTextStyle(
  theme: Theme,
  appearance: TextAppearance,
  scale = theme.fontScale,
): TextStyle {
  const { variant = 'body', color = 'text' } = appearance;
  const metrics = TEXT_VARIANTS[variant];
  const weight = appearance.weight ?? metrics.weight;
  return {
    color: theme.colors[color],
    fontSize: metrics.fontSize * scale,
    letterSpacing: metrics.letterSpacing * scale,
    // In Lora the tabular feature also widens spaces, so `AppText` applies it to figures alone.
    ...(theme.fontFamily !== 'serif' && { fontVariant: ['tabular-nums'] }),
    ...(variant === 'overline' && { textTransform: 'uppercase' }),
    ...(theme.fontFamily === 'system'
      ? { fontWeight: FONT_WEIGHTS[weight] }
      : {
          fontFamily: BUNDLED_FAMILIES[theme.fontFamily][weight === 'regular' ? 'regular' : 'bold'],
        }),
  };
}

const stylesByTheme = new WeakMap<Theme, Map<string, TextStyle>>();

/** Returns the same object for the same arguments, so that the renderer skips comparing it. */
export function getTextStyle(theme: Theme, appearance: TextAppearance, scale: number): TextStyle {
  const { variant = 'body', weight, color } = appearance;
  const key = `${variant} ${weight} ${color} ${scale}`;
  const styles = stylesByTheme.get(theme) ?? new Map<string, TextStyle>();
  let style = styles.get(key);
  if (style === undefined) {
    const lineHeight = TEXT_VARIANTS[variant].lineHeight * scale;
    style = StyleSheet.create({
      text: { ...buildTextStyle(theme, appearance, scale), lineHeight },
    }).text;
    stylesByTheme.set(theme, styles.set(key, style));
  }
  return style;
}
