import type { ActorKeyframe } from '../../engine/clips/format/actorKeyframe';
import { targetSelf } from '../../engine/clips/format/targets';
import { type Repetition, repeatKeyframes } from '../../engine/clips/format/timing';
import { POSES } from './poses';

const LAUGH_CYCLE_MS = 240;
const THROW_SWING_MS = 110;
const WIND_UP_HOLD_MS = 90;

/** Points at the partner at `fromMs`, and shakes with laughter until `toMs`. */
export function createGloating(fromMs: number, toMs: number): ActorKeyframe[] {
  const count = Math.ceil((toMs - fromMs) / LAUGH_CYCLE_MS);
  return repeatKeyframes(
    { fromMs, toMs, count },
    { pose: POSES.pointAndLaugh },
    { squash: 0.05, torsoDegrees: -2 },
  );
}

/** Sways the upper body in its current pose. */
export function createReeling(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { expression: 'dizzy', squash: 0, torsoDegrees: 7, headDegrees: 8 },
    { torsoDegrees: -6, headDegrees: -7 },
  );
}

export function createShakingOff(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { expression: 'hurt', torsoDegrees: -6, headDegrees: -8, headTurn: -1 },
    { torsoDegrees: 6, headDegrees: 8, headTurn: 1.2 },
  );
}

/** Throws with the rear hand, which carries the prop until `releaseMs`. */
export function createThrow(releaseMs: number): ActorKeyframe[] {
  return [
    {
      atMs: releaseMs - THROW_SWING_MS - WIND_UP_HOLD_MS,
      holdMs: WIND_UP_HOLD_MS,
      pose: POSES.windUp,
      expression: 'determined',
      rearArm: { handShape: 'grip', layer: 'front' },
    },
    {
      atMs: releaseMs,
      ease: 'accelerate',
      holdMs: 200,
      pose: POSES.followThrough,
      leadArm: { shoulderDegrees: 50, elbowDegrees: -20, layer: 'behind' },
      rearArm: { reach: targetSelf('chest', { x: 78, y: -18 }), handShape: 'open', layer: 'front' },
    },
  ];
}
