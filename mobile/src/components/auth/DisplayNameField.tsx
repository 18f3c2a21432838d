import {
  findDisplayNameError,
  normalizeDisplayName,
  getErrorCode,
  type ErrorCode,
} from '@poppet/core';
import { skipToken } from '@reduxjs/toolkit/query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useCheckDisplayNameQuery } from '../../state/account/accountRequests';
import { ERROR_TEXT } from '../../text/errorText';
import { colors, sizes } from '../../theme/tokens';
import { FormField, type FormFieldProps } from '../common/forms/FormField';

/** Any other failure of the check is shown when the form is submitted. */
const SHOWN_ERROR_CODES: ErrorCode[] = [
  'display_name_taken',
  'display_name_not_allowed',
  'name_check_limit_reached',
];

function validateDisplayName(displayName: string): string | undefined {
  const errorCode = findDisplayNameError(displayName);
  return errorCode === null ? undefined : ERROR_TEXT[errorCode];
}

/** Checks the availability of the name while it is typed. */
export function DisplayNameField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
) {
  const typedName: string = useWatch({ control: props.control, name: props.name });
  const validName =
    findDisplayNameError(typedName) === null ? normalizeDisplayName(typedName) : null;
  const displayName = useDebouncedText(validName);
  const { currentData, error, isError } = useCheckDisplayNameQuery(
    displayName === null ? skipToken : { displayName },
  );
  const isChecking = validName !== null && !currentData && !isError;
  const isAvailable = currentData?.isAvailable === true;
  const errorCode = currentData?.isAvailable === false ? 'display_name_taken' : getErrorCode(error);

  return (
    <FormField
      label="Display name"
      placeholder="What friends call you"
      autoComplete="nickname"
      autoCapitalize="words"
      validate={validateDisplayName}
      hint={isAvailable ? 'That name is available' : 'Friends find you by this name'}
      errorText={SHOWN_ERROR_CODES.includes(errorCode) ? ERROR_TEXT[errorCode] : undefined}
      accessory={
        <View style={styles.accessory}>
          {isChecking && <ActivityIndicator color={colors.textSecondary} />}
          {isAvailable && <CircleCheck size={sizes.icon} color={colors.successColor} />}
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  accessory: { width: sizes.touchTarget, alignItems: 'center' },
});
