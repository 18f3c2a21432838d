import { DEFAULT_AVATAR, wearItem, type Avatar, type AvatarSlot } from '@poppet/core';
import { createAvatarArt } from './avatarArt';

/** Returns `avatar` without the headwear or the dress that would hide the item in `slot`. */
export function uncoverSlot(avatar: Avatar, slot: AvatarSlot): Avatar {
  const isUnderHeadwear = slot === 'hair' || slot === 'earwear';
  if (isUnderHeadwear && avatar.slots.headwear) return wearItem(avatar, 'headwear', null);
  const isUnderDress =
    (slot === 'bottom' || slot === 'shoes') && createAvatarArt(avatar).top.legwear;
  return isUnderDress ? wearItem(avatar, 'top', DEFAULT_AVATAR.slots.top) : avatar;
}
