import type { Avatar, AvatarSlot } from '@poppet/core';
import { SKIN_RAMPS } from './ramps';
import {
  DYED_HAIR_COLORS,
  isBarberCut,
  listBottomColors,
  listEyeColors,
  listFreeItemIds,
  listItemIdsForHair,
  listNaturalHairColors,
  SUIT_COLORS,
  TOP_COLORS,
} from './randomAvatarOptions';

const HEADWEAR_CHANCE = 0.22;
const GLASSES_CHANCE = 0.2;
const FACIAL_HAIR_CHANCE = 0.4;
const DYED_HAIR_CHANCE = 0.14;

/** Returns an avatar of free items that suit each other. `random` returns a number in [0, 1). */
export function createRandomAvatar(random: () => number = Math.random): Avatar {
  function pickOption<Option>(options: readonly Option[]): Option {
    const option = options[Math.floor(random() * options.length)];
    if (option === undefined) throw new RangeError('random() returned a value outside [0, 1)');
    return option;
  }

  const [skin, skinRamp] = pickOption(Object.entries(SKIN_RAMPS));
  const hair = pickOption(listFreeItemIds('hair'));
  const pickItemId = (slot: AvatarSlot) => pickOption(listItemIdsForHair(slot, hair));
  const hasFacialHair = isBarberCut(hair) && random() < FACIAL_HAIR_CHANCE;
  const isHairDyed = !hasFacialHair && random() < DYED_HAIR_CHANCE;
  const top = pickItemId('top');
  const isSuit = top === 'top_suit';
  const topColor = pickOption(isSuit ? SUIT_COLORS : TOP_COLORS);

  return {
    slots: {
      skin,
      eyes: pickItemId('eyes'),
      nose: pickItemId('nose'),
      mouth: pickItemId('mouth'),
      hair,
      top,
      bottom: isSuit ? 'bottom_suit_trousers' : pickItemId('bottom'),
      headwear: !isSuit && random() < HEADWEAR_CHANCE ? pickItemId('headwear') : null,
      facialHair: hasFacialHair ? pickItemId('facialHair') : null,
      glasses: random() < GLASSES_CHANCE ? pickItemId('glasses') : null,
    },
    colors: {
      hair: pickOption(isHairDyed ? DYED_HAIR_COLORS : listNaturalHairColors(skinRamp)),
      eyes: pickOption(listEyeColors(skinRamp)),
      top: topColor,
      bottom: isSuit ? topColor : pickOption(listBottomColors(topColor)),
    },
  };
}
