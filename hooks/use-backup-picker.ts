import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from '@/lib/backup/backup';
import { describeProblem } from '@/lib/backup/describe-problem';
import { InvalidBackupError } from '@/lib/backup/invalid-backup-error';
import { reportFailure } from '@/lib/store/failure-feedback';
import { pickBackup } from '@/lib/store/import-file';
import type { Runtime } from '@/lib/store/runtime';

import { useExclusiveAction } from './use-exclusive-action';
import { useFormatter } from './use-formatter';
import { useRuntime } from './use-runtime';

interface BackupPicker<Preview> {
  isBusy: boolean;
  /** Null until the user picks a valid file. */
  preview: Preview | null;
  openPicker: () => void;
  closePreview: () => void;
}

/** Picks and validates a file, then passes it to `loadPreview`. It writes nothing. */
export function useBackupPicker<Preview>(
  loadPreview: (runtime: Runtime, backup: Backup) => Preview | Promise<Preview>,
): BackupPicker<Preview> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const { isBusy, runExclusive } = useExclusiveAction();
  const [preview, setPreview] = useState<Preview | null>(null);

  async function pickAndPreview(): Promise<void> {
    try {
      const backup = await pickBackup(runtime.services.files);
      setPreview(backup && (await loadPreview(runtime, backup)));
    } catch (error) {
      const isInvalid = error instanceof InvalidBackupError;
      reportFailure(runtime, error, {
        title: t(isInvalid ? 'backup.invalid.title' : 'backup.import.openFailed'),
        message: isInvalid
          ? describeProblem(error.problem, t, formatter)
          : t('backup.import.openFailedHint'),
      });
    }
  }

  return {
    isBusy,
    preview,
    openPicker: () => void runExclusive(pickAndPreview),
    closePreview: () => setPreview(null),
  };
}
