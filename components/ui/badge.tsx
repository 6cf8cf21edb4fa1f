import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';

const PADDING = 6;

interface BadgeProps {
  label: string;
  /** Gives the badges of a column one width. */
  minTextWidth?: number;
}

export function Badge({ label, minTextWidth }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText
      variant="micro"
      weight="bold"
      color="textSecondary"
      style={[
        styles.badge,
        { backgroundColor: colors.surface },
        minTextWidth !== undefined && { minWidth: minTextWidth + 2 * PADDING },
      ]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    paddingHorizontal: PADDING,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
