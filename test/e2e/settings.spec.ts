import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR = '[role=button], [role=radio], [role=checkbox], [role=switch]';

async function openSettings(page: Page, path: string) {
  await page.goto(path);
  await page.getByTestId('tab-settings').tap();
}

/** Lists the visible controls that are too small to tap or extend past the side of the window. */
function listUnusableControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => !control.closest('[aria-hidden=true]'))
        .filter((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize || left < 0 || right > innerWidth;
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TOUCH_SIZE,
  );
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

test.describe('on a small phone with the largest text', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'pt-BR' });

  test('every control of the screen can be tapped', async ({ page }) => {
    await openSettings(page, '/?scenario=extremes');
    await expect(page.getByRole('radio', { name: 'Grafite' })).toBeVisible();

    expect(await listUnusableControls(page)).toEqual([]);
  });

  for (const label of ['Tamanho do texto', 'Horário do aviso', 'Símbolo da moeda']) {
    test(`every control of the sheet "${label}" can be tapped`, async ({ page }) => {
      await openSettings(page, '/?scenario=extremes');

      await page.getByRole('button', { name: label }).tap();

      await expect(page.getByRole('dialog', { name: label })).toBeVisible();
      expect(await listUnusableControls(page)).toEqual([]);
    });
  }
});
