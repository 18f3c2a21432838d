import type { Avatar } from '@poppet/core';
import { useAppNavigation } from '../../routing/useAppNavigation';

/** Opens the Store on top of the editor, which stays mounted and so keeps `unsavedAvatar`. */
export function useOpenStore(unsavedAvatar: Avatar) {
  const navigation = useAppNavigation();
  return (itemId?: string) =>
    navigation.navigate('StoreOverlay', { kind: 'closet', itemId, unsavedAvatar });
}
