import relievedFaceImage from '@lobehub/fluent-emoji-3d/assets/1f60c.webp';
import type { ActorKeyframe, ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createSwaying } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const PAT_TIMES_MS = [1050, 1430, 1810];
const HAND_DROP_MS = 150;

function positionHandOverHead(height: number): ArmSpec {
  return {
    reach: targetPartner('temple', { x: -18, y: -42 - height }),
    handShape: 'open',
    wristDegrees: 62 - height * 2,
  };
}

export const HEAD_PAT: ActionArt = {
  icon: relievedFaceImage,
  durationMs: 3100,
  keyMs: 1500,
  sender: [
    { atMs: 300, holdMs: 100, pose: POSES.adore },
    {
      atMs: 740,
      pose: POSES.wave,
      advance: 60,
      headDegrees: -14,
      rearArm: ARMS.behindBack.rearArm,
    },
    ...PAT_TIMES_MS.flatMap((atMs): ActorKeyframe[] => [
      {
        atMs: atMs - HAND_DROP_MS,
        squash: -0.05,
        leadArm: positionHandOverHead(20),
        ...LEGS.heelUp,
      },
      {
        atMs,
        ease: 'accelerate',
        holdMs: 80,
        expression: 'laughing',
        squash: -0.02,
        leadArm: positionHandOverHead(0),
      },
    ]),
    { atMs: 2300, holdMs: 420, pose: POSES.proud, expression: 'happy', advance: 6 },
  ],
  receiver: [
    { atMs: 320, expression: 'confused', headDegrees: -6 },
    {
      atMs: 780,
      pose: ARMS.clasped,
      expression: 'pleading',
      advance: 20,
      squash: 0.02,
      headDegrees: 12,
      faceOffsetY: -5,
      ...LEGS.sitting,
    },
    ...PAT_TIMES_MS.flatMap((atMs): ActorKeyframe[] => [
      { atMs: atMs - 30, squash: 0.02, headDegrees: 12 },
      {
        atMs: atMs + 80,
        ease: 'decelerate',
        expression: 'content',
        squash: 0.1,
        headDegrees: 15,
        faceOffsetY: 2,
      },
    ]),
    {
      atMs: 2340,
      moveMs: 260,
      ease: 'overshoot',
      pose: POSES.adore,
      expression: 'laughing',
      ...ARMS.onCheeks,
    },
    ...createSwaying({ fromMs: 2520, toMs: 2780, count: 1 }),
  ],
  effects: PAT_TIMES_MS.map((atMs, index) => ({
    ...EFFECTS.heart,
    atMs,
    size: 46 + index * 10,
    at: targetReceiver('aboveHead', { x: -70 + index * 40, y: -10 }),
  })),
  haptics: PAT_TIMES_MS.map(atMs => ({ atMs, type: 'light' })),
};
