import type { Avatar } from '../documents/avatar';

export const DEFAULT_PLACE_ID = 'place_beach';

/** Uses free items only. Its parts replace item ids that this release does not know. */
export const DEFAULT_AVATAR: Avatar = {
  slots: {
    skin: 'skin_peach',
    eyes: 'eyes_round',
    nose: 'nose_button',
    mouth: 'mouth_smile',
    hair: 'hair_curls',
    top: 'top_hoodie',
    bottom: 'bottom_jeans',
    headwear: null,
    facialHair: null,
    glasses: null,
  },
  colors: { hair: 'brown', eyes: 'brown', top: 'violet', bottom: 'denim' },
};
