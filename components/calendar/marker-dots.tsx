import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { MarkerDot } from '@/lib/forecast/day-summary';

export const DOT_COLORS: Record<MarkerDot, ColorToken> = {
  payable: 'payable',
  receivable: 'receivableMarker',
  paid: 'paidMarker',
};

interface MarkerDotsProps {
  dots: readonly MarkerDot[];
  size?: number;
  isDimmed?: boolean;
}

export function MarkerDots({ dots, size = 6, isDimmed = false }: MarkerDotsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { gap: size / 2 }, isDimmed && styles.dimmed]}>
      {dots.map((dot) => (
        <View
          key={dot}
          testID={`dot-${dot}`}
          style={{
            width: size,
            height: size,
            borderRadius: size / 2,
            backgroundColor: colors[DOT_COLORS[dot]],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  dimmed: { opacity: 0.4 },
});
