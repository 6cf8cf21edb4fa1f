import type { TFunction } from 'i18next';

import { MAX_ENTRY_COUNT } from '@/lib/entries/entry';
import type { Formatter } from '@/lib/i18n/formatter';

import { MAX_BACKUP_SIZE_MB } from './backup';
import type { BackupProblem } from './invalid-backup-error';

/** Returns the line that follows "This file is not a valid backup." */
export function describeProblem(
  problem: BackupProblem,
  t: TFunction,
  formatter: Formatter,
): string {
  if (problem.kind !== 'invalidRecord') {
    return t(`backup.invalid.${problem.kind}`, {
      maxSizeMb: MAX_BACKUP_SIZE_MB,
      maxEntryCount: formatter.formatCount(MAX_ENTRY_COUNT),
    });
  }
  return t(`backup.invalid.record.${problem.record}`, {
    position: 'position' in problem ? formatter.formatCount(problem.position) : '',
    violation: t(`backup.invalid.violation.${problem.violation}`),
  });
}
