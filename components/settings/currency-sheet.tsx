import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { Input, type InputProps } from '@/components/ui/input';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useSettingsSave } from '@/hooks/use-settings-save';
import { formatMoney } from '@/lib/money/format-money';
import { findCurrencySymbolError } from '@/lib/settings/currency-symbol';
import { MAX_CURRENCY_SYMBOL_LENGTH } from '@/lib/settings/settings';

import { OptionGrid } from './option-grid';
import { SAMPLE_AMOUNT_CENTS } from './sample-values';
import { SaveFooter } from './save-footer';
import type { SettingsSheetProps } from './value-row';

const COMMON_SYMBOLS = ['$', '€', '£', 'R$', 'Rp', '¥', '₹', 'S/', 'Q', 'Bs'];

/**
 * Holds its own text. State above a sheet reaches it one commit late, and React Native would write
 * the old text back into a controlled input on every keystroke.
 */
function SymbolInput({ value, onChangeText, ...inputProps }: InputProps): ReactElement {
  const [text, setText] = useState(value);
  return (
    <Input
      {...inputProps}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChangeText(nextText);
      }}
    />
  );
}

export function CurrencySheet({ onClose }: SettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat } = useFormatter();
  const [text, setText] = useState(moneyFormat.currencySymbol);
  // Choosing a common symbol remounts the input with that text.
  const [selectionCount, setSelectionCount] = useState(0);
  const { saveError, saveChanges } = useSettingsSave(onClose);
  const currencySymbol = text.trim();
  const symbolError = findCurrencySymbolError(currencySymbol);

  function saveSymbol(): void {
    if (symbolError === null) {
      saveChanges({ currencySymbol });
    }
  }

  return (
    <Sheet
      title={t('settings.currency.label')}
      onClose={onClose}
      footer={
        <SaveFooter
          saveError={saveError}
          isDisabled={symbolError !== null}
          onSave={saveSymbol}
          onCancel={onClose}
        />
      }
    >
      <Field
        label={t('settings.currency.field')}
        error={
          symbolError === null
            ? undefined
            : t(`settings.currency.errors.${symbolError}`, {
                maxLength: MAX_CURRENCY_SYMBOL_LENGTH,
              })
        }
      >
        <SymbolInput
          key={selectionCount}
          aria-label={t('settings.currency.field')}
          value={text}
          placeholder={t('settings.currency.none')}
          appearance={{ weight: 'medium' }}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={saveSymbol}
        />
        {symbolError === null && (
          <AppText color="textSecondary" maxScale={1.3} style={styles.sample}>
            {formatMoney(SAMPLE_AMOUNT_CENTS, { ...moneyFormat, currencySymbol })}
          </AppText>
        )}
      </Field>
      <OptionGrid
        label={t('settings.currency.common')}
        options={COMMON_SYMBOLS}
        columnCount={5}
        value={currencySymbol}
        getOptionLabel={String}
        onChange={(symbol) => {
          setText(symbol);
          setSelectionCount(selectionCount + 1);
        }}
      />
      <AppText variant="caption" color="textSecondary">
        {t('settings.currency.hint')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: { paddingHorizontal: SPACING.md },
});
