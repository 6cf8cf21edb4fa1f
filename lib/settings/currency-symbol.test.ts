import { findCurrencySymbolError } from './currency-symbol';

test.each(['', '$', 'MOP$', 'S/.', 'kr.', '💶💶💶💶'])('accepts "%s"', (symbol) => {
  expect(findCurrencySymbolError(symbol)).toBeNull();
});

test.each(['pesos', '💶💶💶💶💶'])('rejects "%s", which exceeds 4 code points', (symbol) => {
  expect(findCurrencySymbolError(symbol)).toBe('tooLong');
});

test.each(['1', 'R$2', '.', ',', '-'])(
  'rejects "%s", which reads as part of an amount',
  (symbol) => {
    expect(findCurrencySymbolError(symbol)).toBe('numeric');
  },
);
