import { isCorruptionError } from '@/lib/storage/database';

import { showDialog } from './feedback';
import { detectCorruption } from './open-database';
import type { DialogContent, Runtime } from './runtime';

/** Shows `content` in a dialog, or the database error screen if `error` is a corruption. */
export function reportFailure(
  runtime: Runtime,
  error: unknown,
  content: Pick<DialogContent, 'title' | 'message'>,
): void {
  if (isCorruptionError(error)) {
    detectCorruption(runtime, error);
  } else {
    void showDialog(runtime, { ...content, confirmLabel: runtime.i18n.t('common.ok') });
  }
}
