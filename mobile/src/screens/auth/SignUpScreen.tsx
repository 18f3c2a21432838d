import { useForm } from 'react-hook-form';
import { AuthIntro } from '../../components/auth/AuthIntro';
import { DisplayNameField } from '../../components/auth/DisplayNameField';
import { InviterField } from '../../components/auth/InviterField';
import {
  EMPTY_PROFILE_VALUES,
  PROFILE_FIELD_BY_ERROR_CODE,
} from '../../components/auth/profileForm';
import { SignUpTerms } from '../../components/auth/SignUpTerms';
import { SignUpContext, type SignUpValues } from '../../components/auth/useSignUpFlow';
import { Button } from '../../components/common/controls/Button';
import { EmailField } from '../../components/common/forms/EmailField';
import { FormError } from '../../components/common/forms/FormError';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { PasswordField } from '../../components/common/forms/PasswordField';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePendingInvite } from '../../hooks/usePendingInvite';
import { useRequiredContext } from '../../hooks/useRequiredContext';

export function SignUpScreen() {
  const { signUp } = useRequiredContext(SignUpContext);
  // A pending invite code identifies the inviter.
  const asksForInviter = usePendingInvite().code === null;
  const form = useForm<SignUpValues>({
    defaultValues: { ...EMPTY_PROFILE_VALUES, email: '', password: '' },
  });
  const { submit, isSubmitting, errorText } = useFormSubmit(form, signUp, {
    ...PROFILE_FIELD_BY_ERROR_CODE,
    invalid_email: 'email',
    email_in_use: 'email',
    weak_password: 'password',
  });

  return (
    <FormScreen header={<BackHeader />}>
      <AuthIntro
        title="Join Poppet"
        message="Next, you'll make your avatar."
        mascotExpression="happy"
      />
      <DisplayNameField
        control={form.control}
        name="displayName"
        onNext={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        purpose="new"
        {...(asksForInviter
          ? { onNext: () => form.setFocus('inviterName') }
          : { enterKeyHint: 'go', onSubmitEditing: submit })}
      />
      {asksForInviter && (
        <InviterField control={form.control} name="inviterName" onSubmitEditing={submit} />
      )}
      <FormError text={errorText} />
      <Button label="Create account" isBusy={isSubmitting} onPress={submit} />
      <SignUpTerms />
    </FormScreen>
  );
}
