import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { DateField } from '@/components/calendar/date-field';
import type { EntryFormControl } from '@/hooks/use-entry-form';

interface FormDateFieldProps {
  control: EntryFormControl;
  name: 'dueDate' | 'paidDate';
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function FormDateField({ control, name, label, style }: FormDateFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: inputRef, value, onChange } = field;
  return (
    <DateField
      label={label}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      inputRef={inputRef}
      style={style}
    />
  );
}
