import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getDayOfMonth, type CalendarDate } from '@/lib/dates/calendar-date';

interface DayNumberProps {
  date: CalendarDate;
  size: number;
  isOutsideMonth: boolean;
  isFilled: boolean;
  ringColor?: ColorToken;
}

export function DayNumber({
  date,
  size,
  isOutsideMonth,
  isFilled,
  ringColor,
}: DayNumberProps): ReactElement {
  const { colors } = useTheme();
  const plainColor = isOutsideMonth ? 'textSecondary' : 'text';
  return (
    <View
      testID={ringColor && `ring-${ringColor}`}
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2 },
        isFilled && { backgroundColor: colors.accent },
        ringColor && [styles.ring, { borderColor: colors[ringColor] }],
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

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: 1.75 },
});
