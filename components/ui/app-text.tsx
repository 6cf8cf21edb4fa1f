import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_TOTAL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

import { estimateTextWidth, getTextStyle, type TextAppearance } from './text-style';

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
  const text = fitWidth === undefined ? '' : String(textProps.children);
  const scaleLimit =
    fitWidth === undefined
      ? maxScale
      : Math.min(maxScale, fitWidth / estimateTextWidth(text, variant));
  const scale = Math.min(theme.fontScale, scaleLimit);
  return (
    <Text
      maxFontSizeMultiplier={scaleLimit / scale}
      {...textProps}
      style={[
        getTextStyle(theme, { variant, weight, color }, scale),
        /^\S+$/.test(text) && styles.figure,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
});
