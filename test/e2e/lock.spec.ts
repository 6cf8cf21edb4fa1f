import { expect, test } from './fixtures';

test('acceptance check 7: a cancelled prompt hides the calendar until Retry succeeds', async ({
  page,
}) => {
  await page.goto('/?scenario=household&lock=cancel');
  await expect(page.getByText('Unlock to continue')).toBeVisible();
  await expect(page.getByTestId('day-cell-2027-01-12')).toBeHidden();

  await page.evaluate(() => (window.previewServices.authenticator.outcome = 'success'));
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByTestId('day-cell-2027-01-12')).toBeVisible();
});

test('only Retry is exposed when the app locks above a form, which keeps its input', async ({
  page,
}) => {
  await page.goto('/?scenario=household');
  await page.getByTestId('add-entry').tap();
  await page.getByLabel('Description', { exact: true }).fill('Gym');

  await page.evaluate(() => {
    window.previewServices.authenticator.outcome = 'cancel';
    window.previewServices.lifecycle.setStatus('background');
  });
  await page.clock.fastForward(30_000);
  await page.evaluate(() => window.previewServices.lifecycle.setStatus('active'));
  await expect(page.getByRole('button')).toHaveText([/Retry/]);
  await page.evaluate(() => (window.previewServices.authenticator.outcome = 'success'));
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Gym');
});

test('the no-lock notice goes away without a tap', async ({ page }) => {
  await page.goto('/?scenario=household&lock=none');
  const notice = page.getByText('Duedot stays unprotected');
  await expect(notice).toBeVisible();

  await page.clock.fastForward(6000);

  await expect(notice).toBeHidden();
});
