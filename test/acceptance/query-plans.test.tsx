import type { FakeServices } from '@/test/fakes/create-fake-services';
import type { ExecutedStatement } from '@/test/fakes/fake-sqlite-driver';
import { addEntry } from '@/test/support/entry-form';
import { pressByRole, pressByTestId, renderApp } from '@/test/support/render-app';
import { listPlanSteps } from '@/test/support/statements';
import { HOUSEHOLD } from '@/test/support/test-runtime';

/** `final` and `later` are aliases of the entries table. */
const ENTRIES_SCAN_PATTERN = /^SCAN (entries|final|later)\b/;

// The statements include those of the reminder and widget syncs.
test.each<[string, () => Promise<void>]>([
  ['the start', async () => undefined],
  ['a month switch', () => pressByTestId('next-month')],
  ['opening a day', () => pressByTestId('day-cell-2027-01-12')],
  ['a save', () => addEntry({ Amount: '10', Description: 'Dentist' })],
  ['marking paid', () => pressByRole('checkbox', 'Mark Water as paid')],
])('no statement up to and including %s scans the entries', async (_, interact) => {
  const statements: ExecutedStatement[] = [];
  function configureFakes({ sqlite, notifier }: FakeServices) {
    notifier.permissionStatus = 'requestable';
    sqlite.afterStatement = (executed) => statements.push(executed);
  }
  const { database } = await renderApp({ ...HOUSEHOLD, configure: configureFakes });
  await interact();

  const entriesStatements = statements.filter(({ statement }) => /\bentries\b/.test(statement));
  const steps = await database.read((sql) => listPlanSteps(sql, entriesStatements));

  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH entries/));
  expect(steps.filter((step) => ENTRIES_SCAN_PATTERN.test(step))).toEqual([]);
});

test('a month switch takes four statements', async () => {
  const { services } = await renderApp(HOUSEHOLD);
  const statements: string[] = [];
  services.sqlite.beforeStatement = (statement) => statements.push(statement);

  await pressByTestId('next-month');

  expect(statements).toHaveLength(4);
});
