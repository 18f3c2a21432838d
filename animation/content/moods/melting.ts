import thermometerImage from '@lobehub/fluent-emoji-3d/assets/1f321-fe0f.webp';
import fanImage from '@lobehub/fluent-emoji-3d/assets/1faad.webp';
import meltingFaceImage from '@lobehub/fluent-emoji-3d/assets/1fae0.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { LEAD_HAND, positionHand } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import { PUDDLE } from '../props/weather';
import type { MoodArt } from './moodArt';

const WILTING: PoseSpec = {
  expression: 'sleepy',
  squash: 0.03,
  torsoDegrees: -3,
  headDegrees: -8,
  leadArm: positionHand(78, 4, 'grip'),
  rearArm: ARMS.limp.rearArm,
  ...LEGS.apart,
};

export const MELTING: MoodArt = {
  icon: meltingFaceImage,
  isLoop: true,
  durationMs: 5600,
  keyMs: 3600,
  sender: [
    { atMs: 0, holdMs: 800, pose: WILTING },
    {
      atMs: 3600,
      holdMs: 900,
      squash: 0.11,
      torsoDegrees: -6,
      headDegrees: -12,
      faceOffsetY: 4,
      ...LEGS.bent,
    },
  ],
  props: [
    {
      art: PUDDLE,
      size: 170,
      keyframes: [
        { atMs: 0, holdMs: 800, layer: 'behind', at: targetSender('ground') },
        { atMs: 3600, holdMs: 900, scaleX: 1.45 },
      ],
    },
    {
      art: thermometerImage,
      size: 84,
      keyframes: [
        { atMs: 0, holdMs: 800, layer: 'behind', at: targetSender('ground', { x: 74, y: -330 }) },
        { atMs: 3600, holdMs: 900, scale: 1.15, degrees: 12 },
      ],
    },
    {
      art: fanImage,
      size: 96,
      pivot: { x: 0.2, y: 0.2 },
      keyframes: [
        { atMs: 0, at: LEAD_HAND, degrees: 50 },
        ...repeatKeyframes(
          { fromMs: 280, toMs: 5600, count: 10 },
          { degrees: 85 },
          { degrees: 50 },
        ),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.rain,
      at: targetSender('rearEye', { x: -30, y: -36 }),
      count: 1,
      size: 36,
      distance: 70,
      spread: 10,
      lifetimeMs: 1600,
    },
  ],
};
