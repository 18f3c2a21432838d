import zanyFaceImage from '@lobehub/fluent-emoji-3d/assets/1f92a.webp';
import type { ArmSpec, PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { LEGS } from '../poses/limbs';
import { createSwayCycle } from './loopMoves';
import type { MoodArt } from './moodArt';
import { RUBBER_DUCK_ART } from './props/costumes';

const DURATION_MS = 2600;

function flapHands(wristDegrees: number): PoseSpec {
  const hand: ArmSpec = { handShape: 'open', layer: 'front' };
  return {
    leadArm: { ...hand, shoulderDegrees: -84, elbowDegrees: -60, wristDegrees },
    rearArm: { ...hand, shoulderDegrees: 84, elbowDegrees: 60, wristDegrees: -wristDegrees },
  };
}

export const SILLY: MoodArt = {
  icon: zanyFaceImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 0,
  sender: createSwayCycle(DURATION_MS, {
    back: {
      expression: 'teasing',
      rootDegrees: -7,
      headDegrees: -6,
      ...flapHands(-24),
      leadLeg: { hipDegrees: -52, kneeDegrees: 60 },
    },
    dip: { squash: 0.03, ...flapHands(44), ...LEGS.bent },
    forward: {
      rootDegrees: 4,
      headDegrees: 6,
      ...flapHands(-24),
      rearLeg: { hipDegrees: 52, kneeDegrees: -60 },
    },
  }),
  props: [
    {
      art: RUBBER_DUCK_ART,
      worn: { by: 'sender' },
      size: 86,
      pivot: { x: 0, y: 0.38 },
      keyframes: [
        { atMs: 0, at: targetSender('headTop'), degrees: -18 },
        { atMs: DURATION_MS / 2, degrees: 16 },
      ],
    },
  ],
};
