import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface ListRowContent {
  icon: IconName;
  label: string;
  detail?: string;
}

interface ListRowProps extends ListRowContent {
  onPress: () => void;
  role?: 'button' | 'switch';
  isChecked?: boolean;
  /** Drawn at the end of the row. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  label,
  detail,
  onPress,
  role = 'button',
  isChecked,
  children,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Icon name={icon} color="textSecondary" />
      <View style={styles.texts}>
        <AppText weight="medium">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  texts: { flex: 1 },
});
