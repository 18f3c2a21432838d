import iceCreamImage from '@lobehub/fluent-emoji-3d/assets/1f366.webp';
import snowflakeImage from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { ARM_HOLDING_OUT } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createLickedGift } from '../uses/lick';

const ICE_BLOCK_ART: Shape[] = [
  {
    type: 'rect',
    x: -47,
    y: -45,
    width: 94,
    height: 90,
    rx: 14,
    fill: createVerticalGradient('#8FE6FF', '#0A9BFF'),
    opacity: 0.45,
  },
  {
    type: 'rect',
    x: -47,
    y: -45,
    width: 94,
    height: 90,
    rx: 14,
    stroke: '#F0FCFF',
    strokeWidth: 2,
  },
  {
    type: 'path',
    d: 'M-39 -20L-23 -37M-39 -8L-12 -37M28 38L39 26',
    stroke: '#FFFFFF',
    strokeWidth: 3,
    opacity: 0.85,
  },
];

export const ICE_CREAM = createLickedGift({
  treat: { art: iceCreamImage, size: 104, pivot: { x: 0, y: 0.42 } },
  uprightDegrees: 0,
  reaction: {
    durationMs: 1700,
    sender: [
      { atMs: 140, holdMs: 100, expression: 'surprised', squash: -0.06, headDegrees: 0 },
      {
        atMs: 360,
        expression: 'hurt',
        squash: 0.05,
        rearArm: ARMS.onCheeks.rearArm,
        ...LEGS.knockKneed,
      },
      ...createTrembling({ fromMs: 420, toMs: 1080, count: 6 }),
      { atMs: 1220, holdMs: 180, pose: POSES.dizzy, leadArm: ARM_HOLDING_OUT },
    ],
    props: [
      {
        art: ICE_BLOCK_ART,
        size: 216,
        rotatesWithBone: true,
        exit: 'fade',
        keyframes: [{ atMs: 220, holdMs: 860, at: targetSender('head', { y: -22 }) }],
      },
    ],
    effects: [
      {
        type: 'twinkle',
        particles: [snowflakeImage],
        atMs: 140,
        durationMs: 700,
        at: targetSender('head', { y: -20 }),
        count: 5,
        size: 46,
        distance: 134,
      },
    ],
    haptics: [{ atMs: 160, type: 'light' }],
  },
});
