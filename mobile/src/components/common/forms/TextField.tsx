import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';
import { AppTextInput } from './AppTextInput';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  errorText?: string;
  /** Shown at the trailing edge of the field. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorText,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorText !== undefined;
  useAnnouncement(errorText);

  return (
    <View style={styles.container}>
      <AppText variant="label" color="textSecondary" style={styles.caption} aria-hidden>
        {label}
      </AppText>
      <View style={[styles.pill, isFocused && styles.focusedPill, hasError && styles.invalidPill]}>
        <AppTextInput
          {...inputProps}
          accessibilityLabel={label}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {accessory}
      </View>
      {hasError && (
        <AppText role="alert" variant="secondary" color="errorColor" style={styles.caption}>
          {errorText}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  caption: { paddingHorizontal: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  focusedPill: { borderColor: colors.accentColor },
  invalidPill: { borderColor: colors.errorColor },
  input: { flex: 1, minHeight: 49, paddingLeft: 18, paddingRight: spacing.sm },
});
