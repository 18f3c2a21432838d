import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/common/controls/Button';
import { FormError } from '../../components/common/forms/FormError';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { PasswordField } from '../../components/common/forms/PasswordField';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { ForgotPasswordButton } from '../../components/settings/ForgotPasswordButton';
import { FormIntro } from '../../components/settings/FormIntro';
import { TopicRow } from '../../components/settings/TopicRow';
import { usePasswordFormSubmit } from '../../components/settings/usePasswordFormSubmit';
import { useToast } from '../../hooks/useToast';
import { deleteAccount } from '../../state/account/accountThunks';
import { useAppDispatch } from '../../state/hooks';

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const form = useForm({ defaultValues: { password: '' } });
  const { submit, isSubmitting, errorText } = usePasswordFormSubmit(
    form,
    async ({ password }) => {
      await dispatch(deleteAccount(password));
      showSuccess('Your account was deleted');
    },
    { invalid_credentials: 'password' },
  );

  return (
    <FormScreen header={<BackHeader title="Delete account" />}>
      <FormIntro title="Leaving for good?" message="This can't be undone." expression="pleading" />
      <TopicRow
        icon={Trash}
        title="What goes"
        text="Your profile, avatar, friendships, coins and everything you bought."
      />
      <TopicRow
        icon={MessageCircle}
        title="What stays"
        text='Messages and photos you sent, shown as from "Deleted user", and any reports.'
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        purpose="current"
        enterKeyHint="done"
      />
      <FormError text={errorText} />
      <Button label="Delete my account" variant="danger" isBusy={isSubmitting} onPress={submit} />
      <ForgotPasswordButton />
    </FormScreen>
  );
}
