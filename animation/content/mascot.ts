import { defineAvatar } from '@poppet/core';

export const MASCOT_NAME = 'Pip';

export const MASCOT_AVATAR = defineAvatar({
  slots: {
    skin: 'skin_honey',
    eyes: 'eyes_round',
    nose: 'nose_freckled',
    mouth: 'mouth_dimples',
    hair: 'hair_quiff',
    top: 'top_star_tee',
    bottom: 'bottom_shorts',
    glasses: 'glasses_round',
  },
  colors: { hair: 'purple', eyes: 'violet', top: 'coral', bottom: 'denim' },
});
