import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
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
      {children}
    </View>
  );
}

/** Takes the place of content whose query failed. */
export function QueryErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={t('common.loadFailedHint')}
    >
      <Button label={t('common.tryAgain')} variant="tinted" isCompact onPress={onRetry} />
    </EmptyState>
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
  text: { maxWidth: 300, textAlign: 'center' },
});
