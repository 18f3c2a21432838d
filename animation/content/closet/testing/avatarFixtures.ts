import { defineAvatar, ITEMS_BY_KIND } from '@poppet/core';

export function createAvatar(slots = {}, colors = {}) {
  return defineAvatar({ slots, colors });
}

export function listItemIds(slot) {
  return ITEMS_BY_KIND.closet.filter(item => item.slot === slot).map(item => item.id);
}
