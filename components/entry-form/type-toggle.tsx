import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TYPE_ICONS } from '@/components/entries/type-icons';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { EntryFormControl } from '@/hooks/use-entry-form';
import { useTheme } from '@/hooks/use-theme';
import { ENTRY_TYPES } from '@/lib/entries/entry';

export function TypeToggle({ control }: { control: EntryFormControl }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, onChange } = useController({ control, name: 'type' }).field;
  return (
    <View role="radiogroup" aria-label={t('form.type')} style={styles.row}>
      {ENTRY_TYPES.map((type) => {
        const color = type === value ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[
              styles.option,
              { backgroundColor: type === value ? colors[type] : colors.surface },
            ]}
          >
            <Icon name={TYPE_ICONS[type]} color={color} size={18} />
            <AppText weight="bold" color={color} maxScale={1.2}>
              {t(`entries.type.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.button,
  },
});
