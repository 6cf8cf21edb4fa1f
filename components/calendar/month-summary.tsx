import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImportBackupButton } from '@/components/backup/import-backup-button';
import { RenewalNotices } from '@/components/entries/renewal-notices';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-runtime';
import { getFirstDateOf } from '@/lib/dates/calendar-month';
import { limitPeriod } from '@/lib/dates/search-period';
import type { MonthView } from '@/lib/store/month-view';

import { RequiredBalanceBanner } from './required-balance-banner';
import { TotalsCard } from './totals-card';

function UpcomingHeader({ view }: { view: MonthView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { overdueCount } = view.overview;
  const period = limitPeriod({ from: view.entries[0]?.dueDate ?? today, to: today });
  return (
    <SectionHeader title={t('calendar.upcoming')}>
      {overdueCount > 0 && (
        <Touchable
          role="link"
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Search',
              params: { ...period, status: 'overdue' },
            })
          }
          style={styles.overdueLink}
        >
          <AppText variant="label" weight="bold" color="payable">
            {t('calendar.overdueCount', { count: overdueCount })}
          </AppText>
        </Touchable>
      )}
    </SectionHeader>
  );
}

/** Everything between the grid and the first entry row. */
export function MonthSummary({ view }: { view: MonthView }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const monthName = formatter.formatDate(getFirstDateOf(view.month), 'month');

  if (view.overview.entryCount === 0) {
    return (
      <View style={styles.container}>
        <Card>
          <EmptyState
            icon="calendar-outline"
            title={t('calendar.firstRun')}
            message={t('calendar.firstRunHint')}
          >
            <ImportBackupButton />
          </EmptyState>
        </Card>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {view.totals.entryCount > 0 ? (
        <TotalsCard totals={view.totals} labelSet="month" />
      ) : (
        <Card>
          <EmptyState
            icon="sunny-outline"
            title={t('calendar.emptyMonth', { month: monthName })}
            message={t('calendar.emptyMonthHint')}
          />
        </Card>
      )}
      {view.requiredBalance && <RequiredBalanceBanner {...view.requiredBalance} />}
      <RenewalNotices />
      {view.entries.length > 0 &&
        (view.isCurrentMonth ? (
          <UpcomingHeader view={view} />
        ) : (
          <SectionHeader title={t('calendar.monthEntries', { month: monthName })} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm + 2, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  overdueLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: SPACING.md },
});
