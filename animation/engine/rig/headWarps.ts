import { interpolateKnots } from '../shapes/interpolateKnots';
import type { Transform } from '../shapes/shape';
import type { Warp } from '../shapes/warpShapes';
import { HEAD_TURNS, type HeadView } from './pose';
import { HEAD_SCALE, type FaceShape } from './proportions';

// These warps work in part coordinates, from the center of the head.

const HEAD_CENTER_Y = -60;
/** The fraction of a longer chin that raises the head instead of covering the collar. */
const CHIN_LIFT = 0.75;
const BACK_HAIR_SHIFT = -6;
const EAR_CENTER = { x: 70, y: 16 };
const NEAR_EAR_SHIFT = 5;
const FAR_EAR_SHIFT = -15;

/** Constant across the near eye, which therefore moves as a whole. The far eye narrows. */
const getEyeLevelShift = interpolateKnots(
  [-76, 0],
  [-45, 23],
  [-10, 23],
  [12, 21],
  [46, 12],
  [76, 0],
);
/** The width of the skull as a fraction of its width at the eyes. */
const getSkullWidth = interpolateKnots([-75, 0.72], [-12, 1], [24, 1], [46, 0.82], [68, 0.5]);
const getCrownWeight = interpolateKnots([-115, 0.15], [-70, 0.5], [-20, 1]);
const getChinShift = interpolateKnots([24, 0], [52, 2.5], [68, 4], [110, 0]);
const getBelowEarWeight = interpolateKnots([-20, 0], [45, 1]);
const getCheekWeight = interpolateKnots([-25, 0], [32, 1], [80, 0]);
const getJawWeight = interpolateKnots([8, 0], [54, 1], [66, 1], [105, 0]);
const getOutlineWeight = interpolateKnots([0, 0.3], [44, 1]);
/** The far side of a turned jaw is foreshortened. */
const getNearWeight = interpolateKnots([0, 1], [40, 0.55]);
const getChinWeight = interpolateKnots([8, 0], [58, 1]);

/** Moves warped head parts onto the head bone. */
export function getHeadTransform({ chinLength }: FaceShape): Transform {
  return { y: (HEAD_CENTER_Y - chinLength * CHIN_LIFT) * HEAD_SCALE, scale: HEAD_SCALE };
}

function getHeadWidth({ width, cheekWidth }: FaceShape, y: number): number {
  return width * (1 + (cheekWidth - 1) * getCheekWeight(y));
}

/** Slides a point around the skull, whose outline stays in place except at the chin. */
function getTurnShift(x: number, y: number): number {
  const skullWidth = getSkullWidth(y);
  return getEyeLevelShift(x / skullWidth) * skullWidth * getCrownWeight(y) + getChinShift(y);
}

/** For the skull and everything in front of it, which share one warp and so never part. */
export function createHeadWarp(face: FaceShape, view: HeadView): Warp {
  const turn = HEAD_TURNS[view];
  return {
    key: `head ${view} ${Object.values(face).join()}`,
    mapPoint: ({ x, y }) => {
      const jawWeight = getJawWeight(y) * getOutlineWeight(Math.abs(x)) * getNearWeight(turn * x);
      const jawWidth = 1 + (face.jawWidth - 1) * jawWeight;
      const shift = turn && turn * getTurnShift(turn * x, y);
      return {
        x: (x * jawWidth + shift) * getHeadWidth(face, y),
        y: y + face.chinLength * getChinWeight(y),
      };
    },
  };
}

/** Follows the front hair above the ears, and swings the other way below them. */
export function createBackHairWarp(face: FaceShape, view: HeadView): Warp {
  const turn = HEAD_TURNS[view];
  return {
    key: `backHair ${view} ${Object.values(face).join()}`,
    mapPoint: ({ x, y }) => {
      const frontShift = getTurnShift(turn * x, y);
      const shift = frontShift + (BACK_HAIR_SHIFT - frontShift) * getBelowEarWeight(y);
      return {
        x: (x + turn * shift) * getHeadWidth(face, y),
        y: y + face.chinLength * getChinWeight(y),
      };
    },
  };
}

/**
 * Moves the ear on the +x side, or what it wears, to the ear on `side`. The far ear goes behind the
 * skull, and the near one onto it.
 */
export function getEarTransform(face: FaceShape, view: HeadView, side: 1 | -1): Transform {
  const turn = HEAD_TURNS[view];
  const spread = EAR_CENTER.x * (getHeadWidth(face, EAR_CENTER.y) - 1);
  return {
    x: side * spread + turn * (turn === side ? FAR_EAR_SHIFT : NEAR_EAR_SHIFT),
    scaleX: side,
  };
}
