import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';

import { SPACING } from '@/constants/theme';
import { MAX_TOTAL_FONT_SCALE } from '@/constants/typography';
import { useAppState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

import { buildTextStyle, type TextAppearance } from './text-style';

export interface InputProps extends Omit<MaskInputProps, 'onChangeText'> {
  'aria-label': string;
  onChangeText: (text: string) => void;
  appearance?: TextAppearance;
  ref?: Ref<TextInput>;
}

/** A themed text input. Without `mask`, the text passes through unchanged. */
export function Input({
  appearance = {},
  onChangeText,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const theme = useTheme();
  // A hardware keyboard could otherwise reach the field under the Lock gate.
  const isUnlocked = useAppState((state) => state.lockStatus === 'unlocked');
  return (
    <MaskInput
      placeholderTextColor={theme.colors.textSecondary}
      selectionColor={`${theme.colors.accent}66`}
      cursorColor={theme.colors.accent}
      keyboardAppearance={theme.colorScheme}
      maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE / theme.fontScale}
      autoComplete="off"
      readOnly={!isUnlocked}
      {...inputProps}
      onChangeText={(maskedText) => onChangeText(maskedText)}
      style={[styles.input, buildTextStyle(theme, appearance), style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: SPACING.md, paddingVertical: 0 },
});
