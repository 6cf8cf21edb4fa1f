import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useFormatter } from '@/hooks/use-formatter';
import type { YearView } from '@/lib/store/year-view';

import { ForecastHeadline } from './forecast-headline';

/** The year's forecast net and on-time record, or a notice that it has no entries. */
export function YearSummary({ view }: { view: YearView }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const contentWidth = useContentWidth();
  const { year, totals, onTimeRecord } = view;

  if (totals.entryCount === 0) {
    return (
      <View style={[styles.row, styles.emptyRow]}>
        <IconTile name="sunny-outline" />
        <View accessible style={styles.emptyTexts}>
          <AppText variant="section">{t('year.empty', { year })}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('calendar.emptyMonthHint')}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <ForecastHeadline
      testID="year-forecast-net"
      forecastNetCents={totals.forecastNetCents}
      figureWidth={contentWidth}
      secondary={
        onTimeRecord && {
          testID: 'on-time-record',
          label: t('year.onTime'),
          text: t('year.onTimeRatio', {
            onTimeCount: formatter.formatCount(onTimeRecord.onTimeCount),
            dueCount: formatter.formatCount(onTimeRecord.dueCount),
          }),
        }
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  // Both states have the same height, so the months stay in position from year to year.
  row: {
    minHeight: 52,
    flexDirection: 'row',
    columnGap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  emptyRow: { alignItems: 'center' },
  emptyTexts: { flex: 1 },
});
