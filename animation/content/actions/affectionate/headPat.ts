import relievedFaceImage from '@lobehub/fluent-emoji-3d/assets/1f60c.webp';
import type { ActorKeyframe, ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const PAT_TIMES_MS = [1080, 1440, 1800];
const HAND_DROP_MS = 150;
const RUFFLING = { fromMs: 2100, toMs: 2500, count: 3 };

function positionHandOverHead(height: number, x = 0): ArmSpec {
  return {
    reach: targetPartner('temple', { x: x - 18, y: -34 - height }),
    handShape: 'flat',
    wristDegrees: 36 - height * 2,
  };
}

export const HEAD_PAT: ActionArt = {
  icon: relievedFaceImage,
  durationMs: 3300,
  keyMs: 1500,
  sender: [
    {
      atMs: 280,
      holdMs: 80,
      pose: ARMS.clasped,
      expression: 'happy',
      lookAt: 'partner',
      headDegrees: -8,
    },
    {
      atMs: 760,
      pose: POSES.wave,
      advance: 68,
      headDegrees: -10,
      faceOffsetY: 5,
      rearArm: ARMS.behindBack.rearArm,
    },
    ...PAT_TIMES_MS.flatMap((atMs): ActorKeyframe[] => [
      {
        atMs: atMs - HAND_DROP_MS,
        squash: -0.04,
        torsoDegrees: 0,
        leadArm: positionHandOverHead(12),
      },
      { atMs, ease: 'accelerate', holdMs: 90, squash: 0, leadArm: positionHandOverHead(0) },
    ]),
    ...repeatKeyframes(
      RUFFLING,
      { expression: 'laughing', leadArm: positionHandOverHead(-4, 2) },
      { leadArm: positionHandOverHead(-8, 12) },
    ),
    { atMs: 2820, holdMs: 200, pose: POSES.giggle, advance: 24 },
  ],
  receiver: [
    { atMs: 300, expression: 'confused', lookAt: 'partner', headDegrees: -6 },
    {
      atMs: 760,
      pose: { ...ARMS.clasped, ...LEGS.kneeling },
      expression: 'pleading',
      lookAt: targetPartner('leadHand'),
      advance: -14,
      torsoDegrees: 8,
      headDegrees: 10,
      faceOffsetY: -5,
    },
    ...PAT_TIMES_MS.flatMap((atMs): ActorKeyframe[] => [
      { atMs: atMs - 30, squash: 0 },
      { atMs: atMs + 80, ease: 'decelerate', expression: 'content', squash: 0.08, faceOffsetY: 2 },
    ]),
    ...repeatKeyframes(
      RUFFLING,
      { expression: 'laughing', squash: 0.06, headDegrees: 8 },
      { headDegrees: 15 },
    ),
    {
      atMs: 2840,
      holdMs: 200,
      pose: POSES.stand,
      expression: 'shy',
      lookAt: 'partner',
      headDegrees: -6,
      ...ARMS.behindBack,
    },
  ],
  effects: PAT_TIMES_MS.map((atMs, index) => ({
    ...EFFECTS.heart,
    atMs,
    size: 38 + index * 8,
    at: targetReceiver('aboveHead', { x: -50 - index * 30, y: 10 }),
  })),
  camera: createPushIn({ fromMs: 1000, toMs: 2500, zoom: 1.32, x: 30, y: -166 }),
  haptics: PAT_TIMES_MS.map(atMs => ({ atMs, type: 'light' })),
  sounds: PAT_TIMES_MS.map(atMs => ({ atMs, name: 'pop' })),
};
