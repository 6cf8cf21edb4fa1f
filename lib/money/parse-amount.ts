import { getGroupSeparator, MAX_AMOUNT_CENTS, type Cents, type MoneyFormat } from './cents';

export type AmountError = 'notPositive' | 'tooManyDecimals' | 'malformed' | 'tooLarge';
export type ParsedAmount = { amountCents: Cents } | { error: AmountError };

const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}(\s\d{3})+$/;
const SEPARATOR_GROUPED_PATTERN = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const DIGITS_PATTERN = /^\d*$/;

function removeCurrencySymbol(text: string, currencySymbol: string): string {
  // A symbol made of digits or separators cannot be told apart from the amount.
  if (/^[\d.,\s]*$/.test(currencySymbol)) {
    return text;
  }
  if (text.startsWith(currencySymbol)) {
    return text.slice(currencySymbol.length);
  }
  return text.endsWith(currencySymbol) ? text.slice(0, -currencySymbol.length) : text;
}

/** Returns the index of the character that acts as the decimal separator, or `text.length`. */
function findDecimalIndex(text: string, format: MoneyFormat): number {
  if (text.includes(format.decimalSeparator)) {
    return text.indexOf(format.decimalSeparator);
  }
  // Some keypads offer only the other separator. Before one or two final digits it is no grouping.
  const otherIndex = text.indexOf(getGroupSeparator(format.decimalSeparator));
  return otherIndex >= 0 && /^\d{0,2}$/.test(text.slice(otherIndex + 1)) ? otherIndex : text.length;
}

export function parseAmount(input: string, format: MoneyFormat): ParsedAmount {
  const text = removeCurrencySymbol(input.trim(), format.currencySymbol).trim();
  if (/^[-−]/.test(text)) {
    return { error: 'notPositive' };
  }
  const decimalIndex = findDecimalIndex(text, format);
  const integerPart = text.slice(0, decimalIndex);
  const fractionPart = text.slice(decimalIndex + 1);
  const isIntegerPartValid = [
    DIGITS_PATTERN,
    SPACE_GROUPED_PATTERN,
    SEPARATOR_GROUPED_PATTERN,
  ].some((pattern) => pattern.test(integerPart));
  if (!isIntegerPartValid || !DIGITS_PATTERN.test(fractionPart)) {
    return { error: 'malformed' };
  }
  if (fractionPart.length > 2) {
    return { error: 'tooManyDecimals' };
  }
  const amountCents = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  if (amountCents === 0) {
    return { error: 'notPositive' };
  }
  return amountCents > MAX_AMOUNT_CENTS ? { error: 'tooLarge' } : { amountCents };
}
