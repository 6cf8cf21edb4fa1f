import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { showToast } from '@/lib/store/feedback';

export function RemindersOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const areRemindersOff = useAppState((state) => state.areRemindersOff);
  if (!areRemindersOff) {
    return null;
  }

  function openSettings(): void {
    runtime.services.notifier
      .openSystemSettings()
      .catch(() => showToast(runtime, { message: t('reminders.openSettingsFailed') }));
  }

  return (
    <View style={styles.container}>
      <Banner
        icon="notifications-off-outline"
        tone="warning"
        actions={[{ label: t('reminders.openSettings'), onPress: openSettings }]}
      >
        {t('reminders.off')}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
