import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-runtime';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { describeDueDate } from '@/lib/entries/entry-labels';
import type { PeriodTotals } from '@/lib/forecast/period-totals';

interface DaySummaryCardProps {
  date: CalendarDate;
  totals: PeriodTotals;
}

export function DaySummaryCard({ date, totals }: DaySummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const figureWidth = useContentWidth() - 2 * SPACING.xl;
  const isSettled = totals.settledCount === totals.entryCount;
  const openColor = date < today ? 'payable' : 'textSecondary';
  const progressText = t('entries.day.progress', {
    settledCount: totals.settledCount,
    entryCount: totals.entryCount,
  });
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color={isSettled ? 'receivable' : openColor}>
        {isSettled ? t('entries.day.allSettled') : describeDueDate(date, today, t)}
      </AppText>
      <AppText variant="figure" fitWidth={figureWidth}>
        {formatter.formatSignedMoney(isSettled ? totals.forecastNetCents : totals.openNetCents)}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {`${t(isSettled ? 'entries.day.net' : 'entries.day.openNet')} · ${progressText}`}
      </AppText>
      <ProgressBar label={progressText} value={totals.settledCount} maximum={totals.entryCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.sm },
  caption: { marginBottom: SPACING.md },
});
