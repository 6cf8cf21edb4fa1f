import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { Entry, EntryType } from '@/lib/entries/entry';
import { sumAmounts } from '@/lib/entries/entry-draft';

interface SeriesProgressProps {
  type: EntryType;
  entries: readonly Entry[];
}

export function SeriesProgress({ type, entries }: SeriesProgressProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openEntries = entries.filter((entry) => entry.status === 'open');
  const paidCount = entries.length - openEntries.length;
  const label = t(`form.progress.${type}`, {
    paidCount,
    entryCount: entries.length,
    amount: formatter.formatMoney(sumAmounts(openEntries)),
  });
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <ProgressBar label={label} value={paidCount} maximum={entries.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, marginTop: -SPACING.sm },
  label: { textAlign: 'center' },
});
