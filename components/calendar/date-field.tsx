import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type TextInput, type ViewStyle } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useAppState } from '@/hooks/use-runtime';
import { formatDateInput, parseDateInput } from '@/lib/dates/date-input';

import { DatePickerSheet } from './date-picker-sheet';

const DIGIT = /\d/;
const TWO_DIGITS = [DIGIT, DIGIT];
const FOUR_DIGITS = [...TWO_DIGITS, ...TWO_DIGITS];

// The library's date masks drop digits that they consider impossible. These keep every digit, so
// that an impossible date gets an error instead of turning into another date.
const YEAR_LAST_MASK = [...TWO_DIGITS, '/', ...TWO_DIGITS, '/', ...FOUR_DIGITS];
const YEAR_FIRST_MASK = [...FOUR_DIGITS, '/', ...TWO_DIGITS, '/', ...TWO_DIGITS];

interface DateFieldProps {
  label: string;
  /** The typed text, in the device's date order. */
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  error?: string;
  inputRef?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function DateField({
  label,
  value,
  onChange,
  onBlur,
  error,
  inputRef,
  style,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label={label} error={error} style={style}>
      <Input
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        mask={dateOrder === 'YMD' ? YEAR_FIRST_MASK : YEAR_LAST_MASK}
        placeholder={t(`calendar.datePattern.${dateOrder}`)}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.input}
      />
      <Touchable
        aria-label={t('calendar.openPicker', { label })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Icon name="calendar-outline" color="accent" />
      </Touchable>
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          selectedDate={parseDateInput(value, dateOrder)}
          onSelect={(date) => {
            onChange(formatDateInput(date, dateOrder));
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 0 },
  button: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
