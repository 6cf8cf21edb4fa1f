import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { EntryFormControl } from '@/hooks/use-entry-form';
import { parseCount } from '@/lib/entries/entry-form';
import { MAX_SERIES_COUNT } from '@/lib/entries/series';

interface CountFieldProps {
  control: EntryFormControl;
  name: 'installmentCount' | 'repeatCount';
  minimum: number;
  /** Shown while the field's value is null. */
  defaultCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function CountField({
  control,
  name,
  minimum,
  defaultCount = minimum,
  style,
}: CountFieldProps): ReactElement {
  const { t } = useTranslation();
  // The count decides whether the total can be split and where the series ends.
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: ['amount', 'dueDate'] },
  });
  const { ref: inputRef, value, onChange } = field;
  const label = t(`form.${name}`);
  const text = value ?? String(defaultCount);
  const count = parseCount(text, minimum);

  function renderStepButton(step: 1 | -1, limit: number): ReactElement {
    return (
      <Touchable
        aria-label={t(step > 0 ? 'form.increase' : 'form.decrease', { label })}
        disabled={count === limit}
        onPress={() => onChange(String(count === null ? defaultCount : count + step))}
        style={styles.button}
      >
        <Icon name={step > 0 ? 'add' : 'remove'} color="accent" />
      </Touchable>
    );
  }

  return (
    <Field label={label} error={fieldState.error?.message} style={style}>
      {renderStepButton(-1, minimum)}
      <Input
        ref={inputRef}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        appearance={{ weight: 'bold' }}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.input}
      />
      {renderStepButton(1, MAX_SERIES_COUNT)}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center' },
  button: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
