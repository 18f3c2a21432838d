import { interpolateKnots } from '../shapes/interpolateKnots';
import type { Warp } from '../shapes/warpShapes';
import type { HeadView } from './pose';
import {
  BONE_LENGTHS,
  LEG_SCALE,
  PART_LENGTHS,
  TORSO_SCALE,
  TURNED_BODY_WIDTH,
  type BodyShape,
} from './proportions';

export type LimbPart = keyof typeof PART_LENGTHS;

/** The radius of the round end of a limb. Cloth that hangs beyond it stretches with the limb. */
const JOINT_RADIUS = 15;

const getTurnShift = interpolateKnots([-42, 0], [-10, 11], [8, 11], [44, 0]);
const getCenterWeight = interpolateKnots([-44, 0], [0, 1], [44, 0]);
const getSagWeight = interpolateKnots([-50, 0], [-4, 1], [40, 0]);
const getBellyWeight = interpolateKnots([-66, 0], [-24, 1], [8, 0]);
const getFrontWeight = interpolateKnots([-36, 0], [24, 1]);
/** The turn fades out toward the hem, where the torso meets hips that are only narrowed. */
const getTurnWeight = interpolateKnots([-88, 0.6], [-60, 1], [-20, 1], [30, 0.3]);

/** For the torso and the hips, which share their origin. */
export function createTrunkWarp(body: BodyShape, view: HeadView): Warp {
  const getWidth = interpolateKnots(
    [-90, (0.8 + body.shoulderWidth) / 2],
    [-70, body.shoulderWidth],
    [-50, body.chestWidth],
    [-26, body.waistWidth],
    [2, body.hipWidth],
  );
  return {
    key: `trunk ${view} ${Object.values(body).join()}`,
    strokeScale: Math.sqrt(body.hipWidth * TORSO_SCALE),
    mapPoint: ({ x, y }) => {
      const sag = body.bellyDepth * getCenterWeight(x) * getSagWeight(y);
      const warpedY = y * (y < 0 ? TORSO_SCALE : LEG_SCALE) + sag;
      if (view === 'front') return { x: x * getWidth(y), y: warpedY };
      const turnedX = (x + getTurnShift(x) * getTurnWeight(y)) * getWidth(y) * TURNED_BODY_WIDTH;
      return { x: turnedX + body.bellyDepth * getBellyWeight(y) * getFrontWeight(x), y: warpedY };
    },
  };
}

function getJointWidths({ limbWidth, hipWidth }: BodyShape, part: LimbPart) {
  const middleWidth = 0.75 * limbWidth + 0.25 * 0.9;
  const endWidth = 0.3 * limbWidth + 0.7;
  switch (part) {
    case 'upperArm':
      return { start: limbWidth, end: middleWidth };
    case 'thigh':
      return { start: hipWidth, end: middleWidth };
    case 'forearm':
    case 'shin':
      return { start: middleWidth, end: endWidth };
  }
}

/** Lengthens a limb between its joints only, so that the joints stay round and shoes keep their size. */
export function createLimbWarp(body: BodyShape, part: LimbPart): Warp {
  const { start, end } = getJointWidths(body, part);
  const partLength = PART_LENGTHS[part];
  const boneLength = BONE_LENGTHS[part];
  const getWidth = interpolateKnots([0, start], [partLength, end]);

  function mapY(y: number): number {
    if (y < 0) return y * start;
    if (y < partLength) return (y * boneLength) / partLength;
    const overhang = y - partLength;
    if (part === 'shin') return boneLength + overhang;
    const jointOverhang = Math.min(overhang, JOINT_RADIUS);
    return boneLength + jointOverhang * end + (overhang - jointOverhang) * LEG_SCALE;
  }

  return {
    key: `${part} ${start} ${end}`,
    strokeScale: end,
    mapPoint: ({ x, y }) => ({ x: x * getWidth(y), y: mapY(y) }),
  };
}
