import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/use-runtime';
import { isBackupOverdue } from '@/lib/backup/backup-age';

interface BackupReminderLinkProps {
  backupOutdatedAt: string | null;
}

export function BackupReminderLink({
  backupOutdatedAt,
}: BackupReminderLinkProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  if (!isBackupOverdue(backupOutdatedAt, today)) {
    return null;
  }
  return (
    <Touchable role="link" onPress={() => navigation.navigate('Backup')} style={styles.link}>
      <Icon name="archive-outline" color="textSecondary" size={16} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('backup.reminder.message')}{' '}
        <AppText variant="caption" weight="bold" color="accent">
          {t('backup.reminder.action')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
