import { MATCH_RETENTION_DAYS } from '@poppet/core';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/controls/Button';
import { FormError } from '../../components/common/forms/FormError';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { PasswordField } from '../../components/common/forms/PasswordField';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { MenuGroup } from '../../components/common/rows/MenuGroup';
import { ToggleRow } from '../../components/common/rows/ToggleRow';
import { ForgotPasswordButton } from '../../components/settings/ForgotPasswordButton';
import { FormIntro } from '../../components/settings/FormIntro';
import { TopicRow } from '../../components/settings/TopicRow';
import { usePasswordFormSubmit } from '../../components/settings/usePasswordFormSubmit';
import { useToast } from '../../hooks/useToast';
import { deleteAccount } from '../../state/account/accountThunks';
import { useAppDispatch } from '../../state/hooks';
import { spacing } from '../../theme/tokens';

const KEEP_CONTENT_TEXT = {
  removed: 'Your profile, avatar, friendships, coins and everything you bought.',
  kept: 'The messages, photos and voice messages you sent, shown as from "Deleted user", and any reports.',
};
const ERASE_CONTENT_TEXT = {
  removed:
    'Your profile, avatar, friendships, coins and items, and every message, photo and voice message you sent.',
  kept: `Gifts and actions you sent, and any reports. We keep what you sent to a match for ${MATCH_RETENTION_DAYS} days, hidden.`,
};

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const [erasesSentContent, setErasesSentContent] = useState(false);
  const form = useForm({ defaultValues: { password: '' } });
  const { submit, isSubmitting, errorText } = usePasswordFormSubmit(
    form,
    async ({ password }) => {
      await dispatch(deleteAccount(password, { erasesSentContent }));
      showSuccess('Your account was deleted');
    },
    { invalid_credentials: 'password' },
  );
  const text = erasesSentContent ? ERASE_CONTENT_TEXT : KEEP_CONTENT_TEXT;

  return (
    <FormScreen header={<BackHeader title="Delete account" />}>
      <FormIntro title="Leaving for good?" message="This can't be undone." expression="pleading" />
      <View style={styles.choice}>
        <MenuGroup>
          <ToggleRow
            icon={Eraser}
            title="Also erase what I sent"
            isOn={erasesSentContent}
            onChange={setErasesSentContent}
          />
        </MenuGroup>
      </View>
      <TopicRow icon={Trash} title="What goes" text={text.removed} />
      <TopicRow icon={MessageCircle} title="What stays" text={text.kept} />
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

const styles = StyleSheet.create({
  // Cancels MenuGroup's side margins, because FormScreen already has padding.
  choice: { marginHorizontal: -spacing.lg },
});
