import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ListRow, type ListRowContent } from './list-row';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface SwitchRowProps extends ListRowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the label is part of the touch target. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow {...content} role="switch" isChecked={isOn} onPress={() => onChange(!isOn)}>
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.control }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.background }, thumbPosition]}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: THUMB_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
