import { screen } from '@testing-library/react-native';

import { FakeFiles } from '@/test/fakes/fake-files';
import { readBackupData } from '@/test/support/backup-builders';
import { openBackupScreen, pickBackupFile, renderBackupScreen } from '@/test/support/backup-screen';
import { buildDraft } from '@/test/support/builders';
import {
  listRowLabels,
  pressButton,
  pressByRole,
  pressByTestId,
  pressTwice,
  renderApp,
  restartApp,
} from '@/test/support/render-app';
import { HOUSEHOLD } from '@/test/support/test-runtime';

const REMINDER_LINK_NAME = /Some changes have no backup/;

test('acceptance check 9: a backup restores entries, settings and reminders after a reinstall', async () => {
  const source = await renderBackupScreen({
    drafts: [buildDraft({ seriesPlan: { kind: 'installments', count: 3, amountMode: 'total' } })],
    settings: { theme: 'dark', notifyTime: '07:30', leadDays: [3], currencySymbol: '€' },
  });
  await pressButton('Create backup');
  const expectedData = await readBackupData(source);
  const expectedReminders = await source.services.notifier.listPending();
  screen.unmount();

  const target = await renderBackupScreen();
  await pickBackupFile(target.services, source.services.files.sharedFiles[0]!.text);
  await pressByTestId('confirm-import');

  expect(await readBackupData(target)).toEqual({
    ...expectedData,
    settings: { ...expectedData.settings, lastUnlockAt: expect.any(String) },
  });
  expect(target.services.systemUi.theme).toBe('dark');
  expect(expectedReminders).toHaveLength(6);
  expect(await target.services.notifier.listPending()).toEqual(expectedReminders);
  await pressButton('Back');
  await pressByTestId('tab-month');
  expect(listRowLabels()).toEqual(
    ['1/3', '2/3', '3/3'].map((label) => expect.stringContaining(label)),
  );
});

describe('Create backup', () => {
  test('shares a JSON file that is named after today', async () => {
    const { services } = await renderBackupScreen();

    await pressButton('Create backup');

    expect(services.files.sharedFiles).toMatchObject([
      { fileName: 'duedot-backup-2027-01-11.json', mimeType: 'application/json' },
    ]);
  });

  test('counts once the user confirms that the file is saved', async () => {
    await renderBackupScreen(HOUSEHOLD);
    await pressButton('Create backup');

    await pressButton('Yes, I saved it');

    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('It holds all 210 of your entries.')).toBeOnTheScreen();
  });

  test('does not count without that confirmation', async () => {
    await renderBackupScreen(HOUSEHOLD);
    await pressButton('Create backup');

    await pressButton('Not yet');

    expect(screen.getByText('Never')).toBeOnTheScreen();
    expect(screen.getByText('Your 210 entries exist only on this phone.')).toBeOnTheScreen();
  });

  test('opens one share sheet on a double tap', async () => {
    const { services } = await renderBackupScreen();
    const shareFile = jest.spyOn(services.files, 'shareFile');

    await pressTwice(screen.getByRole('button', { name: 'Create backup' }));

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test.each(['writeTemporaryFile', 'shareFile'] as const)('reports a failed %s', async (name) => {
    const { services } = await renderBackupScreen();
    services.files.failingOperations.add(name);

    await pressButton('Create backup');

    expect(screen.getByText('The backup could not be created')).toBeOnTheScreen();
  });
});

describe('Save to a folder', () => {
  test('counts without a confirmation', async () => {
    const { services } = await renderBackupScreen();

    await pressButton('Save to a folder');

    expect(services.files.savedFiles).toMatchObject([
      { fileName: 'duedot-backup-2027-01-11.json' },
    ]);
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('does not count when the picker is cancelled', async () => {
    const { services } = await renderBackupScreen();
    services.files.shouldCancelDirectoryPicker = true;

    await pressButton('Save to a folder');

    expect(screen.getByText('Never')).toBeOnTheScreen();
  });

  test('is absent where the share sheet can save a file', async () => {
    await renderBackupScreen({
      configure: (services) => (services.files = new FakeFiles({ canSaveToDirectory: false })),
    });

    expect(screen.getByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save to a folder' })).toBeNull();
  });
});

test('the Backup screen says that the file is not encrypted', async () => {
  await renderBackupScreen();

  expect(screen.getByText(/A backup file is not encrypted/)).toBeOnTheScreen();
});

test('the Backup screen dates the changes that the last backup lacks', async () => {
  const { services } = await renderBackupScreen({ drafts: [buildDraft()] });
  await pressButton('Save to a folder');
  jest.setSystemTime(new Date('2027-01-20T09:00'));
  await restartApp(services);
  await pressByRole('checkbox', /Rent/);

  await openBackupScreen();

  expect(screen.getByText('9 days ago')).toBeOnTheScreen();
  expect(screen.getByText('Changes since Jan 20 exist only on this phone.')).toBeOnTheScreen();
});

describe('the link on Month', () => {
  async function renderWithOldChange(now: string) {
    const { services } = await renderApp({ now: '2027-01-01T09:00', drafts: [buildDraft()] });
    jest.setSystemTime(new Date(now));
    await restartApp(services);
  }

  test('is absent 29 days after a change', async () => {
    await renderWithOldChange('2027-01-30T09:00');

    expect(screen.queryByRole('link', { name: REMINDER_LINK_NAME })).toBeNull();
  });

  test('opens Backup 30 days after a change', async () => {
    await renderWithOldChange('2027-01-31T09:00');

    await pressByRole('link', REMINDER_LINK_NAME);

    expect(screen.getByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  });

  test('is removed by a backup', async () => {
    await renderWithOldChange('2027-01-31T09:00');
    await pressByRole('link', REMINDER_LINK_NAME);

    await pressButton('Save to a folder');
    await pressButton('Back');

    expect(screen.queryByRole('link', { name: REMINDER_LINK_NAME })).toBeNull();
  });
});
