import { DEFAULT_AVATAR } from '@poppet/core';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect } from 'react';
import { AvatarEditor } from '../../components/closet/AvatarEditor';
import { isSameAvatar } from '../../components/closet/avatarEdits';
import { DiscardChangesSheet } from '../../components/closet/DiscardChangesSheet';
import {
  SaveAvatarButton,
  type SaveAvatarButtonProps,
} from '../../components/closet/SaveAvatarButton';
import { SaveLock } from '../../components/closet/SaveLock';
import { useAvatarEditor } from '../../components/closet/useAvatarEditor';
import { useOpenStore } from '../../components/closet/useOpenStore';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { BalanceButton } from '../../components/store/coins/BalanceButton';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routing/routes';

/** Its props omit the selected panel, so that a change of tab does not render it. */
const ClosetHeader = memo(function ClosetHeader(props: SaveAvatarButtonProps) {
  const openStore = useOpenStore(props.avatar);

  return (
    <BackHeader title="Closet" icon={X}>
      <BalanceButton onPress={openStore} />
      <SaveAvatarButton {...props} />
    </BackHeader>
  );
});

export function ClosetScreen({ navigation, route }: ScreenProps<'Closet'>) {
  const savedAvatar = useOwnAvatar() ?? DEFAULT_AVATAR;
  const editor = useAvatarEditor(savedAvatar, route.params);
  const { avatar, undoStack, saveStatus, dispatch } = editor;
  const { showSuccess } = useToast();
  const isFocused = useIsFocused();
  const isSaved = saveStatus === 'saved';

  // This is an effect, because DiscardChangesSheet prevents the navigation until it renders
  // `isSaved`.
  useEffect(() => {
    if (!isSaved || !isFocused) return;
    showSuccess('Look saved');
    navigation.goBack();
  }, [isFocused, isSaved, navigation, showSuccess]);

  return (
    <Screen>
      <ClosetHeader
        avatar={avatar}
        undoStack={undoStack}
        saveStatus={saveStatus}
        dispatch={dispatch}
      />
      <SaveLock isLocked={saveStatus !== 'unsaved'}>
        <AvatarEditor editor={editor} />
      </SaveLock>
      <DiscardChangesSheet
        avatar={avatar}
        isSaving={saveStatus === 'saving'}
        hasChanges={!isSaved && !isSameAvatar(avatar, savedAvatar)}
      />
    </Screen>
  );
}
