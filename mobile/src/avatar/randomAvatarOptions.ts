import { AVATAR_COLOR_IDS, ITEMS_BY_KIND, type AvatarColors, type AvatarSlot } from '@poppet/core';
import { colord } from 'colord';
import { HAIR_RAMPS, type Ramp } from './ramps';

// These rules only shape random avatars. The Closet allows every combination.

/** Perceived brightness, from 0 to 1. */
const MIN_LIGHT_SKIN_BRIGHTNESS = 0.7;
const MIN_HAIR_BRIGHTNESS_DIFFERENCE = 0.25;

const DARK_HAIR_COLORS: AvatarColors['hair'][] = ['espresso', 'brown', 'auburn'];
const LIGHT_HAIR_COLORS: AvatarColors['hair'][] = ['caramel', 'ginger', 'blond'];
const DARK_EYE_COLORS: AvatarColors['eyes'][] = ['espresso', 'brown', 'hazel'];
const NEUTRAL_COLORS: AvatarColors['bottom'][] = ['denim', 'charcoal', 'olive', 'white'];

export const DYED_HAIR_COLORS: AvatarColors['hair'][] = ['pink', 'red', 'purple', 'blue', 'teal'];
export const SUIT_COLORS: AvatarColors['top'][] = ['denim', 'charcoal', 'olive', 'violet'];
/** Sand is too close to several skin tones. */
export const TOP_COLORS = AVATAR_COLOR_IDS.top.filter(colorId => colorId !== 'sand');

/** Items that state a religion, an age or a personal trait, which only the user can choose. */
const OPT_IN_ITEM_IDS = new Set([
  'headwear_hijab',
  'headwear_turban',
  'headwear_kippah',
  'hair_bald',
  'hair_thinning',
  'hair_receding',
  'eyes_wise',
  'mouth_gap',
]);
const BARBER_CUT_IDS = new Set([
  'hair_quiff',
  'hair_buzz',
  'hair_fade',
  'hair_side_part',
  'hair_crop',
  'hair_flat_top',
  'hair_twists',
]);
const ITEM_IDS_EXCLUDED_BY_BARBER_CUT = new Set([
  'eyes_lashes',
  'headwear_bow',
  'top_blouse',
  'bottom_pleated_skirt',
  'bottom_long_skirt',
]);

function getBrightness({ base }: Ramp): number {
  return colord(base).brightness();
}

function isLightSkin(skin: Ramp): boolean {
  return getBrightness(skin) >= MIN_LIGHT_SKIN_BRIGHTNESS;
}

export function isBarberCut(hairId: string): boolean {
  return BARBER_CUT_IDS.has(hairId);
}

export function listFreeItemIds(slot: AvatarSlot): string[] {
  return ITEMS_BY_KIND.closet
    .filter(item => item.slot === slot && item.price === 0 && !OPT_IN_ITEM_IDS.has(item.id))
    .map(item => item.id);
}

export function listItemIdsForHair(slot: AvatarSlot, hairId: string): string[] {
  return listFreeItemIds(slot).filter(
    itemId => !(isBarberCut(hairId) && ITEM_IDS_EXCLUDED_BY_BARBER_CUT.has(itemId)),
  );
}

export function listNaturalHairColors(skin: Ramp): AvatarColors['hair'][] {
  const contrastingColors = DARK_HAIR_COLORS.filter(
    colorId =>
      getBrightness(skin) - getBrightness(HAIR_RAMPS[colorId]) >= MIN_HAIR_BRIGHTNESS_DIFFERENCE,
  );
  return ['black', ...contrastingColors, ...(isLightSkin(skin) ? LIGHT_HAIR_COLORS : [])];
}

export function listEyeColors(skin: Ramp): readonly AvatarColors['eyes'][] {
  return isLightSkin(skin) ? AVATAR_COLOR_IDS.eyes : DARK_EYE_COLORS;
}

export function listBottomColors(topColor: AvatarColors['top']): AvatarColors['bottom'][] {
  return NEUTRAL_COLORS.filter(colorId => colorId !== topColor);
}
