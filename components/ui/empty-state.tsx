import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile name={icon} size={68} />
      <AppText variant="section" role="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.action}>{children}</View>}
    </View>
  );
}

/** Positions an `EmptyState` that is the only content under a header. */
export function EmptyScreenBody({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={styles.screen}>{children}</ScrollView>;
}

interface QueryErrorStateProps {
  onRetry: () => void;
  /** Draws a card among other content, instead of the body of a screen. */
  isInline?: boolean;
}

/** Takes the place of content whose query failed. */
export function QueryErrorState({ onRetry, isInline = false }: QueryErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const Container = isInline ? Card : EmptyScreenBody;
  return (
    <Container>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={t('common.loadFailedHint')}
      >
        <Button label={t('common.tryAgain')} variant="tinted" isCompact onPress={onRetry} />
      </EmptyState>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: { marginTop: SPACING.sm },
  action: { maxWidth: '100%', marginTop: SPACING.sm },
  screen: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 3 * SPACING.xxl,
    paddingBottom: SPACING.xxl,
  },
  text: { maxWidth: 300, textAlign: 'center' },
});
