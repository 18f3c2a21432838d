import { useForm } from 'react-hook-form';
import { AuthIntro } from '../../components/auth/AuthIntro';
import { Button } from '../../components/common/controls/Button';
import { EmailField } from '../../components/common/forms/EmailField';
import { FormError } from '../../components/common/forms/FormError';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { PasswordField } from '../../components/common/forms/PasswordField';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../routing/routes';
import { useSignInMutation } from '../../state/account/accountRequests';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [signIn] = useSignInMutation();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submit, isSubmitting, errorText } = useFormSubmit(
    form,
    values => signIn(values).unwrap(),
    {
      invalid_email: 'email',
      invalid_credentials: 'password',
    },
  );

  function openPasswordReset() {
    form.resetField('password');
    form.clearErrors();
    navigation.navigate('ForgotPassword', { email: form.getValues('email') });
  }

  return (
    <FormScreen header={<BackHeader />}>
      <AuthIntro
        title="Welcome back"
        message="Your friends missed you."
        mascotExpression="laughing"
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
        purpose="current"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError text={errorText} />
      <Button label="Sign in" isBusy={isSubmitting} onPress={submit} />
      <Button
        label="Forgot your password?"
        variant="text"
        size="compact"
        onPress={openPasswordReset}
      />
    </FormScreen>
  );
}
