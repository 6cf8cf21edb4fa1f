import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Logo } from '@/components/ui/logo';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const LOGO_SIZE = 96;
const HINT_WIDTH = 230;

interface LockScreenProps {
  /** Without it, only the logo is drawn: behind the system prompt and in the app switcher. */
  onRetry?: () => void;
}

export function LockScreen({ onRetry }: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      testID="lock-screen"
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom + SPACING.lg,
        },
      ]}
    >
      <View style={styles.above} />
      <Logo size={LOGO_SIZE} />
      <View style={styles.below}>
        {onRetry && (
          <>
            <View style={styles.message} aria-live="polite">
              <AppText variant="title" role="heading" style={styles.text}>
                {t('lock.title')}
              </AppText>
              <AppText
                color="textSecondary"
                style={[styles.text, { maxWidth: HINT_WIDTH * fontScale }]}
              >
                {t('lock.hint')}
              </AppText>
            </View>
            <Button label={t('lock.retry')} icon="lock-open-outline" onPress={onRetry} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center' },
  // Fixed proportions keep the logo in one position with and without the message.
  above: { flex: 1 },
  below: {
    flex: 2,
    minHeight: 340,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  message: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xxl },
  text: { textAlign: 'center' },
});
