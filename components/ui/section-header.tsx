import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { AppText } from './app-text';

interface SectionHeaderProps {
  title: string;
  /** A link after the title. */
  children?: ReactNode;
}

/** The heading above a list of entries. */
export function SectionHeader({ title, children }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
