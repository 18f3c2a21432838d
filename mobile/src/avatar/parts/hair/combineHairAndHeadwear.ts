import type { Shape } from '../../../art/shape';
import { transformShapes } from '../../../art/transforms';
import { listShapes } from '../namedShapes';
import type { HairArt, HeadwearArt } from '../partFormats';

interface HairLayers {
  back: Shape[];
  front: Shape[];
  shadowPath?: string;
}

/** Returns the headwear together with the parts of `hair` that it leaves visible. */
export function combineHairAndHeadwear(hair: HairArt, headwear?: HeadwearArt): HairLayers {
  const { volume, hanging, scalp, crown, shadowPath, accessoryScale } = hair;
  if (headwear?.kind === 'wrap') {
    return { back: listShapes(headwear.back), front: listShapes(headwear.front) };
  }
  if (headwear?.kind === 'hat') {
    return {
      back: listShapes(headwear.back, hanging),
      front: listShapes(scalp, headwear.front),
      shadowPath,
    };
  }
  const accessory = headwear && {
    accessory: transformShapes({ scale: accessoryScale }, listShapes(headwear.front)),
  };
  return {
    back: listShapes(volume, hanging),
    front: listShapes(scalp, crown, accessory),
    shadowPath,
  };
}
