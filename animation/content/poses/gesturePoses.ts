import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSelf } from '../../engine/clips/format/targets';
import { ARMS, LEGS } from './limbs';

export const GESTURE_POSES = {
  wave: {
    expression: 'happy',
    torsoDegrees: -4,
    headDegrees: -7,
    leadArm: { shoulderDegrees: -92, elbowDegrees: -48, handShape: 'open', layer: 'front' },
  },
  point: {
    torsoDegrees: 4,
    headDegrees: -4,
    leadArm: { aim: targetPartner('chin'), handShape: 'point' },
    rearArm: { shoulderDegrees: 42, elbowDegrees: -76 },
  },
  thumbUp: {
    expression: 'winking',
    torsoDegrees: -3,
    headDegrees: -6,
    leadArm: { shoulderDegrees: -62, elbowDegrees: -30, handShape: 'thumbUp' },
    rearArm: ARMS.onHips.rearArm,
  },
  peace: {
    expression: 'winking',
    torsoDegrees: -5,
    headDegrees: -8,
    leadArm: { shoulderDegrees: -78, elbowDegrees: -72, handShape: 'peace', layer: 'front' },
    rearArm: ARMS.onHips.rearArm,
  },
  shrug: { expression: 'confused', squash: 0.03, headDegrees: -9, ...ARMS.shrugging },
  offer: {
    expression: 'happy',
    torsoDegrees: 4,
    headDegrees: -6,
    leadArm: { shoulderDegrees: -64, elbowDegrees: -26, handShape: 'open' },
    rearArm: { shoulderDegrees: 24, elbowDegrees: -20 },
  },
  present: {
    expression: 'happy',
    torsoDegrees: -6,
    headDegrees: -8,
    leadArm: { shoulderDegrees: -84, elbowDegrees: -20, handShape: 'open' },
    rearArm: ARMS.onHips.rearArm,
  },
  hold: { headDegrees: 5, faceOffsetY: 4, ...ARMS.holding },
  welcome: { expression: 'happy', torsoDegrees: -4, headDegrees: -4, ...ARMS.wide },
  flex: { expression: 'determined', ...ARMS.flexed, ...LEGS.bent },
  bow: {
    expression: 'content',
    torsoDegrees: 26,
    headDegrees: 10,
    faceOffsetY: 6,
    leadArm: { shoulderDegrees: 30, elbowDegrees: -10 },
    rearArm: { reach: targetSelf('chest'), handShape: 'open' },
  },
  salute: {
    expression: 'determined',
    squash: -0.03,
    leadArm: ARMS.limp.leadArm,
    rearArm: {
      reach: targetSelf('rearEye', { x: -26, y: -14 }),
      handShape: 'open',
      wristDegrees: 50,
    },
  },
  facepalm: {
    expression: 'bored',
    torsoDegrees: 5,
    headDegrees: 9,
    faceOffsetY: 6,
    rearArm: { reach: targetSelf('eyes', { x: -12, y: 4 }), handShape: 'open' },
  },
  handToMouth: { rearArm: { reach: targetSelf('mouth', { x: -14, y: 16 }) } },
} satisfies Record<string, PoseSpec>;
