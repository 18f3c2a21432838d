import { AVATAR_SLOTS } from '@poppet/core';
import { BODY_SHAPES, FACE_SHAPES } from './body/builds';
import { BOTTOMS } from './bottoms/bottoms';
import { EARWEAR } from './face/earwear';
import { EYEBROWS } from './face/eyebrows';
import { EYES } from './face/eyes';
import { FACE_DETAILS } from './face/faceDetails';
import { FACIAL_HAIR } from './face/facialHair';
import { GLASSES } from './face/glasses';
import { MAKEUP } from './face/makeup';
import { MOUTHS } from './face/mouths';
import { NOSES } from './face/noses';
import { HAIR_STYLES } from './hair/hairStyles';
import { HEADWEAR } from './headwear/headwear';
import { SKIN_RAMPS } from './ramps';
import { SHOES } from './shoes/shoes';
import { listItemIds } from './testing/avatarFixtures';
import { TOPS } from './tops/tops';

const ART_BY_SLOT = {
  skin: SKIN_RAMPS,
  faceShape: FACE_SHAPES,
  bodyShape: BODY_SHAPES,
  eyes: EYES,
  nose: NOSES,
  mouth: MOUTHS,
  hair: HAIR_STYLES,
  top: TOPS,
  bottom: BOTTOMS,
  shoes: SHOES,
  headwear: HEADWEAR,
  facialHair: FACIAL_HAIR,
  glasses: GLASSES,
  eyebrows: EYEBROWS,
  faceDetails: FACE_DETAILS,
  makeup: MAKEUP,
  earwear: EARWEAR,
};

describe('Closet art', () => {
  it.each(AVATAR_SLOTS)('has exactly the ids of the catalog in slot %s', slot => {
    expect(Object.keys(ART_BY_SLOT[slot]).sort()).toEqual(listItemIds(slot).sort());
  });
});
