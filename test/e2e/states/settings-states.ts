import { openTab } from './actions';
import type { ScreenState } from './screen-state';

const SHEET_NAMES = ['font', 'textSize', 'time', 'currency', 'separator', 'widget'] as const;

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings',
    isScrollable: true,
    open: async ({ page, t }) => {
      await openTab(page, 'settings');
      return page.getByRole('radiogroup', { name: t('settings.accent.label') });
    },
  },
  ...SHEET_NAMES.map((sheetName): ScreenState => ({
    name: `settings-${sheetName.toLowerCase()}`,
    open: async ({ page, t }) => {
      const name = t(`settings.${sheetName}.label`);
      await openTab(page, 'settings');
      await page.getByRole('button', { name }).tap();
      return page.getByRole('dialog', { name });
    },
  })),
];
