import type { Shape } from '../../../art/shape';
import { transformShapes } from '../../../art/transforms';
import { listShapes } from '../namedShapes';
import type { HairArt, HeadwearArt } from '../partFormats';

interface HairLayers {
  back: Shape[];
  front: Shape[];
  shadowPath?: string;
}

const BAND_SCALE_PER_UNIT_OF_HEIGHT = 0.006;
const MAX_BAND_SCALE = 1.05;

/** Returns the headwear together with the parts of `hair` that it leaves visible. */
export function combineHairAndHeadwear(hair: HairArt, headwear?: HeadwearArt): HairLayers {
  const { volume, hanging, belowHat, scalp, crown, shadowPath, extraHeight = 0 } = hair;
  const uncovered = {
    back: listShapes(volume, hanging),
    front: listShapes(scalp, crown),
    shadowPath,
  };
  if (!headwear) return uncovered;

  const front = listShapes(headwear.front);
  switch (headwear.kind) {
    case 'band': {
      const scale = Math.min(1 + extraHeight * BAND_SCALE_PER_UNIT_OF_HEIGHT, MAX_BAND_SCALE);
      return { ...uncovered, front: [...uncovered.front, transformShapes({ scale }, front)] };
    }
    case 'topper': {
      const y = -Math.min(extraHeight, headwear.maxLift);
      return { ...uncovered, front: [...uncovered.front, transformShapes({ y }, front)] };
    }
    case 'hat':
      return {
        back: listShapes(headwear.back, belowHat, hanging),
        front: [...listShapes(scalp), ...front],
        shadowPath,
      };
    case 'wrap':
      return { back: [], front };
  }
}
