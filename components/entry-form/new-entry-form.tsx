import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { useRuntime } from '@/hooks/use-runtime';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import { AMOUNT_MODES, type EntryDraft } from '@/lib/entries/entry-draft';
import { parseSeriesPlan } from '@/lib/entries/entry-form';
import { createEntries } from '@/lib/store/entry-actions';

import { AmountField } from './amount-field';
import { CountField } from './count-field';
import { DescriptionField } from './description-field';
import { DescriptionSuggestions } from './description-suggestions';
import { FormDateField } from './form-date-field';
import { FormLayout } from './form-layout';
import { NoteField } from './note-field';
import { RepeatFields } from './repeat-fields';
import { SeriesOutcome } from './series-outcome';
import { TypeToggle } from './type-toggle';

/** The widths, at 100% text, below which the date and the count move to separate lines. */
const MIN_DATE_WIDTH = 146;
const MIN_COUNT_WIDTH = 130;

export function NewEntryForm({
  source,
}: {
  source: EntryDraft | Pick<EntryDraft, 'dueDate'>;
}): ReactElement {
  const { t } = useTranslation();
  const fontScale = useTotalFontScale();
  const runtime = useRuntime();
  const form = useEntryForm(source);
  const { control } = form;
  const { isSaving, saveError, submitWrite } = useFormSubmission(form.formState.isDirty);
  const [isRepeating, interval, repeatCount, installmentCount, amountMode] = useWatch({
    control,
    name: ['isRepeating', 'interval', 'repeatCount', 'installmentCount', 'amountMode'],
  });
  const seriesPlan = parseSeriesPlan({
    isRepeating,
    interval,
    repeatCount,
    installmentCount,
    amountMode,
    originalDay: form.getValues('originalDay'),
  });
  const saveForm = form.handleSubmit(({ draft }) =>
    submitWrite(() => createEntries(runtime, draft)),
  );

  return (
    <FormLayout
      title={t('form.newTitle')}
      saveLabel={
        seriesPlan
          ? t(`form.saveSeries.${seriesPlan.kind}`, { count: seriesPlan.count })
          : t('common.save')
      }
      isSaving={isSaving}
      saveError={saveError}
      onSave={() => void saveForm()}
    >
      <TypeToggle control={control} />
      <AmountField form={form} caption={t('form.amount')} autoFocus />
      {seriesPlan?.kind === 'installments' && (
        <View style={[styles.amountMode, { width: 260 * fontScale }]}>
          <SegmentedControl
            label={t('form.amountModeGroup')}
            options={AMOUNT_MODES}
            value={amountMode}
            getOptionLabel={(mode) => t(`form.amountMode.${mode}`)}
            onChange={(mode) => {
              form.setValue('amountMode', mode, { shouldDirty: true });
              form.clearErrors('amount');
            }}
          />
        </View>
      )}
      <DescriptionField control={control} onSubmit={() => void saveForm()} />
      <DescriptionSuggestions form={form} />
      <View style={styles.row}>
        <FormDateField
          control={control}
          name="dueDate"
          label={t('form.dueDate')}
          style={{ flexGrow: 1, flexBasis: MIN_DATE_WIDTH * fontScale }}
        />
        {!isRepeating && (
          <CountField
            control={control}
            name="installmentCount"
            minimum={1}
            style={{ flexGrow: 1, flexBasis: MIN_COUNT_WIDTH }}
          />
        )}
      </View>
      {seriesPlan?.kind === 'installments' && (
        <SeriesOutcome control={control} seriesPlan={seriesPlan} />
      )}
      <View style={styles.repeat}>
        <RepeatFields control={control} />
        {seriesPlan?.kind === 'recurring' && (
          <SeriesOutcome control={control} seriesPlan={seriesPlan} />
        )}
      </View>
      <NoteField control={control} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  amountMode: { maxWidth: '100%', alignSelf: 'center', marginTop: -SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  repeat: { gap: SPACING.md, marginTop: -SPACING.sm },
});
