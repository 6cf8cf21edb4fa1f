import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** By default FlashList scrolls to keep the first visible row in position when the data changes. */
const FIXED_SCROLL_POSITION = { disabled: true };

/** Each row beyond the viewport is rendered again on every change of month or search. */
const DRAW_DISTANCE = 125;

/**
 * A layout event is asynchronous, and FlashList 2.0.2 throws "index out of bounds" when one arrives
 * for a row that shorter data has removed. This cell container drops such an event.
 */
function GuardedCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  const currentHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandlerRef.current = onLayout;
    return () => {
      currentHandlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentHandlerRef.current?.(event)} />;
}

/** FlashList with the settings that every list of the app shares. */
export function RecycledList<Item>(listProps: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={GuardedCell}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the last row clear of the toast and the raised "+".
  content: { paddingBottom: 88 },
});
