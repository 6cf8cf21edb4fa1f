import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AboutSection } from '@/components/settings/about-section';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { MoneySection } from '@/components/settings/money-section';
import { RemindersSection } from '@/components/settings/reminders-section';
import { SettingsSection } from '@/components/settings/settings-section';
import { SheetRow, ValueRow } from '@/components/settings/value-row';
import { WidgetHelpSheet } from '@/components/settings/widget-help-sheet';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useLastBackupLabel } from '@/hooks/use-last-backup-label';
import { useRuntime } from '@/hooks/use-runtime';

import type { TabScreenProps } from './routes';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const lastBackupLabel = useLastBackupLabel();
  return (
    <Screen>
      <Header title={t('common.tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <AppearanceSection />
        <RemindersSection />
        <MoneySection />
        <SettingsSection title={t('settings.data')}>
          <ValueRow
            icon="archive-outline"
            label={t('settings.backup')}
            value={lastBackupLabel}
            onPress={() => navigation.navigate('Backup')}
          />
        </SettingsSection>
        {services.widget !== null && (
          <SettingsSection title={t('settings.widget.title')}>
            <SheetRow
              icon="apps-outline"
              label={t('settings.widget.label')}
              sheetComponent={WidgetHelpSheet}
            />
          </SettingsSection>
        )}
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 2 * SPACING.lg },
});
