import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
    >
      <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** Chips share the width and wrap when their labels do not fit. */
export function ChipGroup({ label, role = 'radiogroup', children }: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
});
