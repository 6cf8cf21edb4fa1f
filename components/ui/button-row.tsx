import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button } from './button';

interface ButtonRowProps {
  onCancel: () => void;
  /** The main button. */
  children: ReactNode;
}

/** Cancel beside a wider main button, as the footer of a sheet. */
export function ButtonRow({ onCancel, children }: ButtonRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
        style={styles.cancel}
      />
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cancel: { minWidth: 112 },
  main: { flex: 1 },
});
