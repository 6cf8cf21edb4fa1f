import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatter } from '@/lib/i18n/formatter';
import householdFile from '@/test/fixtures/backup-v1-household.json';
import {
  buildBackupText,
  buildLoanEntry,
  buildLoanSeries,
  DEFAULT_SETTINGS,
} from '@/test/support/backup-builders';
import { buildEntries, buildEntry } from '@/test/support/builders';

import { describeProblem } from './describe-problem';
import { InvalidBackupError } from './invalid-backup-error';
import { parseBackup } from './parse-backup';

const { t } = createI18n('en');
const HOUSEHOLD_TEXT = JSON.stringify(householdFile);

/** Unlike `buildBackupText`, accepts values of any type. An undefined value removes its key. */
function buildText(overrides: object): string {
  return JSON.stringify({ ...JSON.parse(buildBackupText()), ...overrides });
}

function getRejectionCause(text: string): string {
  try {
    parseBackup(text);
  } catch (error) {
    if (error instanceof InvalidBackupError) {
      return describeProblem(error.problem, t, createFormatter('en', DEFAULT_SETTINGS));
    }
    throw error;
  }
  throw new Error('Expected parseBackup to throw InvalidBackupError');
}

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('a valid file', () => {
  test('keeps every record of the version 1 fixture, and reads no interval as monthly', () => {
    expect(parseBackup(HOUSEHOLD_TEXT)).toEqual({
      createdAt: householdFile.createdAt,
      settings: householdFile.settings,
      series: householdFile.series.map((series) => ({ ...series, interval: 'monthly' })),
      entries: householdFile.entries,
    });
  });

  test.each([
    ['a byte order mark', `\uFEFF${HOUSEHOLD_TEXT}`],
    ['CRLF line endings', JSON.stringify(householdFile, null, 2).replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(householdFile, null, '\t')],
    ['reordered keys', JSON.stringify(householdFile, reverseKeys)],
    ['unknown keys', HOUSEHOLD_TEXT.replaceAll('{', '{"tags":[{}],')],
  ])('gives the same result with %s', (_name, text) => {
    expect(parseBackup(text)).toEqual(parseBackup(HOUSEHOLD_TEXT));
  });

  test('reads an absent note as empty and absent nullable fields as null', () => {
    const entry = buildEntry();
    const { note, paidDate, seriesId, seriesIndex, seriesCount, ...requiredFields } = entry;

    expect(parseBackup(buildText({ entries: [requiredFields] })).entries).toEqual([entry]);
  });

  test.each([
    { accentColor: '#123456' },
    { currencySymbol: '' },
    { leadDays: [] },
    { fontScale: 1.3 },
  ])('keeps the setting %j', (changes) => {
    const settings = { ...DEFAULT_SETTINGS, ...changes };

    expect(parseBackup(buildBackupText({ settings })).settings).toEqual(settings);
  });

  test.each([
    { description: '🏠'.repeat(60) },
    { status: 'paid', paidDate: '2199-12-31' },
    { dueDate: '2028-02-29' },
    { createdAt: '2027-01-01T12:00:00-03:00' },
  ] as const)('keeps an entry with %j', (changes) => {
    const entries = [buildEntry(changes)];

    expect(parseBackup(buildBackupText({ entries })).entries).toEqual(entries);
  });

  test('omits a series without entries', () => {
    expect(parseBackup(buildBackupText({ series: [buildLoanSeries()] })).series).toEqual([]);
  });

  test.each([
    { kind: 'installments', totalCents: null, expected: 2000 },
    { kind: 'installments', totalCents: 3000, expected: 2000 },
    { kind: 'recurring', totalCents: 3000, expected: null },
  ] as const)(
    'derives totalCents $expected for $kind with $totalCents',
    ({ expected, ...fields }) => {
      const entries = [buildLoanEntry(1), buildLoanEntry(3)];

      const { series } = parseBackup(
        buildBackupText({ series: [buildLoanSeries(fields)], entries }),
      );

      expect(series[0]?.totalCents).toBe(expected);
    },
  );
});

describe('an invalid file', () => {
  test.each([
    ['empty', ''],
    ['plain text', 'Milk, eggs, bread'],
    ['truncated', HOUSEHOLD_TEXT.slice(0, -2)],
    ['binary', '\uFFFDPNG\r\n\u001A\n\0\0'],
    ['nested without an end', '['.repeat(1_000_000)],
  ])('is unreadable when it is %s', (_name, text) => {
    expect(getRejectionCause(text)).toBe('It is damaged, incomplete or another kind of file');
  });

  test.each([
    ['null', 'null'],
    ['another object', '{"name":"duedot"}'],
    ['a deeply nested array', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('has the wrong format when it holds %s', (_name, text) => {
    expect(getRejectionCause(text)).toBe('It was not made by Duedot');
  });

  test.each([
    [{ version: 2 }, 'It was made by a newer version'],
    [{ version: 0 }, 'It has an invalid version number'],
    [{ version: '1' }, 'It has an invalid version number'],
    [{ createdAt: '2026-02-30T12:00:00Z' }, 'It has an invalid creation date'],
    [{ settings: undefined }, 'Its settings have an invalid format'],
    [{ series: {} }, 'It has an invalid list of series'],
    [{ entries: undefined }, 'It has an invalid list of entries'],
    [{ entries: [null] }, 'Entry 1 has an invalid format'],
  ])('with %j: %s', (changes, expected) => {
    expect(getRejectionCause(buildText(changes))).toBe(expected);
  });

  test('with 50,001 entries names the limit', () => {
    const text = buildBackupText({ entries: buildEntries(50_001) });

    expect(getRejectionCause(text)).toBe('It has more than 50,000 entries');
  });

  test.each([
    [{ fontFamily: 'Serif' }, 'font'],
    [{ fontScale: 130 }, 'text size'],
    [{ accentColor: 'blue' }, 'color'],
    [{ theme: 'sepia' }, 'theme'],
    [{ soundOn: 1 }, 'sound option'],
    [{ notifyTime: '24:00' }, 'notification time'],
    [{ leadDays: [2] }, 'choice of reminder days'],
    [{ currencySymbol: 'Reais' }, 'currency symbol'],
    [{ decimalSeparator: ' ' }, 'decimal separator'],
    [{ lastUnlockAt: 0 }, 'unlock date'],
  ])('with the setting %j names the %s', (changes, fieldLabel) => {
    const text = buildText({ settings: { ...DEFAULT_SETTINGS, ...changes } });

    expect(getRejectionCause(text)).toBe(`Its settings have an invalid ${fieldLabel}`);
  });

  test.each([
    [{ id: 'loan' }, 'a repeated ID'],
    [{ kind: 'loan' }, 'an invalid type'],
    [{ interval: 'daily' }, 'an invalid repeat interval'],
    [{ kind: 'installments', interval: 'weekly' }, 'an invalid repeat interval'],
    [{ count: 121 }, 'an invalid number of entries'],
    [{ totalCents: 0 }, 'an invalid total'],
    [{ firstDueDate: '2027-13-01' }, 'an invalid first due date'],
  ])('with a series that has %j reports %s', (changes, violation) => {
    const series = [buildLoanSeries(), { ...buildLoanSeries({ id: 'other' }), ...changes }];

    expect(getRejectionCause(buildText({ series }))).toBe(`Series 2 has ${violation}`);
  });

  test.each([
    [{ id: '' }, 'an invalid ID'],
    [{ id: 'a'.repeat(41) }, 'an invalid ID'],
    [{ id: 'loan-1' }, 'a repeated ID'],
    [{ type: 'expense' }, 'an invalid type'],
    [{ description: '  ' }, 'an invalid description'],
    [{ description: 'a'.repeat(61) }, 'an invalid description'],
    [{ description: 'Rent\0' }, 'an invalid description'],
    [{ note: '\ud83c' }, 'an invalid note'],
    [{ amountCents: 0 }, 'an invalid amount'],
    [{ amountCents: 19.9 }, 'an invalid amount'],
    [{ amountCents: '1990' }, 'an invalid amount'],
    [{ amountCents: 100_000_000_000 }, 'an invalid amount'],
    [{ dueDate: '2027-02-29' }, 'an invalid due date'],
    [{ dueDate: '1899-12-31' }, 'an invalid due date'],
    [{ status: 'overdue' }, 'an invalid status'],
    [{ status: 'paid', paidDate: '2027-04-31' }, 'an invalid paid date'],
    [{ status: 'paid' }, 'a status that does not match its paid date'],
    [{ paidDate: '2027-01-02' }, 'a status that does not match its paid date'],
    [{ seriesId: 'absent' }, 'a series that is not in the file'],
    [{ seriesId: null }, 'a series that is not in the file'],
    [{ seriesIndex: 0 }, 'an invalid installment number'],
    [{ seriesIndex: 4 }, 'an invalid installment number'],
    [{ seriesIndex: null }, 'an invalid installment number'],
    [{ seriesIndex: 1 }, 'a repeated installment number'],
    [{ seriesCount: 4 }, 'an invalid installment count'],
    [{ updatedAt: 'yesterday' }, 'an invalid date of last change'],
  ])('with an entry that has %j reports %s', (changes, violation) => {
    const entries = [buildLoanEntry(1), { ...buildLoanEntry(2), ...changes }];

    const text = buildText({ series: [buildLoanSeries()], entries });

    expect(getRejectionCause(text)).toBe(`Entry 2 has ${violation}`);
  });
});
