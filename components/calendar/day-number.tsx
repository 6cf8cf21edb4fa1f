import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { createThemedStyles } from '@/hooks/use-theme';
import { getDayOfMonth, type CalendarDate } from '@/lib/dates/calendar-date';

const SMALL_SIZE = 27;
const LARGE_SIZE = 36;

interface DayNumberProps {
  date: CalendarDate;
  size: 'small' | 'large';
  isOutsideMonth: boolean;
  isFilled: boolean;
  ringColor?: 'payable' | 'accent';
}

export function DayNumber({
  date,
  size,
  isOutsideMonth,
  isFilled,
  ringColor,
}: DayNumberProps): ReactElement {
  const styles = useStyles();
  const plainColor = isOutsideMonth ? 'textSecondary' : 'text';
  const hasCircle = isFilled || ringColor !== undefined;
  const number = (
    <AppText
      weight={isOutsideMonth ? 'regular' : 'medium'}
      color={isFilled ? 'onAccent' : (ringColor ?? plainColor)}
      maxScale={1.1}
      style={!hasCircle && styles[`${size}Line`]}
    >
      {getDayOfMonth(date)}
    </AppText>
  );
  // Most days need no circle, which saves a view in each of 42 cells.
  if (!hasCircle) {
    return number;
  }
  return (
    <View
      testID={ringColor && `ring-${ringColor}`}
      style={[
        styles.circle,
        styles[size],
        isFilled && styles.filled,
        ringColor && styles[`${ringColor}Ring`],
      ]}
    >
      {number}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center' },
    small: { width: SMALL_SIZE, height: SMALL_SIZE, borderRadius: SMALL_SIZE / 2 },
    large: { width: LARGE_SIZE, height: LARGE_SIZE, borderRadius: LARGE_SIZE / 2 },
    smallLine: { height: SMALL_SIZE, lineHeight: SMALL_SIZE },
    largeLine: { height: LARGE_SIZE, lineHeight: LARGE_SIZE },
    filled: { backgroundColor: colors.accent },
    payableRing: { borderWidth: 1.75, borderColor: colors.payable },
    accentRing: { borderWidth: 1.75, borderColor: colors.accent },
  }),
);
