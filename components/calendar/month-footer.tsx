import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupReminderLink } from '@/components/backup/backup-reminder-link';
import { Button } from '@/components/ui/button';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { limitPeriod } from '@/lib/dates/search-period';
import type { MonthView } from '@/lib/store/month-view';

export function MonthFooter({ view }: { view: MonthView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstEntry] = view.entries;

  function showOpenEntries(from: CalendarDate): void {
    const period = limitPeriod({ from, to: view.overview.lastOpenDueDate ?? from });
    navigation.navigate('Tabs', { screen: 'Search', params: { ...period, status: 'open' } });
  }

  return (
    <View style={styles.footer}>
      {view.hasMoreEntries && firstEntry && (
        <Button
          label={t('calendar.seeAllOpen')}
          variant="tinted"
          isCompact
          onPress={() => showOpenEntries(firstEntry.dueDate)}
        />
      )}
      {view.overview.entryCount > 0 && (
        <BackupReminderLink backupOutdatedAt={view.overview.backupOutdatedAt} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
