import { LARGEST_SHAPES, SMALLEST_SHAPES } from '@poppet/animation/content/testing/extremeBuilds';
import type { ByRole } from '@poppet/animation/engine/clips/world';
import type { Avatar } from '@poppet/core';
import { SAMPLE_AVATARS } from '../sampleAvatars';

const { ruby, theo, mika, noor, sam } = SAMPLE_AVATARS;

function replaceSlots(avatar: Avatar, slots: Partial<Avatar['slots']>): Avatar {
  return { ...avatar, slots: { ...avatar.slots, ...slots } };
}

const AVATAR_PAIRS: Record<string, ByRole<Avatar>> = {
  plain: { sender: ruby, receiver: theo },
  smallest: {
    sender: replaceSlots(ruby, SMALLEST_SHAPES),
    receiver: replaceSlots(theo, SMALLEST_SHAPES),
  },
  largest: {
    sender: replaceSlots(ruby, LARGEST_SHAPES),
    receiver: replaceSlots(theo, LARGEST_SHAPES),
  },
  mixed: {
    sender: replaceSlots(ruby, SMALLEST_SHAPES),
    receiver: replaceSlots(theo, LARGEST_SHAPES),
  },
  religious: {
    sender: replaceSlots(sam, { headwear: 'headwear_turban', glasses: 'glasses_square' }),
    receiver: replaceSlots(noor, { headwear: 'headwear_hijab', bottom: 'bottom_long_skirt' }),
  },
  tall: {
    sender: replaceSlots(mika, { headwear: 'headwear_wizard_hat', bottom: 'bottom_long_skirt' }),
    receiver: replaceSlots(theo, { hair: 'hair_afro', facialHair: 'facial_hair_long_beard' }),
  },
};

export function getAvatarPair(name: string, isSwapped: boolean): ByRole<Avatar> {
  const pair = AVATAR_PAIRS[name];
  if (!pair) throw new Error(`pair ${name} is not one of ${Object.keys(AVATAR_PAIRS).join(', ')}`);
  return isSwapped ? { sender: pair.receiver, receiver: pair.sender } : pair;
}
