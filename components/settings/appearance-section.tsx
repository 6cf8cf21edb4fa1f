import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { THEME_MODES } from '@/lib/settings/settings';
import { requestSettingsUpdate } from '@/lib/store/settings-actions';

import { AccentPicker } from './accent-picker';
import { FontSheet } from './font-sheet';
import { SettingsSection } from './settings-section';
import { formatFontScale, TextSizeSheet } from './text-size-sheet';
import { SheetRow } from './value-row';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const settings = useAppState((state) => state.settings);
  return (
    <SettingsSection title={t('settings.appearance')}>
      <SegmentedControl
        label={t('settings.theme.label')}
        options={THEME_MODES}
        value={settings.theme}
        getOptionLabel={(theme) => t(`settings.theme.${theme}`)}
        onChange={(theme) => requestSettingsUpdate(runtime, { theme })}
      />
      <AccentPicker
        accentColor={settings.accentColor}
        onChange={(accentColor) => requestSettingsUpdate(runtime, { accentColor })}
      />
      <SheetRow
        icon="text-outline"
        label={t('settings.font.label')}
        value={t(`settings.font.${settings.fontFamily}`)}
        sheetComponent={FontSheet}
      />
      <SheetRow
        icon="resize-outline"
        label={t('settings.textSize.label')}
        value={formatFontScale(settings.fontScale)}
        sheetComponent={TextSizeSheet}
      />
    </SettingsSection>
  );
}
