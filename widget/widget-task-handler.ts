import type { WidgetTaskHandler } from 'react-native-android-widget';

import { buildWidget } from './build-widget';
import { buildEmptyWidgetState, type WidgetLocale } from './widget-state';
import { readWidgetState } from './widget-state-file';

const DRAWING_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

/** The handler runs without a mounted app, so it reads the state file and never the database. */
export function createWidgetTaskHandler(getLocale: () => WidgetLocale): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (DRAWING_ACTIONS.includes(widgetAction)) {
      const state = (await readWidgetState()) ?? buildEmptyWidgetState(getLocale());
      renderWidget(buildWidget(state, widgetInfo));
    }
  };
}
