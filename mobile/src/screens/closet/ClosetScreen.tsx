import { DEFAULT_AVATAR } from '@poppet/core';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AvatarEditor } from '../../components/closet/AvatarEditor';
import { isSameAvatar } from '../../components/closet/avatarEdits';
import { DiscardChangesSheet } from '../../components/closet/DiscardChangesSheet';
import { SaveAvatarButton } from '../../components/closet/SaveAvatarButton';
import { SaveLock } from '../../components/closet/SaveLock';
import { useAvatarEditor } from '../../components/closet/useAvatarEditor';
import { useOpenStore } from '../../components/closet/useOpenStore';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { BalanceButton } from '../../components/store/coins/BalanceButton';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routing/routes';

export function ClosetScreen({ navigation, route }: ScreenProps<'Closet'>) {
  const savedAvatar = useOwnAvatar() ?? DEFAULT_AVATAR;
  const editor = useAvatarEditor(savedAvatar, route.params);
  const openStore = useOpenStore(editor.avatar);
  const { showSuccess } = useToast();
  const isFocused = useIsFocused();
  const isSaved = editor.saveStatus === 'saved';

  // This is an effect, because DiscardChangesSheet prevents the navigation until it renders
  // `isSaved`.
  useEffect(() => {
    if (!isSaved || !isFocused) return;
    showSuccess('Look saved');
    navigation.goBack();
  }, [isFocused, isSaved, navigation, showSuccess]);

  return (
    <Screen>
      <BackHeader title="Closet" icon={X}>
        <BalanceButton onPress={openStore} />
        <SaveAvatarButton editor={editor} />
      </BackHeader>
      <SaveLock isLocked={editor.saveStatus !== 'unsaved'}>
        <AvatarEditor editor={editor} />
      </SaveLock>
      <DiscardChangesSheet
        avatar={editor.avatar}
        isSaving={editor.saveStatus === 'saving'}
        hasChanges={!isSaved && !isSameAvatar(editor.avatar, savedAvatar)}
      />
    </Screen>
  );
}
