import type { Locator, Page } from '@playwright/test';

import type { SqlValue } from '@/lib/services';

import { expect } from '../fixtures';

export const HOUSEHOLD_PATH = 'test/fixtures/backup-v1-household.json';

export function findButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function findField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function waitForMonth(page: Page) {
  await page.getByTestId('total-forecast-net').waitFor();
}

export async function openDay(page: Page, dayOfMonth: string) {
  await page.getByTestId(`day-cell-2027-01-${dayOfMonth}`).tap();
}

export async function openTab(page: Page, tab: 'year' | 'search' | 'settings') {
  await page.getByTestId(`tab-${tab}`).tap();
}

/** A recycled list mounts an element only near the viewport, so this scrolls until it exists. */
export async function scrollToElement(page: Page, element: Locator): Promise<Locator> {
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(element).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  // The list grows when the rows above the element have been measured.
  await page.waitForTimeout(200);
  await element.scrollIntoViewIfNeeded();
  return element;
}

/** Makes every later statement that contains `keyword` throw. */
export async function failStatements(page: Page, keyword: 'SELECT' | 'BEGIN') {
  await page.evaluate((failingKeyword) => {
    window.previewServices.sqlite.beforeStatement = (statement) => {
      if (statement.includes(failingKeyword)) {
        throw new Error(`Injected failure of a ${failingKeyword} statement`);
      }
    };
  }, keyword);
}

/** Leaves each later call of `method` pending if its statement or parameters contain `text`. */
export async function suspendConnection(
  page: Page,
  method: 'queryRows' | 'runStatement',
  text = '',
) {
  await page.evaluate(
    async (options) => {
      const connection = await window.previewServices.sqlite.openConnection();
      const callMethod: (statement: string, parameters?: SqlValue[]) => unknown =
        connection[options.method];
      Object.assign(connection, {
        [options.method]: (...query: Parameters<typeof callMethod>) =>
          query.join().includes(options.text) ? new Promise(() => undefined) : callMethod(...query),
      });
    },
    { method, text },
  );
}

export async function pickFile(
  page: Page,
  button: Locator,
  file: Parameters<Locator['setInputFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await button.tap();
  await (await fileChooser).setFiles(file);
}
