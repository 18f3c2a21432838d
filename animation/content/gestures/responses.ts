import type { ActorKeyframe, PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetPartner } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { positionHand } from '../poses/hands';
import { ARMS } from '../poses/limbs';
import { HAND_ON_HEART } from '../poses/partnerPoses';
import { POSES } from '../poses/poses';

const CONCERN_MS = 140;
const WALK_MS = 520;
const COMFORTING_ADVANCE = 86;

export const LISTENING: PoseSpec = { lookAt: 'partner', torsoDegrees: 3, headDegrees: -3 };

export const TOUCHED: PoseSpec = {
  expression: 'happy',
  torsoDegrees: -3,
  headDegrees: -8,
  rearArm: HAND_ON_HEART,
};

export const CONCERNED: PoseSpec = {
  expression: 'sad',
  lookAt: 'partner',
  headDegrees: -6,
  rearArm: HAND_ON_HEART,
};

/** Shows both palms to the partner. */
export const PALMS_OUT: PoseSpec = {
  torsoDegrees: -6,
  leadArm: { ...positionHand(76, -4, 'open'), wristDegrees: -40 },
  rearArm: { ...positionHand(26, 10, 'open'), wristDegrees: -40 },
};

export const THUMB_UP: PoseSpec = {
  expression: 'happy',
  headDegrees: -5,
  leadArm: { shoulderDegrees: -58, elbowDegrees: -34, handShape: 'thumbUp' },
  rearArm: ARMS.onHips.rearArm,
};

const PALM_ON_ARM: PoseSpec = {
  headDegrees: -10,
  faceOffsetY: 4,
  leadArm: { reach: targetPartner('ribs', { x: 30, y: 4 }), handShape: 'flat' },
};
const PALM_LIFTED: PoseSpec = {
  faceOffsetY: 0,
  leadArm: { reach: targetPartner('ribs', { x: 38, y: -8 }), handShape: 'flat' },
};

/** Walks over, pats the partner's upper arm from `fromMs` to `toMs`, and walks back. */
export function createComforting(fromMs: number, toMs: number): ActorKeyframe[] {
  return [
    { atMs: CONCERN_MS, holdMs: fromMs - WALK_MS - CONCERN_MS, pose: CONCERNED },
    { atMs: fromMs, pose: PALM_ON_ARM, advance: COMFORTING_ADVANCE },
    ...repeatKeyframes({ fromMs: fromMs + 180, toMs, count: 2 }, PALM_LIFTED, PALM_ON_ARM),
    { atMs: toMs + WALK_MS, pose: POSES.stand, advance: 0 },
  ];
}
