import { getErrorCode, type ErrorCode } from '@poppet/core';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/useFormSubmit';

/**
 * `useFormSubmit` for a form that asks for the current password. The default text of a wrong
 * password also mentions the e-mail address, which the user did not enter here.
 */
export function usePasswordFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
  fieldByErrorCode: Partial<Record<ErrorCode, Path<Values>>> & {
    invalid_credentials: Path<Values>;
  },
) {
  function showWrongPassword(error: unknown) {
    if (getErrorCode(error) !== 'invalid_credentials') throw error;
    form.setError(
      fieldByErrorCode.invalid_credentials,
      { message: "That isn't your password" },
      { shouldFocus: true },
    );
  }

  return useFormSubmit(form, values => onSubmit(values).catch(showWrongPassword), fieldByErrorCode);
}
