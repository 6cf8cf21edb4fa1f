import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useBackupPicker } from '@/hooks/use-backup-picker';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useRuntime } from '@/hooks/use-runtime';
import { showToast } from '@/lib/store/feedback';
import { recoverFromBackup } from '@/lib/store/import-actions';
import { openDatabase } from '@/lib/store/open-database';

import { ImportSheet } from './import-sheet';

/** The two ways past a damaged database. Only a confirmed import touches its file. */
export function RecoveryActions(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const retry = useExclusiveAction();
  const picker = useBackupPicker((_runtime, backup) => backup);

  async function reopenDatabase(): Promise<void> {
    await openDatabase(runtime);
    if (runtime.store.getState().databaseStatus === 'damaged') {
      showToast(runtime, { message: t('backup.damaged.retryFailed') });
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
