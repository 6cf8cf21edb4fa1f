import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDraft, buildEntry } from '@/test/support/builders';
import { leaveApp, returnToApp } from '@/test/support/lifecycle';
import {
  fillField,
  pressButton,
  pressByTestId,
  renderApp,
  waitForIdle,
} from '@/test/support/render-app';
import { readEntries } from '@/test/support/test-runtime';

type App = Awaited<ReturnType<typeof renderApp>>;

/** Makes every query and write wait until the returned function is called. */
function blockDatabase({ database }: App) {
  let unblockQueue = () => {};
  const blocker = new Promise<void>((resolve) => (unblockQueue = resolve));
  void database.read(() => blocker);
  return async () => {
    unblockQueue();
    await waitForIdle();
  };
}

async function finishExportWhileLocked() {
  const app = await renderApp({ entries: [buildEntry()] });
  await pressByTestId('tab-search');
  const unblockDatabase = blockDatabase(app);
  await pressButton('Export CSV');
  app.services.authenticator.outcome = 'cancel';
  await leaveApp(app.services, 30_000);
  await returnToApp(app.services);
  await unblockDatabase();
  return app.services;
}

test('an export that finishes under the Lock gate opens no share sheet', async () => {
  const { files } = await finishExportWhileLocked();

  expect(files.sharedFiles).toEqual([]);
});

test('an export that finished under the Lock gate is shared after the unlock', async () => {
  const { files, authenticator } = await finishExportWhileLocked();
  authenticator.outcome = 'success';

  await pressButton('Retry');

  expect(files.sharedFiles).toHaveLength(1);
});

test('"Mark as paid" does not act at an unlock days later', async () => {
  const entry = buildEntry();
  const app = await renderApp({
    entries: [entry],
    configure({ authenticator, notifier }) {
      authenticator.outcome = 'pending';
      const content = {
        title: '',
        body: '',
        entryId: entry.id,
        entryType: entry.type,
        dueDate: entry.dueDate,
      };
      notifier.emitResponse({ action: 'mark-paid', content });
    },
  });
  await leaveApp(app.services, 2 * 86_400_000);
  await returnToApp(app.services);

  await act(async () => app.services.authenticator.resolvePrompt(true));
  await waitForIdle();

  expect(await readEntries(app)).toMatchObject([{ status: 'open' }]);
});

test('Close during a save does not ask to discard', async () => {
  const app = await renderApp();
  await pressByTestId('add-entry');
  await fillField('Amount', '10');
  await fillField('Description', 'Water');
  const unblockDatabase = blockDatabase(app);
  await pressByTestId('save-entry');

  await pressButton('Close');
  await unblockDatabase();

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByRole('button', { name: /^Water/ })).toBeOnTheScreen();
});

test('a double tap on Close closes one screen', async () => {
  await renderApp({ drafts: [buildDraft()] });
  await pressByTestId('day-cell-2027-01-20');
  await pressButton(/^Rent,/);
  const closeButton = screen.getByRole('button', { name: 'Close' });

  await act(async () => {
    fireEvent.press(closeButton);
    fireEvent.press(closeButton);
  });
  await waitForIdle();

  expect(screen.getByRole('heading', { name: 'Wednesday, January 20' })).toBeOnTheScreen();
});
