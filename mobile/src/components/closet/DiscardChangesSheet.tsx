import type { Avatar } from '@poppet/core';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { AvatarHead } from '../avatar/AvatarHead';
import { ConfirmSheet } from '../common/sheets/ConfirmSheet';

const DISCARD_TEXT = {
  title: 'Discard this look?',
  message: "You haven't saved your changes.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};
/** A request that has been sent cannot be withdrawn, so nothing offers to discard it. */
const SAVING_TEXT = {
  title: 'Still saving',
  message: 'Saving continues if you leave. If it fails, these changes are lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
};

interface DiscardChangesSheetProps {
  avatar: Avatar;
  hasChanges: boolean;
  isSaving: boolean;
}

/** While `hasChanges`, asks before the header button, Android's Back or the iOS swipe leaves. */
export function DiscardChangesSheet({ avatar, hasChanges, isSaving }: DiscardChangesSheetProps) {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPreventedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={hasChanges && preventedAction !== null}
      illustration={<AvatarHead avatar={avatar} size={88} expression="pleading" />}
      {...(isSaving ? SAVING_TEXT : DISCARD_TEXT)}
      isDestructive={!isSaving}
      onConfirm={() => preventedAction && navigation.dispatch(preventedAction)}
      onClose={() => setPreventedAction(null)}
    />
  );
}
