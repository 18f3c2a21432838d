import { createAvatarArt } from '@poppet/animation/content/closet/avatarArt';
import {
  wearItem,
  DEFAULT_AVATAR,
  type AvatarColors,
  type AvatarSlot,
  type ColorSlot,
} from '@poppet/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { applyColor } from './avatarEdits';

const COLOR_SLOTS: Partial<Record<AvatarSlot, ColorSlot>> = {
  eyes: 'eyes',
  hair: 'hair',
  facialHair: 'hair',
  top: 'top',
  bottom: 'bottom',
};

function serializeHeadwear(itemId: string | null, topColorId: AvatarColors['top']): string {
  const avatar = applyColor(wearItem(DEFAULT_AVATAR, 'headwear', itemId), 'top', topColorId);
  return JSON.stringify(createAvatarArt(avatar).headwear ?? null);
}

/** Compares the art in two colors, so that new headwear needs no entry in a list. */
const usesTopColor = weakMapMemoize(
  (itemId: string | null) =>
    serializeHeadwear(itemId, 'white') !== serializeHeadwear(itemId, 'mint'),
);

/** Returns the color slot that paints `itemId` in `slot`, or undefined if its colors are fixed. */
export function findColorSlot(slot: AvatarSlot, itemId: string | null): ColorSlot | undefined {
  return slot === 'headwear' && usesTopColor(itemId) ? 'top' : COLOR_SLOTS[slot];
}
