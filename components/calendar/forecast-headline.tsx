import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { Cents } from '@/lib/money/cents';

interface ForecastHeadlineProps {
  forecastNetCents: Cents;
  testID: string;
  /** The width that each figure must fit. */
  figureWidth: number;
  /** A smaller figure at the end of the line. */
  secondary: { label: string; text: string; testID: string } | null;
  style: StyleProp<ViewStyle>;
}

export function ForecastHeadline({
  forecastNetCents,
  testID,
  figureWidth,
  secondary,
  style,
}: ForecastHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={[styles.headline, style]}>
      <View accessible>
        <AppText variant="overline" color="textSecondary">
          {t('calendar.totals.forecastNet')}
        </AppText>
        <AppText testID={testID} variant="figure" fitWidth={figureWidth}>
          {formatter.formatSignedMoney(forecastNetCents)}
        </AppText>
      </View>
      {secondary && (
        <View accessible style={styles.secondary}>
          <AppText variant="caption" color="textSecondary">
            {secondary.label}
          </AppText>
          <AppText testID={secondary.testID} weight="bold" fitWidth={figureWidth}>
            {secondary.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.md,
  },
  secondary: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: SPACING.xs },
});
