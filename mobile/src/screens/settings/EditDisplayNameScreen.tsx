import { normalizeDisplayName } from '@poppet/core';
import { useForm, useWatch } from 'react-hook-form';
import { DisplayNameField } from '../../components/auth/DisplayNameField';
import { Button } from '../../components/common/controls/Button';
import { FormError } from '../../components/common/forms/FormError';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { FormIntro } from '../../components/settings/FormIntro';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routing/routes';
import { useUpdateDisplayNameMutation } from '../../state/account/accountRequests';
import { useAppSelector } from '../../state/hooks';
import { selectOwnDisplayName } from '../../state/user/userSelectors';

export function EditDisplayNameScreen({ navigation }: ScreenProps<'EditDisplayName'>) {
  const [updateDisplayName] = useUpdateDisplayNameMutation();
  const { showSuccess } = useToast();
  const currentName = useAppSelector(selectOwnDisplayName);
  const form = useForm({ defaultValues: { displayName: currentName } });
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  const isUnchanged = normalizeDisplayName(typedName) === currentName;
  const { submit, isSubmitting, errorText } = useFormSubmit(
    form,
    async ({ displayName }) => {
      await updateDisplayName({ displayName }).unwrap();
      showSuccess('Name saved');
      if (navigation.isFocused()) navigation.goBack();
    },
    { display_name_taken: 'displayName', display_name_not_allowed: 'displayName' },
  );

  return (
    <FormScreen header={<BackHeader title="Display name" />}>
      <FormIntro
        title="What should we call you?"
        message="Friends and current matches see the new name. Read-only chats keep the old one."
        expression="happy"
      />
      <DisplayNameField
        control={form.control}
        name="displayName"
        enterKeyHint="done"
        onSubmitEditing={submit}
        {...(isUnchanged && { hint: 'This is your current name', accessory: null })}
      />
      <FormError text={errorText} />
      <Button label="Save" isDisabled={isUnchanged} isBusy={isSubmitting} onPress={submit} />
    </FormScreen>
  );
}
