import { useForm } from 'react-hook-form';
import { Button } from '../../components/common/controls/Button';
import { FormError } from '../../components/common/forms/FormError';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { PasswordField } from '../../components/common/forms/PasswordField';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { ForgotPasswordButton } from '../../components/settings/ForgotPasswordButton';
import { FormIntro } from '../../components/settings/FormIntro';
import { usePasswordFormSubmit } from '../../components/settings/usePasswordFormSubmit';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routing/routes';
import { useChangePasswordMutation } from '../../state/account/accountRequests';

export function EditPasswordScreen({ navigation }: ScreenProps<'EditPassword'>) {
  const [changePassword] = useChangePasswordMutation();
  const { showSuccess } = useToast();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { submit, isSubmitting, errorText } = usePasswordFormSubmit(
    form,
    async ({ currentPassword, newPassword }) => {
      if (newPassword === currentPassword) {
        form.setError(
          'newPassword',
          { message: 'Choose a different password' },
          { shouldFocus: true },
        );
        return;
      }
      await changePassword({ newPassword, currentPassword }).unwrap();
      showSuccess('Password changed');
      if (navigation.isFocused()) navigation.goBack();
    },
    { invalid_credentials: 'currentPassword', weak_password: 'newPassword' },
  );

  return (
    <FormScreen header={<BackHeader title="Password" />}>
      <FormIntro
        title="We won't peek"
        message="A new password signs your other phones out."
        expression="content"
      />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        purpose="current"
        onNext={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        purpose="new"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FormError text={errorText} />
      <Button label="Change password" isBusy={isSubmitting} onPress={submit} />
      <ForgotPasswordButton />
    </FormScreen>
  );
}
