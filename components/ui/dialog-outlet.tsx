import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useAppState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Overlay } from './overlay';
import { Scrim } from './scrim';

/** Draws the dialog that `showDialog` opened. */
export function DialogOutlet(): ReactElement | null {
  const { colors } = useTheme();
  const dialog = useAppState((state) => state.dialog);
  if (dialog === null) {
    return null;
  }
  const cancelDialog = (): void => dialog.onClose(false);
  return (
    <Overlay>
      <View style={styles.container}>
        <Scrim onDismiss={cancelDialog} />
        <View
          role="alertdialog"
          aria-modal
          aria-label={dialog.title}
          onAccessibilityEscape={cancelDialog}
          style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.border }]}
        >
          <ScrollView style={styles.scroll} contentContainerStyle={styles.texts}>
            <AppText variant="heading" role="heading">
              {dialog.title}
            </AppText>
            <AppText color="textSecondary">{dialog.message}</AppText>
          </ScrollView>
          <View style={styles.buttons}>
            {dialog.cancelLabel !== undefined && (
              <Button
                label={dialog.cancelLabel}
                variant="secondary"
                onPress={cancelDialog}
                style={styles.button}
              />
            )}
            <Button
              testID="confirm-dialog"
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'destructive' : 'primary'}
              onPress={() => dialog.onClose(true)}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  panel: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  scroll: { flexGrow: 0 },
  texts: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
