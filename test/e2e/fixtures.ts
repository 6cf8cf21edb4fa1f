import { test as base, expect, type Locator, type Page } from '@playwright/test';

export { expect };

/** Starts each test on Monday, 2027-01-11 at 09:41, and fails it on any warning or error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    await page.clock.setSystemTime(new Date('2027-01-11T09:41:00-05:00'));
    await runTest(page);
    expect(messages).toEqual([]);
  },
});

/** Moves a finger and leaves it on the screen. A mouse drag would also press the element. */
export async function dragHorizontally(page: Page, locator: Locator, distance: number) {
  const box = (await locator.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= 10; step++) {
    const touchPoints = [{ ...start, x: start.x + (distance * step) / 10 }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  return session;
}

export async function swipeHorizontally(page: Page, locator: Locator, distance: number) {
  const session = await dragHorizontally(page, locator, distance);
  // Without a rest the finger starts a fling, and Chromium uses the next tap to stop it.
  await page.waitForTimeout(150);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
