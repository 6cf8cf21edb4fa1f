import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';
import { MAX_TITLE_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Scrim } from './scrim';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Scrolls when the sheet is taller than the screen. */
  children: ReactNode;
  /** Pinned under the content. A sheet without one gets a close button. */
  footer?: ReactNode;
}

function SheetPanel({ title, subtitle, onClose, children, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
    >
      <Scrim onDismiss={onClose} />
      <Animated.View entering={SlideInDown.duration(ANIMATION_DURATION_MS)} style={styles.frame}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.lg },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header} collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.control }]} />
              <View style={styles.titleRow}>
                <AppText
                  variant="title"
                  role="heading"
                  maxScale={MAX_TITLE_SCALE}
                  style={styles.title}
                >
                  {title}
                </AppText>
                {footer === undefined && (
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                )}
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
            <View style={styles.children}>{children}</View>
          </ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  frame: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  handle: { width: 40, height: 5, borderRadius: 3, alignSelf: 'center', opacity: 0.4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.xl, paddingTop: 2 },
  children: { gap: SPACING.sm, paddingTop: SPACING.md },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
});
