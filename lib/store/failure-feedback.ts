import { isCorruptionError } from '@/lib/storage/database';

import { showDialog, showToast } from './feedback';
import type { DialogContent, Runtime } from './runtime';

/**
 * Opens the database error screen, and returns true, if `error` is a corruption. A damaged page can
 * stay unnoticed until a statement reads it.
 */
export function detectCorruption({ store }: Runtime, error: unknown): boolean {
  const isCorruption = isCorruptionError(error);
  if (isCorruption) {
    store.setState({ databaseStatus: 'damaged' });
  }
  return isCorruption;
}

export function reportFailure(
  runtime: Runtime,
  error: unknown,
  content: Pick<DialogContent, 'title' | 'message'>,
): void {
  if (!detectCorruption(runtime, error)) {
    void showDialog(runtime, { ...content, confirmLabel: runtime.i18n.t('common.ok') });
  }
}

export function reportSaveFailure(runtime: Runtime, error: unknown): void {
  if (!detectCorruption(runtime, error)) {
    showToast(runtime, { message: runtime.i18n.t('common.saveFailed') });
  }
}
