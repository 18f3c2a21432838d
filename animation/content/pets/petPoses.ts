import type { ActorKeyframe, PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { positionHand } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import { createWaving } from '../poses/moves';
import { POSES } from '../poses/poses';

/** The position of the feet of a pet in `CRADLING`, from the chest. */
export const IN_ARMS = { x: 72, y: 60 };

export const CRADLING: PoseSpec = {
  torsoDegrees: -5,
  headDegrees: 8,
  faceOffsetY: 4,
  leadArm: positionHand(92, 40, 'flat'),
  rearArm: positionHand(50, 42, 'flat'),
};

/** The position of the feet of a pet in `OFFERING_PERCH`, from the lead hand. */
export const ON_PERCH = { x: 14, y: -6 };

export const OFFERING_PERCH: PoseSpec = {
  torsoDegrees: -3,
  leadArm: positionHand(100, 4, 'flat'),
};

export const INVITING: PoseSpec = {
  expression: 'happy',
  torsoDegrees: 8,
  faceOffsetY: 5,
  leadArm: positionHand(84, 36, 'open'),
  rearArm: positionHand(44, 44, 'open'),
  ...LEGS.bent,
};

export const CALLING: PoseSpec = {
  expression: 'kissing',
  torsoDegrees: -4,
  headDegrees: -6,
  leadArm: { shoulderDegrees: -104, elbowDegrees: -30, handShape: 'open' },
  rearArm: ARMS.onHips.rearArm,
};

/** Turns around and waves after something that leaves on the avatar's own side. */
export function createFarewell(fromMs: number, toMs: number): ActorKeyframe[] {
  return [
    { atMs: fromMs, pose: POSES.wave, facing: 'away' },
    ...createWaving({ fromMs: fromMs + 130, toMs, count: 1 }),
  ];
}
