import flowersImage from '@lobehub/fluent-emoji-3d/assets/1f490.webp';
import yellowHeartImage from '@lobehub/fluent-emoji-3d/assets/1f49b.webp';
import foldedHandsImage from '@lobehub/fluent-emoji-3d/assets/1f64f.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { drawGlow } from '../effects/particleArt';
import { LEAD_HAND, positionHand } from '../poses/hands';
import { LEGS } from '../poses/limbs';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';

const HAND_ON_HEART: PoseSpec = {
  expression: 'content',
  torsoDegrees: -3,
  headDegrees: -9,
  leadArm: { shoulderDegrees: -10, elbowDegrees: -70, handShape: 'grip', layer: 'front' },
  rearArm: positionHand(-4, 8, 'flat'),
};

export const GRATEFUL: MoodArt = {
  icon: foldedHandsImage,
  isLoop: true,
  durationMs: 5200,
  keyMs: 400,
  sender: [
    { atMs: 0, holdMs: 800, pose: HAND_ON_HEART },
    {
      atMs: 1900,
      holdMs: 500,
      squash: 0.06,
      torsoDegrees: 3,
      headDegrees: 6,
      faceOffsetY: 7,
      ...LEGS.anklesCrossed,
    },
    {
      atMs: 3400,
      holdMs: 700,
      pose: HAND_ON_HEART,
      expression: 'happy',
      squash: -0.02,
      headDegrees: -2,
    },
  ],
  props: [
    attachProp({ art: drawGlow('#FFE27A'), size: 260, layer: 'behind', at: targetSender('chest') }),
    {
      art: flowersImage,
      size: 96,
      pivot: { x: 0.22, y: 0.25 },
      keyframes: [{ atMs: 0, at: LEAD_HAND, degrees: 48 }],
    },
  ],
  effects: [
    {
      type: 'rise',
      particles: [yellowHeartImage],
      at: targetSender('ground', { x: -122, y: -170 }),
      count: 2,
      size: 50,
      distance: 150,
      spread: 24,
      lifetimeMs: 3000,
    },
  ],
};
