import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import packageManifest from '@/package.json';
import { widgetUpdater } from '@/widget/widget-updater';

import { createDeviceServices } from './create-device-services';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-from-expo-crypto' }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('does not open the database, which a widget update must not use', () => {
  createDeviceServices();

  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test('has a widget on Android only', () => {
  expect(createDeviceServices().widget).toBe(Platform.OS === 'android' ? widgetUpdater : null);
});

test('generates ids with expo-crypto', () => {
  expect(createDeviceServices().generateId()).toBe('uuid-from-expo-crypto');
});

test('reports the same version as package.json', () => {
  expect(createDeviceServices().appVersion).toBe(packageManifest.version);
});
