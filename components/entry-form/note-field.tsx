import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import type { EntryFormControl } from '@/hooks/use-entry-form';

export function NoteField({ control }: { control: EntryFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'note' });
  const { ref: inputRef, value, onChange } = field;
  return (
    <View>
      <View style={styles.row}>
        <Icon name="document-text-outline" color="textSecondary" />
        <Input
          ref={inputRef}
          aria-label={t('form.note')}
          value={value}
          onChangeText={onChange}
          placeholder={t('form.notePlaceholder')}
          multiline
          textAlignVertical="top"
          style={styles.input}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { minHeight: 72, paddingTop: 1 },
});
