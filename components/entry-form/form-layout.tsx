import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useFocusedFieldScroll } from '@/hooks/use-focused-field-scroll';

interface FormLayoutProps {
  title: string;
  headerButton?: ReactNode;
  saveLabel: string;
  isSaving: boolean;
  saveError: string | undefined;
  onSave: () => void;
  children: ReactNode;
}

export function FormLayout({
  title,
  headerButton,
  saveLabel,
  isSaving,
  saveError,
  onSave,
  children,
}: FormLayoutProps): ReactElement {
  const { scrollViewProps, contentProps } = useFocusedFieldScroll();
  const closeScreen = useCloseScreen();
  return (
    <Screen
      footer={
        <>
          <FieldError message={saveError} />
          <Button testID="save-entry" label={saveLabel} isBusy={isSaving} onPress={onSave} />
        </>
      }
    >
      <Header title={title} backKind="close" onBack={closeScreen}>
        {headerButton}
      </Header>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        {...scrollViewProps}
      >
        <View {...contentProps} style={styles.content}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md + 2, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
