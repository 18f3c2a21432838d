import { DEFAULT_AVATAR } from '../catalog/defaults';
import { AVATAR_SLOTS, type Avatar, type AvatarSlot, type AvatarSlots } from '../documents/avatar';
import type { AvatarColors } from '../documents/avatarColors';

export interface AvatarChanges {
  slots?: Partial<AvatarSlots>;
  colors?: Partial<AvatarColors>;
}

export function changeAvatar(avatar: Avatar, { slots, colors }: AvatarChanges): Avatar {
  return { slots: { ...avatar.slots, ...slots }, colors: { ...avatar.colors, ...colors } };
}

/** Returns DEFAULT_AVATAR with `changes`. */
export function defineAvatar(changes: AvatarChanges): Avatar {
  return changeAvatar(DEFAULT_AVATAR, changes);
}

/** Makes `itemId` the only item of `slot`. Null empties the slot. */
export function wearItem(avatar: Avatar, slot: AvatarSlot, itemId: string | null): Avatar {
  if (slot !== 'faceDetails') return changeAvatar(avatar, { slots: { [slot]: itemId } });
  return changeAvatar(avatar, { slots: { faceDetails: itemId === null ? [] : [itemId] } });
}

export function listSlotItemIds({ slots }: Avatar, slot: AvatarSlot): string[] {
  return [slots[slot] ?? []].flat();
}

/** Returns each item id that `avatar` wears, with its slot. */
export function listWornSlots(avatar: Avatar): { slot: AvatarSlot; itemId: string }[] {
  return AVATAR_SLOTS.flatMap(slot =>
    listSlotItemIds(avatar, slot).map(itemId => ({ slot, itemId })),
  );
}
