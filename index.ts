// Imported first: it installs globals that Hermes lacks, such as TextDecoder and URL.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from '@/app/app';
import { createDeviceServices } from '@/lib/device/create-device-services';
import { createWidgetTaskHandler } from '@/widget/widget-task-handler';

void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));

if (Platform.OS === 'android') {
  registerWidgetTaskHandler(createWidgetTaskHandler(services.getLocale));
}
