import type { Avatar } from '@poppet/core';
import type { ByRole } from '../../mobile/src/scene/stage';
import { SAMPLE_AVATARS } from '../sampleAvatars';

const { ruby, theo, mika, noor, sam } = SAMPLE_AVATARS;

function replaceSlots(avatar: Avatar, slots: Partial<Avatar['slots']>): Avatar {
  return { ...avatar, slots: { ...avatar.slots, ...slots } };
}

const CASTS: Record<string, ByRole<Avatar>> = {
  plain: { sender: ruby, receiver: theo },
  religious: {
    sender: replaceSlots(sam, { headwear: 'headwear_turban', glasses: 'glasses_square' }),
    receiver: replaceSlots(noor, { headwear: 'headwear_hijab', bottom: 'bottom_long_skirt' }),
  },
  tall: {
    sender: replaceSlots(mika, { headwear: 'headwear_wizard_hat', bottom: 'bottom_long_skirt' }),
    receiver: replaceSlots(theo, { hair: 'hair_afro', facialHair: 'facial_hair_long_beard' }),
  },
};

export function getCast(name: string, isSwapped: boolean): ByRole<Avatar> {
  const cast = CASTS[name];
  if (!cast) throw new Error(`cast ${name} is not one of ${Object.keys(CASTS).join(', ')}`);
  return isSwapped ? { sender: cast.receiver, receiver: cast.sender } : cast;
}
