import type { AvatarColors } from './avatarColors';

export const REQUIRED_SLOTS = [
  'skin',
  'faceShape',
  'bodyShape',
  'eyes',
  'eyebrows',
  'nose',
  'mouth',
  'hair',
  'top',
  'bottom',
  'shoes',
] as const;
export const OPTIONAL_SLOTS = ['headwear', 'facialHair', 'glasses', 'makeup', 'earwear'] as const;
export const AVATAR_SLOTS = [...REQUIRED_SLOTS, ...OPTIONAL_SLOTS, 'faceDetails'] as const;

export type RequiredSlot = (typeof REQUIRED_SLOTS)[number];
export type OptionalSlot = (typeof OPTIONAL_SLOTS)[number];
export type AvatarSlot = (typeof AVATAR_SLOTS)[number];

/** Maps each slot to the id of a Closet item. Only `faceDetails` holds several. */
export type AvatarSlots = Record<RequiredSlot, string> &
  Record<OptionalSlot, string | null> & { faceDetails: string[] };

export interface Avatar {
  slots: AvatarSlots;
  colors: AvatarColors;
}

export const OUTFIT_SLOTS = ['top', 'bottom', 'shoes', 'headwear'] as const;

type OutfitSlot = (typeof OUTFIT_SLOTS)[number];

export interface Outfit {
  slots: Pick<AvatarSlots, OutfitSlot>;
  colors: Pick<AvatarColors, OutfitSlot>;
}
