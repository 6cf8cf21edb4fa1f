import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';

interface FieldProps {
  /** Drawn above the box. The input inside needs its own `aria-label`. */
  label?: string;
  error?: string;
  /** The input, with any icons or buttons beside it. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    // iOS has no live regions.
    if (message !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === undefined) {
    return null;
  }
  return (
    <AppText variant="caption" color="payable" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}

export function Field({ label, error, children, style }: FieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.surface;
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      <View
        // The focus events of the input bubble to this view.
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error === undefined ? validBorderColor : colors.payable,
          },
        ]}
      >
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control, borderWidth: 1 },
});
