import { act, screen } from '@testing-library/react-native';

import type { Entry } from '@/lib/entries/entry';
import type { NotificationResponse } from '@/lib/services';
import type { FakeServices } from '@/test/fakes/create-fake-services';
import { buildEntry } from '@/test/support/builders';
import { renderNewEntry } from '@/test/support/entry-form';
import { leaveApp, returnAfter, returnToApp } from '@/test/support/lifecycle';
import { HIDDEN, resolvePrompt } from '@/test/support/lock-gate';
import {
  fillField,
  pressButton,
  pressByTestId,
  renderApp,
  waitForIdle,
} from '@/test/support/render-app';
import { readEntries } from '@/test/support/test-runtime';

const RENT = buildEntry({ id: 'rent', dueDate: '2027-01-20' });
const DAY_URL = 'duedot://day/2027-01-20';
const DAY_TITLE = 'Wednesday, January 20';

function tapReminder({ notifier }: FakeServices, action: NotificationResponse['action']) {
  notifier.emitResponse({
    action,
    content: { title: '', body: '', entryId: 'rent', entryType: 'payable', dueDate: RENT.dueDate },
  });
}

async function openUrl({ links }: FakeServices, url: string) {
  await act(async () => links.openUrl(url));
  await waitForIdle();
}

async function readPaidDates(app: Parameters<typeof readEntries>[0]) {
  return (await readEntries(app)).map(({ paidDate }) => paidDate);
}

describe.each<[string, (services: FakeServices) => void]>([
  ['a day link', ({ links }) => links.openUrl(DAY_URL)],
  ['a tapped reminder', (services) => tapReminder(services, 'open')],
])('%s', (_, sendLink) => {
  test('opens the Day list after the Lock gate on a cold start', async () => {
    const { services } = await renderApp({
      configure: (fakes) => {
        fakes.authenticator.outcome = 'cancel';
        sendLink(fakes);
      },
    });

    services.authenticator.outcome = 'success';
    await pressButton('Retry');

    expect(screen.getByText(DAY_TITLE)).toBeVisible();
  });

  test('waits for the Lock gate when it arrives before the return to the foreground', async () => {
    const { services } = await renderApp();
    services.authenticator.outcome = 'pending';
    await leaveApp(services, 30_000);

    await act(async () => sendLink(services));
    await returnToApp(services);
    expect(screen.queryByText(DAY_TITLE, HIDDEN)).toBeNull();
    await resolvePrompt(services, true);

    expect(screen.getByText(DAY_TITLE)).toBeVisible();
  });

  test('is followed once', async () => {
    const { services } = await renderApp({ configure: sendLink });
    await pressButton('Back');

    await returnAfter(services, 30_000);

    expect(screen.queryByText(DAY_TITLE)).toBeNull();
  });

  test('changes no entry', async () => {
    const app = await renderApp({ entries: [RENT], configure: sendLink });

    expect(await readEntries(app)).toEqual([RENT]);
  });
});

test('a day link replaces the date of an open Day list', async () => {
  const { services } = await renderApp();
  await pressByTestId('day-cell-2027-01-05');

  await openUrl(services, DAY_URL);
  expect(screen.getByText(DAY_TITLE)).toBeVisible();
  await pressButton('Back');

  expect(screen.getByTestId('day-cell-2027-01-05')).toBeVisible();
});

test('a day link opens above a half-filled form and keeps its input', async () => {
  const { services } = await renderNewEntry({ Description: 'Water' });

  await openUrl(services, DAY_URL);
  await pressButton('Back');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Water');
});

test('a day link cancels an open dialog', async () => {
  const { services } = await renderNewEntry({ Description: 'Water' });
  await pressButton('Close');

  await openUrl(services, DAY_URL);

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByText(DAY_TITLE)).toBeVisible();
});

describe('a malformed link', () => {
  test.each(['duedot://day/2027-02-30', 'duedot://day/', 'duedot://settings'])(
    '%s opens Month',
    async (url) => {
      const { services } = await renderApp();
      await pressByTestId('tab-settings');
      await openUrl(services, DAY_URL);

      await openUrl(services, url);

      expect(screen.getByTestId('next-month')).toBeVisible();
    },
  );

  test('opens Month from another tab', async () => {
    const { services } = await renderApp();
    await pressByTestId('tab-settings');

    await openUrl(services, 'duedot://');

    expect(screen.getByTestId('next-month')).toBeVisible();
  });

  test('leaves a half-filled form open', async () => {
    const { services } = await renderNewEntry({ Description: 'Water' });

    await openUrl(services, 'duedot://day/tomorrow');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Water');
  });
});

describe('"Mark as paid" on a reminder', () => {
  function launchFromAction(entries: Entry[], outcome: 'success' | 'pending' | 'cancel') {
    return renderApp({
      entries,
      configure: (services) => {
        services.authenticator.outcome = outcome;
        tapReminder(services, 'mark-paid');
      },
    });
  }

  test('marks the entry only after the Lock gate', async () => {
    const app = await launchFromAction([RENT], 'pending');
    expect(await readPaidDates(app)).toEqual([null]);

    await resolvePrompt(app.services, true);

    expect(await readPaidDates(app)).toEqual(['2027-01-11']);
    expect(screen.getByText('Rent marked as paid')).toBeOnTheScreen();
  });

  test('offers Undo', async () => {
    const app = await launchFromAction([RENT], 'success');

    await pressButton('Undo');

    expect(await readPaidDates(app)).toEqual([null]);
  });

  test('leaves a paid entry unchanged', async () => {
    const paidRent = buildEntry({ id: 'rent', paidDate: '2027-01-08' });

    const app = await launchFromAction([paidRent], 'success');

    expect(await readEntries(app)).toEqual([paidRent]);
    expect(screen.getByText('Rent is already paid')).toBeOnTheScreen();
  });

  test('is not undone by saving a form that was already open', async () => {
    const app = await renderApp({ entries: [RENT] });
    await pressButton(/^Rent,/);
    await fillField('Note', 'Flat 2');
    await act(async () => tapReminder(app.services, 'mark-paid'));
    await waitForIdle();
    await pressButton('Back');

    await pressByTestId('save-entry');

    expect(await readEntries(app)).toMatchObject([{ note: 'Flat 2', paidDate: '2027-01-11' }]);
  });

  test('says when the entry has been deleted', async () => {
    await launchFromAction([], 'success');

    expect(screen.getByText('That entry has been deleted')).toBeOnTheScreen();
  });

  test('is discarded when the user leaves without unlocking', async () => {
    const app = await launchFromAction([RENT], 'cancel');

    app.services.authenticator.outcome = 'success';
    await returnAfter(app.services, 60_000);

    expect(screen.getByTestId('next-month')).toBeVisible();
    expect(await readPaidDates(app)).toEqual([null]);
  });
});
