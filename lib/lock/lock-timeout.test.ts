import { hasLockTimedOut } from './lock-timeout';

test.each([
  [0, false],
  [29_999, false],
  [30_000, true],
  [-1, true],
])('hasLockTimedOut after %i ms is %s', (elapsedMs, expected) => {
  expect(hasLockTimedOut(1_000_000, 1_000_000 + elapsedMs)).toBe(expected);
});
