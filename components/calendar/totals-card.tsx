import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { estimateTextWidth } from '@/components/ui/text-style';
import { RADII, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import type { PeriodTotals } from '@/lib/forecast/period-totals';

import { ForecastHeadline } from './forecast-headline';
import { MarkerDots } from './marker-dots';

const BREAKDOWN = [
  { field: 'openPayableCents', dot: 'payable', testID: 'total-open-payable' },
  { field: 'openReceivableCents', dot: 'receivable', testID: 'total-open-receivable' },
  { field: 'paidCents', dot: 'paid', testID: 'total-paid' },
  { field: 'receivedCents', dot: 'paid', testID: 'total-received' },
] as const;

interface TotalsCardProps {
  totals: PeriodTotals;
  /** Month says "To pay"; a searched period says "Open payable". */
  labelSet: 'month' | 'period';
  /** Drawn between the forecast net and its breakdown. */
  children?: ReactNode;
}

export function TotalsCard({ totals, labelSet, children }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const figureWidth = useContentWidth() - 4 * SPACING.md;
  const amountWidths = BREAKDOWN.map(({ field }) =>
    estimateTextWidth(formatter.formatMoney(totals[field]), 'body'),
  );
  // If one total needs a whole line, all do, so that the pairs are not mixed up.
  const isSingleColumn = Math.max(...amountWidths) * useTotalFontScale() > figureWidth / 2;
  return (
    <Card style={styles.card}>
      <ForecastHeadline
        testID="total-forecast-net"
        forecastNetCents={totals.forecastNetCents}
        figureWidth={figureWidth}
        secondary={{
          testID: 'total-open-net',
          label: t('calendar.totals.openNet'),
          text: formatter.formatSignedMoney(totals.openNetCents),
        }}
        style={styles.headline}
      />
      {children}
      <View style={[styles.breakdown, { backgroundColor: colors.inset }]}>
        {BREAKDOWN.map(({ field, dot, testID }) => (
          <View key={field} accessible style={[styles.total, isSingleColumn && styles.wideTotal]}>
            <View style={styles.totalLabel}>
              <MarkerDots dots={[dot]} />
              <AppText
                variant="overline"
                color="textSecondary"
                maxScale={1.15}
                style={styles.labelText}
              >
                {t(`calendar.totals.${labelSet}.${field}`)}
              </AppText>
            </View>
            <AppText testID={testID} weight="bold" fitWidth={figureWidth}>
              {formatter.formatMoney(totals[field])}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.lg },
  headline: { paddingHorizontal: SPACING.sm },
  breakdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm + 2,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    borderRadius: RADII.panel,
  },
  total: { width: '50%', justifyContent: 'space-between', gap: 1, paddingRight: SPACING.sm },
  wideTotal: { width: '100%' },
  totalLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flexShrink: 1 },
});
