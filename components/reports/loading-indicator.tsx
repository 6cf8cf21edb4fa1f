import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Replaces content until its first query ends. */
export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('search.loading')}
      color={colors.textSecondary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { paddingVertical: 4 * SPACING.xxl },
});
