import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';
import { getBackupDate, type Backup } from '@/lib/backup/backup';
import { reportFailure } from '@/lib/store/failure-feedback';
import { showDialog, showToast } from '@/lib/store/feedback';
import type { ImportAction, ImportProgress } from '@/lib/store/import-actions';
import type { DialogContent } from '@/lib/store/runtime';

function ProgressPanel({ savedCount, totalCount }: ImportProgress): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.progress}>
      <ProgressBar label={t('backup.import.running')} value={savedCount} maximum={totalCount} />
      <AppText variant="caption" color="textSecondary">
        {t('backup.import.progress', {
          savedCount: formatter.formatCount(savedCount),
          totalCount: formatter.formatCount(totalCount),
        })}
      </AppText>
    </View>
  );
}

interface ImportSheetProps {
  backup: Backup;
  /** Null disables the Import button. */
  importBackup: ImportAction | null;
  /** A dialog that the user must confirm before `importBackup` runs. */
  confirmation?: DialogContent;
  onClose: () => void;
  /** Says what the import will do. */
  children: ReactNode;
}

/** Describes `backup` and runs its import. It stays open after a failure, for a retry. */
export function ImportSheet({
  backup,
  importBackup,
  confirmation,
  onClose,
  children,
}: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const { runExclusive } = useExclusiveAction();
  const [isImporting, setIsImporting] = useState(false);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  async function runImport(): Promise<void> {
    if (importBackup === null || (confirmation && !(await showDialog(runtime, confirmation)))) {
      return;
    }
    setIsImporting(true);
    try {
      const addedCount = await importBackup(runtime, backup, setProgress);
      onClose();
      runtime.services.systemUi.playLightHaptic();
      showToast(runtime, {
        message: t('backup.import.done', formatter.buildCountOptions(addedCount)),
      });
    } catch (error) {
      setIsImporting(false);
      setProgress(null);
      reportFailure(runtime, error, {
        title: t('backup.import.failed'),
        message: t('backup.import.failedHint'),
      });
    }
  }

  function closeIfIdle(): void {
    // A running transaction cannot be cancelled.
    if (!isImporting) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('backup.import.title')}
      subtitle={t('backup.import.summary', {
        ...formatter.buildCountOptions(backup.entries.length),
        date: getBackupDate(backup),
      })}
      onClose={closeIfIdle}
      footer={
        isImporting ? (
          <Button label={t('backup.import.running')} isBusy onPress={closeIfIdle} />
        ) : (
          <ButtonRow onCancel={onClose}>
            <Button
              testID="confirm-import"
              label={t('backup.import.confirm')}
              isDisabled={importBackup === null}
              onPress={() => void runExclusive(runImport)}
            />
          </ButtonRow>
        )
      }
    >
      {progress ? <ProgressPanel {...progress} /> : children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});
