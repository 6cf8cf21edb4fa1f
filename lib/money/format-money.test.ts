import { abbreviateSignedAmount, formatSignedMoney } from './format-money';

test.each([
  [147437, '+$1,474.37'],
  [-5, '−$0.05'],
  [0, '$0.00'],
  [-0, '$0.00'],
  [4999999999950000, '+$49,999,999,999,500.00'],
])('formatSignedMoney writes %i cents as %s', (cents, expected) => {
  expect(formatSignedMoney(cents, { currencySymbol: '$', decimalSeparator: '.' })).toBe(expected);
});

test('formatSignedMoney groups with dots when the decimal separator is a comma', () => {
  expect(formatSignedMoney(-123456789, { currencySymbol: 'R$', decimalSeparator: ',' })).toBe(
    '−R$1.234.567,89',
  );
});

test.each([
  [0, '0'],
  [-40, '−0.40'],
  [-4620, '−46'],
  [99949, '+999'],
  [99950, '+1k'],
  [-132715, '−1.3k'],
  [245000, '+2.5k'],
  [1249000, '+12k'],
  [99999999, '+1M'],
  [-99999999999, '−1B'],
])('abbreviateSignedAmount writes %i cents as %s', (cents, expected) => {
  expect(abbreviateSignedAmount(cents, '.')).toBe(expected);
});
