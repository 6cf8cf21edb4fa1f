/** An integer number of cents. Money is never a fraction. */
export type Cents = number;

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export interface MoneyFormat {
  currencySymbol: string;
  decimalSeparator: DecimalSeparator;
}

export const CENTS_PER_UNIT = 100;
export const MAX_AMOUNT_CENTS: Cents = 99_999_999_999;

export function getGroupSeparator(decimalSeparator: DecimalSeparator): DecimalSeparator {
  return decimalSeparator === '.' ? ',' : '.';
}

/** Splits `totalCents` into equal parts and adds the remainder to the first. */
export function splitTotal(totalCents: Cents, partCount: number): Cents[] {
  const partCents = Math.floor(totalCents / partCount);
  const remainderCents = totalCents % partCount;
  return Array.from({ length: partCount }, (_, index) =>
    index === 0 ? partCents + remainderCents : partCents,
  );
}
