import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

/**
 * Returns view props that call `onSwipe` with 1 after a swipe to the left and -1 to the right.
 * The responder system is used because a gesture detector would load Reanimated at start-up.
 */
export function useHorizontalSwipe(onSwipe: (offset: number) => void): GestureResponderHandlers {
  const startRef = useRef({ x: 0, y: 0 });

  function getTranslation({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
    return { x: nativeEvent.pageX - startRef.current.x, y: nativeEvent.pageY - startRef.current.y };
  }

  return {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      startRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return false;
    },
    // Taking the responder cancels the press on the child under the finger.
    onMoveShouldSetResponderCapture(event) {
      const { x, y } = getTranslation(event);
      return Math.abs(x) > ACTIVATION_DISTANCE && Math.abs(x) > 2 * Math.abs(y);
    },
    // On Android, true keeps the surrounding scroll view from taking the gesture over.
    onResponderGrant: () => true,
    onResponderRelease(event) {
      const { x } = getTranslation(event);
      if (Math.abs(x) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(x));
      }
    },
  };
}
