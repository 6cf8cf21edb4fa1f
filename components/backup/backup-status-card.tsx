import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-runtime';
import { formatBackupAge } from '@/lib/backup/backup-age';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { BackupStatus } from '@/lib/storage/backup-repository';

export function BackupStatusCard({ status }: { status: BackupStatus }): ReactElement {
  const { entryCount, lastBackupAt, backupOutdatedAt } = status;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();

  function describeStatus(): string {
    if (entryCount === 0) {
      return t('backup.status.empty');
    }
    if (lastBackupAt === null) {
      return t('backup.status.onlyHere', formatter.buildCountOptions(entryCount));
    }
    if (backupOutdatedAt === null) {
      return t('backup.status.current', formatter.buildCountOptions(entryCount));
    }
    return t('backup.status.outdated', {
      date: formatter.formatNearDate(toCalendarDate(new Date(backupOutdatedAt)), today),
    });
  }

  return (
    <Card accessible style={styles.card}>
      <AppText variant="overline" color="textSecondary">
        {t('backup.status.title')}
      </AppText>
      <AppText variant="figure">{formatBackupAge(lastBackupAt, today, t)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {describeStatus()}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
