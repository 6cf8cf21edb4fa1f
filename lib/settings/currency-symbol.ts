import { isStorableText } from '@/lib/entries/text';

import { MAX_CURRENCY_SYMBOL_LENGTH } from './settings';

// Contains a digit, or consists of separators and signs. `S/.` and `kr.` do not match.
const NUMERIC_PATTERN = /\d|^[.,+−-]+$/;

/** An empty `symbol` is valid. One that would read as a part of the amount after it is not. */
export function findCurrencySymbolError(symbol: string): 'tooLong' | 'numeric' | null {
  if (!isStorableText(symbol, MAX_CURRENCY_SYMBOL_LENGTH)) {
    return 'tooLong';
  }
  return NUMERIC_PATTERN.test(symbol) ? 'numeric' : null;
}
