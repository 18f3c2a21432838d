import basketballImage from '@lobehub/fluent-emoji-3d/assets/1f3c0.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { LEAD_HAND, REAR_HAND } from '../poses/hands';
import { LEGS } from '../poses/limbs';
import { attachProp } from './attachProp';
import { createSwayCycle } from './loopMoves';
import type { MoodArt } from './moodArt';
import { DUMBBELL_ART } from './props/handhelds';
import { SWEAT_DROPS } from './sweatDrops';

const LEAD_CURL: PoseSpec = {
  expression: 'determined',
  torsoDegrees: -3,
  headDegrees: -3,
  headTurn: 1.2,
  leadArm: { shoulderDegrees: -62, elbowDegrees: -76, handShape: 'grip', layer: 'front' },
  rearArm: { shoulderDegrees: 30, elbowDegrees: 4, handShape: 'grip', layer: 'front' },
  ...LEGS.apart,
};
const REAR_CURL: PoseSpec = {
  torsoDegrees: 3,
  headDegrees: 3,

  leadArm: { shoulderDegrees: -30, elbowDegrees: -4, handShape: 'grip', layer: 'front' },
  rearArm: { shoulderDegrees: 62, elbowDegrees: 76, handShape: 'grip', layer: 'front' },
  ...LEGS.apart,
};
const SQUAT: PoseSpec = {
  leadArm: { shoulderDegrees: -40, elbowDegrees: -40, handShape: 'grip', layer: 'front' },
  rearArm: { shoulderDegrees: 40, elbowDegrees: 40, handShape: 'grip', layer: 'front' },
  ...LEGS.bent,
};
const DURATION_MS = 2800;

export const SPORTY: MoodArt = {
  icon: basketballImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 0,
  sender: createSwayCycle(DURATION_MS, { back: LEAD_CURL, dip: SQUAT, forward: REAR_CURL }),
  props: [LEAD_HAND, REAR_HAND].map(at => attachProp({ art: DUMBBELL_ART, size: 78, at })),
  effects: [SWEAT_DROPS],
};
