import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Most queries end sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 250;

/** Replaces content until its first query ends. */
export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSpinning, setIsSpinning] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinning(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      animating={isSpinning}
      color={colors.textSecondary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { paddingVertical: 4 * SPACING.xxl },
});
