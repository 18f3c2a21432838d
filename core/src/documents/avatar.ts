export const REQUIRED_SLOTS = ['skin', 'eyes', 'nose', 'mouth', 'hair', 'top', 'bottom'] as const;
export const OPTIONAL_SLOTS = ['headwear', 'facialHair', 'glasses'] as const;
export const AVATAR_SLOTS = [...REQUIRED_SLOTS, ...OPTIONAL_SLOTS] as const;

export type RequiredSlot = (typeof REQUIRED_SLOTS)[number];
export type OptionalSlot = (typeof OPTIONAL_SLOTS)[number];
export type AvatarSlot = RequiredSlot | OptionalSlot;

const CLOTHING_COLOR_IDS = [
  'violet',
  'denim',
  'sky',
  'mint',
  'olive',
  'yellow',
  'orange',
  'coral',
  'pink',
  'sand',
  'white',
  'charcoal',
] as const;

export const AVATAR_COLOR_IDS = {
  hair: [
    'black',
    'espresso',
    'brown',
    'caramel',
    'auburn',
    'ginger',
    'blond',
    'platinum',
    'grey',
    'white',
    'pink',
    'red',
    'purple',
    'blue',
    'teal',
    'green',
  ],
  eyes: ['espresso', 'brown', 'amber', 'hazel', 'green', 'blue', 'grey', 'violet'],
  top: CLOTHING_COLOR_IDS,
  bottom: CLOTHING_COLOR_IDS,
} as const;

export type ColorSlot = keyof typeof AVATAR_COLOR_IDS;
export type AvatarColors = { [Slot in ColorSlot]: (typeof AVATAR_COLOR_IDS)[Slot][number] };

/** Maps each slot to the id of a Closet item. */
export type AvatarSlots = Record<RequiredSlot, string> & Record<OptionalSlot, string | null>;

export interface Avatar {
  slots: AvatarSlots;
  colors: AvatarColors;
}
