import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          boxShadow: `0 4px 16px ${colors.shadow}`,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, borderRadius: RADII.card, borderWidth: StyleSheet.hairlineWidth },
});
