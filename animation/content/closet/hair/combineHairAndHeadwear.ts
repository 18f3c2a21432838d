import { listShapes, type NamedShapes } from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import type { AvatarArt } from '../avatarArt';
import type { HairArt, HeadwearArt } from '../partFormats';

interface HairLayers {
  back: Shape[];
  front: Shape[];
  shadowPath?: string;
}

const BAND_SCALE_PER_UNIT_OF_HEIGHT = 0.006;
const MAX_BAND_SCALE = 1.05;
const CLIPPED_BAND_SCALE = 0.92;

function selectVisibleHair(hair: HairArt, headwear?: HeadwearArt): HairLayers {
  const { volume, hanging, belowHat, scalp, crown, hatFringe, shadowPath } = hair;
  if (headwear?.kind === 'wrap') return { back: [], front: [] };
  return headwear?.kind === 'hat'
    ? { back: listShapes(belowHat, hanging), front: listShapes(scalp, hatFringe), shadowPath }
    : { back: listShapes(volume, hanging), front: listShapes(scalp, crown), shadowPath };
}

function fitHeadwear(
  headwear: HeadwearArt,
  part: NamedShapes,
  { extraHeight = 0, peakHeight = extraHeight, hasClippedSides }: HairArt,
): Shape[] {
  const front = listShapes(part);
  switch (headwear.kind) {
    case 'band': {
      const scale = Math.min(1 + extraHeight * BAND_SCALE_PER_UNIT_OF_HEIGHT, MAX_BAND_SCALE);
      // Tall hair is no wider at the temples, where the ends of a band must touch it.
      const scaleX = Math.min(scale, hasClippedSides ? CLIPPED_BAND_SCALE : 1);
      return [transformShapes({ scaleX, scaleY: scale }, front)];
    }
    case 'topper':
      return [transformShapes({ y: -Math.min(extraHeight, headwear.maxLift) }, front)];
    case 'floating':
      return [transformShapes({ y: -Math.min(peakHeight, headwear.maxLift) }, front)];
    case 'hat':
    case 'wrap':
      return front;
  }
}

/** Returns the headwear together with the parts of the hair that it leaves visible. */
export function combineHairAndHeadwear({ hair, headwear }: AvatarArt) {
  return {
    ...selectVisibleHair(hair, headwear),
    headwearBack: headwear?.kind === 'hat' ? listShapes(headwear.back) : [],
    headwearFront: headwear ? fitHeadwear(headwear, headwear.front, hair) : [],
    ears:
      headwear?.kind === 'band' && headwear.ears ? fitHeadwear(headwear, headwear.ears, hair) : [],
  };
}
