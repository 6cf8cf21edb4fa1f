import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';

import type { SettingsSheetProps } from './value-row';

const STEPS = [
  { id: 'hold', icon: 'hand-left-outline' },
  { id: 'find', icon: 'search-outline' },
  { id: 'drag', icon: 'move-outline' },
] as const;

export function WidgetHelpSheet({ onClose }: SettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('settings.widget.label')}
      subtitle={t('settings.widget.hint')}
      onClose={onClose}
    >
      {STEPS.map(({ id, icon }) => (
        <View key={id} style={styles.step}>
          <IconTile name={icon} />
          <AppText style={styles.text}>
            {t(`settings.widget.steps.${id}`, { name: t('widget.label') })}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
