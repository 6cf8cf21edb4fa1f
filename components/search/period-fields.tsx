import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/calendar/date-field';
import { estimateTextWidth } from '@/components/ui/text-style';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAppState } from '@/hooks/use-runtime';
import type { SearchForm } from '@/hooks/use-search-form';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import { MAX_PERIOD_YEARS, type PeriodError } from '@/lib/dates/search-period';

const PERIOD_FIELDS = ['from', 'to'] as const;

/** The width that the padding and the calendar button take from a date field. */
const FIXED_PARTS_WIDTH = SPACING.md + MIN_TOUCH_SIZE;

/** From and To share a row, and stack where a date would not fit in half of it. */
export function PeriodFields({ form }: { form: SearchForm }): ReactElement {
  const { t } = useTranslation();
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const pattern = t(`calendar.datePattern.${dateOrder}`);
  const flexBasis = estimateTextWidth(pattern, 'body') * useTotalFontScale() + FIXED_PARTS_WIDTH;

  function describeError(error: PeriodError): string {
    return error === 'invalidDate'
      ? t('calendar.invalidDate', { pattern })
      : t(`search.periodErrors.${error}`, { years: MAX_PERIOD_YEARS });
  }

  return (
    <View style={styles.row}>
      {PERIOD_FIELDS.map((field) => {
        const error = form.periodErrors[field];
        return (
          <DateField
            key={field}
            label={t(`search.${field}`)}
            value={form.periodInput[field]}
            onChange={(text) => form.changeDate(field, text)}
            onBlur={form.finishDateEdit}
            error={error && describeError(error)}
            style={[styles.field, { flexBasis }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1 },
});
