import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import type { ScheduledNotification } from '@/lib/services';

import { createNotifier } from './notifier';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/expo-notifications-mock').createNotificationsMock(),
);

const library = jest.mocked(Notifications);

const DEFAULT_ACTION_ID = 'expo.modules.notifications.actions.DEFAULT';
const REMINDER: ScheduledNotification = {
  id: 'rent:1',
  fireAt: '2027-03-09T12:00:00.000Z',
  sound: true,
  content: {
    title: 'Rent is due tomorrow',
    body: 'Wednesday, March 10',
    entryId: 'rent',
    entryType: 'payable',
    dueDate: '2027-03-10',
  },
};
const FOREIGN_REQUEST = { identifier: 'summary', content: {} } as Notifications.NotificationRequest;

/** Schedules `reminder` and returns the request as it is after native serialization. */
async function scheduleReminder(reminder = REMINDER): Promise<Notifications.NotificationRequest> {
  await createNotifier().schedule(reminder.id, reminder.fireAt, reminder.sound, reminder.content);
  return JSON.parse(JSON.stringify(library.scheduleNotificationAsync.mock.lastCall?.[0]));
}

function buildPermissions(granted: boolean, canAskAgain: boolean) {
  const status = granted ? 'granted' : 'denied';
  return { granted, canAskAgain, status } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => jest.clearAllMocks());

test('shows a reminder that fires while the app is open', async () => {
  createNotifier();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification({ date: 0, request: FOREIGN_REQUEST });

  expect(behavior).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('configure', () => {
  beforeEach(() =>
    createNotifier().configure({
      soundChannel: 'Reminders',
      silentChannel: 'Silent reminders',
      markPaidAction: { payable: 'Mark as paid', receivable: 'Mark as received' },
    }),
  );

  test('creates a channel with the default sound and a silent one', () => {
    const importance = Notifications.AndroidImportance.HIGH;
    expect(library.setNotificationChannelAsync.mock.calls).toStrictEqual([
      ['reminders_sound_v1', { name: 'Reminders', importance }],
      ['reminders_silent_v1', { name: 'Silent reminders', importance, sound: null }],
    ]);
  });

  test('creates an action that opens the app for each entry type', () => {
    const action = { identifier: 'mark_paid', options: { opensAppToForeground: true } };
    expect(library.setNotificationCategoryAsync.mock.calls).toEqual([
      ['reminder_payable', [{ ...action, buttonTitle: 'Mark as paid' }]],
      ['reminder_receivable', [{ ...action, buttonTitle: 'Mark as received' }]],
    ]);
  });
});

test.each([
  [true, 'reminders_sound_v1'],
  [false, 'reminders_silent_v1'],
])('schedule with sound %s uses a date trigger on %s', async (sound, channelId) => {
  await scheduleReminder({ ...REMINDER, sound });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'rent:1',
    content: {
      title: 'Rent is due tomorrow',
      body: 'Wednesday, March 10',
      sound,
      categoryIdentifier: 'reminder_payable',
      data: { reminder: { ...REMINDER, sound } },
    },
    trigger: { type: 'date', date: new Date('2027-03-09T12:00:00.000Z'), channelId },
  });
});

test('listPending returns the scheduled reminders and no other request', async () => {
  const request = await scheduleReminder();
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request, FOREIGN_REQUEST]);

  expect(await createNotifier().listPending()).toEqual([REMINDER]);
});

test('listDelivered returns the presented reminders and no other notification', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    { date: 0, request: await scheduleReminder() },
    { date: 0, request: FOREIGN_REQUEST },
  ]);

  expect(await createNotifier().listDelivered()).toEqual([REMINDER]);
});

test('cancel passes the identifier', async () => {
  await createNotifier().cancel('rent:1');

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['rent:1']]);
});

test('cancelAll cancels every scheduled notification', async () => {
  await createNotifier().cancelAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('dismiss passes the identifier', async () => {
  await createNotifier().dismiss('rent:1');

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['rent:1']]);
});

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'requestable' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'permission is $expected for granted $granted and canAskAgain $canAskAgain',
  async ({ granted, canAskAgain, expected }) => {
    library.getPermissionsAsync.mockResolvedValue(buildPermissions(granted, canAskAgain));

    expect(await createNotifier().permission()).toBe(expected);
  },
);

test('requestPermission requests alerts and sound', async () => {
  library.requestPermissionsAsync.mockResolvedValue(buildPermissions(true, true));

  expect(await createNotifier().requestPermission()).toBe('granted');
  expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test.each([
  [{ importance: Notifications.AndroidImportance.NONE }, true],
  [{ importance: Notifications.AndroidImportance.LOW }, false],
  [null, false],
])('isChannelBlocked for the channel %j is %s', async (channel, expected) => {
  library.getNotificationChannelAsync.mockResolvedValue(
    channel as Notifications.NotificationChannel | null,
  );

  expect(await createNotifier().isChannelBlocked(false)).toBe(expected);
  expect(library.getNotificationChannelAsync).toHaveBeenCalledWith('reminders_silent_v1');
});

test("openSystemSettings opens the app's settings page", async () => {
  await createNotifier().openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe('subscribeToResponses', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };

  function storeResponse(request: Notifications.NotificationRequest, actionIdentifier: string) {
    const response = { actionIdentifier, notification: { date: 0, request } };
    library.getLastNotificationResponse.mockReturnValue(response);
    return response;
  }

  function emitResponse(response: Notifications.NotificationResponse) {
    library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
  }

  beforeEach(() => {
    library.addNotificationResponseReceivedListener.mockReturnValue(subscription);
    library.getLastNotificationResponse.mockReturnValue(null);
    library.clearLastNotificationResponse.mockImplementation(() => {
      library.getLastNotificationResponse.mockReturnValue(null);
    });
  });

  test('reports the launch tap once when its event also arrives', async () => {
    const response = storeResponse(await scheduleReminder(), DEFAULT_ACTION_ID);

    createNotifier().subscribeToResponses(listener);
    emitResponse(response);

    expect(listener.mock.calls).toEqual([[{ action: 'open', content: REMINDER.content }]]);
  });

  test('does not repeat a tap for a later subscriber', async () => {
    createNotifier().subscribeToResponses(jest.fn());
    emitResponse(storeResponse(await scheduleReminder(), 'mark_paid'));

    createNotifier().subscribeToResponses(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports each tap on the action button', async () => {
    const request = await scheduleReminder();
    createNotifier().subscribeToResponses(listener);

    emitResponse(storeResponse(request, 'mark_paid'));
    emitResponse(storeResponse(request, 'mark_paid'));

    const expected = { action: 'mark-paid', content: REMINDER.content };
    expect(listener.mock.calls).toEqual([[expected], [expected]]);
  });

  test('ignores a notification that is not a reminder', () => {
    storeResponse(FOREIGN_REQUEST, DEFAULT_ACTION_ID);

    createNotifier().subscribeToResponses(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('returns a function that removes the subscription', () => {
    createNotifier().subscribeToResponses(listener)();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
