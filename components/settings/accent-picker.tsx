import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { ACCENTS, findAccent, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useTheme } from '@/hooks/use-theme';

const ACCENT_NAMES = Object.keys(ACCENTS) as (keyof typeof ACCENTS)[];
const RING_SIZE = 42;
const SWATCH_SIZE = 34;
/** The part of a touch target that extends past its swatch, and into the screen margin. */
const SWATCH_INSET = (MIN_TOUCH_SIZE - SWATCH_SIZE) / 2;

interface AccentPickerProps {
  accentColor: string;
  onChange: (accentColor: string) => void;
}

/** One row of swatches, or two where one would make the touch targets too small. */
export function AccentPicker({ accentColor, onChange }: AccentPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const fitsOneRow = useContentWidth() + 2 * SWATCH_INSET >= ACCENT_NAMES.length * MIN_TOUCH_SIZE;
  return (
    <View role="radiogroup" aria-label={t('settings.accent.label')} style={styles.group}>
      {ACCENT_NAMES.map((name) => {
        const accent = ACCENTS[name];
        const color = accent[colorScheme];
        const isSelected = accent === findAccent(accentColor);
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`settings.accent.${name}`)}
            aria-checked={isSelected}
            onPress={() => onChange(accent.light)}
            style={[styles.target, !fitsOneRow && styles.wideTarget]}
          >
            <View style={[styles.ring, { borderColor: isSelected ? color : 'transparent' }]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon name="checkmark" color="onAccent" />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
    marginTop: SPACING.md,
    marginHorizontal: -SWATCH_INSET,
  },
  target: { ...centered, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  wideTarget: { width: '24%' },
  ring: {
    ...centered,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
  },
  swatch: { ...centered, width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
});
