import { isValidEmail } from '@poppet/core';
import type { FieldValues } from 'react-hook-form';
import { ERROR_TEXT } from '../../../text/errorText';
import { FormField, type FormFieldProps } from './FormField';

export function EmailField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  return (
    <FormField
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      validate={email => (isValidEmail(email) ? undefined : ERROR_TEXT.invalid_email)}
      {...props}
    />
  );
}
