import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioCard } from '@/components/ui/radio-card';
import { useCountOptions } from '@/hooks/use-count-options';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_ENTRY_COUNT } from '@/lib/entries/entry';
import { mergeBackup, replaceWithBackup, type ImportPreview } from '@/lib/store/import-actions';
import type { DialogContent } from '@/lib/store/runtime';

import { ImportSheet } from './import-sheet';

interface ImportModeSheetProps {
  preview: ImportPreview;
  onClose: () => void;
}

/** The choice between Merge and Replace, with what each will do. */
export function ImportModeSheet({ preview, onClose }: ImportModeSheetProps): ReactElement {
  const { backup, storedCount, newCount } = preview;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const buildCountOptions = useCountOptions();
  const hasStoredEntries = storedCount > 0;
  const [mode, setMode] = useState<'merge' | 'replace'>(hasStoredEntries ? 'merge' : 'replace');
  const exceedsEntryLimit = storedCount + newCount > MAX_ENTRY_COUNT;

  function describeMerge(): string {
    if (exceedsEntryLimit) {
      return t('backup.merge.overLimit', { maxEntryCount: formatter.formatCount(MAX_ENTRY_COUNT) });
    }
    const skippedCount = backup.entries.length - newCount;
    const added = t('backup.entryCount', buildCountOptions(newCount));
    return skippedCount === 0
      ? t('backup.merge.addsAll', { added })
      : t('backup.merge.addsSome', { added, ...buildCountOptions(skippedCount) });
  }

  const importActions = {
    merge: exceedsEntryLimit ? null : mergeBackup,
    replace: replaceWithBackup,
  };
  const replaceConfirmation: DialogContent = {
    title: t('backup.replace.confirmTitle', buildCountOptions(storedCount)),
    message: t('backup.replace.confirmMessage'),
    confirmLabel: t('backup.replace.confirm'),
    cancelLabel: t('common.cancel'),
    isDestructive: true,
  };

  return (
    <ImportSheet
      backup={backup}
      importBackup={importActions[mode]}
      confirmation={mode === 'replace' && hasStoredEntries ? replaceConfirmation : undefined}
      onClose={onClose}
    >
      <RadioCard
        label={t('backup.merge.label')}
        detail={describeMerge()}
        isSelected={mode === 'merge'}
        onPress={() => setMode('merge')}
      />
      <RadioCard
        label={t('backup.replace.label')}
        detail={
          hasStoredEntries
            ? t('backup.replace.erases', buildCountOptions(storedCount))
            : t('backup.replace.restores')
        }
        isSelected={mode === 'replace'}
        onPress={() => setMode('replace')}
      />
    </ImportSheet>
  );
}
