import { useRef, type RefObject } from 'react';
import type { FocusEvent, ScrollView, ScrollViewProps, View, ViewProps } from 'react-native';

/** Leaves room for the field's error message. */
const BOTTOM_MARGIN = 32;

interface FocusedFieldScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the one view inside the scroll view that holds the fields. */
  contentProps: ViewProps & { ref: RefObject<View | null> };
}

/** Scrolls the focused field into view when the keyboard shrinks a scroll view. iOS does not. */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent['target'] | null>(null);
  const viewportRef = useRef({ top: 0, height: Infinity });

  function revealFocusedField(): void {
    if (contentRef.current === null) {
      return;
    }
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + BOTTOM_MARGIN - viewportRef.current.height;
      if (minimumOffset > viewportRef.current.top) {
        scrollViewRef.current?.scrollTo({ y: minimumOffset });
      }
    });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      },
    },
    contentProps: {
      ref: contentRef,
      collapsable: false,
      // The focus events of the inputs bubble to this view.
      onFocus: ({ target }) => {
        focusedFieldRef.current = target;
      },
      onBlur: ({ target }) => {
        if (focusedFieldRef.current === target) {
          focusedFieldRef.current = null;
        }
      },
    },
  };
}
