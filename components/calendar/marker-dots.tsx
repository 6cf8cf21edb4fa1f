import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { MarkerDot } from '@/lib/forecast/day-summary';

export const DOT_COLORS: Record<MarkerDot, ColorToken> = {
  payable: 'payable',
  receivable: 'receivableMarker',
  paid: 'paidMarker',
};

interface MarkerDotsProps {
  dots: readonly MarkerDot[];
  isDimmed?: boolean;
}

function MarkerDotsContent({ dots, isDimmed = false }: MarkerDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isDimmed && styles.dimmed]}>
      {dots.map((dot, index) => (
        // The index is the key, so that another month recolors the mounted views.
        <View key={index} testID={`dot-${dot}`} style={[styles.dot, styles[dot]]} />
      ))}
    </View>
  );
}

export const MarkerDots = memo(
  MarkerDotsContent,
  (previous, next) =>
    previous.isDimmed === next.isDimmed && previous.dots.join() === next.dots.join(),
);

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 3 },
    dimmed: { opacity: 0.4 },
    dot: { width: 6, height: 6, borderRadius: 3 },
    payable: { backgroundColor: colors[DOT_COLORS.payable] },
    receivable: { backgroundColor: colors[DOT_COLORS.receivable] },
    paid: { backgroundColor: colors[DOT_COLORS.paid] },
  }),
);
