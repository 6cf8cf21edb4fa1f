import {
  createContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useRequiredContext } from '@/hooks/use-required-context';

type OverlayStore = StoreApi<ReadonlyMap<string, ReactNode>>;

const OverlayContext = createContext<OverlayStore | null>(null);

/**
 * Draws sheets and dialogs above the navigator. React Native's `Modal` is not used, because it is
 * a separate window that would draw above the Lock gate.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState<OverlayStore>(() => createStore(() => new Map()));
  const overlays = [...useStore(store)];
  return (
    <OverlayContext value={store}>
      <View style={styles.fill} collapsable={false} aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.length - 1}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/**
 * Renders `children` in the `OverlayHost` while the calling screen is focused. They receive the
 * app's contexts, but not those of the screen, such as navigation or a form.
 */
export function Overlay({ children }: { children: ReactNode }): null {
  const store = useRequiredContext(OverlayContext, 'OverlayHost');
  const id = useId();
  const isFocused = useIsScreenFocused();

  useLayoutEffect(() => {
    if (isFocused) {
      store.setState((overlays) => new Map(overlays).set(id, children), true);
    }
  }, [store, id, isFocused, children]);

  useLayoutEffect(
    () => () =>
      store.setState((overlays) => new Map([...overlays].filter(([key]) => key !== id)), true),
    [store, id, isFocused],
  );

  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
