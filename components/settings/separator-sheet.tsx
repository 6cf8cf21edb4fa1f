import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/field';
import { RadioCard } from '@/components/ui/radio-card';
import { Sheet } from '@/components/ui/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useSettingsSave } from '@/hooks/use-settings-save';
import { formatMoney } from '@/lib/money/format-money';

import { SAMPLE_AMOUNT_CENTS } from './sample-values';
import type { SettingsSheetProps } from './value-row';

const SEPARATOR_OPTIONS = [
  { name: 'dot', decimalSeparator: '.' },
  { name: 'comma', decimalSeparator: ',' },
] as const;

export function SeparatorSheet({ onClose }: SettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat } = useFormatter();
  const { saveError, saveChanges } = useSettingsSave(onClose);
  return (
    <Sheet title={t('settings.separator.label')} onClose={onClose}>
      <FieldError message={saveError} />
      {SEPARATOR_OPTIONS.map(({ name, decimalSeparator }) => (
        <RadioCard
          key={name}
          label={t(`settings.separator.${name}`)}
          detail={formatMoney(SAMPLE_AMOUNT_CENTS, { ...moneyFormat, decimalSeparator })}
          isSelected={decimalSeparator === moneyFormat.decimalSeparator}
          onPress={() => saveChanges({ decimalSeparator })}
        />
      ))}
    </Sheet>
  );
}
