import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

async function openSearch(page: Page, scenario = 'household') {
  await page.goto(`/?scenario=${scenario}`);
  await page.getByTestId('tab-search').tap();
}

async function downloadExport(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).tap();
  return readFile(await (await download).path(), 'utf8');
}

async function selectThisYear(page: Page) {
  await page.getByRole('button', { name: 'Choose a period' }).tap();
  await page.getByRole('radio', { name: /^This year/ }).tap();
  await expect(page.getByText('Dec 31', { exact: true })).toBeVisible();
}

test('the search text keeps focus while the results change', async ({ page }) => {
  await openSearch(page);
  const input = page.getByLabel('Search description or note');

  await input.pressSequentially('laptop', { delay: 50 });

  await expect(page.getByRole('heading', { name: '1 entry' })).toBeVisible();
  await expect(input).toBeFocused();
});

test('a date field keeps focus while the results are replaced by an error', async ({ page }) => {
  await openSearch(page);
  const input = page.getByLabel('To', { exact: true });
  await input.clear();

  await input.pressSequentially('12312026', { delay: 50 });

  await expect(page.getByText('From must be on or before To')).toBeVisible();
  await expect(input).toBeFocused();
});

test('the dates are not clipped at 320 points with the largest text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSearch(page, 'extremes');

  const clippedWidth = await page
    .getByLabel('From', { exact: true })
    .evaluate((input) => input.scrollWidth - input.clientWidth);

  expect(clippedWidth).toBe(0);
});

test('scrolling reaches the last entry of a period with several pages', async ({ page }) => {
  await openSearch(page);
  await selectThisYear(page);
  const list = page.getByTestId('search-results');

  await expect(async () => {
    await list.hover();
    await page.mouse.wheel(0, 3000);
    await expect(list.getByText(/^Dec 2\d ·/).first()).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('Export CSV downloads a row for each listed entry', async ({ page }) => {
  await openSearch(page);
  await expect(page.getByRole('heading', { name: '16 entries' })).toBeVisible();

  const csv = await downloadExport(page, 'Export CSV');

  expect(csv.trimEnd().split('\r\n')).toHaveLength(1 + 16);
});

test('each page of the report prints on one sheet', async ({ page }) => {
  await openSearch(page, 'extremes');
  await page.getByLabel('From', { exact: true }).fill('01/01/2020');
  await page.getByLabel('To', { exact: true }).fill('12/31/2027');
  await page.setContent(await downloadExport(page, 'Export PDF'));
  const sectionCount = await page.locator('section').count();

  const pdf = await page.pdf({
    format: 'Letter',
    margin: { top: '0.5in', right: '0.5in', bottom: '0.5in', left: '0.5in' },
  });

  expect(sectionCount).toBeGreaterThan(5);
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(sectionCount);
});
