import type { Point } from '../../shapes/shape';
import type { Bend } from '../format/actorKeyframe';
import { clampNumber, RADIANS_PER_DEGREE } from './interpolation';
import type { LimbSolution } from './motion';

export interface LimbChain {
  origin: Point;
  parentDegrees: number;
  upperLength: number;
  lowerLength: number;
  /** An extension of the lower bone that does not stretch. */
  tipLength: number;
  minLengthScale: number;
  maxLengthScale: number;
  /** How far past straight up the limb swings, in the direction of its bend, before it wraps. */
  overheadDegrees: number;
}

/** A limb foreshortens when its target is nearer than this fraction of its length. */
const FORESHORTENING_THRESHOLD = 0.72;

function getLengthScale(chain: LimbChain, distance: number): number {
  'worklet';
  const extension = (distance - chain.tipLength) / (chain.upperLength + chain.lowerLength);
  const scale = extension > 1 ? extension : Math.min(1, extension / FORESHORTENING_THRESHOLD);
  return clampNumber(scale, chain.minLengthScale, chain.maxLengthScale);
}

function getTriangleDegrees(firstSide: number, secondSide: number, oppositeSide: number): number {
  'worklet';
  const cosine =
    (firstSide ** 2 + secondSide ** 2 - oppositeSide ** 2) / (2 * firstSide * secondSide);
  return Math.acos(clampNumber(cosine, -1, 1)) / RADIANS_PER_DEGREE;
}

/** Two-bone inverse kinematics. A limb that cannot reach `target` points straight at it. */
export function solveLimb(chain: LimbChain, target: Point, bend: Bend): LimbSolution {
  'worklet';
  const deltaX = target.x - chain.origin.x;
  const deltaY = target.y - chain.origin.y;
  const distance = Math.max(1, Math.hypot(deltaX, deltaY));
  const lengthScale = getLengthScale(chain, distance);
  const upperLength = chain.upperLength * lengthScale;
  const lowerLength = chain.lowerLength * lengthScale + chain.tipLength;
  const bendSign = bend === 'forward' ? -1 : 1;

  const rawDegrees = Math.atan2(-deltaX, deltaY) / RADIANS_PER_DEGREE - chain.parentDegrees;
  const targetDegrees =
    rawDegrees - 360 * Math.round((rawDegrees - chain.overheadDegrees * bendSign) / 360);
  return {
    upperDegrees: targetDegrees - bendSign * getTriangleDegrees(upperLength, distance, lowerLength),
    lowerDegrees: bendSign * (180 - getTriangleDegrees(upperLength, lowerLength, distance)),
    lengthScale,
  };
}
