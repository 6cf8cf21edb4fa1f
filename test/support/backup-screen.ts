import type { FakeServices } from '@/test/fakes/create-fake-services';

import { pressButton, pressByRole, pressByTestId, renderApp } from './render-app';

export async function openBackupScreen() {
  await pressByTestId('tab-settings');
  await pressButton(/^Backup/);
}

export async function renderBackupScreen(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openBackupScreen();
  return app;
}

/** Presses "Import backup" and picks a file that contains `text`. */
export function pickBackupFile({ files }: FakeServices, text: string, sizeBytes?: number) {
  files.setPickedFile(text, sizeBytes);
  return pressButton('Import backup');
}

export async function startReplace() {
  await pressByRole('radio', /^Replace/);
  await pressByTestId('confirm-import');
}
