import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  destructive: { background: 'payable', foreground: 'onAccent' },
  secondary: { background: 'surface', foreground: 'text' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
  icon?: IconName;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Limits the scale of the label, in a row that cannot grow. */
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  isBusy = false,
  isDisabled = false,
  maxScale,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={foreground} size={18} />}
      <AppText
        variant={isCompact ? 'label' : 'section'}
        weight="bold"
        color={foreground}
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
