import type { DeviceLocale } from '@/lib/i18n/locale';
import type { Services } from '@/lib/services';

import { FakeAuthenticator } from './fake-authenticator';
import { FakeFiles } from './fake-files';
import { FakeLifecycle } from './fake-lifecycle';
import { FakeLinkSource } from './fake-link-source';
import { FakeNotifier } from './fake-notifier';
import { FakePdfRenderer } from './fake-pdf-renderer';
import { FakeSqliteDriver } from './fake-sqlite-driver';
import { FakeSystemUi } from './fake-system-ui';
import { FakeWidgetUpdater } from './fake-widget-updater';

export interface FakeServices extends Services {
  sqlite: FakeSqliteDriver;
  notifier: FakeNotifier;
  authenticator: FakeAuthenticator;
  files: FakeFiles;
  pdfRenderer: FakePdfRenderer;
  widget: FakeWidgetUpdater;
  lifecycle: FakeLifecycle;
  links: FakeLinkSource;
  systemUi: FakeSystemUi;
  /** The value that `getLocale` returns. */
  locale: DeviceLocale;
}

const DEFAULT_LOCALE: DeviceLocale = {
  language: 'en',
  dateOrder: 'MDY',
  firstWeekday: 0,
  currencySymbol: '$',
  decimalSeparator: '.',
  uses24HourClock: true,
  paperSize: 'letter',
};

/** `crypto.randomUUID` is absent when the preview is served over HTTP to another device. */
function generateUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** Call this before `jest.useFakeTimers()`. `fileBytes` is an existing database file. */
export async function createFakeServices(
  options: { fileBytes?: Uint8Array; locale?: Partial<DeviceLocale> } = {},
): Promise<FakeServices> {
  const files = new FakeFiles();
  const services: FakeServices = {
    sqlite: await FakeSqliteDriver.create(options.fileBytes),
    notifier: new FakeNotifier(),
    authenticator: new FakeAuthenticator(),
    files,
    pdfRenderer: new FakePdfRenderer(files),
    widget: new FakeWidgetUpdater(),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinkSource(),
    systemUi: new FakeSystemUi(),
    appVersion: '1.0.0',
    locale: { ...DEFAULT_LOCALE, ...options.locale },
    generateId: generateUuid,
    getLocale: () => services.locale,
  };
  return services;
}
