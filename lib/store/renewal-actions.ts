import { saveDismissedRenewal } from '@/lib/storage/renewal-repository';

import { reportSaveFailure } from './failure-feedback';
import { incrementRevision, type Runtime } from './runtime';

/** Never rejects: a failure is shown to the user. */
export async function dismissRenewal(runtime: Runtime, seriesId: string): Promise<void> {
  try {
    await runtime.database.write((sql) => saveDismissedRenewal(sql, seriesId));
    incrementRevision(runtime);
  } catch (error) {
    reportSaveFailure(runtime, error);
  }
}
