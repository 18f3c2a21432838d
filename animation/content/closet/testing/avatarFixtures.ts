import { DEFAULT_AVATAR, ITEMS_BY_KIND } from '@poppet/core';

export function createAvatar(slots = {}, colors = {}) {
  return {
    slots: { ...DEFAULT_AVATAR.slots, ...slots },
    colors: { ...DEFAULT_AVATAR.colors, ...colors },
  };
}

export function listItemIds(slot) {
  return ITEMS_BY_KIND.closet.filter(item => item.slot === slot).map(item => item.id);
}
