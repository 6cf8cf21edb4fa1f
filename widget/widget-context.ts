import type { TFunction } from 'i18next';

import type { Colors } from '@/constants/theme';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { WidgetState } from '@/lib/services';

/**
 * Passed to every widget component as a prop. The library calls components as plain functions,
 * so they cannot use hooks, fragments or `memo`, and cannot return null.
 */
export interface WidgetContext {
  state: WidgetState;
  today: CalendarDate;
  colors: Colors;
  /** Multiplies every length and font size, so that the grid fits the widget's size. */
  scale: number;
  t: TFunction;
}
