import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useTheme } from '@/hooks/use-theme';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';

import { AppText } from './app-text';
import { estimateTextWidth } from './text-style';
import { Touchable } from './touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = { backgroundColor: colors.thumb, boxShadow: `0 1px 4px ${colors.shadow}` };
  const labelWidths = options.map((option) => estimateTextWidth(getOptionLabel(option), 'label'));
  // Where equal segments would wrap a label, each takes the width of its own.
  const areSegmentsEqual =
    Math.max(...labelWidths) * useTotalFontScale() <=
    useContentWidth() / options.length - 2 * THUMB_INSET;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, areSegmentsEqual && styles.equalSegment]}
        >
          <View style={[styles.thumb, option === value && thumbStyle]}>
            <AppText
              variant="label"
              color={option === value ? 'accent' : 'textSecondary'}
              style={styles.label}
            >
              {getOptionLabel(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '25%',
    minHeight: MIN_TOUCH_SIZE,
    padding: THUMB_INSET,
  },
  equalSegment: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - THUMB_INSET,
  },
  label: { textAlign: 'center' },
});
