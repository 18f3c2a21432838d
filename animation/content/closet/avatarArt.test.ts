import { AVATAR_SLOTS } from '@poppet/core';
import { BOTTOMS } from './bottoms/bottoms';
import { EYES } from './face/eyes';
import { FACIAL_HAIR } from './face/facialHair';
import { GLASSES } from './face/glasses';
import { MOUTHS } from './face/mouths';
import { NOSES } from './face/noses';
import { HAIR_STYLES } from './hair/hairStyles';
import { HEADWEAR } from './headwear/headwear';
import { SKIN_RAMPS } from './ramps';
import { listItemIds } from './testing/avatarFixtures';
import { TOPS } from './tops/tops';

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
