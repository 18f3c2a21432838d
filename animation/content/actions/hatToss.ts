import type { ActorKeyframe } from '../../engine/clips/format/actorKeyframe';
import type { PropKeyframe } from '../../engine/clips/format/clip';
import { targetReceiver, targetSelf, targetWorld } from '../../engine/clips/format/targets';

const SWING_MS = 160;
const FLIGHT_MS = 480;

/** The rear hand grips the hat, and throws it at `releaseMs`. */
export function createHatThrow(releaseMs: number): ActorKeyframe[] {
  return [
    {
      atMs: releaseMs - SWING_MS,
      rearArm: { aim: targetSelf('rearEar', { y: -70 }), handShape: 'grip', layer: 'front' },
    },
    { atMs: releaseMs, holdMs: 80, rearArm: { shoulderDegrees: 124, elbowDegrees: 14 } },
  ];
}

/** The path of the receiver's hat during `createHatThrow`, and then out of the scene. */
export function createHatFlight(releaseMs: number): PropKeyframe[] {
  return [
    {
      atMs: releaseMs,
      moveMs: SWING_MS,
      arc: 30,
      degrees: 50,
      at: targetReceiver('rearHand', { x: -14, y: -34 }),
    },
    { atMs: releaseMs + FLIGHT_MS, ease: 'linear', degrees: 200, at: targetWorld(350, -560) },
  ];
}
