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
  /** Decides how many chips share a line. The default allows four. */
  minWidth?: `${number}%`;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  minWidth = '22%',
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        { minWidth, backgroundColor: isSelected ? colors.accent : colors.surface },
      ]}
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
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
});
