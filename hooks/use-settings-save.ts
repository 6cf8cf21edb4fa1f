import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settings } from '@/lib/settings/settings';
import { detectCorruption } from '@/lib/store/failure-feedback';
import { updateSettings } from '@/lib/store/settings-actions';

import { useRuntime } from './use-runtime';

interface SettingsSave {
  /** Defined while the latest save has failed. */
  saveError: string | undefined;
  saveChanges: (changes: Partial<Settings>) => void;
}

/** Saves from a sheet, which covers the toast and therefore shows a failure itself. */
export function useSettingsSave(onSaved?: () => void): SettingsSave {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);

  function saveChanges(changes: Partial<Settings>): void {
    setHasFailed(false);
    updateSettings(runtime, changes).then(onSaved, (error: unknown) =>
      setHasFailed(!detectCorruption(runtime, error)),
    );
  }

  return { saveError: hasFailed ? t('common.saveFailed') : undefined, saveChanges };
}
