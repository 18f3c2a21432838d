import type { ActorKeyframe } from '../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes, type Repetition } from '../../engine/clips/format/timing';
import { POSES } from './poses';

const LAUGH_CYCLE_MS = 240;
const THROW_SWING_MS = 110;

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

export function createThrow(releaseMs: number): ActorKeyframe[] {
  return [
    { atMs: releaseMs - THROW_SWING_MS, pose: POSES.windUp, expression: 'determined' },
    { atMs: releaseMs, ease: 'accelerate', holdMs: 140, pose: POSES.followThrough },
  ];
}

/** Keeps a prop in the sender's hands during `createThrow`. */
export function createThrowGrip(releaseMs: number): Prop['keyframes'] {
  return [
    { atMs: releaseMs - THROW_SWING_MS, at: targetSender('rearHand', { x: -10, y: -20 }) },
    { atMs: releaseMs, ease: 'accelerate', at: targetSender('leadHand', { x: 14, y: -14 }) },
  ];
}
