import { serializeBackup, type Backup } from '@/lib/backup/backup';
import type { Entry } from '@/lib/entries/entry';
import type { Series } from '@/lib/entries/series';
import { buildDefaultSettings } from '@/lib/settings/settings';
import { findSettings } from '@/lib/storage/settings-repository';
import type { Runtime } from '@/lib/store/runtime';

import { buildEntry } from './builders';
import { readEntries, readSeries } from './test-runtime';

export const DEFAULT_SETTINGS = buildDefaultSettings({
  currencySymbol: '$',
  decimalSeparator: '.',
});

export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    createdAt: '2026-05-02T12:00:00.000Z',
    settings: DEFAULT_SETTINGS,
    series: [],
    entries: [],
    ...overrides,
  };
}

export function buildBackupText(overrides: Partial<Backup> = {}): string {
  return serializeBackup(buildBackup(overrides));
}

export function buildLoanSeries(overrides: Partial<Series> = {}): Series {
  return {
    id: 'loan',
    kind: 'installments',
    interval: 'monthly',
    count: 3,
    totalCents: 1000,
    firstDueDate: '2027-01-20',
    ...overrides,
  };
}

/** An installment of `buildLoanSeries()`, with the id `loan-<seriesIndex>`. */
export function buildLoanEntry(seriesIndex: number, overrides: Partial<Entry> = {}): Entry {
  return buildEntry({
    id: `loan-${seriesIndex}`,
    description: 'Loan',
    amountCents: 1000,
    seriesId: 'loan',
    seriesIndex,
    seriesCount: 3,
    ...overrides,
  });
}

/** Reads everything that a backup holds. */
export async function readBackupData({ database }: Pick<Runtime, 'database'>) {
  return {
    settings: await database.read(findSettings),
    series: await readSeries({ database }),
    entries: await readEntries({ database }),
  };
}
