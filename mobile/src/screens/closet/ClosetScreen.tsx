import { DEFAULT_AVATAR } from '@poppet/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AvatarEditor } from '../../components/closet/AvatarEditor';
import { isSameAvatar } from '../../components/closet/avatarEdits';
import { ClosetHeader } from '../../components/closet/ClosetHeader';
import { DiscardChangesSheet } from '../../components/closet/DiscardChangesSheet';
import { SaveLock } from '../../components/closet/SaveLock';
import { useAvatarEditor } from '../../components/closet/useAvatarEditor';
import { Screen } from '../../components/common/layout/Screen';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routing/routes';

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
