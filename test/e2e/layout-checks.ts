import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();
const EXPOSED_SELECTOR = ':not([aria-hidden=true], [aria-hidden=true] *)';

/** Lists the controls that are too small to tap or extend past a side of the window. */
export function listUnusableControls(page: Page): Promise<string[]> {
  return page.locator(`:is(${CONTROL_SELECTOR})${EXPOSED_SELECTOR}:visible`).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const { width, height, left, right } = control.getBoundingClientRect();
        // The amount input has an empty overhang, which may leave the window.
        const isOutside = left < 0 || (right > innerWidth && control.tagName !== 'INPUT');
        return Math.round(Math.min(width, height)) < minSize || isOutside
          ? `${control.ariaLabel ?? control.textContent}: ${width} × ${height} at x = ${left}`
          : [];
      }),
    MIN_TOUCH_SIZE,
  );
}

/** Lists the words that are split over two lines, or extend past the window or their control. */
export function listOverflowingWords(page: Page): Promise<string[]> {
  return page.locator(`#root ${EXPOSED_SELECTOR}`).evaluateAll(
    (elements, controlSelector) =>
      elements.flatMap((element) => {
        const bounds = (element.closest(controlSelector) ?? document.body).getBoundingClientRect();
        const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
        return textNodes.flatMap((node) =>
          [...node.data.matchAll(/[^\s-]+/g)].flatMap(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lines = [...range.getClientRects()];
            const isOutside = lines.some(
              ({ left, right }) => left < bounds.left - 1 || right > bounds.right + 1,
            );
            return isOutside || new Set(lines.map(({ top }) => top)).size > 1 ? word : [];
          }),
        );
      }),
    CONTROL_SELECTOR,
  );
}
