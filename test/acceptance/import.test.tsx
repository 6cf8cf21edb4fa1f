import { act, fireEvent, screen } from '@testing-library/react-native';

import householdFile from '@/test/fixtures/backup-v1-household.json';
import { buildBackupText, readBackupData } from '@/test/support/backup-builders';
import { pickBackupFile, renderBackupScreen, startReplace } from '@/test/support/backup-screen';
import { buildEntries, buildEntry } from '@/test/support/builders';
import { returnAfter } from '@/test/support/lifecycle';
import {
  pressButton,
  pressByTestId,
  pressTwice,
  renderApp,
  waitForIdle,
} from '@/test/support/render-app';
import { failStatements, restoreStatements } from '@/test/support/statements';
import { HOUSEHOLD, readEntries } from '@/test/support/test-runtime';

const INVALID_BACKUP_MESSAGE = 'This file is not a valid backup.';

/** Stores 3 entries, and previews a file with 2 of them and 4 others. */
async function renderPreview() {
  const entries = buildEntries(3);
  const app = await renderBackupScreen({ entries });
  const text = buildBackupText({ entries: [...entries.slice(1), ...buildEntries(4)] });
  await pickBackupFile(app.services, text);
  return app;
}

describe('an invalid file', () => {
  test('acceptance check 10: a random text file shows the error and changes nothing', async () => {
    const app = await renderBackupScreen(HOUSEHOLD);
    const expected = await readBackupData(app);

    await pickBackupFile(app.services, 'Milk, eggs, bread');

    expect(screen.getByText(INVALID_BACKUP_MESSAGE)).toBeOnTheScreen();
    expect(await readBackupData(app)).toEqual(expected);
  });

  test('is rejected whole, with its cause, for one malformed entry', async () => {
    const app = await renderBackupScreen();
    const entries = [...buildEntries(11), buildEntry({ dueDate: '2027-02-30' })];

    await pickBackupFile(app.services, buildBackupText({ entries }));

    expect(screen.getByText('Entry 12 has an invalid due date')).toBeOnTheScreen();
    expect(await readEntries(app)).toEqual([]);
  });

  test('is refused before it is read when it is over 100 MB', async () => {
    const { services } = await renderBackupScreen();
    const readText = jest.spyOn(services.files, 'readText');

    await pickBackupFile(services, buildBackupText(), 100 * 1024 * 1024 + 1);

    expect(screen.getByText('It is larger than 100 MB')).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test('is reported when the system cannot decode it as text', async () => {
    const { services } = await renderBackupScreen();
    services.files.failingOperations.add('readText');

    await pickBackupFile(services, buildBackupText());

    expect(screen.getByText(INVALID_BACKUP_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the file picker', () => {
  test('opens once on a double tap', async () => {
    const { services } = await renderBackupScreen();
    const pickFile = jest.spyOn(services.files, 'pickFile');

    await pressTwice(screen.getByRole('button', { name: 'Import backup' }));

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  test('returns to the Backup screen without a message on cancel', async () => {
    await renderBackupScreen();

    await pressButton('Import backup');

    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
    expect(screen.getByRole('button', { name: 'Create backup' })).toBeEnabled();
  });

  test('reports its own failure, not an invalid file', async () => {
    const { services } = await renderBackupScreen();
    services.files.failingOperations.add('pickFile');

    await pressButton('Import backup');

    expect(screen.getByText('The file could not be opened')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('describes the file and what each choice will do', async () => {
    await renderPreview();

    expect(screen.getByText('6 entries, created 2026-05-02')).toBeOnTheScreen();
    expect(screen.getByText('Adds 4 entries, skips 2 you already have')).toBeOnTheScreen();
    expect(screen.getByText('Erases the 3 entries and the settings here')).toBeOnTheScreen();
  });

  test('starts on Merge when there are entries', async () => {
    await renderPreview();

    expect(screen.getByRole('radio', { name: /^Merge/ })).toBeChecked();
  });

  test('starts on Replace when there are no entries', async () => {
    const { services } = await renderBackupScreen();

    await pickBackupFile(services, buildBackupText());

    expect(screen.getByRole('radio', { name: /^Replace/ })).toBeChecked();
  });

  test('imports nothing on Cancel', async () => {
    const app = await renderPreview();

    await pressButton('Cancel');

    expect(screen.queryByTestId('confirm-import')).toBeNull();
    expect(await readEntries(app)).toHaveLength(3);
  });

  test('refuses a Merge past 50,000 entries', async () => {
    const { services } = await renderBackupScreen({ entries: [buildEntry()] });

    await pickBackupFile(services, buildBackupText({ entries: buildEntries(50_000) }));

    expect(screen.getByText('Not possible: Duedot holds at most 50,000 entries')).toBeOnTheScreen();
    expect(screen.getByTestId('confirm-import')).toBeDisabled();
  });

  test('survives the Lock gate', async () => {
    const { services } = await renderPreview();
    services.authenticator.outcome = 'cancel';
    await returnAfter(services, 30_000);
    expect(screen.queryByTestId('confirm-import')).toBeNull();

    services.authenticator.outcome = 'success';
    await pressButton('Retry');

    expect(screen.getByTestId('confirm-import')).toBeOnTheScreen();
  });
});

describe('the import', () => {
  test('merges without a confirmation', async () => {
    await renderPreview();

    await pressByTestId('confirm-import');

    expect(screen.getByText('4 entries imported')).toBeOnTheScreen();
    expect(screen.getByText('Your 7 entries exist only on this phone.')).toBeOnTheScreen();
  });

  test('replaces entries after a confirmation', async () => {
    const app = await renderPreview();
    await startReplace();
    expect(screen.getByText('Erase 3 entries?')).toBeOnTheScreen();

    await pressByTestId('confirm-dialog');

    expect(await readEntries(app)).toHaveLength(6);
  });

  test('returns to the preview when the confirmation is cancelled', async () => {
    const app = await renderPreview();
    await startReplace();

    await pressButton('Cancel');

    expect(screen.getByRole('radio', { name: /^Replace/ })).toBeChecked();
    expect(await readEntries(app)).toHaveLength(3);
  });

  test('can be retried after a failure', async () => {
    const app = await renderPreview();
    failStatements(app.services, 'database or disk is full');
    await pressByTestId('confirm-import');
    expect(screen.getByText('The backup could not be imported')).toBeOnTheScreen();
    restoreStatements(app.services);

    await pressButton('OK');
    await pressByTestId('confirm-import');

    expect(await readEntries(app)).toHaveLength(7);
  });

  test('shows progress, and no Cancel, on a large file', async () => {
    const { services } = await renderBackupScreen();
    await pickBackupFile(services, buildBackupText({ entries: buildEntries(2001) }));

    await act(async () => fireEvent.press(screen.getByTestId('confirm-import')));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0, max: 2001 });
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    await waitForIdle();
    expect(screen.getByText('2,001 entries imported')).toBeOnTheScreen();
  });

  test('starts on the first-run Month screen and ends on it', async () => {
    const { services } = await renderApp();
    await pickBackupFile(services, JSON.stringify(householdFile));

    await pressByTestId('confirm-import');

    expect(screen.getByText('210 entries imported')).toBeOnTheScreen();
    expect(screen.getByTestId('total-forecast-net')).toHaveTextContent('+$1,474.37');
  });
});
