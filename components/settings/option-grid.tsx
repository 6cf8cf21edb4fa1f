import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const CELL_INSET = 2;

interface OptionGridProps<Value> {
  label: string;
  options: readonly Value[];
  columnCount: number;
  /** A value outside `options` selects no cell. */
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** Short options in equal columns. The gaps belong to the cells, so six columns fit a narrow phone. */
export function OptionGrid<Value extends string | number>({
  label,
  options,
  columnCount,
  value,
  getOptionLabel,
  onChange,
}: OptionGridProps<Value>): ReactElement {
  const { colors } = useTheme();
  // Rounded down, because a sum just above 100% would wrap the last column.
  const cellWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <View
              style={[
                styles.tile,
                { backgroundColor: isSelected ? colors.accent : colors.surface },
              ]}
            >
              <AppText weight="medium" color={isSelected ? 'onAccent' : 'text'} maxScale={1.1}>
                {getOptionLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
  cell: { height: MIN_TOUCH_SIZE + CELL_INSET, padding: CELL_INSET },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
});
