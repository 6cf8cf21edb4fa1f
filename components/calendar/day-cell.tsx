import type { i18n as I18n } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { RADII } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime, useToday } from '@/hooks/use-runtime';
import { createThemedStyles } from '@/hooks/use-theme';
import {
  getDayMarker,
  getOpenNetCents,
  hasOpenEntries,
  type DaySummary,
} from '@/lib/forecast/day-summary';

import { DayNumber } from './day-number';
import { MarkerDots } from './marker-dots';
import type { GridCellProps } from './month-grid';

const COUNT_FIELDS = ['openPayableCount', 'openReceivableCount', 'settledCount'] as const;

/** A grid repeats the same few phrases, and a plural lookup is the slowest part of a cell. */
const countLabelCache = new Map<string, string>();

function getCountLabel(field: (typeof COUNT_FIELDS)[number], count: number, i18n: I18n): string {
  const key = `${i18n.language} ${field} ${count}`;
  const label = countLabelCache.get(key) ?? i18n.t(`calendar.day.${field}`, { count });
  countLabelCache.set(key, label);
  return label;
}

function listCountLabels(summary: DaySummary, i18n: I18n): string[] {
  return COUNT_FIELDS.filter((field) => summary[field] > 0).map((field) =>
    getCountLabel(field, summary[field], i18n),
  );
}

export function DayCell({ date, summary, isOutsideMonth, onPress }: GridCellProps): ReactElement {
  // A change of language re-renders the cell through its formatter.
  const { i18n } = useRuntime();
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const marker = summary && getDayMarker(summary, today);
  const showsOpenNet = summary !== undefined && hasOpenEntries(summary) && !isOutsideMonth;

  const details = [
    ...(date === today ? [i18n.t('calendar.day.today')] : []),
    ...(summary ? listCountLabels(summary, i18n) : []),
    ...(marker?.isOverdue ? [i18n.t('calendar.day.overdue')] : []),
  ];
  const dateLabel = formatter.formatDateTitle(date, 'weekdayMonthDay');

  return (
    <Touchable
      testID={`day-cell-${date}`}
      aria-label={details.length > 0 ? `${dateLabel}: ${details.join(', ')}` : dateLabel}
      onPress={() => onPress(date)}
      style={[styles.cell, showsOpenNet && styles.filled]}
    >
      <DayNumber
        date={date}
        size="small"
        isOutsideMonth={isOutsideMonth}
        isFilled={date === today}
        ringColor={marker?.isOverdue ? 'payable' : undefined}
      />
      {marker && <MarkerDots dots={marker.dots} isDimmed={isOutsideMonth} />}
      {showsOpenNet && (
        <AppText variant="micro" color="textSecondary" maxScale={1}>
          {formatter.abbreviateSignedAmount(getOpenNetCents(summary))}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cell: {
      alignSelf: 'stretch',
      height: 55,
      alignItems: 'center',
      gap: 1.5,
      paddingTop: 1.5,
      borderRadius: RADII.button,
      // The gap between cells is a border, so that it belongs to the touch target.
      borderWidth: 1.25,
      borderColor: colors.background,
    },
    filled: { backgroundColor: colors.surface },
  }),
);
