import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test } from './fixtures';
import { listOverflowingWords, listUnusableControls } from './layout-checks';
import { SCREEN_STATES } from './states/catalog';
import { openState, VARIANTS } from './states/screen-state';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  return page.evaluate(async (runOnly) => {
    // The theme is applied in the frame after the media query changes.
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });

    // WCAG 2.5.3 requires the label in the name, and axe takes all of a control's text for its
    // label. In a day cell, a row or a card, the label is the first line and the rest is data.
    function hasLabelInName(selector: string): boolean {
      const control = document.querySelector<HTMLElement>(selector)!;
      const label = control.innerText.split('\n').find((line) => /[\p{L}\d]/u.test(line))!;
      return control.ariaLabel!.includes(label);
    }

    return violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(
          ({ target }) => id !== 'label-content-name-mismatch' || !hasLabelInName(`${target}`),
        )
        .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  }, WCAG_TAGS);
}

test.describe('WCAG A and AA in both themes', () => {
  test.use(VARIANTS.light);

  for (const state of SCREEN_STATES) {
    test(`${state.name} has no violation`, async ({ page }) => {
      await openState(page, state, 'light');
      await page.evaluate(axe.source);

      const light = await listViolations(page, 'light');
      const dark = await listViolations(page, 'dark');

      expect({ light, dark }).toEqual({ light: [], dark: [] });
    });
  }
});

test.describe('a small phone with the largest text', () => {
  test.use(VARIANTS.small);

  for (const state of SCREEN_STATES) {
    test(`${state.name} fits`, async ({ page }) => {
      await openState(page, state, 'small');

      const controls = await listUnusableControls(page);
      const words = await listOverflowingWords(page);

      expect({ controls, words }).toEqual({ controls: [], words: [] });
    });
  }
});
