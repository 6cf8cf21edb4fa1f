import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryRow } from '@/components/entries/entry-row';
import { RecycledList } from '@/components/ui/recycled-list';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Entry } from '@/lib/entries/entry';
import type { MonthView } from '@/lib/store/month-view';

import { DayCell } from './day-cell';
import { MonthFooter } from './month-footer';
import { MonthGrid } from './month-grid';
import { MonthSummary } from './month-summary';

/**
 * The calendar is the first item, not the list's header: FlashList fills a whole viewport with rows
 * under a header, even when the header pushes them off the screen.
 */
type ListItem = 'calendar' | Entry;

interface MonthListProps {
  view: MonthView;
  onDayPress: (date: CalendarDate) => void;
  onSwipe: (monthOffset: number) => void;
}

/** Memoized, so that the old month stays untouched until the new one is ready. */
export const MonthList = memo(function MonthList({
  view,
  onDayPress,
  onSwipe,
}: MonthListProps): ReactElement {
  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    if (item !== 'calendar') {
      return <EntryRow entry={item} caption="dueDate" />;
    }
    return (
      <>
        <View style={styles.grid}>
          <MonthGrid
            month={view.month}
            markings={Object.fromEntries(view.days.map((summary) => [summary.date, { summary }]))}
            cellComponent={DayCell}
            onDayPress={onDayPress}
            onSwipe={onSwipe}
          />
        </View>
        <MonthSummary view={view} />
      </>
    );
  }

  return (
    <RecycledList<ListItem>
      data={['calendar', ...view.entries]}
      renderItem={renderItem}
      keyExtractor={(item) => (item === 'calendar' ? item : item.id)}
      getItemType={(item) => (item === 'calendar' ? item : 'entry')}
      ListFooterComponent={<MonthFooter view={view} />}
    />
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: '1.8%' },
});
