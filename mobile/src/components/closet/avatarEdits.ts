import {
  DEFAULT_AVATAR,
  findItemOfKind,
  listSlotItemIds,
  listWornSlots,
  wearItem,
  type Avatar,
  type AvatarColors,
  type ClosetItem,
  type ColorSlot,
} from '@poppet/core';
import { shallowEqual } from 'react-redux';

export function applyColor(
  avatar: Avatar,
  slot: ColorSlot,
  colorId: AvatarColors[ColorSlot],
): Avatar {
  return { slots: avatar.slots, colors: { ...avatar.colors, [slot]: colorId } };
}

function listWornItemIds(avatar: Avatar): string[] {
  return listWornSlots(avatar).map(({ itemId }) => itemId);
}

export function isSameAvatar(first: Avatar, second: Avatar): boolean {
  return (
    shallowEqual(listWornItemIds(first), listWornItemIds(second)) &&
    shallowEqual(first.colors, second.colors)
  );
}

export function listUnownedItems(avatar: Avatar, ownedItemIds: ReadonlySet<string>): ClosetItem[] {
  return listWornSlots(avatar)
    .filter(({ itemId }) => !ownedItemIds.has(itemId))
    .flatMap(({ itemId }) => findItemOfKind('closet', itemId) ?? []);
}

/** Replaces each unowned item with the last owned choice for its slot in `earlierAvatars`. */
export function removeUnownedItems(
  avatar: Avatar,
  earlierAvatars: Avatar[],
  ownedItemIds: ReadonlySet<string>,
): Avatar {
  return listUnownedItems(avatar, ownedItemIds).reduce((result, { slot }) => {
    const itemId = [DEFAULT_AVATAR, ...earlierAvatars]
      .map(earlierAvatar => listSlotItemIds(earlierAvatar, slot)[0] ?? null)
      .findLast(id => id === null || ownedItemIds.has(id));
    return wearItem(result, slot, itemId ?? null);
  }, avatar);
}
