import type { Avatar } from '@poppet/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { useSaveAvatarMutation } from '../../state/account/accountRequests';
import { useAppSelector } from '../../state/hooks';
import { selectOwnedItemIds } from '../../state/ownership/ownershipSelectors';
import { selectLoadStatus } from '../../state/sync/loadStatus';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { listUnownedItems, removeUnownedItems } from './avatarEdits';
import { UnownedItemsSheet } from './UnownedItemsSheet';
import type { Editor } from './useAvatarEditor';

export type SaveAvatarButtonProps = Pick<
  Editor,
  'avatar' | 'undoStack' | 'saveStatus' | 'dispatch'
>;

export function SaveAvatarButton({
  avatar,
  undoStack,
  saveStatus,
  dispatch,
}: SaveAvatarButtonProps) {
  const [saveAvatar] = useSaveAvatarMutation();
  const { hapticsService } = useServices();
  const { showError } = useToast();
  const ownedItemIds = useAppSelector(selectOwnedItemIds);
  const isOwnershipKnown = useAppSelector(
    state => selectLoadStatus(state, 'ownership') === 'ready',
  );
  const unownedItems = isOwnershipKnown ? listUnownedItems(avatar, ownedItemIds) : [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const saveTask = useTask(
    async ({ slots, colors }: Avatar) => {
      dispatch({ type: 'saveStarted' });
      await saveAvatar({ avatar: { slots, colors } }).unwrap();
      hapticsService.playHaptic('success');
      dispatch({ type: 'saveSucceeded' });
    },
    error => {
      dispatch({ type: 'saveFailed' });
      showError(error);
    },
  );

  function saveWithoutUnownedItems() {
    setIsSheetOpen(false);
    saveTask.run(removeUnownedItems(avatar, undoStack, ownedItemIds));
  }

  return (
    <>
      <Button
        label="Save"
        size="compact"
        isBusy={saveTask.isRunning || saveStatus === 'saved'}
        onPress={() => (unownedItems.length > 0 ? setIsSheetOpen(true) : saveTask.run(avatar))}
        style={styles.button}
      />
      <UnownedItemsSheet
        isOpen={isSheetOpen && unownedItems.length > 0}
        avatar={avatar}
        items={unownedItems}
        onSaveWithoutItems={saveWithoutUnownedItems}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.xs },
});
