import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { SwitchRow } from '@/components/ui/switch-row';
import type { EntryFormControl } from '@/hooks/use-entry-form';
import { DEFAULT_REPEAT_COUNTS } from '@/lib/entries/entry-form';
import { MIN_SERIES_COUNT, SERIES_INTERVALS } from '@/lib/entries/series';

import { CountField } from './count-field';

export function RepeatFields({ control }: { control: EntryFormControl }): ReactElement {
  const { t } = useTranslation();
  const { value: isRepeating, onChange: setIsRepeating } = useController({
    control,
    name: 'isRepeating',
  }).field;
  const { value: interval, onChange: selectInterval } = useController({
    control,
    name: 'interval',
  }).field;
  return (
    <>
      <SwitchRow
        icon="repeat"
        label={t(`form.repeat.${interval}`)}
        isOn={isRepeating}
        onChange={setIsRepeating}
      />
      {isRepeating && (
        <>
          <ChipGroup
            label={t('form.intervalGroup')}
            options={SERIES_INTERVALS}
            getOptionLabel={(option) => t(`form.interval.${option}`)}
            isSelected={(option) => option === interval}
            onPress={selectInterval}
          />
          <CountField
            control={control}
            name="repeatCount"
            minimum={MIN_SERIES_COUNT}
            defaultCount={DEFAULT_REPEAT_COUNTS[interval]}
          />
        </>
      )}
    </>
  );
}
