import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';
import { formatAmount } from '@/lib/money/format-money';

import { CurrencySheet } from './currency-sheet';
import { SAMPLE_AMOUNT_CENTS } from './sample-values';
import { SeparatorSheet } from './separator-sheet';
import { SettingsSection } from './settings-section';
import { SheetRow } from './value-row';

export function MoneySection(): ReactElement {
  const { t } = useTranslation();
  const { currencySymbol, decimalSeparator } = useFormatter().moneyFormat;
  return (
    <SettingsSection title={t('settings.money')}>
      <SheetRow
        icon="cash-outline"
        label={t('settings.currency.label')}
        value={currencySymbol || t('settings.currency.none')}
        sheetComponent={CurrencySheet}
      />
      <SheetRow
        icon="calculator-outline"
        label={t('settings.separator.label')}
        value={formatAmount(SAMPLE_AMOUNT_CENTS, decimalSeparator)}
        sheetComponent={SeparatorSheet}
      />
    </SettingsSection>
  );
}
