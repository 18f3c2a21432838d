import {
  findItemOfKind,
  listWornSlots,
  type Avatar,
  type AvatarColors,
  type AvatarSlot,
  type ClosetItem,
  type ColorSlot,
} from '@poppet/core';
import { shallowEqual } from 'react-redux';

export function wearItem(avatar: Avatar, slot: AvatarSlot, itemId: string | null): Avatar {
  return { slots: { ...avatar.slots, [slot]: itemId }, colors: avatar.colors };
}

export function applyColor(
  avatar: Avatar,
  slot: ColorSlot,
  colorId: AvatarColors[ColorSlot],
): Avatar {
  return { slots: avatar.slots, colors: { ...avatar.colors, [slot]: colorId } };
}

/** Replaces each of `items` with what `fallbackAvatar` wears in its slot. */
export function removeItems(avatar: Avatar, items: ClosetItem[], fallbackAvatar: Avatar): Avatar {
  return items.reduce(
    (result, { slot }) => wearItem(result, slot, fallbackAvatar.slots[slot]),
    avatar,
  );
}

export function isSameAvatar(first: Avatar, second: Avatar): boolean {
  return shallowEqual(first.slots, second.slots) && shallowEqual(first.colors, second.colors);
}

export function listUnownedItems(avatar: Avatar, ownedItemIds: ReadonlySet<string>): ClosetItem[] {
  return listWornSlots(avatar)
    .filter(({ itemId }) => !ownedItemIds.has(itemId))
    .flatMap(({ itemId }) => findItemOfKind('closet', itemId) ?? []);
}
