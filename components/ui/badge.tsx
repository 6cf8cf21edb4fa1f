import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';

export function Badge({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText
      variant="micro"
      weight="bold"
      color="textSecondary"
      style={[styles.badge, { backgroundColor: colors.surface }]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    overflow: 'hidden',
  },
});
