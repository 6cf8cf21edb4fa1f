import type { Entry } from '@/lib/entries/entry';
import type { Series } from '@/lib/entries/series';
import type { Settings } from '@/lib/settings/settings';

/** `position` starts at 1 and counts the records of one list. */
export type RecordLocation =
  { record: 'file' | 'settings' } | { record: 'series' | 'entry'; position: number };

export type FieldName =
  keyof Entry | keyof Series | keyof Settings | 'version' | 'series' | 'entries';

/** The name of an invalid field, or of a rule that spans fields or records. */
export type Violation =
  | FieldName
  | 'notAnObject'
  | 'repeatedId'
  | 'unknownSeries'
  | 'repeatedSeriesIndex'
  | 'statusMismatch';

export type BackupProblem =
  | { kind: 'tooLarge' | 'unreadable' | 'wrongFormat' | 'newerVersion' | 'tooManyEntries' }
  | ({ kind: 'invalidRecord'; violation: Violation } & RecordLocation);

export class InvalidBackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup is invalid: ${JSON.stringify(problem)}`);
  }
}

export function rejectRecord(location: RecordLocation, violation: Violation): never {
  throw new InvalidBackupError({ kind: 'invalidRecord', violation, ...location });
}
