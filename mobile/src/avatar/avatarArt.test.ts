import { AVATAR_SLOTS } from '@poppet/core';
import { BOTTOMS } from './parts/bottoms/bottoms';
import { EYES } from './parts/face/eyes';
import { FACIAL_HAIR } from './parts/face/facialHair';
import { GLASSES } from './parts/face/glasses';
import { MOUTHS } from './parts/face/mouths';
import { NOSES } from './parts/face/noses';
import { HAIR_STYLES } from './parts/hair/hairStyles';
import { HEADWEAR } from './parts/headwear/headwear';
import { TOPS } from './parts/tops/tops';
import { SKIN_RAMPS } from './ramps';
import { listItemIds } from './testing/avatarFixtures';

const ART_BY_SLOT = {
  skin: SKIN_RAMPS,
  eyes: EYES,
  nose: NOSES,
  mouth: MOUTHS,
  hair: HAIR_STYLES,
  top: TOPS,
  bottom: BOTTOMS,
  headwear: HEADWEAR,
  facialHair: FACIAL_HAIR,
  glasses: GLASSES,
};

describe('Closet art', () => {
  it.each(AVATAR_SLOTS)('has exactly the ids of the catalog in slot %s', slot => {
    expect(Object.keys(ART_BY_SLOT[slot]).sort()).toEqual(listItemIds(slot).sort());
  });
});
