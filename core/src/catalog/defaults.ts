import type { Avatar } from '../documents/avatar';

export const DEFAULT_PLACE_ID = 'place_beach';

/** The first event of a chat that an invite link creates, with the inviter as its sender. */
export const WAVE_ACTION_ID = 'action_wave';

/** Uses free items only. Its parts replace item ids that this release does not know. */
export const DEFAULT_AVATAR: Avatar = {
  slots: {
    skin: 'skin_peach',
    faceShape: 'face_shape_round',
    bodyShape: 'body_shape_average',
    eyes: 'eyes_round',
    eyebrows: 'eyebrows_soft',
    nose: 'nose_button',
    mouth: 'mouth_smile',
    hair: 'hair_curls',
    top: 'top_hoodie',
    bottom: 'bottom_jeans',
    shoes: 'shoes_sneakers',
    headwear: null,
    facialHair: null,
    glasses: null,
    makeup: null,
    earwear: null,
    faceDetails: [],
  },
  colors: {
    hair: 'brown',
    eyes: 'brown',
    top: 'violet',
    bottom: 'denim',
    headwear: null,
    shoes: null,
    facialHair: null,
    glasses: null,
    makeup: null,
  },
};
