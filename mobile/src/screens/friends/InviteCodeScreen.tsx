import { findInviteCode, INVITE_CODE_LENGTH } from '@poppet/core';
import { useForm } from 'react-hook-form';
import { AuthIntro } from '../../components/auth/AuthIntro';
import { Button } from '../../components/common/controls/Button';
import { FormError } from '../../components/common/forms/FormError';
import { FormField } from '../../components/common/forms/FormField';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePendingInvite } from '../../hooks/usePendingInvite';
import type { ScreenProps } from '../../routing/routes';
import { useLazyGetInvitePreviewQuery } from '../../state/sharing/sharingRequests';

function validateCode(input: string): string | undefined {
  return findInviteCode(input) ? undefined : `A code has ${INVITE_CODE_LENGTH} letters and digits`;
}

export function InviteCodeScreen({ navigation }: ScreenProps<'InviteCode'>) {
  const { setCode } = usePendingInvite();
  const [getInvitePreview] = useLazyGetInvitePreviewQuery();
  const form = useForm({ defaultValues: { input: '' } });
  const { submit, isSubmitting, errorText } = useFormSubmit(
    form,
    async ({ input }) => {
      const code = findInviteCode(input) ?? '';
      await getInvitePreview({ code }).unwrap();
      // `replace` acts on the top screen, which is another one if the user has left.
      if (!navigation.isFocused()) return;
      navigation.replace('Invitation', { code });
      setCode(code);
    },
    { invite_not_found: 'input' },
  );

  return (
    <FormScreen header={<BackHeader />}>
      <AuthIntro
        title="Got an invite?"
        message="Enter its code, or paste the link."
        mascotExpression="winking"
      />
      <FormField
        control={form.control}
        name="input"
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        validate={validateCode}
        onSubmitEditing={submit}
      />
      <FormError text={errorText} />
      <Button label="Continue" isBusy={isSubmitting} onPress={submit} />
    </FormScreen>
  );
}
