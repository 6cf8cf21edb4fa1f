import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@/test/fakes/create-fake-services';
import householdFile from '@/test/fixtures/backup-v1-household.json';
import { pickBackupFile, renderBackupScreen } from '@/test/support/backup-screen';
import {
  mountApp,
  pressButton,
  pressByRole,
  pressByTestId,
  renderApp,
} from '@/test/support/render-app';
import { failStatements, restoreStatements } from '@/test/support/statements';
import { createTestRuntime, HOUSEHOLD } from '@/test/support/test-runtime';

const DAMAGED_TITLE = 'Your data could not be opened';
const HOUSEHOLD_TEXT = JSON.stringify(householdFile);

/** Starts the app on the sample household after `script` has altered its database. */
async function renderAlteredApp(script: string, { isUnlocked = true } = {}) {
  const { services, database } = await createTestRuntime(HOUSEHOLD);
  await database.write((sql) => sql.executeScript(script));
  const initialFile = services.sqlite.exportFile();
  services.authenticator.outcome = isUnlocked ? 'success' : 'cancel';
  await mountApp(services);
  return { services, initialFile };
}

/** Drops a table, because sql.js cannot export a file with corrupt pages for comparison. */
function renderDamagedApp(options?: { isUnlocked: boolean }) {
  return renderAlteredApp('DROP TABLE settings', options);
}

function expectUntouchedFile({ sqlite }: FakeServices, expectedFile: Uint8Array) {
  expect(sqlite.quarantinedFiles).toHaveLength(0);
  expect(sqlite.exportFile()).toEqual(expectedFile);
}

describe('a damaged database', () => {
  test('shows the error screen and is left untouched', async () => {
    const { services, initialFile } = await renderDamagedApp();

    expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
    expectUntouchedFile(services, initialFile);
  });

  test('offers no import before the Lock gate is passed', async () => {
    await renderDamagedApp({ isUnlocked: false });

    expect(screen.getByText('Unlock to continue')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import backup' })).toBeNull();
  });

  test('is left untouched until Start over is confirmed', async () => {
    const { services, initialFile } = await renderDamagedApp();

    await pressButton('Start over');

    expectUntouchedFile(services, initialFile);
  });

  test('is kept under another name when the user starts over', async () => {
    const { services, initialFile } = await renderDamagedApp();
    await pressButton('Start over');

    await pressByTestId('confirm-dialog');

    expect(screen.getByText('No bills yet, tap + to add one.')).toBeOnTheScreen();
    expect(services.sqlite.quarantinedFiles).toEqual([initialFile]);
  });

  test('is reported again by Try again', async () => {
    const { services, initialFile } = await renderDamagedApp();

    await pressButton('Try again');

    expect(screen.getByText(/It still can’t be opened/)).toBeOnTheScreen();
    expectUntouchedFile(services, initialFile);
  });

  test('is left untouched by an invalid backup', async () => {
    const { services, initialFile } = await renderDamagedApp();

    await pickBackupFile(services, 'Milk, eggs, bread');

    expect(screen.getByText('This file is not a valid backup.')).toBeOnTheScreen();
    expectUntouchedFile(services, initialFile);
  });

  test('is left untouched by a cancelled import', async () => {
    const { services, initialFile } = await renderDamagedApp();
    await pickBackupFile(services, HOUSEHOLD_TEXT);

    await pressButton('Cancel');

    expectUntouchedFile(services, initialFile);
  });

  test('is renamed by a confirmed import, which opens Month', async () => {
    const { services, initialFile } = await renderDamagedApp();
    await pickBackupFile(services, HOUSEHOLD_TEXT);

    await pressByTestId('confirm-import');

    expect(services.sqlite.quarantinedFiles).toEqual([initialFile]);
    expect(screen.getByTestId('total-forecast-net')).toHaveTextContent('+$1,474.37');
  });

  test('is recovered by a second import after the first one fails', async () => {
    const { services, initialFile } = await renderDamagedApp();
    await pickBackupFile(services, HOUSEHOLD_TEXT);
    failStatements(services, 'database or disk is full', /INSERT INTO entries/);
    await pressByTestId('confirm-import');
    restoreStatements(services);

    await pressButton('OK');
    await pressByTestId('confirm-import');

    expect(services.sqlite.quarantinedFiles[0]).toEqual(initialFile);
    expect(screen.getByTestId('total-forecast-net')).toHaveTextContent('+$1,474.37');
  });

  test('shows the error screen when a later query finds the damage', async () => {
    const { services } = await renderApp(HOUSEHOLD);
    failStatements(services, 'database disk image is malformed');

    await pressByTestId('next-month');

    expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
  });

  test('shows the error screen, and no dialog over it, when a backup finds the damage', async () => {
    const { services } = await renderBackupScreen(HOUSEHOLD);
    failStatements(services, 'database disk image is malformed');

    await pressButton('Create backup');

    expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
  });
});

test('a file that is no database shows the error screen', async () => {
  jest.useRealTimers();
  const services = await createFakeServices({ fileBytes: new Uint8Array(4096).fill(7) });
  jest.useFakeTimers();

  await mountApp(services);

  expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
});

test('Try again opens Month after a temporary failure', async () => {
  const { services } = await renderApp({
    ...HOUSEHOLD,
    configure: (fakes) => failStatements(fakes, 'disk I/O error'),
  });
  restoreStatements(services);

  await pressButton('Try again');

  expect(screen.getByTestId('total-forecast-net')).toHaveTextContent('+$1,474.37');
});

describe('a database with a newer schema', () => {
  const script = 'PRAGMA user_version = 999';

  test('asks for an update and offers no import', async () => {
    await renderAlteredApp(script);

    expect(screen.getByText('Update Duedot to continue')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import backup' })).toBeNull();
  });

  test('is left untouched', async () => {
    const { services, initialFile } = await renderAlteredApp(script);

    expectUntouchedFile(services, initialFile);
  });
});

test('corruption that marking paid runs into opens the error screen', async () => {
  const { services } = await renderApp(HOUSEHOLD);
  services.sqlite.beforeStatement = () => {
    throw new Error('database disk image is malformed');
  };

  await pressByRole('checkbox', /^Mark Water/);

  expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
});
