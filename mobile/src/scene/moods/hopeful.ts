import rainbowImage from '@lobehub/fluent-emoji-3d/assets/1f308.webp';
import type { PoseSpec } from '../clips/actorKeyframe';
import { targetSender } from '../clips/targets';
import { EFFECTS } from '../effects/effects';
import { placeHand } from '../gifts/hands';
import { ARMS } from '../poses/limbs';
import type { MoodArt } from './moodArt';
import { RAINBOW_ART } from './props/weather';

const WISHING: PoseSpec = {
  expression: 'neutral',
  headDegrees: -7,
  faceOffsetY: -6,
  ...ARMS.clasped,
};

export const HOPEFUL: MoodArt = {
  icon: rainbowImage,
  isLoop: true,
  durationMs: 6000,
  keyMs: 500,
  sender: [
    { atMs: 0, holdMs: 1000, pose: WISHING },
    {
      atMs: 2000,
      holdMs: 900,
      expression: 'content',
      squash: 0.03,
      headDegrees: 5,
      faceOffsetY: 6,
    },
    {
      atMs: 3900,
      holdMs: 1000,
      pose: WISHING,
      expression: 'happy',
      squash: -0.04,
      leadArm: placeHand(10, -12),
      rearArm: placeHand(-6, -12),
    },
  ],
  props: [
    {
      art: RAINBOW_ART,
      size: 250,
      keyframes: [
        { atMs: 0, holdMs: 1000, layer: 'behind', at: targetSender('ground', { x: -8, y: -300 }) },
        { atMs: 2600, scale: 0.95, opacity: 0.75 },
        { atMs: 3900, holdMs: 1000, scale: 1.05, opacity: 1 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      at: targetSender('ground', { x: -8, y: -270 }),
      distance: 120,
      lifetimeMs: 2000,
    },
  ],
};
