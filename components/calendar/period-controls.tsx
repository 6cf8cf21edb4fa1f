import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_TITLE_SCALE } from '@/constants/typography';

interface PeriodControlsProps {
  unit: 'month' | 'year';
  onToday: () => void;
  /** Receives -1 or 1. */
  onShift: (offset: number) => void;
}

/** Today and the two arrows, as children of `Header`. */
export const PeriodControls = memo(function PeriodControls({
  unit,
  onToday,
  onShift,
}: PeriodControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('calendar.today')}
        variant="tinted"
        isCompact
        maxScale={MAX_TITLE_SCALE}
        onPress={onToday}
      />
      <IconButton
        testID={`previous-${unit}`}
        icon="chevron-back"
        label={t(`calendar.previous.${unit}`)}
        onPress={() => onShift(-1)}
      />
      <IconButton
        testID={`next-${unit}`}
        icon="chevron-forward"
        label={t(`calendar.next.${unit}`)}
        onPress={() => onShift(1)}
      />
    </>
  );
});
