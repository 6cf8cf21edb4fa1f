import { MAX_ENTRY_COUNT } from '@/lib/entries/entry';
import { MAX_AMOUNT_CENTS } from '@/lib/money/cents';
import { buildBackup, buildLoanEntry, buildLoanSeries } from '@/test/support/backup-builders';

import { getBackupFileName, MAX_BACKUP_SIZE_BYTES, serializeBackup } from './backup';
import { parseBackup } from './parse-backup';

test.each(['2027-01-11T00:30', '2027-01-11T23:30'])(
  'getBackupFileName uses the local date of %s',
  (localTime) => {
    const backup = buildBackup({ createdAt: new Date(localTime).toISOString() });

    expect(getBackupFileName(backup)).toBe('duedot-backup-2027-01-11.json');
  },
);

test('the largest possible database serializes to a file that can be imported', () => {
  // JSON escapes a control character to 6 bytes, more than any other code point takes.
  const widestCharacter = '\u0001';
  const longestDateTime = '2027-01-01T12:00:00.123456789-03:00';
  const longestIds = Array.from({ length: MAX_ENTRY_COUNT }, (_, index) =>
    String(index).padStart(40, '0'),
  );
  const backup = buildBackup({
    series: longestIds.map((id) =>
      buildLoanSeries({ id, count: 120, totalCents: MAX_AMOUNT_CENTS }),
    ),
    entries: longestIds.map((id) =>
      buildLoanEntry(120, {
        id,
        type: 'receivable',
        description: widestCharacter.repeat(60),
        note: widestCharacter.repeat(200),
        amountCents: MAX_AMOUNT_CENTS,
        paidDate: '2027-01-01',
        seriesId: id,
        seriesCount: 120,
        createdAt: longestDateTime,
        updatedAt: longestDateTime,
      }),
    ),
  });

  const text = serializeBackup(backup);

  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_BACKUP_SIZE_BYTES);
  expect(parseBackup(text).entries).toHaveLength(MAX_ENTRY_COUNT);
});
