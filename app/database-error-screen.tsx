import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RecoveryActions } from '@/components/backup/recovery-actions';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useAppState } from '@/hooks/use-runtime';

const APPEARANCES = {
  damaged: { name: 'warning-outline', color: 'warning', background: 'warningTint' },
  newerSchema: { name: 'arrow-up-circle-outline', color: 'accent', background: 'accentTint' },
} as const;

/** A database with a newer schema is intact, so that screen offers no import over it. */
export function DatabaseErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const cause = useAppState(({ databaseStatus }) =>
    databaseStatus === 'newer-schema' ? 'newerSchema' : 'damaged',
  );
  return (
    <Screen footer={cause === 'damaged' ? <RecoveryActions /> : undefined}>
      <ScrollView contentContainerStyle={styles.content}>
        <IconTile {...APPEARANCES[cause]} size={88} />
        <AppText variant="title" role="heading" style={[styles.text, styles.title]}>
          {t(`backup.${cause}.title`)}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {t(`backup.${cause}.message`)}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  title: { marginTop: SPACING.lg },
  text: { maxWidth: 330, textAlign: 'center' },
});
