import { normalizeEmail } from '@poppet/core';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useSendInviteMutation } from '../../state/friends/friendRequests';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { EmailField } from '../common/forms/EmailField';
import { INVITE_STATUS_TEXT } from '../friends/inviteText';

export function EmailInviteForm() {
  const [sendInvite] = useSendInviteMutation();
  const { showSuccess } = useToast();
  // The form stays on screen after a submit, so the next address is not validated as it is typed.
  const form = useForm({ defaultValues: { email: '' }, reValidateMode: 'onSubmit' });
  const { submit, isSubmitting, errorText } = useFormSubmit(form, async ({ email }) => {
    const target = normalizeEmail(email);
    const { status } = await sendInvite({ channel: 'email', target }).unwrap();
    const message = INVITE_STATUS_TEXT[status](target);
    if (status === 'not_sent') return form.setError('email', { message });
    showSuccess(message);
    form.setValue('email', '');
  });

  return (
    <View style={styles.container}>
      <EmailField
        control={form.control}
        name="email"
        label="Invite by e-mail"
        placeholder="friend@example.com"
        autoComplete="off"
        enterKeyHint="send"
        errorText={errorText}
        onChange={() => form.clearErrors()}
        onSubmitEditing={submit}
        accessory={
          <Button
            label="Send"
            accessibilityLabel="Send invite"
            size="compact"
            isBusy={isSubmitting}
            onPress={submit}
            style={styles.button}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  button: { marginRight: spacing.xs },
});
