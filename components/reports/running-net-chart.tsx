import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { EntryFilter } from '@/lib/entries/entry-filter';
import type { RunningNet } from '@/lib/forecast/running-net';
import type { Cents } from '@/lib/money/cents';
import { computeChartGeometry } from '@/lib/reports/chart-geometry';

const PLOT_HEIGHT = 68;
/** Leaves room for the lowest point's marker at any edge of the plot. */
const PLOT_INSET = SPACING.sm;
const CARD_PADDING = SPACING.md;
const LABEL_MAX_SCALE = 1.2;

/** Slides its child from the left edge at `fraction` 0 to the right edge at 1, so it never clips. */
function SlidingLabel({
  fraction,
  children,
}: {
  fraction: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.labelRow}>
      <View style={{ flexGrow: fraction }} />
      <View style={styles.slidingLabel}>{children}</View>
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

interface RunningNetChartProps {
  runningNet: RunningNet;
  forecastNetCents: Cents;
  filter: EntryFilter;
}

/** Fills the width of `TotalsCard`. */
export function RunningNetChart({
  runningNet,
  forecastNetCents,
  filter,
}: RunningNetChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const svgWidth = useContentWidth() - 2 * CARD_PADDING;
  const svgHeight = PLOT_HEIGHT + 2 * PLOT_INSET;
  const width = svgWidth - 2 * PLOT_INSET;
  const { today } = filter;
  const { linePath, areaPath, zeroY, lowestX, lowestY, todayX } = computeChartGeometry(
    runningNet,
    filter,
    today,
    { width, height: PLOT_HEIGHT },
  );
  const { lowestPoint } = runningNet;
  const lowestAmount = formatter.formatSignedMoney(lowestPoint.netCents);
  const lowestDate = formatter.formatNearDate(lowestPoint.date, today);
  const lowestColor = lowestPoint.netCents < 0 ? 'payable' : 'accent';

  return (
    <View
      accessible
      role="img"
      aria-label={t('search.chart.label', {
        lowestAmount,
        lowestDate,
        finalAmount: formatter.formatSignedMoney(forecastNetCents),
      })}
    >
      {todayX !== null && (
        <SlidingLabel fraction={todayX / width}>
          <AppText variant="micro" color="textSecondary" maxScale={LABEL_MAX_SCALE}>
            {t('calendar.today')}
          </AppText>
        </SlidingLabel>
      )}
      <Svg
        width={svgWidth}
        height={svgHeight}
        viewBox={`${-PLOT_INSET} ${-PLOT_INSET} ${svgWidth} ${svgHeight}`}
      >
        <Path d={areaPath} fill={colors.accent} fillOpacity={0.12} />
        <Line
          x1={0}
          x2={width}
          y1={zeroY}
          y2={zeroY}
          stroke={colors.control}
          strokeDasharray="2 4"
        />
        {todayX !== null && (
          <Line
            x1={todayX}
            x2={todayX}
            y1={-PLOT_INSET / 2}
            y2={PLOT_HEIGHT}
            stroke={colors.control}
          />
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle
          cx={lowestX}
          cy={lowestY}
          r={4.5}
          fill={colors[lowestColor]}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
      <SlidingLabel fraction={lowestX / width}>
        <AppText variant="micro" weight="bold" color={lowestColor} maxScale={LABEL_MAX_SCALE}>
          {t('search.chart.lowest', { amount: lowestAmount, date: lowestDate })}
        </AppText>
      </SlidingLabel>
      <View style={[styles.labelRow, styles.axis]}>
        {(['from', 'to'] as const).map((field) => (
          <AppText
            key={field}
            variant="micro"
            weight="regular"
            color="textSecondary"
            maxScale={LABEL_MAX_SCALE}
          >
            {formatter.formatNearDate(filter[field], today)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', paddingHorizontal: PLOT_INSET },
  slidingLabel: { flexShrink: 1 },
  axis: { justifyContent: 'space-between', paddingTop: 2 },
});
