import type { ActorKeyframe, ArmSpec } from '../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSelf } from '../../engine/clips/format/targets';
import { repeatKeyframes, type Repetition } from '../../engine/clips/format/timing';
import { positionHand } from './hands';

/** Closes a hand around the partner's lead hand. */
export const ARM_CLASPING: ArmSpec = {
  reach: targetPartner('leadHand', { x: 9, y: 2 }),
  handShape: 'grip',
};

export const HAND_ON_HEART: ArmSpec = positionHand(4, 2, 'flat');

/** Claps in front of the body, where both hands show against the background. */
export function createApplauding(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    {
      squash: 0,
      leadArm: { ...positionHand(84, -12, 'open'), wristDegrees: -20 },
      rearArm: { ...positionHand(24, 12, 'open'), wristDegrees: -30 },
    },
    { squash: 0.03, leadArm: positionHand(62, -6, 'flat'), rearArm: positionHand(52, -2, 'flat') },
  );
}

/** Asks for silence with the rear hand. */
export const FINGER_ON_LIPS: ArmSpec = {
  aim: targetSelf('mouth', { x: 8, y: 6 }),
  handShape: 'point',
  wristDegrees: -46,
  layer: 'front',
};
