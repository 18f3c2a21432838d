import { findDisplayNameError } from '@poppet/core';
import type { FieldValues } from 'react-hook-form';
import { ERROR_TEXT } from '../../text/errorText';
import { FormField, type FormFieldProps } from '../common/forms/FormField';

function validateInviterName(inviterName: string): string | undefined {
  const isValid = inviterName.trim() === '' || findDisplayNameError(inviterName) === null;
  return isValid ? undefined : ERROR_TEXT.inviter_not_found;
}

export function InviterField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
) {
  return (
    <FormField
      label="Who invited you? (optional)"
      placeholder="Their display name"
      autoComplete="off"
      autoCapitalize="words"
      enterKeyHint="go"
      validate={validateInviterName}
      {...props}
    />
  );
}
