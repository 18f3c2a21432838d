export const HAIR_COLOR_FAMILIES = {
  black: ['jet', 'black', 'blue_black', 'soft_black', 'dark_brown', 'espresso', 'mocha'],
  brown: ['chocolate', 'brown', 'chestnut', 'ash_brown', 'light_brown', 'bronze', 'caramel'],
  blond: ['dark_blond', 'ash_blond', 'honey', 'blond', 'sandy', 'butter', 'platinum'],
  red: ['burgundy', 'mahogany', 'auburn', 'copper', 'ginger', 'strawberry', 'rose_gold'],
  grey: ['graphite', 'steel', 'pepper', 'grey', 'silver', 'pearl', 'white'],
  warmDye: ['wine', 'red', 'coral', 'orange', 'yellow', 'magenta', 'pink'],
  purpleDye: ['blush', 'lilac', 'lavender', 'purple', 'plum', 'indigo', 'navy'],
  coolDye: ['blue', 'sky', 'teal', 'mint', 'lime', 'green', 'forest'],
} as const;

const HAIR_COLOR_IDS = Object.values(HAIR_COLOR_FAMILIES).flat();
const CLOTHING_COLOR_IDS = [
  'violet',
  'purple',
  'lilac',
  'navy',
  'denim',
  'sky',
  'teal',
  'mint',
  'forest',
  'olive',
  'yellow',
  'mustard',
  'orange',
  'coral',
  'red',
  'maroon',
  'pink',
  'brown',
  'sand',
  'cream',
  'white',
  'grey',
  'charcoal',
  'black',
] as const;

export const AVATAR_COLOR_IDS = {
  hair: HAIR_COLOR_IDS,
  eyes: ['espresso', 'brown', 'amber', 'hazel', 'green', 'blue', 'grey', 'violet'],
  top: CLOTHING_COLOR_IDS,
  bottom: CLOTHING_COLOR_IDS,
  headwear: CLOTHING_COLOR_IDS,
  shoes: CLOTHING_COLOR_IDS,
  facialHair: HAIR_COLOR_IDS,
  glasses: [
    'black',
    'brown',
    'amber',
    'gold',
    'silver',
    'white',
    'red',
    'pink',
    'purple',
    'blue',
    'teal',
    'green',
  ],
  makeup: [
    'nude',
    'peach',
    'rose',
    'pink',
    'red',
    'berry',
    'plum',
    'brown',
    'gold',
    'violet',
    'blue',
    'green',
    'silver',
    'black',
  ],
} as const;

/** In these slots, null selects the item's own color, which for facial hair is the hair's. */
export const OPTIONAL_COLOR_SLOTS = [
  'headwear',
  'shoes',
  'facialHair',
  'glasses',
  'makeup',
] as const;

export type ColorSlot = keyof typeof AVATAR_COLOR_IDS;
export type OptionalColorSlot = (typeof OPTIONAL_COLOR_SLOTS)[number];
export type ColorId<Slot extends ColorSlot = ColorSlot> = (typeof AVATAR_COLOR_IDS)[Slot][number];
export type AvatarColors = {
  [Slot in ColorSlot]: Slot extends OptionalColorSlot ? ColorId<Slot> | null : ColorId<Slot>;
};
