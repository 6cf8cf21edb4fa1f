import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import {
  ANIMATION_DURATION_MS,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { hideToast } from '@/lib/store/feedback';
import type { Toast } from '@/lib/store/runtime';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const TOAST_TIMEOUT_MS = 3000;
const ACTION_TOAST_TIMEOUT_MS = 6000;

export function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => hideToast(runtime),
      toast.action ? ACTION_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [runtime, toast]);

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={[styles.bar, { backgroundColor: colors.inverseSurface }, !action && styles.passive]}
    >
      <AppText variant="label" weight="regular" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            hideToast(runtime);
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="label" weight="bold" color="inverseAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: SPACING.xxl,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
