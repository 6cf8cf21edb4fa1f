import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useRuntime } from '@/hooks/use-runtime';
import type { EntryFilter } from '@/lib/entries/entry-filter';
import type { ReportFormat } from '@/lib/reports/report';
import { exportReport } from '@/lib/store/export-actions';

const BUTTONS = [
  { format: 'pdf', icon: 'document-text-outline' },
  { format: 'csv', icon: 'grid-outline' },
] as const;

/** A null `filter` disables both buttons. */
export function ExportButtons({ filter }: { filter: EntryFilter | null }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isBusy, runExclusive } = useExclusiveAction();
  const [lastFormat, setLastFormat] = useState<ReportFormat | null>(null);

  function startExport(format: ReportFormat): void {
    if (filter !== null) {
      void runExclusive(() => {
        setLastFormat(format);
        return exportReport(runtime, filter, format);
      });
    }
  }

  return (
    <View style={styles.row}>
      {BUTTONS.map(({ format, icon }) => (
        <Button
          key={format}
          label={t(`report.export.${format}`)}
          icon={icon}
          variant="secondary"
          isCompact
          isBusy={isBusy && format === lastFormat}
          isDisabled={filter === null || (isBusy && format !== lastFormat)}
          onPress={() => startExport(format)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
