import {
  DEFAULT_AVATAR,
  defineAvatar,
  type Avatar,
  type AvatarSlot,
  type ColorSlot,
} from '@poppet/core';
import { resolveEntry } from '../resolveEntry';
import { SKIN_RAMPS } from './ramps';
import {
  DYED_HAIR_COLORS,
  isBarberCut,
  isDarkOnlyHair,
  listBottomColors,
  listEyeColors,
  listFreeItemIds,
  listMatchingItemIds,
  listNaturalHairColors,
  SUIT_COLORS,
  TOP_COLORS,
} from './randomAvatarOptions';

const HEADWEAR_CHANCE = 0.33;
const GLASSES_CHANCE = 0.22;
const FACIAL_HAIR_CHANCE = 0.45;
const FACE_DETAIL_CHANCE = 0.3;
const MAKEUP_CHANCE = 0.35;
const EARWEAR_CHANCE = 0.3;
const DYED_HAIR_CHANCE = 0.18;

function listLeastUsed<Option>(options: readonly Option[], usedOptions: unknown[]): Option[] {
  const useCounts = options.map(option => usedOptions.filter(used => used === option).length);
  const minUseCount = Math.min(...useCounts);
  return options.filter((_option, index) => useCounts[index] === minUseCount);
}

/**
 * Returns an avatar of free items that suit each other, preferring the items and colors that
 * `otherAvatars` use least. `random` returns a number in [0, 1).
 */
export function createRandomAvatar(
  random: () => number = Math.random,
  otherAvatars: Avatar[] = [],
): Avatar {
  function pickOption<Option>(
    options: readonly Option[],
    getUsed: (other: Avatar) => unknown,
  ): Option {
    const candidates = listLeastUsed(options, otherAvatars.map(getUsed));
    const option = candidates[Math.floor(random() * candidates.length)];
    if (option === undefined) throw new RangeError('random() returned a value outside [0, 1)');
    return option;
  }

  function pickColorId<ColorId>(slot: ColorSlot, colorIds: readonly ColorId[]): ColorId {
    return pickOption(colorIds, other => other.colors[slot]);
  }

  const skin = pickOption(listFreeItemIds('skin'), other => other.slots.skin);
  const skinRamp = resolveEntry(SKIN_RAMPS, skin, DEFAULT_AVATAR.slots.skin);
  const hair = pickOption(listFreeItemIds('hair'), other => other.slots.hair);
  const top = pickOption(listMatchingItemIds('top', [hair]), other => other.slots.top);
  const pickItemId = (slot: AvatarSlot) =>
    pickOption(listMatchingItemIds(slot, [hair, top]), other => other.slots[slot]);
  const hasFacialHair = isBarberCut(hair) && random() < FACIAL_HAIR_CHANCE;
  const isHairDyed = !hasFacialHair && !isDarkOnlyHair(hair) && random() < DYED_HAIR_CHANCE;
  const isSuit = top === 'top_suit';
  const topColor = pickColorId('top', isSuit ? SUIT_COLORS : TOP_COLORS);

  return defineAvatar({
    slots: {
      skin,
      faceShape: pickItemId('faceShape'),
      bodyShape: pickItemId('bodyShape'),
      eyes: pickItemId('eyes'),
      eyebrows: pickItemId('eyebrows'),
      nose: pickItemId('nose'),
      mouth: pickItemId('mouth'),
      hair,
      top,
      bottom: isSuit ? 'bottom_suit_trousers' : pickItemId('bottom'),
      shoes: isSuit ? 'shoes_dress' : pickItemId('shoes'),
      headwear: !isSuit && random() < HEADWEAR_CHANCE ? pickItemId('headwear') : null,
      facialHair: hasFacialHair ? pickItemId('facialHair') : null,
      glasses: random() < GLASSES_CHANCE ? pickItemId('glasses') : null,
      makeup: !isBarberCut(hair) && random() < MAKEUP_CHANCE ? pickItemId('makeup') : null,
      earwear: random() < EARWEAR_CHANCE ? pickItemId('earwear') : null,
      faceDetails: random() < FACE_DETAIL_CHANCE ? [pickItemId('faceDetails')] : [],
    },
    colors: {
      hair: pickColorId(
        'hair',
        isHairDyed ? DYED_HAIR_COLORS : listNaturalHairColors(skinRamp, hair),
      ),
      eyes: pickColorId('eyes', listEyeColors(skinRamp)),
      top: topColor,
      bottom: isSuit ? topColor : pickColorId('bottom', listBottomColors(topColor)),
      shoes: isSuit ? null : topColor,
      headwear: pickColorId('headwear', TOP_COLORS),
    },
  });
}

/** Returns `count` random avatars that share as few items and colors as possible. */
export function createRandomAvatars(count: number, random: () => number = Math.random): Avatar[] {
  const avatars: Avatar[] = [];
  while (avatars.length < count) avatars.push(createRandomAvatar(random, avatars));
  return avatars;
}
