import { defineAvatar } from '@poppet/core';

const BEARDED_AVATAR = defineAvatar({
  slots: {
    skin: 'skin_bronze',
    faceShape: 'face_shape_square',
    bodyShape: 'body_shape_broad',
    eyebrows: 'eyebrows_thick',
    shoes: 'shoes_boots',
    eyes: 'eyes_bold',
    nose: 'nose_wide',
    mouth: 'mouth_smile',
    hair: 'hair_quiff',
    top: 'top_hoodie',
    bottom: 'bottom_jeans',
    facialHair: 'facial_hair_beard',
  },
  colors: { hair: 'brown', eyes: 'hazel', top: 'coral', bottom: 'denim' },
});

const PINK_HAIRED_AVATAR = defineAvatar({
  slots: {
    skin: 'skin_ivory',
    faceShape: 'face_shape_heart',
    bodyShape: 'body_shape_curvy',
    eyebrows: 'eyebrows_arched',
    earwear: 'earwear_small_hoops',
    faceDetails: ['face_detail_freckles'],
    eyes: 'eyes_lashes',
    nose: 'nose_petite',
    mouth: 'mouth_smile',
    hair: 'hair_buns',
    top: 'top_striped_sweater',
    bottom: 'bottom_pleated_skirt',
  },
  colors: { hair: 'pink', eyes: 'blue', top: 'mint', bottom: 'violet', shoes: 'pink' },
});

export const LEFT_ACTOR = { avatar: BEARDED_AVATAR, moodId: 'mood_happy' };
export const RIGHT_ACTOR = { avatar: PINK_HAIRED_AVATAR, moodId: 'mood_excited' };
