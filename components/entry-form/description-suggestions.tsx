import { useCallback, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TYPE_ICONS } from '@/components/entries/type-icons';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import type { EntryForm } from '@/hooks/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuery, type QueryLoader } from '@/hooks/use-query';
import { useTheme } from '@/hooks/use-theme';
import { formatAmount } from '@/lib/money/format-money';
import { listSuggestions, type Suggestion } from '@/lib/storage/suggestion-repository';

export function DescriptionSuggestions({ form }: { form: EntryForm }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [description, type, amount] = useWatch({
    control: form.control,
    name: ['description', 'type', 'amount'],
  });
  const loadSuggestions = useCallback<QueryLoader<Suggestion[]>>(
    (sql) => listSuggestions(sql, description),
    [description],
  );
  const { data: suggestions = [] } = useQuery(loadSuggestions, { followsRevision: false });
  const isAmountEmpty = amount.trim() === '';

  function applySuggestion(suggestion: Suggestion): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('description', suggestion.description, options);
    form.setValue('type', suggestion.type, options);
    if (isAmountEmpty) {
      form.setValue(
        'amount',
        formatAmount(suggestion.amountCents, formatter.moneyFormat.decimalSeparator),
        options,
      );
    }
  }

  function describeSuggestion(suggestion: Suggestion): string {
    return isAmountEmpty
      ? `${suggestion.description} ${formatter.formatMoney(suggestion.amountCents)}`
      : suggestion.description;
  }

  const isApplied =
    !isAmountEmpty &&
    suggestions.some((item) => item.description === description && item.type === type);
  if (isApplied || suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {suggestions.map((suggestion) => (
        <Touchable
          key={suggestion.description}
          aria-label={t('form.useSuggestion', { description: describeSuggestion(suggestion) })}
          onPress={() => applySuggestion(suggestion)}
          style={[styles.chip, { borderColor: colors.border }]}
        >
          <Icon name={TYPE_ICONS[suggestion.type]} color={suggestion.type} size={15} />
          <AppText variant="label" style={styles.description}>
            {suggestion.description}
            {isAmountEmpty && (
              <AppText variant="caption" color="textSecondary">
                {`  ${formatter.formatMoney(suggestion.amountCents)}`}
              </AppText>
            )}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: -SPACING.xs },
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  description: { flexShrink: 1 },
});
