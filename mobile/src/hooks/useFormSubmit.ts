import { getErrorCode, type ErrorCode } from '@poppet/core';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ERROR_TEXT } from '../text/errorText';
import { useTask } from './useTask';

/**
 * Validates and submits `form`. A failure appears under the field that `fieldByErrorCode` names
 * for it, or otherwise in `errorText`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
  fieldByErrorCode: Partial<Record<ErrorCode, Path<Values>>> = {},
) {
  const task = useTask(
    () => form.handleSubmit(onSubmit)(),
    error => {
      const code = getErrorCode(error);
      form.setError(
        fieldByErrorCode[code] ?? 'root',
        { message: ERROR_TEXT[code] },
        { shouldFocus: true },
      );
    },
  );

  return {
    submit: task.run,
    isSubmitting: task.isRunning,
    errorText: form.formState.errors.root?.message,
  };
}
