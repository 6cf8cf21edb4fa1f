import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useBackupPicker } from '@/hooks/use-backup-picker';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useRuntime } from '@/hooks/use-runtime';
import { showDialog, showToast } from '@/lib/store/feedback';
import { recoverFromBackup } from '@/lib/store/import-actions';
import { openDatabase, openEmptyDatabase } from '@/lib/store/open-database';

import { ImportSheet } from './import-sheet';

/** Recovery actions for a damaged database. Its file is renamed only after a confirmation. */
export function RecoveryActions(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const retry = useExclusiveAction();
  const picker = useBackupPicker((_runtime, backup) => backup);

  async function reopenDatabase(openFile = openDatabase): Promise<void> {
    await openFile(runtime);
    if (runtime.store.getState().databaseStatus === 'damaged') {
      showToast(runtime, { message: t('backup.damaged.retryFailed') });
    }
  }

  async function confirmStartOver(): Promise<void> {
    const isConfirmed = await showDialog(runtime, {
      title: t('backup.damaged.startOverTitle'),
      message: t('backup.damaged.startOverMessage'),
      confirmLabel: t('backup.damaged.startOver'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await retry.runExclusive(() => reopenDatabase(openEmptyDatabase));
    }
  }

  return (
    <>
      <Button
        label={t('common.tryAgain')}
        isBusy={retry.isBusy}
        isDisabled={picker.isBusy}
        onPress={() => void retry.runExclusive(reopenDatabase)}
      />
      <Button
        label={t('backup.import.title')}
        variant="secondary"
        isBusy={picker.isBusy}
        isDisabled={retry.isBusy}
        onPress={picker.openPicker}
      />
      <Button
        label={t('backup.damaged.startOver')}
        variant="plain"
        isCompact
        isDisabled={retry.isBusy || picker.isBusy}
        onPress={() => void confirmStartOver()}
      />
      {picker.preview && (
        <ImportSheet
          backup={picker.preview}
          importBackup={recoverFromBackup}
          onClose={picker.closePreview}
        >
          <Banner icon="information-circle-outline" tone="warning">
            {t('backup.damaged.importNotice')}
          </Banner>
        </ImportSheet>
      )}
    </>
  );
}
