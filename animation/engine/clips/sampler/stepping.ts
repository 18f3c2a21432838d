import type { Pose } from '../../rig/pose';
import { clampNumber } from './interpolation';
import type { ActorValue } from './motion';
import type { TrackPosition } from './seekTrack';

const MIN_WALK_DISTANCE = 14;
const MAX_UPRIGHT_DEGREES = 35;
const STEP_LENGTH = 42;
const MIN_STEP_MS = 130;
const HIP_SWING_DEGREES = 27;
const KNEE_LIFT_DEGREES = 52;
const ARM_SWING_DEGREES = 18;
const LEAN_DEGREES = 4;

/** The hips are partly turned to the viewer, so a full inward swing would look cross-legged. */
const INWARD_SWING_FRACTION = 0.8;

function isWalking({ from, to, arcOffset }: TrackPosition<ActorValue>): boolean {
  'worklet';
  const isOnGround = from.lift === 0 && to.lift === 0 && arcOffset === 0;
  const tiltDegrees = Math.max(Math.abs(from.rootDegrees), Math.abs(to.rootDegrees));
  const isFarEnough = Math.abs(to.advance - from.advance) >= MIN_WALK_DISTANCE;
  return to.travel === 'step' && isOnGround && isFarEnough && tiltDegrees < MAX_UPRIGHT_DEGREES;
}

/** Adds a walk cycle to `pose` in place while the avatar moves along the ground. */
export function addSteps(pose: Pose, position: TrackPosition<ActorValue>): void {
  'worklet';
  if (!isWalking(position)) return;
  const { from, to, elapsedMs, moveMs } = position;
  const distance = Math.abs(to.advance - from.advance);
  const heading = Math.sign(to.advance - from.advance) * (to.facing === 'partner' ? 1 : -1);
  const progress = elapsedMs / moveMs;
  const preferredCount = Math.max(2, Math.round(distance / STEP_LENGTH));
  const stepCount = clampNumber(Math.floor(moveMs / MIN_STEP_MS), 1, preferredCount);
  const phase = progress * stepCount * Math.PI;
  const fadeWeight = Math.min(1, Math.min(progress, 1 - progress) * stepCount * 4);
  const strength = fadeWeight * clampNumber(distance / stepCount / STEP_LENGTH, 0.55, 1.25);
  const fullSwing = Math.sin(phase) * strength * heading;
  const swing = fullSwing < 0 ? fullSwing * INWARD_SWING_FRACTION : fullSwing;
  const leadLift = Math.max(0, Math.cos(phase)) * strength * KNEE_LIFT_DEGREES;
  const rearLift = Math.max(0, -Math.cos(phase)) * strength * KNEE_LIFT_DEGREES;

  pose.leadLeg.hipDegrees -= swing * HIP_SWING_DEGREES + leadLift / 2;
  pose.leadLeg.kneeDegrees += leadLift;
  pose.rearLeg.hipDegrees += swing * HIP_SWING_DEGREES - rearLift / 2;
  pose.rearLeg.kneeDegrees += rearLift;
  pose.leadArm.shoulderDegrees += swing * ARM_SWING_DEGREES;
  pose.rearArm.shoulderDegrees -= swing * ARM_SWING_DEGREES;
  pose.torsoDegrees += Math.sin(progress * Math.PI) * heading * LEAN_DEGREES;
}
