import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import {
  BUNDLED_FAMILIES,
  FONT_WEIGHTS,
  MAX_TOTAL_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useTheme, type Theme } from '@/hooks/use-theme';

/** An upper estimate of a figure's mean glyph width, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

export interface TextAppearance {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
}

/** Estimates the width of `text` in points, at a scale of 1. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  return text.length * GLYPH_WIDTH_RATIO * TEXT_VARIANTS[variant].fontSize;
}

/** Applies the user's font family and scale. Text inputs share it with `AppText`. */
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
    // In Lora the tabular feature also widens spaces, which would spoil running text.
    // `AppText` applies it to figures alone there.
    ...(theme.fontFamily !== 'serif' && { fontVariant: ['tabular-nums'] }),
    ...(variant === 'overline' && { textTransform: 'uppercase' }),
    ...(theme.fontFamily === 'system'
      ? { fontWeight: FONT_WEIGHTS[weight] }
      : {
          fontFamily: BUNDLED_FAMILIES[theme.fontFamily][weight === 'regular' ? 'regular' : 'bold'],
        }),
  };
}

interface AppTextProps extends TextProps, TextAppearance {
  /** Shrinks a one-line string to this width in points, so that a figure is never cut. */
  fitWidth?: number;
  /** Limits the app's scale multiplied by the system's, for text in a box of fixed size. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  weight,
  color,
  fitWidth,
  maxScale = MAX_TOTAL_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const scaleLimit =
    fitWidth === undefined
      ? maxScale
      : Math.min(maxScale, fitWidth / estimateTextWidth(String(textProps.children), variant));
  const scale = Math.min(theme.fontScale, scaleLimit);
  return (
    <Text
      maxFontSizeMultiplier={scaleLimit / scale}
      {...textProps}
      style={[
        buildTextStyle(theme, { variant, weight, color }, scale),
        { lineHeight: TEXT_VARIANTS[variant].lineHeight * scale },
        fitWidth !== undefined && styles.figure,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
});
