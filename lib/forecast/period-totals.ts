import type { Cents } from '@/lib/money/cents';

import { getOpenNetCents, type DaySummary } from './day-summary';

export interface PeriodTotals {
  openPayableCents: Cents;
  openReceivableCents: Cents;
  paidCents: Cents;
  receivedCents: Cents;
  /** Receivables minus payables, over open entries. */
  openNetCents: Cents;
  /** Receivables minus payables, over open and paid entries. */
  forecastNetCents: Cents;
  entryCount: number;
  settledCount: number;
}

/** The one implementation of the totals that screens and reports show. */
export function computePeriodTotals(days: readonly DaySummary[]): PeriodTotals {
  const sums = {
    openPayableCents: 0,
    openReceivableCents: 0,
    paidCents: 0,
    receivedCents: 0,
    entryCount: 0,
    settledCount: 0,
  };
  for (const day of days) {
    sums.openPayableCents += day.openPayableCents;
    sums.openReceivableCents += day.openReceivableCents;
    sums.paidCents += day.paidCents;
    sums.receivedCents += day.receivedCents;
    sums.entryCount += day.openPayableCount + day.openReceivableCount + day.settledCount;
    sums.settledCount += day.settledCount;
  }
  const openNetCents = getOpenNetCents(sums);
  return {
    ...sums,
    openNetCents,
    forecastNetCents: openNetCents + sums.receivedCents - sums.paidCents,
  };
}
