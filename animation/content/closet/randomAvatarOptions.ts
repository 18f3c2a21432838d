import { AVATAR_COLOR_IDS, ITEMS_BY_KIND, type AvatarColors, type AvatarSlot } from '@poppet/core';
import { colord } from 'colord';
import { HAIR_RAMPS, type Ramp } from './ramps';

// These rules only shape random avatars. The Closet allows every combination.

/** Perceived brightness, from 0 to 1. */
const MIN_LIGHT_SKIN_BRIGHTNESS = 0.78;
const MIN_HAIR_BRIGHTNESS_DIFFERENCE = 0.25;

const DARK_HAIR_COLORS: AvatarColors['hair'][] = ['espresso', 'brown', 'auburn'];
const LIGHT_HAIR_COLORS: AvatarColors['hair'][] = ['caramel', 'ginger', 'blond'];
const DARK_EYE_COLORS: AvatarColors['eyes'][] = ['espresso', 'brown'];
const NEUTRAL_COLORS: AvatarColors['bottom'][] = ['denim', 'charcoal', 'white'];
const ACCENT_COLORS_BY_TOP_COLOR: Partial<Record<AvatarColors['top'], AvatarColors['bottom'][]>> = {
  white: ['coral', 'mint', 'pink', 'olive'],
  charcoal: ['yellow', 'coral', 'sky'],
  denim: ['yellow'],
  mint: ['violet'],
  yellow: ['olive', 'violet'],
  pink: ['sky'],
};

export const DYED_HAIR_COLORS: AvatarColors['hair'][] = ['pink', 'red', 'purple', 'blue', 'teal'];
export const SUIT_COLORS: AvatarColors['top'][] = ['denim', 'charcoal', 'olive', 'violet'];
/** Sand is too close to several skin tones. */
export const TOP_COLORS = AVATAR_COLOR_IDS.top.filter(colorId => colorId !== 'sand');

/** Items that indicate a religion, a culture, a job, an age or a trait, which only the user can choose. */
const OPT_IN_ITEM_IDS = new Set([
  'headwear_hijab',
  'headwear_turban',
  'headwear_kippah',
  'hair_bald',
  'hair_thinning',
  'hair_receding',
  'hair_sparse',
  'hair_comb_over',
  'hair_horseshoe',
  'hair_set_curls',
  'top_sari',
  'top_abaya',
  'top_thobe',
  'top_dashiki',
  'top_qipao',
  'top_scrubs',
  'top_lab_coat',
  'top_safety_vest',
  'top_coveralls',
  'top_apron',
  'top_chef_jacket',
  'eyes_wise',
  'mouth_gap',
  'mouth_braces',
  'mouth_wide_braces',
  'mouth_kitten',
  'mouth_fangs',
  'eyebrows_joined',
  'eyebrows_faint',
  'face_detail_forehead_lines',
  'face_detail_eye_lines',
  'face_detail_smile_lines',
  'face_detail_eye_bags',
  'face_detail_age_spots',
  'face_detail_vitiligo',
  'face_detail_birthmark',
  'face_detail_acne',
  'face_detail_scar',
  'face_detail_bindi',
  'earwear_hearing_aids',
  'earwear_in_ear_aids',
  'earwear_cochlear_implant',
  'glasses_reading',
  'shoes_space_boots',
]);
const BARBER_CUT_IDS = new Set([
  'hair_quiff',
  'hair_buzz',
  'hair_fade',
  'hair_side_part',
  'hair_crop',
  'hair_flat_top',
  'hair_twists',
  'hair_crew_cut',
  'hair_brush_waves',
  'hair_slicked_back',
]);
/** In a light or dyed color, these styles look like costume wigs. */
const DARK_ONLY_HAIR_IDS = new Set([
  'hair_afro',
  'hair_flat_top',
  'hair_bantu_knots',
  'hair_cornrows',
  'hair_short_afro',
  'hair_high_puff',
  'hair_brush_waves',
]);
const ITEM_IDS_EXCLUDED_BY_BARBER_CUT = [
  'eyes_lashes',
  'eyes_winged',
  'eyes_doll',
  'eyes_glam',
  'mouth_gloss',
  'mouth_lipstick',
  'earwear_pearls',
  'shoes_flats',
  'shoes_ballet',
  'headwear_bow',
  'top_blouse',
  'top_sundress',
  'top_wrap_dress',
  'bottom_pleated_skirt',
  'bottom_long_skirt',
  'bottom_midi_skirt',
  'bottom_pencil_skirt',
];
const EXCLUDED_IDS_BY_TOP: Record<string, string[]> = {
  top_kurta: ['bottom_shorts', 'bottom_pleated_skirt', 'bottom_joggers', 'headwear_sweatband'],
  top_blouse: ['bottom_joggers', 'headwear_sweatband'],
  top_tank: ['bottom_suit_trousers', 'headwear_beanie'],
  top_hoodie: ['bottom_suit_trousers'],
  top_turtleneck: ['bottom_shorts'],
};

function getBrightness({ base }: Ramp): number {
  return colord(base).brightness();
}

function isLightSkin(skin: Ramp): boolean {
  return getBrightness(skin) >= MIN_LIGHT_SKIN_BRIGHTNESS;
}

export function isBarberCut(hairId: string): boolean {
  return BARBER_CUT_IDS.has(hairId);
}

export function isDarkOnlyHair(hairId: string): boolean {
  return DARK_ONLY_HAIR_IDS.has(hairId);
}

export function listFreeItemIds(slot: AvatarSlot): string[] {
  return ITEMS_BY_KIND.closet
    .filter(item => item.slot === slot && item.price === 0 && !OPT_IN_ITEM_IDS.has(item.id))
    .map(item => item.id);
}

/** Returns the free items of `slot` that none of `chosenIds` excludes. */
export function listMatchingItemIds(slot: AvatarSlot, chosenIds: string[]): string[] {
  const excludedIds = chosenIds.flatMap(chosenId =>
    isBarberCut(chosenId) ? ITEM_IDS_EXCLUDED_BY_BARBER_CUT : (EXCLUDED_IDS_BY_TOP[chosenId] ?? []),
  );
  return listFreeItemIds(slot).filter(itemId => !excludedIds.includes(itemId));
}

export function listNaturalHairColors(skin: Ramp, hairId: string): AvatarColors['hair'][] {
  if (isDarkOnlyHair(hairId)) return ['black'];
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
  const neutralColors = NEUTRAL_COLORS.filter(colorId => colorId !== topColor);
  return [...neutralColors, ...(ACCENT_COLORS_BY_TOP_COLOR[topColor] ?? [])];
}
