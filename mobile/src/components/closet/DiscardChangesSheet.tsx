import type { Avatar } from '@poppet/core';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { AvatarHead } from '../avatar/AvatarHead';
import { ConfirmSheet } from '../common/sheets/ConfirmSheet';

/** While `hasChanges`, asks before the header button, Android's Back or the iOS swipe leaves. */
export function DiscardChangesSheet({
  avatar,
  hasChanges,
}: {
  avatar: Avatar;
  hasChanges: boolean;
}) {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPreventedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={preventedAction !== null}
      illustration={<AvatarHead avatar={avatar} size={88} expression="pleading" />}
      title="Discard this look?"
      message="You haven't saved your changes."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => preventedAction && navigation.dispatch(preventedAction)}
      onClose={() => setPreventedAction(null)}
    />
  );
}
