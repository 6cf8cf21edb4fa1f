import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/switch-row';
import type { EntryFormControl } from '@/hooks/use-entry-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppState, useToday } from '@/hooks/use-runtime';
import { parseDateInput } from '@/lib/dates/date-input';
import { listOccurrences, type SeriesPlan } from '@/lib/entries/entry-draft';
import { parseAmount } from '@/lib/money/parse-amount';

import { SeriesPreview } from './series-preview';

interface SeriesOutcomeProps {
  control: EntryFormControl;
  seriesPlan: SeriesPlan;
}

/** Previews the entries that Save would create, and offers to mark the past ones as paid. */
export function SeriesOutcome({ control, seriesPlan }: SeriesOutcomeProps): ReactElement | null {
  const { t } = useTranslation();
  const { moneyFormat } = useFormatter();
  const today = useToday();
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const [amountText, dueDateText] = useWatch({ control, name: ['amount', 'dueDate'] });
  const { value: areEarlierPaid, onChange } = useController({
    control,
    name: 'areEarlierPaid',
  }).field;

  const dueDate = parseDateInput(dueDateText, dateOrder);
  if (dueDate === null) {
    return null;
  }
  const amount = parseAmount(amountText, moneyFormat);
  const occurrences = listOccurrences({
    dueDate,
    seriesPlan,
    amountCents: 'error' in amount ? 0 : amount.amountCents,
  });
  const pastCount = occurrences.filter((occurrence) => occurrence.dueDate < today).length;

  return (
    <View>
      <SeriesPreview
        occurrences={occurrences}
        showsTotal={
          seriesPlan.kind === 'installments' && seriesPlan.amountMode === 'perInstallment'
        }
      />
      {pastCount > 0 && (
        <SwitchRow
          icon="checkmark-done"
          label={t('form.earlierPaid')}
          detail={t('form.earlierCount', { count: pastCount })}
          isOn={areEarlierPaid}
          onChange={onChange}
        />
      )}
    </View>
  );
}
