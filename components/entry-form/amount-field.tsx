import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { buildTextStyle, estimateTextWidth } from '@/components/ui/text-style';
import { SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import type { EntryForm } from '@/hooks/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import { formatAmount } from '@/lib/money/format-money';
import { parseAmount } from '@/lib/money/parse-amount';

/** Room for the next digit, so that the text does not scroll before the field has grown. */
const INPUT_OVERHANG = 40;
/** Lowers the centered currency symbol to the baseline of the amount. */
const SYMBOL_OFFSET = 11;

interface AmountFieldProps {
  form: EntryForm;
  caption: string;
  autoFocus?: boolean;
}

export function AmountField({ form, caption, autoFocus }: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { moneyFormat } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  const { ref: inputRef, value, onChange } = field;
  const placeholder = formatAmount(0, moneyFormat.decimalSeparator);
  const visibleText = value === '' ? placeholder : value;
  const textWidth =
    estimateTextWidth(visibleText, 'amount') +
    estimateTextWidth(moneyFormat.currencySymbol, 'figure');
  const scale = Math.min(theme.fontScale, useContentWidth() / textWidth);

  function formatOnBlur(): void {
    const parsed = parseAmount(value, moneyFormat);
    if ('amountCents' in parsed) {
      onChange(formatAmount(parsed.amountCents, moneyFormat.decimalSeparator));
    }
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => form.setFocus('amount')}
      style={styles.field}
    >
      <AppText variant="overline" color="textSecondary">
        {caption}
      </AppText>
      <View style={styles.row}>
        <AppText
          variant="figure"
          weight="bold"
          color="textSecondary"
          maxScale={scale}
          style={{ marginTop: SYMBOL_OFFSET * scale }}
        >
          {moneyFormat.currencySymbol}
        </AppText>
        {/* This invisible copy gives the input its width, which keeps the amount centered. */}
        <View>
          <AppText
            variant="amount"
            maxScale={scale}
            numberOfLines={1}
            aria-hidden
            style={styles.invisible}
          >
            {visibleText}
          </AppText>
          <View style={styles.inputFrame}>
            <Input
              ref={inputRef}
              aria-label={t('form.amount')}
              value={value}
              onChangeText={onChange}
              onBlur={formatOnBlur}
              onSubmitEditing={() => form.setFocus('description')}
              placeholder={placeholder}
              autoFocus={autoFocus}
              inputMode="decimal"
              enterKeyHint="next"
              submitBehavior="submit"
              maxFontSizeMultiplier={1}
              style={[buildTextStyle(theme, { variant: 'amount' }, scale), styles.input]}
            />
          </View>
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', paddingTop: SPACING.sm },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 2 },
  invisible: { opacity: 0 },
  inputFrame: {
    position: 'absolute',
    top: -SPACING.sm,
    bottom: -SPACING.sm,
    left: 0,
    right: -INPUT_OVERHANG,
  },
  input: { paddingHorizontal: 0 },
});
