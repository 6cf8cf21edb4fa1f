'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { RADII } from '@/constants/theme';
import { getDayOfMonth, type CalendarDate } from '@/lib/dates/calendar-date';
import { getMonthOf } from '@/lib/dates/calendar-month';
import { formatDateTitle } from '@/lib/dates/date-format';
import { buildDayLink } from '@/lib/links/day-link';

import type { WidgetContext } from './widget-context';

const BADGE_SIZE = 24;
const DOT_SIZE = 6;
const DOT_MARGIN = 1;

/** A zero width makes Android divide a row by weight alone, whatever each column contains. */
export const COLUMN_STYLE = { flex: 1, width: 0 } as const;

export interface DayProps {
  date: CalendarDate;
  context: WidgetContext;
}

export function DayDot({ context: { colors, scale } }: DayProps): ReactElement {
  const size = DOT_SIZE * scale;
  return (
    <FlexWidget
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        marginTop: DOT_MARGIN * scale,
        backgroundColor: colors.accent,
      }}
    />
  );
}

function DayNumber({ date, context: { today, colors, scale } }: DayProps): ReactElement {
  const size = BADGE_SIZE * scale;
  const isToday = date === today;
  return (
    <TextWidget
      text={String(getDayOfMonth(date))}
      allowFontScaling={false}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: isToday ? colors.accent : colors.background,
        color: isToday ? colors.onAccent : colors.text,
        fontSize: 13.5 * scale,
        fontWeight: isToday ? '700' : '600',
        textAlign: 'center',
      }}
    />
  );
}

export function DayCell({ date, context }: DayProps): ReactElement {
  const { state, today, scale, t } = context;
  const hasEntries = state.snapshots.some(
    ({ month, days }) => month === getMonthOf(date) && days.includes(getDayOfMonth(date)),
  );
  const dateLabel = formatDateTitle(date, 'weekdayMonthDay', state.language);
  const dayLabel = date === today ? t('widget.today', { date: dateLabel }) : dateLabel;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: buildDayLink(date) }}
      accessibilityLabel={hasEntries ? t('widget.dayWithEntries', { day: dayLabel }) : dayLabel}
      style={{
        ...COLUMN_STYLE,
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.control,
      }}
    >
      <DayNumber date={date} context={context} />
      {hasEntries ? (
        <DayDot date={date} context={context} />
      ) : (
        <FlexWidget style={{ height: (DOT_MARGIN + DOT_SIZE) * scale }} />
      )}
    </FlexWidget>
  );
}
