import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  label: string;
  value: number;
  maximum: number;
}

export function ProgressBar({ label, value, maximum }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = maximum === 0 ? 0 : (100 * value) / maximum;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
