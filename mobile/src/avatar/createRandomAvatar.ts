import {
  AVATAR_COLOR_IDS,
  ITEMS_BY_KIND,
  type Avatar,
  type AvatarColors,
  type AvatarSlot,
} from '@poppet/core';
import { colord } from 'colord';
import { HAIR_RAMPS, SKIN_RAMPS, type Ramp } from './ramps';

const HEADWEAR_CHANCE = 0.22;
const GLASSES_CHANCE = 0.22;
const FACIAL_HAIR_CHANCE = 0.4;
const DYED_HAIR_CHANCE = 0.15;
/** Perceived brightness, from 0 to 1. */
const MIN_LIGHT_SKIN_BRIGHTNESS = 0.7;
const MIN_HAIR_BRIGHTNESS_DIFFERENCE = 0.1;

const DARK_HAIR_COLORS: AvatarColors['hair'][] = ['black', 'espresso', 'brown', 'auburn'];
const NATURAL_HAIR_COLORS: AvatarColors['hair'][] = [
  ...DARK_HAIR_COLORS,
  'caramel',
  'ginger',
  'blond',
];
const DYED_HAIR_COLORS: AvatarColors['hair'][] = ['pink', 'red', 'purple', 'blue', 'teal'];
const DARK_EYE_COLORS: AvatarColors['eyes'][] = ['espresso', 'brown', 'amber', 'hazel'];
const NEUTRAL_BOTTOM_COLORS: AvatarColors['bottom'][] = ['denim', 'charcoal', 'sand', 'white'];

/** Items that state a religion or an age, which only the user can choose. */
const OPT_IN_ITEM_IDS = new Set([
  'headwear_hijab',
  'headwear_turban',
  'headwear_kippah',
  'hair_bald',
  'hair_thinning',
  'hair_receding',
  'eyes_wise',
]);
const HAIR_IDS_WITH_FACIAL_HAIR = new Set([
  'hair_quiff',
  'hair_buzz',
  'hair_fade',
  'hair_side_part',
  'hair_crop',
  'hair_flat_top',
  'hair_twists',
]);

function getBrightness({ base }: Ramp): number {
  return colord(base).brightness();
}

function listNaturalHairColors(skinBrightness: number): AvatarColors['hair'][] {
  if (skinBrightness >= MIN_LIGHT_SKIN_BRIGHTNESS) return NATURAL_HAIR_COLORS;
  return DARK_HAIR_COLORS.filter(
    colorId =>
      colorId === 'black' ||
      skinBrightness - getBrightness(HAIR_RAMPS[colorId]) >= MIN_HAIR_BRIGHTNESS_DIFFERENCE,
  );
}

/** Returns an avatar of free items in matching colors. `random` returns a number in [0, 1). */
export function createRandomAvatar(random: () => number = Math.random): Avatar {
  function pickOption<Option>(options: readonly Option[]): Option {
    const option = options[Math.floor(random() * options.length)];
    if (option === undefined)
      throw new RangeError('options is empty or random() is outside [0, 1)');
    return option;
  }

  function pickItemId(slot: AvatarSlot): string {
    const items = ITEMS_BY_KIND.closet.filter(
      item => item.slot === slot && item.price === 0 && !OPT_IN_ITEM_IDS.has(item.id),
    );
    return pickOption(items).id;
  }

  function pickOptionalItemId(slot: AvatarSlot, chance: number): string | null {
    return random() < chance ? pickItemId(slot) : null;
  }

  const [skin, skinRamp] = pickOption(Object.entries(SKIN_RAMPS));
  const skinBrightness = getBrightness(skinRamp);
  const hair = pickItemId('hair');
  const facialHair = pickOptionalItemId(
    'facialHair',
    HAIR_IDS_WITH_FACIAL_HAIR.has(hair) ? FACIAL_HAIR_CHANCE : 0,
  );
  const isHairDyed = facialHair === null && random() < DYED_HAIR_CHANCE;
  const topColor = pickOption(AVATAR_COLOR_IDS.top.filter(colorId => colorId !== 'sand'));
  return {
    slots: {
      skin,
      eyes: pickItemId('eyes'),
      nose: pickItemId('nose'),
      mouth: pickItemId('mouth'),
      hair,
      top: pickItemId('top'),
      bottom: pickItemId('bottom'),
      headwear: pickOptionalItemId('headwear', HEADWEAR_CHANCE),
      facialHair,
      glasses: pickOptionalItemId('glasses', GLASSES_CHANCE),
    },
    colors: {
      hair: pickOption(isHairDyed ? DYED_HAIR_COLORS : listNaturalHairColors(skinBrightness)),
      eyes: pickOption(
        skinBrightness >= MIN_LIGHT_SKIN_BRIGHTNESS ? AVATAR_COLOR_IDS.eyes : DARK_EYE_COLORS,
      ),
      top: topColor,
      bottom: pickOption(NEUTRAL_BOTTOM_COLORS.filter(colorId => colorId !== topColor)),
    },
  };
}
