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
}

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  validate,
  errorText,
  ...textFieldProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });

  return (
    <TextField
      autoCorrect={false}
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorText={fieldState.error?.message ?? errorText}
    />
  );
}
