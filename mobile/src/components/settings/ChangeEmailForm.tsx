import { normalizeEmail } from '@poppet/core';
import { useForm } from 'react-hook-form';
import { useChangeEmailMutation } from '../../state/account/accountRequests';
import { useAppSelector } from '../../state/hooks';
import { selectOwnEmail } from '../../state/user/userSelectors';
import { Button } from '../common/controls/Button';
import { EmailField } from '../common/forms/EmailField';
import { FormError } from '../common/forms/FormError';
import { PasswordField } from '../common/forms/PasswordField';
import { usePasswordFormSubmit } from './usePasswordFormSubmit';

export function ChangeEmailForm({ onLinkSent }: { onLinkSent: (newEmail: string) => void }) {
  const [changeEmail] = useChangeEmailMutation();
  const currentEmail = useAppSelector(selectOwnEmail);
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submit, isSubmitting, errorText } = usePasswordFormSubmit(
    form,
    async ({ email, password }) => {
      const newEmail = normalizeEmail(email);
      if (newEmail === currentEmail) {
        form.setError('email', { message: "That's already your e-mail" });
        return;
      }
      await changeEmail({ newEmail, password }).unwrap();
      onLinkSent(newEmail);
    },
    { invalid_email: 'email', email_in_use: 'email', invalid_credentials: 'password' },
  );

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        label="New e-mail"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        purpose="current"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FormError text={errorText} />
      <Button label="Change e-mail" isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
