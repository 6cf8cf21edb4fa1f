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
      <AppText
        weight={isOutsideMonth ? 'regular' : 'medium'}
        color={isFilled ? 'onAccent' : (ringColor ?? plainColor)}
        maxScale={1.1}
      >
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center' },
    small: { width: SMALL_SIZE, height: SMALL_SIZE, borderRadius: SMALL_SIZE / 2 },
    large: { width: LARGE_SIZE, height: LARGE_SIZE, borderRadius: LARGE_SIZE / 2 },
    filled: { backgroundColor: colors.accent },
    payableRing: { borderWidth: 1.75, borderColor: colors.payable },
    accentRing: { borderWidth: 1.75, borderColor: colors.accent },
  }),
);
