import type { Avatar } from '@poppet/core';

export const MASCOT_NAME = 'Pip';

export const MASCOT_AVATAR: Avatar = {
  slots: {
    skin: 'skin_honey',
    eyes: 'eyes_round',
    nose: 'nose_freckled',
    mouth: 'mouth_dimples',
    hair: 'hair_quiff',
    top: 'top_star_tee',
    bottom: 'bottom_shorts',
    headwear: null,
    facialHair: null,
    glasses: 'glasses_round',
  },
  colors: { hair: 'purple', eyes: 'violet', top: 'coral', bottom: 'denim' },
};
