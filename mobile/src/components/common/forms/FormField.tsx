import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns the user text for an invalid `value`. */
  validate?: (value: string) => string | undefined;
  /** Makes the return key a Next key that keeps the keyboard open. */
  onNext?: () => void;
}

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  validate,
  onNext,
  errorText,
  ...textFieldProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });

  return (
    <TextField
      autoCorrect={false}
      {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorText={fieldState.error?.message ?? errorText}
    />
  );
}
