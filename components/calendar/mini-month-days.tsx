import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildTextStyle } from '@/components/ui/text-style';
import { useAppState, useToday } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { getDayOfMonth } from '@/lib/dates/calendar-date';
import {
  countLeadingDays,
  DAYS_PER_WEEK,
  GRID_WEEK_COUNT,
  getMonthOf,
  getMonthRange,
} from '@/lib/dates/calendar-month';
import type { MiniMonthView } from '@/lib/store/year-view';

import { DOT_COLORS } from './marker-dots';
import { buildMarkerPaths, listColumnDays } from './mini-month-layout';

/** Fractions of the cell width. */
const CELL_HEIGHT_RATIO = 1.3;
const FONT_SIZE_RATIO = 0.56;
/** The dots of the last week extend below their cell. */
const BOTTOM_OVERFLOW = 1;
/** Keeps a floating-point error from rounding a whole number of pixels up. */
const LINE_HEIGHT_EPSILON = 0.001;

const FILLED_MARKERS = [
  ['today', 'accent'],
  ['payable', DOT_COLORS.payable],
  ['receivable', DOT_COLORS.receivable],
  ['paid', DOT_COLORS.paid],
] as const;

/** Draws one text for each weekday column, above one path for each marker color. */
export function MiniMonthDays({
  view,
  width,
}: {
  view: MiniMonthView;
  width: number;
}): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const today = useToday();
  const firstWeekday = useAppState((state) => state.locale.firstWeekday);
  const cellWidth = width / DAYS_PER_WEEK;
  // Android rounds a line height up to whole pixels, which would shift rows off their dots.
  const cellHeight = PixelRatio.roundToNearestPixel(cellWidth * CELL_HEIGHT_RATIO);
  const grid = {
    cellWidth,
    cellHeight,
    leadingDayCount: countLeadingDays(view.month, firstWeekday),
  };
  const height = GRID_WEEK_COUNT * cellHeight + BOTTOM_OVERFLOW;
  const dayCount = getDayOfMonth(getMonthRange(view.month).to);
  const isCurrentMonth = view.month === getMonthOf(today);
  const paths = buildMarkerPaths(view.days, grid, today, isCurrentMonth);
  const columnStyle = {
    ...buildTextStyle(theme, {}),
    width: cellWidth,
    fontSize: cellWidth * FONT_SIZE_RATIO,
    lineHeight: cellHeight - LINE_HEIGHT_EPSILON,
  };

  function renderDay(day: number, index: number): ReactElement | string {
    const line = index === 0 ? String(day) : `\n${day}`;
    return isCurrentMonth && day === getDayOfMonth(today) ? (
      <Text key={day} style={{ color: colors.onAccent }}>
        {line}
      </Text>
    ) : (
      line
    );
  }

  return (
    <View aria-hidden style={[styles.grid, { height }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {paths.overdue !== '' && (
          <Path testID="marker-overdue" d={paths.overdue} fill="none" stroke={colors.payable} />
        )}
        {FILLED_MARKERS.filter(([marker]) => paths[marker] !== '').map(([marker, color]) => (
          <Path key={marker} testID={`marker-${marker}`} d={paths[marker]} fill={colors[color]} />
        ))}
      </Svg>
      {Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => (
        <Text
          key={columnIndex}
          allowFontScaling={false}
          style={[
            styles.column,
            columnStyle,
            columnIndex < grid.leadingDayCount && { marginTop: cellHeight },
          ]}
        >
          {listColumnDays(columnIndex, dayCount, grid).map(renderDay)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'none' },
  column: { textAlign: 'center', includeFontPadding: false },
});
