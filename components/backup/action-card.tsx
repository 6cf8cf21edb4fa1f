import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ActionCardProps {
  icon: IconName;
  label: string;
  detail: string;
  /** Shows a spinner in place of the chevron. */
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ActionCard({
  icon,
  label,
  detail,
  isBusy,
  isDisabled,
  onPress,
}: ActionCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      aria-busy={isBusy}
      disabled={isDisabled && !isBusy}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <IconTile name={icon} size={46} />
        <View style={styles.texts}>
          <AppText variant="section" weight="bold">
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {isBusy ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          <Icon name="chevron-forward" color="textSecondary" />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingRight: SPACING.lg,
  },
  texts: { flex: 1 },
});
