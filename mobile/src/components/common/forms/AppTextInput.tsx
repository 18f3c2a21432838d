import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, typography } from '../../../theme/tokens';

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  accessibilityLabel: string;
}

export function AppTextInput({ accessibilityLabel, style, ...inputProps }: AppTextInputProps) {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentColor}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, minWidth: 0, color: colors.textPrimary },
});
