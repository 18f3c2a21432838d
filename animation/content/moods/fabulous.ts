import crownImage from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import diamondImage from '@lobehub/fluent-emoji-3d/assets/1f48e.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';
import { FEATHER_FAN_ART } from './props/backdrops';

const HAIR_FLIP: PoseSpec = {
  expression: 'winking',
  rootDegrees: 4,
  torsoDegrees: -9,
  headDegrees: -7,
  leadArm: ARMS.onHips.leadArm,
  rearArm: {
    shoulderDegrees: 80,
    elbowDegrees: 44,
    wristDegrees: -40,
    handShape: 'open',
    layer: 'front',
  },
  ...LEGS.anklesCrossed,
};
const RUNWAY_POSE: PoseSpec = {
  expression: 'kissing',
  rootDegrees: -4,
  torsoDegrees: 8,
  headDegrees: 6,
  faceOffsetY: -4,
  leadArm: ARMS.onHips.leadArm,
  rearArm: {
    shoulderDegrees: 44,
    elbowDegrees: 76,
    wristDegrees: -60,
    handShape: 'open',
    layer: 'front',
  },
  ...LEGS.heelUp,
};

export const FABULOUS: MoodArt = {
  icon: diamondImage,
  isLoop: true,
  durationMs: 6000,
  keyMs: 600,
  sender: [
    { atMs: 0, holdMs: 1300, pose: HAIR_FLIP },
    { atMs: 1900, expression: 'content', headDegrees: -13, headTurn: -0.4 },
    { atMs: 2500, ease: 'overshoot', holdMs: 1200, pose: RUNWAY_POSE },
    {
      atMs: 4400,
      holdMs: 800,
      expression: 'smug',
      rootDegrees: 0,
      torsoDegrees: -2,
      headDegrees: -4,
      ...LEGS.toeDown,
    },
  ],
  props: [
    {
      art: FEATHER_FAN_ART,
      size: 270,
      keyframes: [
        {
          atMs: 0,
          holdMs: 1300,
          layer: 'behind',
          at: targetSender('belly', { x: -10, y: -34 }),
          degrees: -4,
        },
        { atMs: 1900, scale: 0.85 },
        { atMs: 2500, ease: 'overshoot', holdMs: 1200, scale: 1, degrees: 4 },
      ],
    },
    attachProp({
      art: crownImage,
      worn: { by: 'sender', suitsReligiousHeadwear: true },
      size: 80,
      degrees: 12,
      at: targetSender('headTop', { x: 22, y: -34 }),
    }),
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      at: targetSender('head', { x: -12 }),
      count: 2,
      size: 48,
      distance: 118,
      layer: 'behind',
      lifetimeMs: 1500,
    },
  ],
};
