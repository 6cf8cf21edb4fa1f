import type { Page } from '@playwright/test';

import { expect, swipeHorizontally, test } from './fixtures';

async function addEntry(page: Page, fields: Record<string, string>) {
  await page.getByTestId('add-entry').tap();
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
}

test('acceptance checks 1 and 5: a bill dated yesterday has a red dot, a ring and its total', async ({
  page,
}) => {
  await page.goto('/?scenario=empty');
  await addEntry(page, { Amount: '1200.00', Description: 'Rent', 'Due date': '01/10/2027' });

  await page.getByTestId('save-entry').tap();

  const cell = page.getByTestId('day-cell-2027-01-10');
  await expect(cell.getByTestId('dot-payable')).toHaveCSS('background-color', 'rgb(209, 31, 47)');
  await expect(cell.getByTestId('ring-payable')).toBeVisible();
  await expect(page.getByTestId('total-open-payable')).toHaveText('$1,200.00');
});

test('acceptance checks 2 and 3: a total is split over month ends', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await addEntry(page, {
    Amount: '100',
    Description: 'Sofa',
    'Due date': '01/31/2027',
    Installments: '3',
  });
  await page.getByRole('radio', { name: 'Total' }).tap();

  await page.getByTestId('save-entry').tap();

  await expect(page.getByTestId('entry-row')).toHaveText([
    /1\/3Jan 31.*33\.34/,
    /2\/3Feb 28.*33\.33/,
    /3\/3Mar 31.*33\.33/,
  ]);
});

test('acceptance check 4: a swipe on the Day list turns the dot grey', async ({ page }) => {
  await page.goto('/?scenario=household');
  await page.getByTestId('day-cell-2027-01-15').tap();

  await swipeHorizontally(page, page.getByRole('button', { name: /^Internet/ }), -150);
  await expect(page.getByText('Internet marked as paid')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expect(page.getByTestId('day-cell-2027-01-15').getByTestId('dot-paid')).toBeVisible();
});

test('a swipe on the grid changes the month', async ({ page }) => {
  await page.goto('/?scenario=household');

  await swipeHorizontally(page, page.getByTestId('day-cell-2027-01-14'), -150);

  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('a new form takes typing in the amount without a tap', async ({ page }) => {
  await page.goto('/?scenario=empty');

  await page.getByTestId('add-entry').tap();

  await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
});

test('an entry survives a reload', async ({ page }) => {
  await page.goto('/');
  await addEntry(page, { Amount: '80', Description: 'Dentist' });
  await page.getByTestId('save-entry').tap();
  await expect(page.getByRole('button', { name: /^Dentist/ })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Dentist/ })).toBeVisible();
});

test('the focused field scrolls into view when the keyboard shrinks the form', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await page.getByTestId('add-entry').tap();
  const noteField = page.getByLabel('Note', { exact: true });
  await noteField.tap();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(noteField).toBeInViewport({ ratio: 1 });
});
