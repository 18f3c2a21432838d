import crownImage from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { ARMS } from '../../poses/limbs';
import { createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import { createWornGift } from '../uses/wear';

const CAPE_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-18 -42H18Q38 -10 46 34H-46Q-38 -10 -18 -42Z',
    fill: createVerticalGradient('#8E1238', '#E0284F'),
  },
  { type: 'path', d: 'M-44 34Q0 42 44 34', stroke: '#FFFFFF', strokeWidth: 9 },
];

export const CROWN = createWornGift({
  accessory: {
    art: crownImage,
    size: 140,
    pivot: { x: 0, y: 0.42 },
    worn: { by: 'sender', suitsReligiousHeadwear: true },
  },
  wornAt: targetSender('headTop', { y: 16 }),
  reaction: {
    durationMs: 2000,
    sender: [
      { atMs: 280, ease: 'overshoot', holdMs: 260, pose: POSES.proud },
      { atMs: 760, pose: POSES.wave, expression: 'content', rearArm: ARMS.onHips.rearArm },
      ...createWaving({ fromMs: 940, toMs: 1660, count: 2 }),
    ],
    props: [
      createRotatingRays({
        color: '#FFD84D',
        size: 400,
        at: targetSender('forehead'),
        fromMs: 200,
        toMs: 1680,
      }),
      {
        art: CAPE_ART,
        size: 190,
        pivot: { x: 0, y: -0.42 },
        keyframes: [
          { atMs: 200, layer: 'behind', at: targetSender('chest', { x: -4, y: -30 }) },
          ...repeatKeyframes(
            { fromMs: 500, toMs: 1680, count: 2 },
            { degrees: 5 },
            { degrees: -4 },
          ),
        ],
      },
    ],
    effects: [
      { ...EFFECTS.sparkles, at: targetSender('headTop', { y: -30 }), count: 4, distance: 84 },
    ],
    haptics: [{ atMs: 160, type: 'success' }],
  },
});
