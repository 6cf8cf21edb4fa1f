import { findButton, HOUSEHOLD_PATH, pickFile, waitForMonth } from './actions';
import type { ScreenState } from './screen-state';

/** The Lock gate, the database errors and the widget. */
export const SYSTEM_STATES: ScreenState[] = [
  {
    name: 'lock-refused',
    parameters: { lock: 'cancel' },
    open: async ({ page, t }) => page.getByText(t('lock.title')),
  },
  {
    name: 'lock-app-switcher',
    open: async ({ page }) => {
      await waitForMonth(page);
      await page.evaluate(() => window.previewServices.lifecycle.setStatus('background'));
      return page.getByTestId('lock-screen');
    },
  },
  {
    name: 'lock-not-set',
    parameters: { lock: 'none' },
    open: async ({ page, t }) => page.getByText(t('lock.noDeviceLock')),
  },
  {
    name: 'database-damaged',
    scenario: 'damaged',
    open: async ({ page, t }) => page.getByText(t('backup.damaged.title')),
  },
  {
    name: 'database-import-preview',
    scenario: 'damaged',
    open: async ({ page, t }) => {
      await pickFile(page, findButton(page, t('backup.import.title')), HOUSEHOLD_PATH);
      return page.getByRole('dialog');
    },
  },
  {
    name: 'database-start-over-dialog',
    scenario: 'damaged',
    open: async ({ page, t }) => {
      await findButton(page, t('backup.damaged.startOver')).tap();
      return page.getByRole('alertdialog');
    },
  },
  {
    name: 'database-newer-schema',
    scenario: 'newer-schema',
    open: async ({ page, t }) => page.getByText(t('backup.newerSchema.title')),
  },
  {
    name: 'widget',
    open: async ({ page }) => {
      await page.waitForFunction(() => localStorage.getItem('duedot.widget'));
      await page.goto('/?view=widget');
      return page.getByTestId('widget-dot-2027-01-12');
    },
  },
];
