import * as fc from 'fast-check';

import type { Backup } from '@/lib/backup/backup';
import { InvalidBackupError } from '@/lib/backup/invalid-backup-error';
import { parseBackup } from '@/lib/backup/parse-backup';
import { addCalendarDays } from '@/lib/dates/calendar-date';
import { ENTRY_TYPES } from '@/lib/entries/entry';
import { AMOUNT_MODES, type EntryDraft, type SeriesPlan } from '@/lib/entries/entry-draft';
import { SERIES_INTERVALS } from '@/lib/entries/series';
import { DECIMAL_SEPARATORS, MAX_AMOUNT_CENTS } from '@/lib/money/cents';
import { FONT_FAMILIES, LEAD_DAY_OPTIONS, THEME_MODES } from '@/lib/settings/settings';
import {
  buildBackupText,
  buildLoanEntry,
  buildLoanSeries,
  readBackupData,
} from '@/test/support/backup-builders';
import { buildEntry } from '@/test/support/builders';
import { SEED } from '@/test/support/property';
import { createTestRuntime, readEntries, type TestRuntime } from '@/test/support/test-runtime';

import { buildBackupFile } from './backup-actions';
import { removeEntry } from './entry-actions';
import { mergeBackup, previewImport, replaceWithBackup } from './import-actions';

function buildTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((text) => text !== '\0'),
    fc.constantFrom('"', '\\', "'", '\n', '\u0001', '\uFEFF', ' ', '1', 'Á'),
  );
  return fc.string({ unit, maxLength, size: 'max' });
}

const dateArbitrary = fc.nat(100_000).map((dayCount) => addCalendarDays('1900-01-01', dayCount));
const countArbitrary = fc.integer({ min: 2, max: 12 });

const draftArbitrary = fc.record<EntryDraft>({
  type: fc.constantFrom(...ENTRY_TYPES),
  description: buildTextArbitrary(60).filter((text) => text.trim() !== ''),
  note: buildTextArbitrary(200),
  amountCents: fc.integer({ min: 12, max: MAX_AMOUNT_CENTS }),
  dueDate: dateArbitrary,
  paidBeforeDate: fc.option(dateArbitrary),
  seriesPlan: fc.oneof<fc.Arbitrary<SeriesPlan | null>[]>(
    fc.constant(null),
    fc.record({
      kind: fc.constant('installments'),
      count: countArbitrary,
      amountMode: fc.constantFrom(...AMOUNT_MODES),
    }),
    fc.record({
      kind: fc.constant('recurring'),
      count: countArbitrary,
      interval: fc.constantFrom(...SERIES_INTERVALS),
    }),
  ),
});

const settingsArbitrary = fc.record({
  fontFamily: fc.constantFrom(...FONT_FAMILIES),
  fontScale: fc.double({ min: 0.9, max: 1.3, noNaN: true }),
  accentColor: fc.stringMatching(/^#[0-9A-F]{6}$/),
  theme: fc.constantFrom(...THEME_MODES),
  soundOn: fc.boolean(),
  notifyTime: fc.stringMatching(/^([01][0-9]|2[0-3]):[0-5][0-9]$/),
  leadDays: fc.subarray([...LEAD_DAY_OPTIONS]),
  currencySymbol: buildTextArbitrary(4),
  decimalSeparator: fc.constantFrom(...DECIMAL_SEPARATORS),
});

async function expectLosslessRoundTrip(source: TestRuntime) {
  const target = await createTestRuntime();
  await replaceWithBackup(target, parseBackup((await buildBackupFile(source)).text));
  expect(await readBackupData(target)).toEqual(await readBackupData(source));
}

test('export then import returns the same data for any database', async () => {
  const draftsArbitrary = fc.array(draftArbitrary, { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(
      draftsArbitrary,
      settingsArbitrary,
      fc.nat(),
      async (drafts, settings, deletedIndex) => {
        const runtime = await createTestRuntime({ drafts, settings });
        const entries = await readEntries(runtime);
        await removeEntry(runtime, entries[deletedIndex % entries.length]!.id);

        await expectLosslessRoundTrip(runtime);
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
});

describe('a mutated file', () => {
  const stored = {
    series: [buildLoanSeries({ totalCents: 2000 })],
    entries: [buildLoanEntry(1), buildLoanEntry(2), buildEntry({ paidDate: '2027-01-02' })],
  };
  const validText = buildBackupText(stored);
  const scalarMatches = [...validText.matchAll(/(?<=":)("[^"]*"|[\w.]+)/g)];

  function spliceText(index: number, deleteCount: number, insertion: string): string {
    return validText.slice(0, index) + insertion + validText.slice(index + deleteCount);
  }

  const characterMutation = fc
    .tuple(fc.nat(validText.length), fc.nat(3), fc.string({ maxLength: 2 }))
    .map((parameters) => spliceText(...parameters));
  const valueMutation = fc
    .tuple(
      fc.constantFrom(...scalarMatches),
      fc.oneof(
        fc.json({ maxDepth: 1 }),
        fc.constantFrom(...scalarMatches.map(([scalar]) => scalar), '"recurring"', '1e999'),
      ),
    )
    .map(([match, json]) => spliceText(match.index, match[0].length, json));

  /** Returns null for a rejected file. Any other error fails the test. */
  function tryParseBackup(text: string): Backup | null {
    try {
      return parseBackup(text);
    } catch (error) {
      expect(error).toBeInstanceOf(InvalidBackupError);
      return null;
    }
  }

  /** Requires 100 accepted mutations, and skips the rejected ones. */
  function assertForAcceptedFiles(check: (backup: Backup) => Promise<void>) {
    return fc.assert(
      fc.asyncProperty(fc.oneof(characterMutation, valueMutation), async (text) => {
        const backup = tryParseBackup(text);
        fc.pre(backup !== null);
        await check(backup);
      }),
      { seed: SEED, numRuns: 100 },
    );
  }

  test('is rejected or replaces the data whole', () =>
    assertForAcceptedFiles(async (backup) => {
      const runtime = await createTestRuntime(stored);

      await replaceWithBackup(runtime, backup);

      expect(new Set(await readEntries(runtime))).toEqual(new Set(backup.entries));
    }));

  test('is rejected or merges as previewed into data that can be backed up again', () =>
    assertForAcceptedFiles(async (backup) => {
      const runtime = await createTestRuntime(stored);
      const { storedCount, newCount } = await previewImport(runtime, backup);

      await mergeBackup(runtime, backup);

      expect(await readEntries(runtime)).toHaveLength(storedCount + newCount);
      await expectLosslessRoundTrip(runtime);
    }));
});
