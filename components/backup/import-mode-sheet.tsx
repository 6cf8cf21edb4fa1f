import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioCard } from '@/components/ui/radio-card';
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
  const hasStoredEntries = storedCount > 0;
  const [mode, setMode] = useState<'merge' | 'replace'>(hasStoredEntries ? 'merge' : 'replace');
  const exceedsEntryLimit = storedCount + newCount > MAX_ENTRY_COUNT;

  function describeMerge(): string {
    if (exceedsEntryLimit) {
      return t('backup.merge.overLimit', { maxEntryCount: formatter.formatCount(MAX_ENTRY_COUNT) });
    }
    const skippedCount = backup.entries.length - newCount;
    const added = t('entries.count', formatter.buildCountOptions(newCount));
    return skippedCount === 0
      ? t('backup.merge.addsAll', { added })
      : t('backup.merge.addsSome', { added, ...formatter.buildCountOptions(skippedCount) });
  }

  const importActions = {
    merge: exceedsEntryLimit ? null : mergeBackup,
    replace: replaceWithBackup,
  };
  const replaceConfirmation: DialogContent = {
    title: t('backup.replace.confirmTitle', formatter.buildCountOptions(storedCount)),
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
            ? t('backup.replace.erases', formatter.buildCountOptions(storedCount))
            : t('backup.replace.restores')
        }
        isSelected={mode === 'replace'}
        onPress={() => setMode('replace')}
      />
    </ImportSheet>
  );
}
