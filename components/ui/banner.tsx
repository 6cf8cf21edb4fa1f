import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface BannerProps {
  icon: IconName;
  tone: 'accent' | 'warning' | 'payable';
  /** Text, which may contain nested `AppText`. */
  children: ReactNode;
  actions?: readonly { label: string; onPress: () => void }[];
}

/** A tinted notice. Its actions move to a second line when they do not fit beside the text. */
export function Banner({ icon, tone, children, actions = [] }: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.message}>
        <Icon name={icon} color={tone} size={18} />
        <AppText
          variant="label"
          weight={actions.length > 0 ? 'medium' : 'regular'}
          color={tone}
          style={styles.text}
        >
          {children}
        </AppText>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.action}>
            <AppText variant="label" weight="heavy" color={tone}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
  },
  message: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  text: { flexShrink: 1 },
  actions: { flexDirection: 'row' },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
