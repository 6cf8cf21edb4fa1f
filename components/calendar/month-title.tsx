import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { estimateTextWidth } from '@/components/ui/text-style';
import { MAX_TITLE_SCALE } from '@/constants/typography';
import { useContentWidth } from '@/hooks/use-content-width';
import { useFormatter } from '@/hooks/use-formatter';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import { getYearOf } from '@/lib/dates/calendar-date';
import { getFirstDateOf, type CalendarMonth } from '@/lib/dates/calendar-month';

/** The width that Today and the arrows take from the header. */
const CONTROLS_WIDTH = 170;

/** "January 2027" as the text of `Header`, abbreviated where the name would not fit. */
export function MonthTitle({ month }: { month: CalendarMonth }): ReactElement {
  const fontScale = useTotalFontScale();
  const formatter = useFormatter();
  const availableWidth = useContentWidth() - CONTROLS_WIDTH;
  const date = getFirstDateOf(month);
  const fullName = formatter.formatDateTitle(date, 'month');
  const isFullNameFitting =
    estimateTextWidth(`${fullName} 0000`, 'title') * Math.min(fontScale, MAX_TITLE_SCALE) <=
    availableWidth;
  return (
    <>
      {`${isFullNameFitting ? fullName : formatter.formatDateTitle(date, 'shortMonth')} `}
      <AppText variant="title" weight="regular" color="textSecondary" maxScale={MAX_TITLE_SCALE}>
        {getYearOf(date)}
      </AppText>
    </>
  );
}
