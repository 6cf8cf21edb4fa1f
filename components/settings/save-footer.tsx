import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { FieldError } from '@/components/ui/field';
import { SPACING } from '@/constants/theme';

interface SaveFooterProps {
  saveError: string | undefined;
  isDisabled?: boolean;
  onSave: () => void;
  onCancel: () => void;
}

/** The footer of a sheet that edits a draft. The error is pinned, so it never scrolls away. */
export function SaveFooter({
  saveError,
  isDisabled,
  onSave,
  onCancel,
}: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <FieldError message={saveError} />
      <ButtonRow onCancel={onCancel}>
        <Button label={t('common.save')} isDisabled={isDisabled} onPress={onSave} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
});
