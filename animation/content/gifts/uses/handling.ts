import type { ActorKeyframe, ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe, SpriteArt } from '../../../engine/clips/format/clip';
import { targetSelf, targetWorld } from '../../../engine/clips/format/targets';
import type { Point } from '../../../engine/shapes/shape';
import { transformPoint } from '../../../engine/shapes/transforms';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { createLeadReachBehind } from '../../poses/stowing';

/** When the lead hand is behind the back at the start of a use. */
export const TAKE_MS = 180;
const DISCARD_FLIGHT_MS = 620;

/** Frames both faces and the hands between them, for `createPushIn`. */
export const CLOSE_UP = { x: 6, y: -218, zoom: 1.34 };

export const GRIPPING_OUT = positionHand(84, 10, 'grip');

/** Releases the prop of `createDiscard`. */
export const FLICKING_UP = positionHand(88, -56, 'open');

/** A prop that the lead hand holds at `pivot`. Both points are in the units of `Prop.pivot`. */
export interface Handheld {
  art: SpriteArt;
  size: number;
  pivot: Point;
  /** The point that touches the mouth. */
  tip: Point;
}

/** Returns the arm that keeps the tip on the mouth while the prop is rotated by `degrees`. */
export function holdAtMouth({ size, pivot, tip }: Handheld, degrees: number): ArmSpec {
  const offset = transformPoint(
    { x: pivot.x - tip.x, y: pivot.y - tip.y },
    { scale: size, rotate: degrees },
  );
  return { reach: targetSelf('mouth', offset), bend: 'forward', handShape: 'grip' };
}

/** Takes a prop from behind the back, and holds it out 240 ms after TAKE_MS. */
export function createTakingOut(pose: Omit<ActorKeyframe, 'atMs'> = {}): ActorKeyframe[] {
  return [
    createLeadReachBehind(TAKE_MS),
    {
      atMs: TAKE_MS + 240,
      ease: 'overshoot',
      expression: 'happy',
      lookAt: LEAD_HAND,
      leadArm: GRIPPING_OUT,
      ...pose,
    },
  ];
}

/** Throws a prop over the sender's head and out of the scene. */
export function createDiscard(releaseMs: number): PropKeyframe[] {
  return [
    { atMs: releaseMs, moveMs: 100, layer: 'behind' },
    { atMs: releaseMs + DISCARD_FLIGHT_MS, arc: 210, degrees: -420, at: targetWorld(-440, -170) },
  ];
}
