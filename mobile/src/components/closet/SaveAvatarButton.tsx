import type { Avatar } from '@poppet/core';
import { useState } from 'react';
import { useCallEndpoint } from '../../hooks/useCallEndpoint';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useAppSelector } from '../../state/hooks';
import { selectOwnedItemIds } from '../../state/ownership/ownershipSelectors';
import { Button } from '../common/Button';
import { listUnownedItems, removeItems } from './avatarEdits';
import { UnownedItemsSheet } from './UnownedItemsSheet';
import type { Editor } from './useAvatarEditor';

export function SaveAvatarButton({ editor, onSaved }: { editor: Editor; onSaved?: () => void }) {
  const { avatar, initialAvatar } = editor;
  const callEndpoint = useCallEndpoint();
  const { hapticsService } = useServices();
  const unownedItems = listUnownedItems(avatar, useAppSelector(selectOwnedItemIds));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const saveTask = useTask(async ({ slots, colors }: Avatar) => {
    await callEndpoint('saveAvatar', { avatar: { slots, colors } });
    hapticsService.playHaptic('success');
    onSaved?.();
  });

  function saveWithoutUnownedItems() {
    setIsSheetOpen(false);
    saveTask.run(removeItems(avatar, unownedItems, initialAvatar));
  }

  return (
    <>
      <Button
        label="Save"
        size="compact"
        isBusy={saveTask.isRunning}
        onPress={() => (unownedItems.length > 0 ? setIsSheetOpen(true) : saveTask.run(avatar))}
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
