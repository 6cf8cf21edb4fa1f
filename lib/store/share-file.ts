import type { MimeType } from '@/lib/services';

import { isContentVisible } from './lock-controller';
import type { Runtime } from './runtime';

function waitForVisibleContent({ store }: Runtime): Promise<void> {
  return new Promise((resolve) => {
    function resolveIfVisible(): void {
      if (isContentVisible(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(resolveIfVisible);
    resolveIfVisible();
  });
}

/** The app can lock while a file is being written, and the share sheet would open above the gate. */
export async function shareWhenUnlocked(
  runtime: Runtime,
  uri: string,
  mimeType: MimeType,
): Promise<void> {
  await waitForVisibleContent(runtime);
  await runtime.services.files.shareFile(uri, mimeType);
}
