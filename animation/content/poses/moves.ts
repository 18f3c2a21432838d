import type { ActorKeyframe, PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSelf } from '../../engine/clips/format/targets';
import { repeatKeyframes, type Repetition } from '../../engine/clips/format/timing';
import { POSES } from './poses';

const JUMP_RISE_MS = 220;
const JUMP_FALL_MS = 200;

/** Swings the lead arm of `POSES.wave`. */
export function createWaving(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { headDegrees: -9, leadArm: { shoulderDegrees: -88, elbowDegrees: -14, wristDegrees: 10 } },
    { headDegrees: -6, leadArm: { shoulderDegrees: -92, elbowDegrees: -56, wristDegrees: -14 } },
  );
}

export function createClapping(repetition: Repetition): ActorKeyframe[] {
  const positionHands = (gap: number): PoseSpec => ({
    leadArm: { reach: targetSelf('chest', { x: gap }), bend: 'backward', handShape: 'open' },
    rearArm: { reach: targetSelf('chest', { x: -gap }), handShape: 'open' },
  });
  return repeatKeyframes(
    repetition,
    { ...positionHands(30), squash: 0 },
    { ...positionHands(7), squash: 0.03 },
  );
}

/** Bounces the body in its current pose, for laughing or sobbing. */
export function createBouncing(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(repetition, { squash: 0.05 }, { squash: -0.02 });
}

export function createNodding(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { faceOffsetY: 7, headDegrees: 5 },
    { faceOffsetY: -4, headDegrees: -3 },
  );
}

export function createHeadShaking(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { headTurn: -1, headDegrees: -3 },
    { headTurn: 1.2, headDegrees: 3 },
  );
}

export function createTrembling(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(repetition, { rootDegrees: -1.5 }, { rootDegrees: 1.5 });
}

/** Crouches 220 ms before `peakMs`, takes `pose` in the air, and lands 200 ms after `peakMs`. */
export function createJump(peakMs: number, pose: PoseSpec = POSES.cheer): ActorKeyframe[] {
  return [
    { atMs: peakMs - JUMP_RISE_MS, moveMs: 200, pose: POSES.crouch },
    { atMs: peakMs, ease: 'decelerate', pose },
    { atMs: peakMs + JUMP_FALL_MS, ease: 'accelerate', pose: POSES.land },
  ];
}

/** Rocks the upper body gently in its current pose. */
export function createSwaying(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { torsoDegrees: 4, headDegrees: 3 },
    { torsoDegrees: -5, headDegrees: -8 },
  );
}
