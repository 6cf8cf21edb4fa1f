import { useTranslation } from 'react-i18next';

import { formatBackupAge } from '@/lib/backup/backup-age';
import { getBackupStatus } from '@/lib/storage/backup-repository';

import { useQuery } from './use-query';
import { useToday } from './use-runtime';

/** Returns "Never", "Today" or "9 days ago", and undefined while it loads. */
export function useLastBackupLabel(): string | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const { data: status } = useQuery(getBackupStatus);
  return status && formatBackupAge(status.lastBackupAt, today, t);
}
