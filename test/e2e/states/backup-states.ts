import { buildBackupText } from '@/test/support/backup-builders';
import { buildEntry } from '@/test/support/builders';

import { findButton, HOUSEHOLD_PATH, openTab, pickFile, suspendConnection } from './actions';
import type { ScreenState, StateContext } from './screen-state';

/** An import shows its progress only when it needs more than one batch. */
const LARGE_ENTRY_COUNT = 2500;

function buildLargeBackupFile() {
  const entries = Array.from({ length: LARGE_ENTRY_COUNT }, (_, index) =>
    buildEntry({ id: `entry-${index}` }),
  );
  const buffer = Buffer.from(buildBackupText({ entries }));
  return { name: 'backup.json', mimeType: 'application/json', buffer };
}

async function openBackup({ page, t }: StateContext) {
  await openTab(page, 'settings');
  await page.getByRole('button', { name: t('settings.backup') }).tap();
  return findButton(page, t('backup.import.title'));
}

export const BACKUP_STATES: ScreenState[] = [
  { name: 'backup', isScrollable: true, open: openBackup },
  {
    name: 'backup-busy',
    open: async (context) => {
      const { page, t } = context;
      await (await openBackup(context)).waitFor();
      await suspendConnection(page, 'queryRows');
      await findButton(page, t('backup.export.share')).tap();
      return page.locator('[aria-busy=true]');
    },
  },
  {
    name: 'backup-saved-dialog',
    open: async (context) => {
      await openBackup(context);
      await findButton(context.page, context.t('backup.export.share')).tap();
      return context.page.getByRole('alertdialog');
    },
  },
  {
    name: 'backup-import-preview',
    open: async (context) => {
      await pickFile(context.page, await openBackup(context), HOUSEHOLD_PATH);
      return context.page.getByRole('dialog');
    },
  },
  {
    name: 'backup-replace-dialog',
    open: async (context) => {
      const { page, t } = context;
      await pickFile(page, await openBackup(context), HOUSEHOLD_PATH);
      await page.getByRole('radio', { name: t('backup.replace.label') }).tap();
      await page.getByTestId('confirm-import').tap();
      return page.getByRole('alertdialog');
    },
  },
  {
    name: 'backup-import-progress',
    open: async (context) => {
      const { page, t } = context;
      await pickFile(page, await openBackup(context), buildLargeBackupFile());
      await page.getByRole('dialog').waitFor();
      await suspendConnection(page, 'runStatement', `entry-${LARGE_ENTRY_COUNT - 1}`);
      await page.getByTestId('confirm-import').tap();
      return page.getByRole('progressbar', { name: t('backup.import.running') });
    },
  },
  {
    name: 'backup-invalid-file',
    open: async (context) => {
      await pickFile(context.page, await openBackup(context), 'assets/icon.png');
      return context.page.getByText(context.t('backup.invalid.title'));
    },
  },
];
