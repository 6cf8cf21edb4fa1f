import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { RADII, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useFormatter } from '@/hooks/use-formatter';
import { useSettingsSave } from '@/hooks/use-settings-save';
import { useTheme } from '@/hooks/use-theme';
import { MAX_FONT_SCALE, MIN_FONT_SCALE } from '@/lib/settings/settings';

import { OptionGrid } from './option-grid';
import { SAMPLE_AMOUNT_CENTS } from './sample-values';
import type { SettingsSheetProps } from './value-row';

const FONT_SCALE_OPTIONS = [MIN_FONT_SCALE, 1, 1.1, 1.2, MAX_FONT_SCALE];

export function formatFontScale(fontScale: number): string {
  return `${Math.round(fontScale * 100)}%`;
}

/** Saves on each tap and stays open, so that the sizes can be compared. */
export function TextSizeSheet({ onClose }: SettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const formatter = useFormatter();
  const sampleWidth = useContentWidth() - 2 * SPACING.md;
  const { saveError, saveChanges } = useSettingsSave();
  return (
    <Sheet title={t('settings.textSize.label')} onClose={onClose}>
      <FieldError message={saveError} />
      <View style={[styles.sample, { backgroundColor: colors.accentTint }]}>
        <AppText variant="overline" color="accent">
          {t('settings.textSize.sampleTitle', { percentage: formatFontScale(fontScale) })}
        </AppText>
        <AppText variant="figure" fitWidth={sampleWidth}>
          {formatter.formatMoney(SAMPLE_AMOUNT_CENTS)}
        </AppText>
        <AppText color="textSecondary">{t('settings.textSize.sampleText')}</AppText>
      </View>
      <OptionGrid
        label={t('settings.textSize.label')}
        options={FONT_SCALE_OPTIONS}
        columnCount={FONT_SCALE_OPTIONS.length}
        value={fontScale}
        getOptionLabel={formatFontScale}
        onChange={(option) => saveChanges({ fontScale: option })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: {
    // Holds the sample at the largest scale, so the sheet keeps its height between taps.
    minHeight: 148,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.panel,
  },
});
