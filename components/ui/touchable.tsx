import { createContext, useContext, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/**
 * Decides at the time of a press whether it counts. A hardware keyboard can press a control that is
 * hidden and ignores touches, as the screens under the Lock gate are.
 */
export const PressGuardContext = createContext<() => boolean>(() => true);

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button, unless `role` says otherwise, that shows when it is pressed or disabled. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const isPressAllowed = useContext(PressGuardContext);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={(event) => isPressAllowed() && onPress?.(event)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
