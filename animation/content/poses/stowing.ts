import type { ActorKeyframe, PoseSpec } from '../../engine/clips/format/actorKeyframe';
import type { Prop, PropKeyframe } from '../../engine/clips/format/clip';
import type { Target } from '../../engine/clips/format/targets';
import { ARMS } from './limbs';

// Props enter and leave behind an avatar's back. They change scale only while the hand overlaps the
// body, so that they have their full size against the background.

const ARM_SWING_MS = 200;
const SCALING_MS = 90;

/** The scale at which a body hides a handheld prop. */
const STOWED_SCALE = 0.3;

/** Takes a prop from behind the back with the lead hand, or puts it there. */
export const REACHING_BEHIND: PoseSpec = {
  leadArm: { ...ARMS.behindBack.leadArm, handShape: 'grip' },
};

/** Puts the lead hand behind the back, for `createRetrieval` or `createStowing` at the same time. */
export function createLeadReachBehind(atMs: number): ActorKeyframe {
  return { atMs, pose: REACHING_BEHIND };
}

/** Puts both hands behind the back, for `createRetrieval` or `createStowing` at the same time. */
export function createReachBehind(atMs: number): ActorKeyframe {
  return { atMs, pose: ARMS.behindBack };
}

/** Brings a prop out from behind the back of the avatar whose hand is `grip.at`. */
export function createRetrieval(
  atMs: number,
  grip: Omit<PropKeyframe, 'atMs'> & { at: Target },
): Prop['keyframes'] {
  const { at, degrees = 0, scaleX = 1, scale = 1 } = grip;
  return [
    { atMs, at, degrees, scaleX, scale: STOWED_SCALE, layer: 'behind' },
    { atMs: atMs + SCALING_MS, scale },
    { atMs: atMs + ARM_SWING_MS, layer: 'held', ...grip },
  ];
}

/** Returns a prop behind the back of the avatar that holds it. `at` replaces the prop's target. */
export function createStowing(atMs: number, at?: Target): PropKeyframe[] {
  return [
    { atMs: atMs - SCALING_MS, moveMs: ARM_SWING_MS - SCALING_MS, layer: 'behind' },
    { atMs, scale: STOWED_SCALE, ...(at && { at }) },
  ];
}
