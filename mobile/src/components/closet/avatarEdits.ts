import {
  changeAvatar,
  DEFAULT_AVATAR,
  findItemOfKind,
  listSlotItemIds,
  listWornSlots,
  wearItem,
  type Avatar,
  type ClosetItem,
} from '@poppet/core';
import { shallowEqual } from 'react-redux';

export function toggleFaceDetail(avatar: Avatar, itemId: string): Avatar {
  const wornIds = avatar.slots.faceDetails;
  const faceDetails = wornIds.includes(itemId)
    ? wornIds.filter(id => id !== itemId)
    : [...wornIds, itemId];
  return changeAvatar(avatar, { slots: { faceDetails } });
}

function listWornItemIds(avatar: Avatar): string[] {
  return listWornSlots(avatar)
    .map(({ itemId }) => itemId)
    .sort();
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
