import { defineAvatar } from '@poppet/core';

export const SAMPLE_AVATARS = {
  ruby: defineAvatar({
    slots: {
      skin: 'skin_peach',
      eyes: 'eyes_lashes',
      nose: 'nose_button',
      mouth: 'mouth_smile',
      hair: 'hair_waves',
      top: 'top_hoodie',
      bottom: 'bottom_jeans',
      headwear: 'headwear_bow',
    },
    colors: { hair: 'ginger', eyes: 'green', top: 'violet', bottom: 'charcoal' },
  }),
  theo: defineAvatar({
    slots: {
      skin: 'skin_chestnut',
      eyes: 'eyes_round',
      nose: 'nose_wide',
      mouth: 'mouth_smile',
      hair: 'hair_curls',
      top: 'top_star_tee',
      bottom: 'bottom_shorts',
    },
    colors: { hair: 'black', eyes: 'brown', top: 'yellow', bottom: 'denim' },
  }),
  mika: defineAvatar({
    slots: {
      skin: 'skin_ivory',
      eyes: 'eyes_lashes',
      nose: 'nose_petite',
      mouth: 'mouth_small',
      hair: 'hair_buns',
      top: 'top_striped_sweater',
      bottom: 'bottom_pleated_skirt',
    },
    colors: { hair: 'pink', eyes: 'violet', top: 'mint', bottom: 'violet' },
  }),
  noor: defineAvatar({
    slots: {
      skin: 'skin_bronze',
      eyes: 'eyes_lashes',
      nose: 'nose_curved',
      mouth: 'mouth_full',
      hair: 'hair_bob',
      top: 'top_striped_sweater',
      bottom: 'bottom_jeans',
      headwear: 'headwear_beanie',
      glasses: 'glasses_round',
    },
    colors: { hair: 'black', eyes: 'brown', top: 'denim', bottom: 'white' },
  }),
  sam: defineAvatar({
    slots: {
      skin: 'skin_honey',
      eyes: 'eyes_bold',
      nose: 'nose_curved',
      mouth: 'mouth_smile',
      hair: 'hair_quiff',
      top: 'top_hoodie',
      bottom: 'bottom_jeans',
      facialHair: 'facial_hair_beard',
    },
    colors: { hair: 'brown', eyes: 'blue', top: 'coral', bottom: 'denim' },
  }),
};
