import * as fc from 'fast-check';

import { SEEDED } from '@/test/support/property';

import { MAX_AMOUNT_CENTS, splitTotal } from './cents';

test.each([
  [10000, [3334, 3333, 3333]],
  [20000, [6668, 6666, 6666]],
])('splitTotal adds the remainder of %i to the first installment', (totalCents, expected) => {
  expect(splitTotal(totalCents, 3)).toEqual(expected);
});

test('splitTotal always sums to its total', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 120, max: MAX_AMOUNT_CENTS }),
      fc.integer({ min: 1, max: 120 }),
      (totalCents, partCount) => {
        expect(splitTotal(totalCents, partCount).reduce((sum, cents) => sum + cents)).toBe(
          totalCents,
        );
      },
    ),
    SEEDED,
  );
});
