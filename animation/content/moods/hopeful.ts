import rainbowImage from '@lobehub/fluent-emoji-3d/assets/1f308.webp';
import seedlingImage from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender, targetSelf } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { RAINBOW } from '../props/weather';
import type { MoodArt } from './moodArt';

const HOLDING_SEEDLING: PoseSpec = {
  expression: 'neutral',
  headDegrees: -7,
  faceOffsetY: -6,
  leadArm: { shoulderDegrees: -24, elbowDegrees: -62, handShape: 'flat', layer: 'front' },
  rearArm: ARMS.clasped.rearArm,
};

export const HOPEFUL: MoodArt = {
  icon: rainbowImage,
  isLoop: true,
  durationMs: 6000,
  keyMs: 500,
  sender: [
    { atMs: 0, holdMs: 1000, pose: HOLDING_SEEDLING, lookAt: targetSelf('aboveHead', { x: 40 }) },
    {
      atMs: 2000,
      holdMs: 900,
      expression: 'neutral',
      lookAt: { prop: 'seedling' },
      squash: 0.03,
      headDegrees: 5,
      faceOffsetY: 6,
    },
    {
      atMs: 3900,
      holdMs: 1000,
      pose: HOLDING_SEEDLING,
      expression: 'happy',
      squash: -0.04,
      ...LEGS.heelUp,
    },
  ],
  props: [
    {
      art: RAINBOW,
      size: 250,
      keyframes: [
        { atMs: 0, holdMs: 1000, layer: 'behind', at: targetSender('ground', { x: -8, y: -300 }) },
        { atMs: 2600, scale: 0.95, opacity: 0.75 },
        { atMs: 3900, holdMs: 1000, scale: 1.05, opacity: 1 },
      ],
    },
    {
      name: 'seedling',
      art: seedlingImage,
      size: 68,
      pivot: { x: 0, y: 0.4 },
      keyframes: [
        { atMs: 0, holdMs: 1000, at: targetSender('leadHand', { x: 8, y: -8 }) },
        { atMs: 2900, scale: 0.8 },
        { atMs: 3700, ease: 'overshoot', holdMs: 1200, scale: 1.15 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      at: targetSender('ground', { x: -8, y: -270 }),
      count: 2,
      distance: 120,
      layer: 'behind',
      lifetimeMs: 2000,
    },
  ],
};
