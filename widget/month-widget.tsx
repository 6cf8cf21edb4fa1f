'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { LOGO_SVG } from '@/constants/logo-svg';
import { RADII, SPACING } from '@/constants/theme';
import { addCalendarDays, type CalendarDate } from '@/lib/dates/calendar-date';
import {
  DAYS_PER_WEEK,
  getGridRange,
  getMonthOf,
  getMonthRange,
  listWeekdays,
} from '@/lib/dates/calendar-month';
import { formatDateTitle, formatWeekday } from '@/lib/dates/date-format';

import { COLUMN_STYLE, DayCell } from './day-cell';
import type { WidgetContext } from './widget-context';

const LOGO_SIZE = 22;
const ROW_STYLE = { width: 'match_parent', flexDirection: 'row' } as const;

interface SectionProps {
  context: WidgetContext;
}

/** Returns the dates of the four to six weeks that contain a day of the current month. */
function listWeeks({ state, today }: WidgetContext): CalendarDate[][] {
  const month = getMonthOf(today);
  const lastDate = getMonthRange(month).to;
  const weeks: CalendarDate[][] = [];
  let weekStart = getGridRange(month, state.firstWeekday).from;
  while (weekStart <= lastDate) {
    weeks.push(
      Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(weekStart, index)),
    );
    weekStart = addCalendarDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}

function Header({ context: { state, today, colors, scale, t } }: SectionProps): ReactElement {
  const title = formatDateTitle(today, 'monthYear', state.language);
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={t('widget.openApp', { month: title })}
      style={{
        ...ROW_STYLE,
        height: 42 * scale,
        alignItems: 'center',
        paddingHorizontal: 10 * scale,
        borderRadius: RADII.control,
      }}
    >
      <FlexWidget style={COLUMN_STYLE}>
        <TextWidget
          text={title}
          maxLines={1}
          allowFontScaling={false}
          style={{ color: colors.text, fontSize: 16 * scale, fontWeight: '800' }}
        />
      </FlexWidget>
      <SvgWidget svg={LOGO_SVG} style={{ width: LOGO_SIZE * scale, height: LOGO_SIZE * scale }} />
    </FlexWidget>
  );
}

function WeekdayRow({ context: { state, colors, scale } }: SectionProps): ReactElement {
  return (
    <FlexWidget style={{ ...ROW_STYLE, height: 20 * scale, alignItems: 'center' }}>
      {listWeekdays(state.firstWeekday).map((weekday) => (
        <FlexWidget key={weekday} style={{ ...COLUMN_STYLE, alignItems: 'center' }}>
          <TextWidget
            text={formatWeekday(weekday, 1, state.language)}
            allowFontScaling={false}
            style={{ color: colors.textSecondary, fontSize: 11 * scale, fontWeight: '700' }}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

/** Draws day numbers and dots only: other apps can read the widget's image. */
export function MonthWidget({ context }: SectionProps): ReactElement {
  const { today, colors, scale } = context;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: 10 * scale,
        paddingVertical: SPACING.sm * scale,
        borderRadius: RADII.card * scale,
        backgroundColor: colors.background,
      }}
    >
      <Header context={context} />
      <WeekdayRow context={context} />
      {listWeeks(context).map((week) => (
        <FlexWidget key={week[0]} style={{ ...ROW_STYLE, flex: 1, height: 0 }}>
          {week.map((date) =>
            getMonthOf(date) === getMonthOf(today) ? (
              <DayCell key={date} date={date} context={context} />
            ) : (
              <FlexWidget key={date} style={COLUMN_STYLE} />
            ),
          )}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
