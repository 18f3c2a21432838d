import { defineAvatar } from '@poppet/core';
import { avatar } from './avatarSchemas';

it('upgrades an avatar of format version 1', () => {
  const slots = {
    skin: 'skin_sand',
    eyes: 'eyes_bold',
    nose: 'nose_wide',
    mouth: 'mouth_grin',
    hair: 'hair_bob',
    top: 'top_polo',
    bottom: 'bottom_kilt',
    headwear: 'headwear_turban',
    facialHair: null,
    glasses: null,
  };
  const colors = { hair: 'black', eyes: 'brown', top: 'mint', bottom: 'denim' };

  expect(avatar.parse({ slots, colors })).toMatchObject({
    slots: { ...slots, eyebrows: 'eyebrows_thick', shoes: 'shoes_dress', faceDetails: [] },
    colors: { ...colors, headwear: 'mint', shoes: 'charcoal' },
  });
});

it.each([
  { slots: { faceDetails: ['face_detail_scar', 'face_detail_scar'] } },
  { slots: { faceDetails: 'face_detail_scar' } },
  { slots: { shoes: null } },
  { colors: { makeup: 'denim' } },
])('rejects %j', changes => {
  expect(avatar.safeParse(defineAvatar(changes)).success).toBe(false);
});
