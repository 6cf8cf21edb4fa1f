import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface RadioCardProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a sheet. */
export function RadioCard({ label, detail, isSelected, onPress }: RadioCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isSelected
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.surface },
      ]}
    >
      <View style={styles.texts}>
        <AppText weight="medium">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'accent' : 'control'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
  texts: { flex: 1 },
});
