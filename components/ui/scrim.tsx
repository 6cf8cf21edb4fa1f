import { useEffect, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useTheme } from '@/hooks/use-theme';

/** Dims the screen behind a sheet or dialog. A tap on it, or Android Back, calls `onDismiss`. */
export function Scrim({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { colors } = useTheme();
  useBackHandler(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
