import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import type { CalendarMonth } from '@/lib/dates/calendar-month';
import type { YearView } from '@/lib/store/year-view';

import { MINI_MONTH_PADDING, MiniMonth } from './mini-month';
import { YearSummary } from './year-summary';

/** At a font scale of 1. Day numbers grow with their month, so larger text gets two columns. */
const THREE_COLUMN_MIN_WIDTH = 325;

interface YearCalendarProps {
  view: YearView;
  onMonthPress: (month: CalendarMonth) => void;
}

function YearCalendarContent({ view, onMonthPress }: YearCalendarProps): ReactElement {
  const contentWidth = useContentWidth();
  const columnCount = contentWidth >= THREE_COLUMN_MIN_WIDTH * useTotalFontScale() ? 3 : 2;
  const monthWidth = Math.floor((contentWidth + 2 * MINI_MONTH_PADDING) / columnCount);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <YearSummary view={view} />
      <View style={styles.months}>
        {view.months.map((monthView, index) => (
          // The index is the key, so that another year reuses the mounted views.
          <MiniMonth key={index} view={monthView} width={monthWidth} onPress={onMonthPress} />
        ))}
      </View>
    </ScrollView>
  );
}

/** Memoized, so that the old year stays untouched until the new one is ready. */
export const YearCalendar = memo(YearCalendarContent);

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingBottom: SPACING.xl },
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN - MINI_MONTH_PADDING,
  },
});
