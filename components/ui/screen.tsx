import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ToastOutlet } from './toast-outlet';

interface ScreenProps {
  children: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The tab bar applies the bottom inset itself.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the inset is not added to its height.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <View style={styles.fill}>
          {children}
          <ToastOutlet />
        </View>
        {footer !== undefined && (
          <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
