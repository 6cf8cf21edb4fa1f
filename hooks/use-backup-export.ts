import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MimeType } from '@/lib/services';
import { buildBackupFile, recordBackup, type BackupFile } from '@/lib/store/backup-actions';
import { reportFailure } from '@/lib/store/failure-feedback';
import { showDialog, showToast } from '@/lib/store/feedback';
import { shareWhenUnlocked } from '@/lib/store/share-file';

import { useExclusiveAction } from './use-exclusive-action';
import { useRuntime } from './use-runtime';

const MIME_TYPE: MimeType = 'application/json';

type Destination = 'shareSheet' | 'directory';

interface BackupExport {
  /** Null while no backup is being written. */
  busyDestination: Destination | null;
  shareBackup: () => void;
  /** Null where the share sheet can always save a file. */
  saveBackup: (() => void) | null;
}

export function useBackupExport(): BackupExport {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { files } = runtime.services;
  const { runExclusive } = useExclusiveAction();
  const [busyDestination, setBusyDestination] = useState<Destination | null>(null);

  /** `deliverFile` resolves to true once the user is known to have the file. */
  function exportBackup(
    destination: Destination,
    deliverFile: (file: BackupFile) => Promise<boolean>,
  ): void {
    void runExclusive(async () => {
      setBusyDestination(destination);
      try {
        const file = await buildBackupFile(runtime);
        if (await deliverFile(file)) {
          await recordBackup(runtime, file.version);
          showToast(runtime, { message: t('backup.export.saved') });
        }
      } catch (error) {
        reportFailure(runtime, error, {
          title: t('backup.export.failed'),
          message: t('backup.export.failedHint'),
        });
      } finally {
        setBusyDestination(null);
      }
    });
  }

  async function shareFile({ fileName, text }: BackupFile): Promise<boolean> {
    await shareWhenUnlocked(runtime, await files.writeTemporaryFile(fileName, text), MIME_TYPE);
    setBusyDestination(null);
    // The share sheet does not report a cancel.
    return showDialog(runtime, {
      title: t('backup.export.confirmTitle'),
      message: t('backup.export.confirmMessage', { fileName }),
      confirmLabel: t('backup.export.confirmSaved'),
      cancelLabel: t('backup.export.confirmNotSaved'),
    });
  }

  const { saveToDirectory } = files;
  return {
    busyDestination,
    shareBackup: () => exportBackup('shareSheet', shareFile),
    saveBackup:
      saveToDirectory &&
      (() =>
        exportBackup('directory', (file) => saveToDirectory(file.fileName, MIME_TYPE, file.text))),
  };
}
