import type { Page } from '@playwright/test';

import { dragHorizontally, test } from '../e2e/fixtures';
import { openDay } from '../e2e/states/actions';
import { SCREEN_STATES } from '../e2e/states/catalog';
import {
  openState,
  VARIANTS,
  type ScreenState,
  type VariantName,
} from '../e2e/states/screen-state';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_PAGE_COUNT = 4;
const ROW_RENDER_TIME_MS = 200;

/** Absent from the catalog, because the row is meant to be partly outside the screen. */
const SWIPE_STATE: ScreenState = {
  name: 'day-swipe',
  open: async ({ page }) => {
    await openDay(page, '15');
    const row = page.getByRole('button', { name: /^Internet/ });
    await dragHorizontally(page, row, -110);
    return row;
  },
};

/** Scrolls the view in the middle of the screen to `pageIndex`. Resolves to whether it moved. */
function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.evaluate((index) => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto')!;
    const previousOffset = scrollView.scrollTop;
    scrollView.scrollTop = index * scrollView.clientHeight * 0.9;
    return index === 0 || scrollView.scrollTop > previousOffset;
  }, pageIndex);
}

for (const variantName of Object.keys(VARIANTS) as VariantName[]) {
  test.describe(variantName, () => {
    test.use(VARIANTS[variantName]);

    for (const state of [...SCREEN_STATES, SWIPE_STATE]) {
      test(state.name, async ({ page }) => {
        const basePath = `${OUTPUT_DIRECTORY}/${variantName}/${state.name}`;
        await openState(page, state, variantName);
        if (!state.isScrollable) {
          await page.screenshot({ path: `${basePath}.png` });
          return;
        }
        for (let index = 0; index < MAX_PAGE_COUNT && (await scrollToPage(page, index)); index++) {
          await page.waitForTimeout(ROW_RENDER_TIME_MS);
          await page.screenshot({ path: `${basePath}-${index + 1}.png` });
        }
      });
    }
  });
}
