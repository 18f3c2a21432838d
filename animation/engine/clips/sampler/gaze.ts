import { GAZES, type Gaze } from '../../rig/pose';
import type { Point } from '../../shapes/shape';
import type { ActorFrame, ActorState, Attention } from './frame';
import { clampNumber, mixNumbers, RADIANS_PER_DEGREE } from './interpolation';
import { locateAnchor } from './locateTarget';
import { convertWorldToRig } from './positionActor';

/** The eight directions, counterclockwise from `ahead`. */
const DIRECTED_GAZES = GAZES.slice(GAZES.indexOf('ahead'));
const HEAD_FOLLOW_FRACTION = 0.3;
const MAX_HEAD_FOLLOW_DEGREES = 14;

function getOffsetFromEyes(actor: ActorFrame, point: Point) {
  'worklet';
  const eyes = locateAnchor(actor, 'eyes', { x: 0, y: 0 });
  const { x, y } = convertWorldToRig(actor, point);
  return { x: x - eyes.x, y: y - eyes.y };
}

/** Returns the gaze that is nearest to the direction of `point`, which is in the world. */
export function getGazeToward(actor: ActorFrame, point: Point): Gaze {
  'worklet';
  const { x, y } = getOffsetFromEyes(actor, point);
  const degrees = actor.skeleton.head.degrees - Math.atan2(y, x) / RADIANS_PER_DEGREE;
  const count = DIRECTED_GAZES.length;
  const index = Math.round((degrees / 360) * count) % count;
  return DIRECTED_GAZES[(index + count) % count] ?? 'ahead';
}

/** Returns the state of `actor` with its head turned and tilted toward `attention`. */
export function turnHeadToward(actor: ActorFrame, attention: Attention): ActorState {
  'worklet';
  const { pose } = actor.state;
  const { x, y } = getOffsetFromEyes(actor, attention);
  const tiltDegrees = clampNumber(
    (Math.atan2(y, Math.abs(x)) / RADIANS_PER_DEGREE) * HEAD_FOLLOW_FRACTION,
    -MAX_HEAD_FOLLOW_DEGREES,
    MAX_HEAD_FOLLOW_DEGREES,
  );
  return {
    ...actor.state,
    pose: {
      ...pose,
      headTurn: mixNumbers(pose.headTurn, 1, attention.weight),
      headDegrees: mixNumbers(pose.headDegrees, tiltDegrees, attention.weight),
      faceOffsetY: mixNumbers(pose.faceOffsetY, tiltDegrees / 3, attention.weight),
    },
  };
}
