import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/field';
import { RadioCard } from '@/components/ui/radio-card';
import { Sheet } from '@/components/ui/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useSettingsSave } from '@/hooks/use-settings-save';
import { ThemeContext, useTheme } from '@/hooks/use-theme';
import { FONT_FAMILIES } from '@/lib/settings/settings';

import { SAMPLE_AMOUNT_CENTS } from './sample-values';
import type { SettingsSheetProps } from './value-row';

export function FontSheet({ onClose }: SettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const amount = useFormatter().formatMoney(SAMPLE_AMOUNT_CENTS);
  const { saveError, saveChanges } = useSettingsSave(onClose);
  return (
    <Sheet title={t('settings.font.label')} onClose={onClose}>
      <FieldError message={saveError} />
      {FONT_FAMILIES.map((fontFamily) => (
        // Each option is drawn in the font that it selects.
        <ThemeContext key={fontFamily} value={{ ...theme, fontFamily }}>
          <RadioCard
            label={t(`settings.font.${fontFamily}`)}
            detail={t('settings.font.sample', { amount })}
            isSelected={fontFamily === theme.fontFamily}
            onPress={() => saveChanges({ fontFamily })}
          />
        </ThemeContext>
      ))}
    </Sheet>
  );
}
