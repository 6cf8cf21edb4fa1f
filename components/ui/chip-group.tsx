import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useTheme } from '@/hooks/use-theme';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';

import { AppText } from './app-text';
import { estimateTextWidth } from './text-style';
import { Touchable } from './touchable';

const COLUMN_COUNTS = [4, 3, 2];
const GAP = SPACING.sm;

/** Uses the most columns that hold `labelWidth` and leave no row incomplete. */
function computeChipWidth(chipCount: number, labelWidth: number, rowWidth: number): number {
  return (
    COLUMN_COUNTS.filter((columnCount) => chipCount % columnCount === 0)
      .map((columnCount) => Math.floor((rowWidth + GAP) / columnCount) - GAP)
      .find((chipWidth) => chipWidth >= labelWidth) ?? rowWidth
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  isSelected: (option: Value) => boolean;
  onPress: (option: Value) => void;
  allowsMultiple?: boolean;
}

/** Chips of equal width between the screen margins. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  isSelected,
  onPress,
  allowsMultiple = false,
}: ChipGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  const labelWidths = options.map((option) => estimateTextWidth(getOptionLabel(option), 'label'));
  const labelWidth = Math.max(...labelWidths) * useTotalFontScale();
  const chipWidth = computeChipWidth(options.length, labelWidth, useContentWidth());
  return (
    <View role={allowsMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option}
          role={allowsMultiple ? 'checkbox' : 'radio'}
          aria-checked={isSelected(option)}
          onPress={() => onPress(option)}
          style={[
            styles.chip,
            {
              // One point less, so that a rounding error cannot wrap the last column.
              flexBasis: chipWidth - 1,
              backgroundColor: isSelected(option) ? colors.accent : colors.surface,
            },
          ]}
        >
          <AppText variant="label" color={isSelected(option) ? 'onAccent' : 'text'}>
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
