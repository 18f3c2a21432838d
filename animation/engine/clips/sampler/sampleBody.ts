import type { ArmName, ArmPose, LegPose, Pose } from '../../rig/pose';
import type { ActorState } from './frame';
import { getRootOffsetY } from './grounding';
import { clampNumber, mixNumbers } from './interpolation';
import type { ActorTrack, ActorValue, LegName } from './motion';
import { sampleSway } from './secondaryMotion';
import type { TrackPosition } from './seekTrack';
import { addSteps } from './stepping';

const TURN_MS = 180;
const MIN_TURN_WIDTH = 0.94;
const MIN_SCALE = 0.01;

/** Maps a linear blend of -1 and 1 to the direction and the width of a turning body. */
export function getTurnWidth(linearTurn: number): number {
  'worklet';
  return (linearTurn < 0 ? -1 : 1) * mixNumbers(MIN_TURN_WIDTH, 1, Math.abs(linearTurn));
}

/** Returns 1 while facing the partner, -1 while facing away, and 0 while facing the viewer. */
function sampleTurn({ from, to, elapsedMs, moveMs }: TrackPosition<ActorValue>): number {
  'worklet';
  const finalTurn = to.facing === 'partner' ? 1 : -1;
  if (from.facing === to.facing) return finalTurn;
  const progress = Math.min(1, elapsedMs / Math.min(TURN_MS, moveMs));
  return mixNumbers(-finalTurn, finalTurn, progress);
}

function sampleArm(position: TrackPosition<ActorValue>, name: ArmName): ArmPose {
  'worklet';
  const { from, to, nearest, weight } = position;
  return {
    shoulderDegrees: mixNumbers(from[name].upperDegrees, to[name].upperDegrees, weight),
    elbowDegrees: mixNumbers(from[name].lowerDegrees, to[name].lowerDegrees, weight),
    wristDegrees: mixNumbers(from[name].wristDegrees, to[name].wristDegrees, weight),
    lengthScale: 1,
    handShape: nearest[name].handShape,
    layer: nearest[name].layer,
  };
}

function sampleLeg({ from, to, weight }: TrackPosition<ActorValue>, name: LegName): LegPose {
  'worklet';
  return {
    hipDegrees: mixNumbers(from[name].upperDegrees, to[name].upperDegrees, weight),
    kneeDegrees: mixNumbers(from[name].lowerDegrees, to[name].lowerDegrees, weight),
  };
}

/** Returns the state of an avatar before its limbs reach for their goals. */
export function sampleBody(
  track: ActorTrack,
  position: TrackPosition<ActorValue>,
  timeMs: number,
): ActorState {
  'worklet';
  const { from, to, nearest, weight } = position;
  const turn = sampleTurn(position);
  const pose: Pose = {
    ...sampleSway(track, timeMs, turn),
    expression: nearest.expression,
    gaze: 'natural',
    view: Math.abs(turn) < 0.5 ? 'front' : nearest.view,
    rootOffsetX: 0,
    rootOffsetY: 0,
    rootDegrees: mixNumbers(from.rootDegrees, to.rootDegrees, weight),
    torsoDegrees: mixNumbers(from.torsoDegrees, to.torsoDegrees, weight),
    headDegrees: mixNumbers(from.headDegrees, to.headDegrees, weight),
    headTurn: mixNumbers(from.headTurn, to.headTurn, weight) * Math.abs(turn),
    faceOffsetY: mixNumbers(from.faceOffsetY, to.faceOffsetY, weight),
    leadArm: sampleArm(position, 'leadArm'),
    rearArm: sampleArm(position, 'rearArm'),
    leadLeg: sampleLeg(position, 'leadLeg'),
    rearLeg: sampleLeg(position, 'rearLeg'),
  };
  addSteps(pose, position);
  const lift = mixNumbers(from.lift, to.lift, weight) + position.arcOffset;
  pose.rootOffsetY = getRootOffsetY(pose, track.rig, lift);
  return {
    rig: track.rig,
    pose,
    advance: mixNumbers(from.advance, to.advance, weight),
    turn: getTurnWidth(turn),
    squash: mixNumbers(from.squash, to.squash, weight),
    scale: Math.max(MIN_SCALE, mixNumbers(from.scale, to.scale, weight)),
    opacity: clampNumber(mixNumbers(from.opacity, to.opacity, weight), 0, 1),
  };
}
