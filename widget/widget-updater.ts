import { requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetUpdater } from '@/lib/services';

import { buildWidget } from './build-widget';
import { writeWidgetState } from './widget-state-file';

/** Must equal the widget's `name` in app.json. With another name an update does nothing. */
const WIDGET_NAME = 'MonthWidget';

export const widgetUpdater: WidgetUpdater = {
  async updateWidget(state) {
    writeWidgetState(state);
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => buildWidget(state, widgetInfo),
    });
  },
};
