import type { ReactElement } from 'react';

import { buildColors, type ColorScheme } from '@/constants/theme';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { createI18n } from '@/lib/i18n/create-i18n';
import type { WidgetState } from '@/lib/services';

import { MonthWidget } from './month-widget';

/** Dimensions in density-independent pixels. */
export interface WidgetSize {
  width: number;
  height: number;
}

/** The size at which the scale is 1. It fits a month of six weeks. */
const BASE_SIZE: WidgetSize = { width: 280, height: 304 };
const MAX_SCALE = 1.25;

/** Builds today's month. For the System theme it returns a pair, from which Android selects. */
export function buildWidget(
  state: WidgetState,
  { width, height }: WidgetSize,
): ReactElement | Record<ColorScheme, ReactElement> {
  const today = toCalendarDate(new Date());
  const scale = Math.min(width / BASE_SIZE.width, height / BASE_SIZE.height, MAX_SCALE);
  const { t } = createI18n(state.language);

  function buildVariant(colorScheme: ColorScheme): ReactElement {
    const colors = buildColors(colorScheme, state.accentColor);
    return <MonthWidget context={{ state, today, colors, scale, t }} />;
  }

  return state.theme === 'system'
    ? { light: buildVariant('light'), dark: buildVariant('dark') }
    : buildVariant(state.theme);
}
