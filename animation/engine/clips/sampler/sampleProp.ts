import { attachBone } from '../../rig/rig';
import type { ByRole, Direction } from '../world';
import type { ActorFrame, SpriteFrame } from './frame';
import { clampNumber, mixNumbers } from './interpolation';
import { locateTarget } from './locateTarget';
import type { PartMotion, PropMotion } from './motion';
import { getSpringLag, limitSoftly } from './secondaryMotion';
import { seekTrack } from './seekTrack';

const SWING_DEGREES_PER_UNIT = 0.6;
const MAX_SWING_DEGREES = 35;

/** Returns the prop without its parts, in a clip that is not mirrored. */
export function samplePropBody(
  prop: PropMotion,
  actors: ByRole<ActorFrame>,
  timeMs: number,
): SpriteFrame {
  'worklet';
  const { from, to, nearest, weight, moveMs, arcOffset } = seekTrack(prop.track, timeMs);
  const start = locateTarget(from.at, actors);
  const end = locateTarget(to.at, actors);
  const startPoint = (moveMs > 0 && to.releasePoint) || start;
  const boneDegrees = prop.rotatesWithBone ? mixNumbers(start.degrees, end.degrees, weight) : 0;
  const scale = Math.max(0, mixNumbers(from.scale, to.scale, weight)) * prop.fitScale;
  const scaleX = scale * mixNumbers(from.scaleX, to.scaleX, weight);
  const scaleY = scale * mixNumbers(from.scaleY, to.scaleY, weight);
  const pivot = {
    x: mixNumbers(startPoint.x, end.x, weight),
    y: mixNumbers(startPoint.y, end.y, weight) - arcOffset,
    degrees: boneDegrees + mixNumbers(from.degrees, to.degrees, weight),
    lengthScale: 1,
  };
  const center = attachBone(pivot, { x: -prop.pivot.x * scaleX, y: -prop.pivot.y * scaleY }, 0);
  return {
    x: center.x,
    y: center.y,
    degrees: center.degrees,
    scaleX,
    scaleY,
    opacity: clampNumber(mixNumbers(from.opacity, to.opacity, weight), 0, 1),
    layer: nearest.layer,
  };
}

/** Returns the angle by which a loose part trails the prop as it runs forward or falls. */
function getSwingDegrees(prop: PropMotion, actors: ByRole<ActorFrame>, timeMs: number): number {
  'worklet';
  const heading = Math.sign(samplePropBody(prop, actors, timeMs).scaleX);
  const getTravel = (atMs: number) => {
    const { x, y } = samplePropBody(prop, actors, atMs);
    return x * heading + y;
  };
  const degrees = -getSpringLag(getTravel, timeMs) * SWING_DEGREES_PER_UNIT;
  return limitSoftly(degrees, MAX_SWING_DEGREES);
}

function samplePart(
  { track, joint, swing }: PartMotion,
  parent: SpriteFrame,
  timeMs: number,
  swingDegrees: number,
): SpriteFrame {
  'worklet';
  const { from, to, weight, arcOffset } = seekTrack(track, timeMs);
  const degrees = mixNumbers(from.degrees, to.degrees, weight) + swing * swingDegrees;
  const offset = {
    x: (joint.x + mixNumbers(from.x, to.x, weight)) * parent.scaleX,
    y: (joint.y + mixNumbers(from.y, to.y, weight) - arcOffset) * parent.scaleY,
  };
  const handedness = Math.sign(parent.scaleX * parent.scaleY);
  const pivot = attachBone({ ...parent, lengthScale: 1 }, offset, degrees * handedness);
  const scaleX = parent.scaleX * mixNumbers(from.scaleX, to.scaleX, weight);
  const scaleY = parent.scaleY * mixNumbers(from.scaleY, to.scaleY, weight);
  const center = attachBone(pivot, { x: -joint.x * scaleX, y: -joint.y * scaleY }, 0);
  return {
    x: center.x,
    y: center.y,
    degrees: center.degrees,
    scaleX,
    scaleY,
    opacity: parent.opacity * clampNumber(mixNumbers(from.opacity, to.opacity, weight), 0, 1),
    layer: parent.layer,
  };
}

function sampleTree(
  frame: SpriteFrame,
  parts: PartMotion[],
  timeMs: number,
  swingDegrees: number,
): SpriteFrame[] {
  'worklet';
  const behind: SpriteFrame[] = [];
  const inFront: SpriteFrame[] = [];
  for (const part of parts) {
    const partFrame = samplePart(part, frame, timeMs, swingDegrees);
    const frames = sampleTree(partFrame, part.parts, timeMs, swingDegrees);
    for (const child of frames) (part.isBehind ? behind : inFront).push(child);
  }
  return behind.concat(frame, inFront);
}

/** Returns the prop and its parts in drawing order. */
export function sampleProp(
  prop: PropMotion,
  actors: ByRole<ActorFrame>,
  timeMs: number,
  direction: Direction,
): SpriteFrame[] {
  'worklet';
  const swingDegrees = prop.parts.length > 0 ? getSwingDegrees(prop, actors, timeMs) : 0;
  const frames = sampleTree(samplePropBody(prop, actors, timeMs), prop.parts, timeMs, swingDegrees);
  return frames.map(frame => ({
    ...frame,
    x: frame.x * direction,
    degrees: frame.degrees * direction,
    scaleX: prop.hasText ? frame.scaleX : frame.scaleX * direction,
  }));
}
