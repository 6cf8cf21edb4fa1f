import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useBackupPicker } from '@/hooks/use-backup-picker';
import { previewImport } from '@/lib/store/import-actions';

import { ImportModeSheet } from './import-mode-sheet';

/** Starts an import without leaving the current screen. */
export function ImportBackupButton(): ReactElement {
  const { t } = useTranslation();
  const { isBusy, preview, openPicker, closePreview } = useBackupPicker(previewImport);
  return (
    <>
      <Button
        label={t('backup.import.title')}
        variant="plain"
        isCompact
        isBusy={isBusy}
        onPress={openPicker}
      />
      {preview && <ImportModeSheet preview={preview} onClose={closePreview} />}
    </>
  );
}
