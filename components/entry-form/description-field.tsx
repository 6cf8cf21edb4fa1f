import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import type { EntryFormControl } from '@/hooks/use-entry-form';

interface DescriptionFieldProps {
  control: EntryFormControl;
  /** The return key saves the form, in case the keyboard covers Save. */
  onSubmit: () => void;
}

export function DescriptionField({ control, onSubmit }: DescriptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'description' });
  const { ref: inputRef, value, onChange } = field;
  return (
    <Field label={t('form.description')} error={fieldState.error?.message}>
      <Input
        ref={inputRef}
        aria-label={t('form.description')}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        placeholder={t('form.descriptionPlaceholder')}
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
    </Field>
  );
}
