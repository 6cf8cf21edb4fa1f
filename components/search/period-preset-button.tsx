import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { RadioCard } from '@/components/ui/radio-card';
import { Sheet } from '@/components/ui/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-runtime';
import { getPresetRange, PERIOD_PRESETS, type PeriodPreset } from '@/lib/dates/search-period';
import { describePeriod } from '@/lib/reports/filter-labels';

interface PeriodPresetButtonProps {
  /** Null for typed dates. */
  selectedPreset: PeriodPreset | null;
  onSelect: (preset: PeriodPreset) => void;
}

export function PeriodPresetButton({
  selectedPreset,
  onSelect,
}: PeriodPresetButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon="time-outline" label={t('search.choosePeriod')} onPress={openSheet} />
      {isOpen && (
        <Sheet title={t('search.choosePeriod')} onClose={() => setIsOpen(false)}>
          {PERIOD_PRESETS.map((preset) => (
            <RadioCard
              key={preset}
              label={t(`search.presets.${preset}`)}
              detail={describePeriod(getPresetRange(preset, today), formatter, t)}
              isSelected={preset === selectedPreset}
              onPress={() => {
                onSelect(preset);
                setIsOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
