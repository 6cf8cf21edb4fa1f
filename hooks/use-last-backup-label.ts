import { useTranslation } from 'react-i18next';

import { countDaysSince } from '@/lib/backup/backup-age';
import { getBackupStatus } from '@/lib/storage/backup-repository';

import { useQuery } from './use-query';
import { useToday } from './use-runtime';

/** Returns "Never", "Today" or "9 days ago", and undefined while it loads. */
export function useLastBackupLabel(): string | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const { data: status } = useQuery(getBackupStatus);
  if (status === undefined) {
    return undefined;
  }
  if (status.lastBackupAt === null) {
    return t('backup.age.never');
  }
  const dayCount = countDaysSince(status.lastBackupAt, today);
  return dayCount === 0 ? t('backup.age.today') : t('backup.age.daysAgo', { count: dayCount });
}
