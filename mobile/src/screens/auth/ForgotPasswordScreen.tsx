import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import { MASCOT_AVATAR } from '@poppet/animation/content/mascot';
import { normalizeEmail } from '@poppet/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AuthIntro } from '../../components/auth/AuthIntro';
import { Button } from '../../components/common/controls/Button';
import { EmailField } from '../../components/common/forms/EmailField';
import { FormError } from '../../components/common/forms/FormError';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { AvatarIllustration } from '../../components/common/graphics/AvatarIllustration';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { StateMessage } from '../../components/common/states/StateMessage';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../routing/routes';
import { useSendPasswordResetMutation } from '../../state/account/accountRequests';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const [sendPasswordReset] = useSendPasswordResetMutation();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const form = useForm({ defaultValues: { email: route.params.email } });
  const { submit, isSubmitting, errorText } = useFormSubmit(
    form,
    async ({ email }) => {
      await sendPasswordReset(email).unwrap();
      setRecipientEmail(normalizeEmail(email));
    },
    { invalid_email: 'email' },
  );

  if (recipientEmail !== null) {
    return (
      <Screen>
        <BackHeader />
        <StateMessage
          illustration={<AvatarIllustration avatar={MASCOT_AVATAR} heldImage={letterImage} />}
          title="Check your inbox"
          message={`If ${recipientEmail} has an account, a link to choose a new password is on its way.`}
        >
          <Button label="Back to sign in" onPress={navigation.goBack} />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <FormScreen header={<BackHeader />}>
      <AuthIntro
        title="Reset password"
        message="We'll e-mail you a link to choose a new one."
        mascotExpression="confused"
      />
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FormError text={errorText} />
      <Button label="Send link" isBusy={isSubmitting} onPress={submit} />
    </FormScreen>
  );
}
