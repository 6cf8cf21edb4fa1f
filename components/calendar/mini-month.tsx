import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { estimateTextWidth } from '@/components/ui/text-style';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING, type ColorToken } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getFirstDateOf, getMonthOf, type CalendarMonth } from '@/lib/dates/calendar-month';
import { computePeriodTotals } from '@/lib/forecast/period-totals';
import type { Formatter } from '@/lib/i18n/formatter';
import type { Cents } from '@/lib/money/cents';
import type { MiniMonthView } from '@/lib/store/year-view';

import { MiniMonthDays } from './mini-month-days';

export const MINI_MONTH_PADDING = SPACING.sm;
const HEADING_PADDING = 2;
const HEADING_MAX_SCALE = 1.3;

/** Returns "January 2027: 16 entries, 1 overdue, forecast net +$1,474.37". */
function describeMonth(
  { month, days, totals }: MiniMonthView,
  today: CalendarDate,
  formatter: Formatter,
  t: TFunction,
): string {
  const title = formatter.formatDateTitle(getFirstDateOf(month), 'monthYear');
  if (totals.entryCount === 0) {
    return `${title}: ${t('year.monthEmpty')}`;
  }
  const pastTotals = computePeriodTotals(days.filter((day) => day.date < today));
  const overdueCount = pastTotals.entryCount - pastTotals.settledCount;
  const details = [
    t('entries.count', formatter.buildCountOptions(totals.entryCount)),
    ...(overdueCount > 0 ? [t('calendar.overdueCount', { count: overdueCount })] : []),
    t('year.monthNet', { amount: formatter.formatSignedMoney(totals.forecastNetCents) }),
  ];
  return `${title}: ${details.join(', ')}`;
}

function getNetColor(netCents: Cents): ColorToken {
  if (netCents === 0) {
    return 'textSecondary';
  }
  return netCents < 0 ? 'payable' : 'receivable';
}

interface MiniMonthProps {
  view: MiniMonthView;
  width: number;
  onPress: (month: CalendarMonth) => void;
}

export function MiniMonth({ view, width, onPress }: MiniMonthProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const headingScale = Math.min(useTotalFontScale(), HEADING_MAX_SCALE);
  const { month, totals } = view;
  const innerWidth = width - 2 * MINI_MONTH_PADDING;
  const name = formatter.formatDateTitle(getFirstDateOf(month), 'shortMonth');
  const exactNet = formatter.formatSignedMoney(totals.forecastNetCents);
  const isExactNetFitting =
    (estimateTextWidth(name, 'label') + estimateTextWidth(exactNet, 'micro')) * headingScale <=
    innerWidth - 2 * HEADING_PADDING;

  return (
    <Touchable
      testID={`mini-month-${month}`}
      aria-label={describeMonth(view, today, formatter, t)}
      onPress={() => onPress(month)}
      style={[
        styles.tile,
        { width },
        month === getMonthOf(today) && { backgroundColor: colors.accentTint },
      ]}
    >
      <View style={styles.heading}>
        <AppText variant="label" weight="heavy" maxScale={HEADING_MAX_SCALE}>
          {name}
        </AppText>
        {totals.entryCount > 0 && (
          <AppText
            variant="micro"
            weight="bold"
            color={getNetColor(totals.forecastNetCents)}
            maxScale={HEADING_MAX_SCALE}
          >
            {isExactNetFitting
              ? exactNet
              : formatter.abbreviateSignedAmount(totals.forecastNetCents)}
          </AppText>
        )}
      </View>
      <MiniMonthDays view={view} width={innerWidth} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: MINI_MONTH_PADDING,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: RADII.button,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: HEADING_PADDING,
  },
});
