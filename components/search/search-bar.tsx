import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import type { SearchForm } from '@/hooks/use-search-form';
import { useTotalFontScale } from '@/hooks/use-total-font-scale';
import { MAX_NOTE_LENGTH } from '@/lib/entries/entry';

import { PeriodPresetButton } from './period-preset-button';

/** The content width, at a font scale of 1, below which the label would clip as a placeholder. */
const FULL_PLACEHOLDER_MIN_WIDTH = 310;

/** The search text, with the period presets beside it. */
export function SearchBar({ form }: { form: SearchForm }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'text' });
  const isLabelFitting = useContentWidth() >= FULL_PLACEHOLDER_MIN_WIDTH * useTotalFontScale();
  return (
    <View style={styles.row}>
      <Field style={styles.field}>
        <View style={styles.icon}>
          <Icon name="search-outline" color="textSecondary" />
        </View>
        <Input
          aria-label={t('search.text')}
          placeholder={t(isLabelFitting ? 'search.text' : 'common.tabs.search')}
          value={value}
          onChangeText={onChange}
          maxLength={MAX_NOTE_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {value !== '' && (
          <Touchable
            aria-label={t('search.clearText')}
            onPress={() => onChange('')}
            style={styles.clearButton}
          >
            <Icon name="close-circle" color="control" />
          </Touchable>
        )}
      </Field>
      <PeriodPresetButton selectedPreset={form.preset} onSelect={form.selectPreset} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  field: { flex: 1 },
  icon: { paddingLeft: SPACING.md },
  input: { paddingLeft: SPACING.sm, paddingRight: 0 },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
