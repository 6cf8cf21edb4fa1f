import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { estimateTextWidth, estimateWordsWidth } from '@/components/ui/text-style';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { MAX_TITLE_SCALE } from '@/constants/typography';
import { useContentWidth } from '@/hooks/use-content-width';
import { useFormatter } from '@/hooks/use-formatter';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import { getYearOf } from '@/lib/dates/calendar-date';
import { getFirstDateOf, type CalendarMonth } from '@/lib/dates/calendar-month';

/** The width that the arrows, the gaps and the padding of Today take from the header. */
const FIXED_PARTS_WIDTH = 2 * MIN_TOUCH_SIZE + 3 * SPACING.sm + 2 * SPACING.md;

/** "January 2027" as the text of `Header`. To stay on one line it abbreviates, then shrinks. */
export function MonthTitle({ month }: { month: CalendarMonth }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const scale = Math.min(useTotalFontScale(), MAX_TITLE_SCALE);
  const availableWidth =
    useContentWidth() - FIXED_PARTS_WIDTH - estimateTextWidth(t('calendar.today'), 'label') * scale;
  const date = getFirstDateOf(month);
  const year = getYearOf(date);

  function getFittingScale(monthName: string): number {
    return availableWidth / estimateWordsWidth(`${monthName} ${year}`, 'title');
  }

  const fullName = formatter.formatDateTitle(date, 'month');
  const name =
    getFittingScale(fullName) >= scale ? fullName : formatter.formatDateTitle(date, 'shortMonth');
  const maxScale = Math.min(getFittingScale(name), MAX_TITLE_SCALE);
  return (
    <AppText variant="title" maxScale={maxScale}>
      {`${name} `}
      <AppText variant="title" weight="regular" color="textSecondary" maxScale={maxScale}>
        {year}
      </AppText>
    </AppText>
  );
}
