import { requestWidgetUpdate } from 'react-native-android-widget';

import appConfig from '@/app.json';
import {
  buildNativeTrees,
  buildWidgetState,
  listDottedDays,
  WIDGET_INFO,
} from '@/test/support/widget-tree';

import { readWidgetState } from './widget-state-file';
import { widgetUpdater } from './widget-updater';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

const STATE = buildWidgetState({ snapshots: [{ month: '2027-01', days: [5, 20] }] });

async function updateWidget() {
  await widgetUpdater.updateWidget(STATE);
  return jest.mocked(requestWidgetUpdate).mock.lastCall![0];
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) }));
afterEach(() => jest.useRealTimers());

test('stores the state for the task handler', async () => {
  await updateWidget();

  expect(await readWidgetState()).toEqual(STATE);
});

test('updates the widget that app.json declares', async () => {
  const { widgetName } = await updateWidget();

  expect(appConfig.expo.plugins).toContainEqual([
    'react-native-android-widget',
    { widgets: [expect.objectContaining({ name: widgetName })] },
  ]);
});

test('draws the new state', async () => {
  const { renderWidget } = await updateWidget();

  expect(listDottedDays(buildNativeTrees(await renderWidget(WIDGET_INFO)).light)).toEqual([5, 20]);
});
