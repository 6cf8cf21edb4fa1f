import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListRow, type ListRowContent } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';

interface ValueRowContent extends ListRowContent {
  value?: string;
}

/** A row that shows its current value and opens a screen or a sheet. */
export function ValueRow({
  value,
  ...rowProps
}: ValueRowContent & { onPress: () => void }): ReactElement {
  return (
    <ListRow {...rowProps}>
      {value !== undefined && (
        <AppText color="textSecondary" maxScale={1.3} style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon name="chevron-forward" color="textSecondary" size={16} />
    </ListRow>
  );
}

export interface SettingsSheetProps {
  onClose: () => void;
}

/** A `ValueRow` that opens `sheetComponent`. */
export function SheetRow({
  sheetComponent: SheetComponent,
  ...content
}: ValueRowContent & { sheetComponent: ComponentType<SettingsSheetProps> }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow {...content} onPress={() => setIsOpen(true)} />
      {isOpen && <SheetComponent onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%', marginRight: -SPACING.xs, textAlign: 'right' },
});
