import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import type { EntryFormControl } from '@/hooks/use-entry-form';

import { FormDateField } from './form-date-field';

export function PaymentFields({ control }: { control: EntryFormControl }): ReactElement {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const { value: isPaid, onChange } = useController({ control, name: 'isPaid' }).field;
  return (
    <>
      <SwitchRow
        icon="checkmark-circle-outline"
        label={t(`entries.settled.${type}`)}
        isOn={isPaid}
        onChange={onChange}
      />
      {isPaid && (
        <FormDateField control={control} name="paidDate" label={t(`form.paidDate.${type}`)} />
      )}
    </>
  );
}
