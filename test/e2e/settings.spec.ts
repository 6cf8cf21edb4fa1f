import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

async function openSettings(page: Page, path: string) {
  await page.goto(path);
  await page.getByTestId('tab-settings').tap();
}

test('acceptance check 12: the dark theme applies at once and after a reload', async ({ page }) => {
  await openSettings(page, '/');

  await page.getByRole('radio', { name: 'Dark' }).tap();

  await expect(page.getByTestId('add-entry')).toHaveCSS('border-color', 'rgb(28, 28, 30)');
  await page.reload();
  await expect(page.getByTestId('add-entry')).toHaveCSS('border-color', 'rgb(28, 28, 30)');
});

test('the System theme follows the device while the app is open', async ({ page }) => {
  await openSettings(page, '/?scenario=empty');
  const heading = page.getByRole('heading', { name: 'Settings' });
  await expect(heading).toHaveCSS('color', 'rgb(15, 23, 42)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(heading).toHaveCSS('color', 'rgb(248, 250, 252)');
});

test('a currency symbol typed key by key applies to the totals', async ({ page }) => {
  await openSettings(page, '/?scenario=household');
  await page.getByRole('button', { name: /^Currency symbol/ }).tap();
  const field = page.getByRole('textbox', { name: 'Symbol' });

  await field.clear();
  await field.pressSequentially('CHF');
  await field.press('Enter');

  await page.getByTestId('tab-month').tap();
  await expect(page.getByTestId('total-open-payable')).toHaveText(/^CHF\d/);
});
