import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell container, with a guard. A layout event is asynchronous, and FlashList 2.0.2
 * throws "index out of bounds" when one arrives for a row that a shorter result has removed.
 */
export function ResultCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  const currentHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandlerRef.current = onLayout;
    return () => {
      currentHandlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentHandlerRef.current?.(event)} />;
}
