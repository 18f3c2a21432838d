import { MIN_PASSWORD_LENGTH } from '@poppet/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ERROR_TEXT } from '../../../text/errorText';
import { IconButton } from '../controls/IconButton';
import { FormField, type FormFieldProps } from './FormField';

const PROPS_BY_PURPOSE = {
  current: {
    autoComplete: 'current-password',
    placeholder: 'Your password',
    validate: (password: string) => (password === '' ? 'Enter your password' : undefined),
  },
  new: {
    autoComplete: 'new-password',
    placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
    validate: (password: string) =>
      password.length < MIN_PASSWORD_LENGTH ? ERROR_TEXT.weak_password : undefined,
  },
} as const;

interface PasswordFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  purpose: keyof typeof PROPS_BY_PURPOSE;
}

export function PasswordField<Values extends FieldValues>({
  purpose,
  ...fieldProps
}: PasswordFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormField
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...PROPS_BY_PURPOSE[purpose]}
      {...fieldProps}
    />
  );
}
