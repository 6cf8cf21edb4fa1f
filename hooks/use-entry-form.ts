import { useForm, type Control, type ResolverResult, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_YEAR } from '@/lib/dates/calendar-date';
import { MAX_DESCRIPTION_LENGTH, MAX_NOTE_LENGTH } from '@/lib/entries/entry';
import {
  buildFormValues,
  parseEntryForm,
  type EntryFormError,
  type EntryFormResult,
  type EntryFormValues,
} from '@/lib/entries/entry-form';
import { MAX_SERIES_COUNT } from '@/lib/entries/series';
import { MAX_AMOUNT_CENTS } from '@/lib/money/cents';
import { formatAmount } from '@/lib/money/format-money';

import { useFormatter } from './use-formatter';
import { useAppState, useToday } from './use-runtime';

const EXAMPLE_AMOUNT_CENTS = 120050;

export type EntryForm = UseFormReturn<EntryFormValues, unknown, EntryFormResult>;
export type EntryFormControl = Control<EntryFormValues, unknown, EntryFormResult>;

/** Binds `parseEntryForm` to react-hook-form and translates its errors. */
export function useEntryForm(source: Parameters<typeof buildFormValues>[0]): EntryForm {
  const { t } = useTranslation();
  const { moneyFormat } = useFormatter();
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const context = { moneyFormat, dateOrder, today: useToday(), storedPaidDate: source.paidDate };

  function describeError(error: EntryFormError): string {
    if (error === 'invalidDate') {
      return t('calendar.invalidDate', { pattern: t(`calendar.datePattern.${dateOrder}`) });
    }
    return t(`form.errors.${error}`, {
      exampleAmount: formatAmount(EXAMPLE_AMOUNT_CENTS, moneyFormat.decimalSeparator),
      maxAmount: formatAmount(MAX_AMOUNT_CENTS, moneyFormat.decimalSeparator),
      maxDescriptionLength: MAX_DESCRIPTION_LENGTH,
      maxNoteLength: MAX_NOTE_LENGTH,
      maxCount: MAX_SERIES_COUNT,
      maxYear: MAX_YEAR,
    });
  }

  function resolveValues(
    values: EntryFormValues,
  ): ResolverResult<EntryFormValues, EntryFormResult> {
    const result = parseEntryForm(values, context);
    if (!('errors' in result)) {
      return { values: result, errors: {} };
    }
    const errors = Object.entries(result.errors).map(([field, type]) => [
      field,
      { type, message: describeError(type) },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  }

  return useForm({ defaultValues: buildFormValues(source, context), resolver: resolveValues });
}
