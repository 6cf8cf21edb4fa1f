import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ENTRY_COUNT } from '@/lib/entries/entry';
import { EntryLimitError } from '@/lib/store/entry-actions';
import { detectCorruption } from '@/lib/store/failure-feedback';
import { showDialog } from '@/lib/store/feedback';

import { useCloseScreen } from './use-close-screen';
import { useExclusiveAction } from './use-exclusive-action';
import { useFormatter } from './use-formatter';
import { useRuntime } from './use-runtime';

interface FormSubmission {
  isSaving: boolean;
  saveError: string | undefined;
  /** Runs `write` at most once successfully, then closes the form. A failure keeps it open. */
  submitWrite: (write: () => Promise<void>) => Promise<void>;
}

/** Closes an entry form after its write, and asks before unsaved input is discarded. */
export function useFormSubmission(isDirty: boolean): FormSubmission {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const formatter = useFormatter();
  const { isBusy, runExclusive } = useExclusiveAction();
  const [saveError, setSaveError] = useState<string>();
  // The form stays tappable during its closing transition.
  const isSavedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return showDialog(runtime, {
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      cancelLabel: t('form.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    // A running save closes the form itself, or keeps it open with its error.
    if (isSavedRef.current || (!isBusy && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  function submitWrite(write: () => Promise<void>): Promise<void> {
    return runExclusive(async () => {
      if (isSavedRef.current) {
        return;
      }
      try {
        await write();
      } catch (error) {
        detectCorruption(runtime, error);
        const maxCount = formatter.formatCount(MAX_ENTRY_COUNT);
        setSaveError(
          error instanceof EntryLimitError
            ? t('form.errors.entryLimit', { maxCount })
            : t('common.saveFailed'),
        );
        return;
      }
      isSavedRef.current = true;
      runtime.services.systemUi.playLightHaptic();
      closeScreen();
    });
  }

  return { isSaving: isBusy, saveError, submitWrite };
}
