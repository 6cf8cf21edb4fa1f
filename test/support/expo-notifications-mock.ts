const FUNCTION_NAMES = [
  'addNotificationResponseReceivedListener',
  'cancelAllScheduledNotificationsAsync',
  'cancelScheduledNotificationAsync',
  'clearLastNotificationResponse',
  'dismissNotificationAsync',
  'getAllScheduledNotificationsAsync',
  'getLastNotificationResponse',
  'getNotificationChannelAsync',
  'getPermissionsAsync',
  'getPresentedNotificationsAsync',
  'requestPermissionsAsync',
  'scheduleNotificationAsync',
  'setNotificationCategoryAsync',
  'setNotificationChannelAsync',
  'setNotificationHandler',
] satisfies (keyof typeof import('expo-notifications'))[];

/** Mock functions with the library's own enums. Its entry point needs native modules to load. */
export function createNotificationsMock() {
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    ...Object.fromEntries(FUNCTION_NAMES.map((name) => [name, jest.fn()])),
  };
}
