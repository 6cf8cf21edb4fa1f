import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ChipGroup } from '@/components/ui/chip-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACING } from '@/constants/theme';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { useTimeFormat } from '@/hooks/use-time-format';
import { parseTimeOfDay } from '@/lib/dates/time-of-day';
import { toggleLeadDay } from '@/lib/settings/lead-days';
import { LEAD_DAY_OPTIONS } from '@/lib/settings/settings';
import { requestSettingsUpdate } from '@/lib/store/settings-actions';

import { NotifyTimeSheet } from './notify-time-sheet';
import { SettingsSection } from './settings-section';
import { SheetRow } from './value-row';

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatTime } = useTimeFormat();
  const { leadDays, notifyTime, soundOn } = useAppState((state) => state.settings);
  const hasLeadDays = leadDays.length > 0;

  // Both toggles start from the stored value, so a tap during an earlier save also counts.
  function toggleLeadDayOption(dayCount: number): void {
    requestSettingsUpdate(runtime, (current) => ({
      leadDays: toggleLeadDay(current.leadDays, dayCount),
    }));
  }

  function toggleSound(): void {
    requestSettingsUpdate(runtime, (current) => ({ soundOn: !current.soundOn }));
  }

  return (
    <SettingsSection title={t('settings.reminders')}>
      <ChipGroup
        label={t('settings.leadDays.label')}
        allowsMultiple
        options={LEAD_DAY_OPTIONS}
        getOptionLabel={(count) =>
          count === 0 ? t('settings.leadDays.sameDay') : t('settings.leadDays.dayCount', { count })
        }
        isSelected={(count) => leadDays.includes(count)}
        onPress={toggleLeadDayOption}
      />
      <AppText
        variant="caption"
        color={hasLeadDays ? 'textSecondary' : 'warning'}
        aria-live="polite"
        style={styles.hint}
      >
        {t(hasLeadDays ? 'settings.leadDays.hint' : 'settings.leadDays.noneHint')}
      </AppText>
      <SheetRow
        icon="time-outline"
        label={t('settings.time.label')}
        value={formatTime(parseTimeOfDay(notifyTime))}
        sheetComponent={NotifyTimeSheet}
      />
      <SwitchRow
        icon={soundOn ? 'volume-medium-outline' : 'volume-mute-outline'}
        label={t('settings.sound')}
        isOn={soundOn}
        onChange={toggleSound}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.sm },
});
