import { OUTFIT_SLOTS, type Avatar, type Outfit } from '../documents/avatar';

export function getOutfit({ slots, colors }: Avatar): Outfit {
  return {
    slots: { top: slots.top, bottom: slots.bottom, shoes: slots.shoes, headwear: slots.headwear },
    colors: {
      top: colors.top,
      bottom: colors.bottom,
      shoes: colors.shoes,
      headwear: colors.headwear,
    },
  };
}

/** An outfit is identified by its contents, which makes saving and deleting it idempotent. */
export function getOutfitId({ slots, colors }: Outfit): string {
  return OUTFIT_SLOTS.map(slot => `${slots[slot]}:${colors[slot]}`).join();
}
