import { defineAvatar } from '@poppet/core';

export const MASCOT_NAME = 'Pip';

export const MASCOT_AVATAR = defineAvatar({
  slots: {
    skin: 'skin_honey',
    bodyShape: 'body_shape_slim',
    eyebrows: 'eyebrows_rounded',
    shoes: 'shoes_running',
    faceDetails: ['face_detail_freckles'],
    eyes: 'eyes_round',
    nose: 'nose_button',
    mouth: 'mouth_dimples',
    hair: 'hair_quiff',
    top: 'top_star_tee',
    bottom: 'bottom_shorts',
    glasses: 'glasses_round',
  },
  colors: { hair: 'purple', eyes: 'violet', top: 'coral', bottom: 'denim', shoes: 'yellow' },
});
