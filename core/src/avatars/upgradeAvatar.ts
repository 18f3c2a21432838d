import { DEFAULT_AVATAR } from '../catalog/defaults';
import type { Avatar, AvatarSlots } from '../documents/avatar';
import type { AvatarColors, ColorId } from '../documents/avatarColors';

type AddedSlot =
  'faceShape' | 'bodyShape' | 'eyebrows' | 'shoes' | 'makeup' | 'earwear' | 'faceDetails';

/** An avatar of any release. Format version 1 lacks the fields that are optional here. */
export interface StoredAvatar {
  slots: Omit<AvatarSlots, AddedSlot> & Partial<AvatarSlots>;
  colors: Pick<AvatarColors, 'hair' | 'eyes' | 'top' | 'bottom'> & Partial<AvatarColors>;
}

// In version 1 the eyes included the eyebrows, the bottom included the shoes, and some headwear
// had the color of the top.

const EYEBROWS_BY_EYES: Record<string, string> = {
  eyes_monolid: 'eyebrows_straight',
  eyes_bold: 'eyebrows_thick',
  eyes_gentle: 'eyebrows_thin',
  eyes_dreamy: 'eyebrows_thin',
  eyes_doll: 'eyebrows_thin',
  eyes_wise: 'eyebrows_bushy',
  eyes_button: 'eyebrows_short',
  eyes_sparkle: 'eyebrows_short',
  eyes_winged: 'eyebrows_arched',
  eyes_glam: 'eyebrows_arched',
};

const TOP_COLORED_HEADWEAR_IDS: (string | null)[] = [
  'headwear_cap',
  'headwear_bandana',
  'headwear_sweatband',
  'headwear_headphones',
  'headwear_hijab',
  'headwear_turban',
  'headwear_wizard_hat',
];

function getIncludedShoes({ slots, colors }: StoredAvatar) {
  const shoesByBottom: Record<string, { itemId: string; colorId: ColorId<'shoes'> | null }> = {
    bottom_ripped_jeans: { itemId: 'shoes_boots', colorId: 'charcoal' },
    bottom_cargo_pants: { itemId: 'shoes_boots', colorId: null },
    bottom_suit_trousers: { itemId: 'shoes_dress', colorId: null },
    bottom_flares: { itemId: 'shoes_dress', colorId: 'sand' },
    bottom_kilt: { itemId: 'shoes_dress', colorId: 'charcoal' },
    bottom_board_shorts: { itemId: 'shoes_sandals', colorId: colors.top },
    bottom_long_skirt: { itemId: 'shoes_flats', colorId: colors.top },
    bottom_tutu: { itemId: 'shoes_ballet', colorId: colors.bottom },
    bottom_space_boots: { itemId: 'shoes_space_boots', colorId: colors.bottom },
  };
  return shoesByBottom[slots.bottom] ?? { itemId: 'shoes_sneakers', colorId: colors.top };
}

/** Fills in the slots and colors that `avatar` lacks, so that it keeps its look. */
export function upgradeAvatar(avatar: StoredAvatar): Avatar {
  const { slots, colors } = avatar;
  const shoes = getIncludedShoes(avatar);
  return {
    ...avatar,
    slots: {
      ...DEFAULT_AVATAR.slots,
      eyebrows: EYEBROWS_BY_EYES[slots.eyes] ?? 'eyebrows_soft',
      shoes: shoes.itemId,
      ...slots,
    },
    colors: {
      ...DEFAULT_AVATAR.colors,
      headwear: TOP_COLORED_HEADWEAR_IDS.includes(slots.headwear) ? colors.top : null,
      shoes: shoes.colorId,
      ...colors,
    },
  };
}
