import {
  CENTS_PER_UNIT,
  getGroupSeparator,
  type Cents,
  type DecimalSeparator,
  type MoneyFormat,
} from './cents';

const MINUS_SIGN = '−';
const MAGNITUDE_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

function getSign(cents: Cents): string {
  if (cents === 0) {
    return '';
  }
  return cents < 0 ? MINUS_SIGN : '+';
}

/** Formats the absolute value with two decimals and no grouping: `1200.00`. */
export function formatPlainAmount(cents: Cents, decimalSeparator: DecimalSeparator): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return digits.slice(0, -2) + decimalSeparator + digits.slice(-2);
}

/** Formats the absolute value with grouping: `1,200.00`. */
export function formatAmount(cents: Cents, decimalSeparator: DecimalSeparator): string {
  return formatPlainAmount(cents, decimalSeparator).replace(
    /\B(?=(\d{3})+[.,])/g,
    getGroupSeparator(decimalSeparator),
  );
}

/** Formats the absolute value with the currency symbol: `$1,200.00`. */
export function formatMoney(cents: Cents, format: MoneyFormat): string {
  return format.currencySymbol + formatAmount(cents, format.decimalSeparator);
}

/** Formats a net: `+$1,200.00`, `−$46.20` or `$0.00`. */
export function formatSignedMoney(cents: Cents, format: MoneyFormat): string {
  return getSign(cents) + formatMoney(cents, format);
}

/** Rounds a net to at most three digits: `−46`, `+2.5k`, `−120k`. */
export function abbreviateSignedAmount(cents: Cents, decimalSeparator: DecimalSeparator): string {
  const absoluteCents = Math.abs(cents);
  if (absoluteCents > 0 && absoluteCents < CENTS_PER_UNIT) {
    return getSign(cents) + formatPlainAmount(cents, decimalSeparator);
  }
  let divisor = CENTS_PER_UNIT;
  let suffixIndex = 0;
  while (Math.round(absoluteCents / divisor) >= 1000) {
    divisor *= 1000;
    suffixIndex += 1;
  }
  const tenths = Math.round(absoluteCents / (divisor / 10));
  const rounded =
    suffixIndex > 0 && tenths < 100 ? tenths / 10 : Math.round(absoluteCents / divisor);
  return (
    getSign(cents) +
    String(rounded).replace('.', decimalSeparator) +
    MAGNITUDE_SUFFIXES[suffixIndex]
  );
}
