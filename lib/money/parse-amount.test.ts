import * as fc from 'fast-check';

import { SEEDED } from '@/test/support/property';

import { DECIMAL_SEPARATORS, MAX_AMOUNT_CENTS } from './cents';
import { formatMoney } from './format-money';
import { parseAmount } from './parse-amount';

// Each row holds the text, then the result with the separator "." and with ",".
const CASES = [
  ['1200', 120000, 120000],
  ['19.90', 1990, 1990],
  ['19,90', 1990, 1990],
  ['19.9', 1990, 1990],
  ['47,30', 4730, 4730],
  ['12.5', 1250, 1250],
  ['.5', 50, 50],
  ['0,5', 50, 50],
  ['12.', 1200, 1200],
  ['1,200', 120000, 'tooManyDecimals'],
  ['1.200', 'tooManyDecimals', 120000],
  ['1,200.00', 120000, 'malformed'],
  ['1,200.50', 120050, 'malformed'],
  ['1.200,50', 'malformed', 120050],
  ['1 200.50', 120050, 120050],
  ['1\u00a0200', 120000, 120000],
  ['0,123', 'malformed', 'tooManyDecimals'],
  ['12,34.5', 'malformed', 'malformed'],
  ['1e3', 'malformed', 'malformed'],
  ['12 abc', 'malformed', 'malformed'],
  [' $ 12 ', 1200, 1200],
  ['12$', 1200, 1200],
  ['', 'notPositive', 'notPositive'],
  ['0', 'notPositive', 'notPositive'],
  ['0.00', 'notPositive', 'notPositive'],
  ['-5', 'notPositive', 'notPositive'],
  ['-$5', 'notPositive', 'notPositive'],
  ['999999999.99', 99999999999, 99999999999],
  ['1000000000', 'tooLarge', 'tooLarge'],
] as const;

describe.each([
  ['.', 1],
  [',', 2],
] as const)('parseAmount with the separator "%s"', (decimalSeparator, columnIndex) => {
  test.each(CASES.map((row) => [row[0], row[columnIndex]] as const))(
    'reads "%s" as %s',
    (text, expected) => {
      expect(parseAmount(text, { decimalSeparator, currencySymbol: '$' })).toEqual(
        typeof expected === 'number' ? { amountCents: expected } : { error: expected },
      );
    },
  );
});

test('parseAmount does not remove digits that equal the currency symbol', () => {
  expect(parseAmount('100', { decimalSeparator: '.', currencySymbol: '1' })).toEqual({
    amountCents: 10000,
  });
});

test('parseAmount returns any amount that formatMoney wrote', () => {
  const moneyFormats = fc.record({
    decimalSeparator: fc.constantFrom(...DECIMAL_SEPARATORS),
    currencySymbol: fc.constantFrom('$', 'R$', '€', 'kr.', ''),
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
      moneyFormats,
      (amountCents, format) => {
        expect(parseAmount(formatMoney(amountCents, format), format)).toEqual({ amountCents });
      },
    ),
    SEEDED,
  );
});
