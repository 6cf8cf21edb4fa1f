import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { estimateTextWidth } from '@/components/ui/text-style';
import { RADII, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import { formatSeriesLabel } from '@/lib/entries/entry';
import { sumAmounts, type Occurrence } from '@/lib/entries/entry-draft';

/** A longer series shows its first two entries and its last one. */
const MAX_ROW_COUNT = 4;
const LEADING_ROW_COUNT = 2;

interface SeriesPreviewProps {
  /** Their amounts are 0 until the amount field is valid. */
  occurrences: readonly Occurrence[];
  showsTotal: boolean;
}

export function SeriesPreview({ occurrences, showsTotal }: SeriesPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const seriesCount = occurrences.length;
  const hiddenCount = seriesCount > MAX_ROW_COUNT ? seriesCount - LEADING_ROW_COUNT - 1 : 0;
  const totalCents = sumAmounts(occurrences);
  const labelWidth =
    estimateTextWidth(`${seriesCount}/${seriesCount}`, 'micro') * useTotalFontScale();
  const rows = occurrences
    .map((occurrence, index) => ({ ...occurrence, seriesIndex: index + 1 }))
    .toSpliced(LEADING_ROW_COUNT, hiddenCount);

  return (
    <View testID="series-preview" style={[styles.panel, { borderColor: colors.border }]}>
      {rows.map(({ seriesIndex, dueDate, amountCents }) => (
        <Fragment key={seriesIndex}>
          {hiddenCount > 0 && seriesIndex === seriesCount && (
            <AppText variant="caption" color="textSecondary">
              {t('form.preview.hiddenCount', { count: hiddenCount })}
            </AppText>
          )}
          <View accessible style={styles.row}>
            <Badge
              label={formatSeriesLabel({ seriesIndex, seriesCount }) ?? ''}
              minTextWidth={labelWidth}
            />
            <AppText variant="label" weight="regular">
              {formatter.formatDate(dueDate, 'monthDayYear')}
            </AppText>
            {totalCents > 0 && (
              <AppText variant="label" weight="bold" style={styles.amount}>
                {formatter.formatMoney(amountCents)}
              </AppText>
            )}
          </View>
        </Fragment>
      ))}
      {showsTotal && totalCents > 0 && (
        <View accessible style={[styles.row, styles.totalRow, { borderColor: colors.border }]}>
          <AppText variant="label" color="textSecondary">
            {t('form.preview.total')}
          </AppText>
          <AppText variant="label" weight="bold" style={styles.amount}>
            {formatter.formatMoney(totalCents)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm + 2, padding: SPACING.md, borderRadius: RADII.button, borderWidth: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  amount: { flexGrow: 1, textAlign: 'right' },
  totalRow: { paddingTop: SPACING.sm + 2, borderTopWidth: 1 },
});
