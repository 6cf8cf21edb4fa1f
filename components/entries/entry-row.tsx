import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { estimateTextWidth } from '@/components/ui/text-style';
import { Touchable } from '@/components/ui/touchable';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime, useToday } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import {
  formatSeriesLabel,
  getDisplayStatus,
  getSignedCents,
  type Entry,
} from '@/lib/entries/entry';
import { describeStatus } from '@/lib/entries/entry-labels';
import { togglePaid } from '@/lib/store/payment-actions';

import { TYPE_ICONS } from './type-icons';

/** The width that the icon, the checkbox and the gaps take from a row. */
const FIXED_PARTS_WIDTH = 92;
const MIN_DESCRIPTION_WIDTH = 104;

interface EntryRowProps {
  entry: Entry;
  /** The caption starts with the due date, or with the type where all rows share a date. */
  caption: 'dueDate' | 'type';
}

function EntryRowContent({ entry, caption }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = useTotalFontScale();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const textWidth = useContentWidth() - FIXED_PARTS_WIDTH;

  const isPaid = entry.status === 'paid';
  const isOverdue = getDisplayStatus(entry, today) === 'overdue';
  const seriesLabel = formatSeriesLabel(entry);
  const amountText = formatter.formatSignedMoney(getSignedCents(entry));
  const typeText = t(`entries.type.${entry.type}`);
  const dateText = formatter.formatNearDate(entry.dueDate, today);
  const statusText =
    caption === 'type' && entry.paidDate !== null
      ? t(`entries.settledOn.${entry.type}`, {
          date: formatter.formatNearDate(entry.paidDate, today),
        })
      : describeStatus(entry, today, t);
  const isAmountStacked =
    (estimateTextWidth(amountText, 'body') + MIN_DESCRIPTION_WIDTH) * fontScale > textWidth;
  const openAmountColor = entry.type === 'receivable' ? 'receivable' : 'text';

  return (
    <View testID="entry-row" style={[styles.row, { backgroundColor: colors.background }]}>
      <Touchable
        aria-label={[entry.description, seriesLabel, amountText, typeText, dateText, statusText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
        style={styles.main}
      >
        <IconTile
          name={TYPE_ICONS[entry.type]}
          color={isPaid ? 'textSecondary' : entry.type}
          background={isPaid ? 'surface' : `${entry.type}Tint`}
        />
        <View style={isAmountStacked ? styles.stackedBody : styles.body}>
          <View style={!isAmountStacked && styles.texts}>
            <View style={styles.titleRow}>
              <AppText
                weight="medium"
                color={isPaid ? 'textSecondary' : 'text'}
                style={styles.description}
              >
                {entry.description}
              </AppText>
              {seriesLabel !== null && <Badge label={seriesLabel} />}
            </View>
            <AppText
              variant="caption"
              weight={isOverdue ? 'medium' : 'regular'}
              color={isOverdue ? 'payable' : 'textSecondary'}
            >
              {`${caption === 'type' ? typeText : dateText} · ${statusText}`}
            </AppText>
          </View>
          <AppText
            weight="bold"
            color={isPaid ? 'textSecondary' : openAmountColor}
            fitWidth={textWidth}
          >
            {amountText}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isPaid}
        // Tells apart the entries of a series, which share a description.
        accessibilityHint={dateText}
        aria-label={t(`entries.markPaid.${entry.type}`, { description: entry.description })}
        onPress={() => void togglePaid(runtime, entry)}
        style={styles.checkbox}
      >
        <Icon
          name={isPaid ? 'checkmark-circle' : 'ellipse-outline'}
          color={isPaid ? 'accent' : 'control'}
          size={26}
        />
      </Touchable>
    </View>
  );
}

/** Each query returns new objects, so rows compare their entry by value. */
export function areEntryPropsEqual(previous: { entry: Entry }, next: { entry: Entry }): boolean {
  return (
    shallow(previous.entry, next.entry) &&
    shallow({ ...previous, entry: null }, { ...next, entry: null })
  );
}

export const EntryRow = memo(EntryRowContent, areEntryPropsEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedBody: { flex: 1, gap: 2 },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  description: { maxWidth: '100%' },
  checkbox: { width: 54, alignItems: 'center', justifyContent: 'center' },
});
