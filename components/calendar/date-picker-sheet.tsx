import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-runtime';
import { isCalendarDate, type CalendarDate } from '@/lib/dates/calendar-date';
import {
  getFirstDateOf,
  getMonthOf,
  isCalendarMonth,
  shiftMonth,
} from '@/lib/dates/calendar-month';

import { DayNumber } from './day-number';
import { MonthGrid, type GridCellProps } from './month-grid';

function PickerCell({
  date,
  selected = false,
  isOutsideMonth,
  onPress,
}: GridCellProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={formatter.formatDateTitle(date, 'weekdayMonthDay')}
      disabled={!isCalendarDate(date)}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <DayNumber
        date={date}
        size="large"
        isOutsideMonth={isOutsideMonth}
        isFilled={selected}
        ringColor={date === today ? 'accent' : undefined}
      />
    </Touchable>
  );
}

interface DatePickerSheetProps {
  title: string;
  selectedDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  selectedDate,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [month, setMonth] = useState(getMonthOf(selectedDate ?? today));
  const markings = useMemo(
    () => (selectedDate ? { [selectedDate]: { selected: true } } : {}),
    [selectedDate],
  );

  function shiftPickerMonth(offset: number): void {
    const nextMonth = shiftMonth(month, offset);
    if (isCalendarMonth(nextMonth)) {
      setMonth(nextMonth);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previous.month')}
          onPress={() => shiftPickerMonth(-1)}
        />
        <AppText variant="section" style={styles.monthName}>
          {formatter.formatDateTitle(getFirstDateOf(month), 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.next.month')}
          onPress={() => shiftPickerMonth(1)}
        />
      </View>
      <View style={styles.grid}>
        <MonthGrid
          month={month}
          markings={markings}
          cellComponent={PickerCell}
          onDayPress={onSelect}
          onSwipe={shiftPickerMonth}
        />
      </View>
      <Button
        label={t('calendar.today')}
        variant="tinted"
        isCompact
        onPress={() => onSelect(today)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  monthName: { flex: 1, textAlign: 'center' },
  grid: { marginHorizontal: -SPACING.md - 2 },
  cell: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
