import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import appConfig from '@/app.json';
import type { Services } from '@/lib/services';
import { widgetUpdater } from '@/widget/widget-updater';

import { authenticator } from './authenticator';
import { getDeviceLocale } from './device-locale';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { linkSource } from './link-source';
import { createNotifier } from './notifier';
import { pdfRenderer } from './pdf-renderer';
import { createSqliteDriver } from './sqlite-driver';
import { systemUi } from './system-ui';

/** Opens no file and shows no prompt, since a widget update also evaluates the entry file. */
export function createDeviceServices(): Services {
  return {
    sqlite: createSqliteDriver(),
    notifier: createNotifier(),
    authenticator,
    files,
    pdfRenderer,
    widget: Platform.OS === 'android' ? widgetUpdater : null,
    lifecycle,
    links: linkSource,
    systemUi,
    appVersion: appConfig.expo.version,
    generateId: randomUUID,
    getLocale: getDeviceLocale,
  };
}
