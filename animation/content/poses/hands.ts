import type { ArmSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSelf, targetSender } from '../../engine/clips/format/targets';
import type { HandShape } from '../../engine/rig/pose';

export const LEAD_HAND = targetSender('leadHand');
export const REAR_HAND = targetSender('rearHand');

/** Keeps a hand at an offset from the chest, in front of the prop that it holds. */
export function positionHand(x: number, y: number, handShape: HandShape = 'fist'): ArmSpec {
  return { reach: targetSelf('chest', { x, y }), handShape };
}

/** Keeps a fist at an offset from the mouth, with the elbow down. */
export function positionHandAtMouth(x: number, y: number): ArmSpec {
  return { reach: targetSelf('mouth', { x, y }), bend: 'forward', handShape: 'fist' };
}
