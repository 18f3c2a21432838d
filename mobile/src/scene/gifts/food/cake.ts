import cakeImage from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import { createVerticalGradient } from '../../../art/gradients';
import type { Shape } from '../../../art/shape';
import type { ArmSpec } from '../../clips/actorKeyframe';
import type { Prop } from '../../clips/clip';
import { targetSender, targetStage } from '../../clips/targets';
import { repeatKeyframes } from '../../clips/timing';
import { EFFECTS } from '../../effects/effects';
import { drawDrop, drawPuff } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import type { GiftArt } from '../giftArt';
import { placeHand } from '../hands';

const BLOW_MS = 1400;
const CHEER_MS = 2200;
const CAKE_SIZE = 120;
const CANDLE_OFFSETS = [-22, 0, 22];
const CAKE_ON_PALM = { x: 22, y: -62 };
const ARM_UNDER_CAKE: ArmSpec = { reach: targetStage(-54, -98), handShape: 'open' };

/** The flames of the image cannot go out, so the clip draws the cake with separate flames. */
const UNLIT_CAKE_ART: Shape[] = [
  ...CANDLE_OFFSETS.map((x): Shape => ({
    type: 'rect',
    x: x - 3,
    y: -34,
    width: 6,
    height: 18,
    rx: 2,
    fill: createVerticalGradient('#7FE3F5', '#2FA9DB'),
  })),
  {
    type: 'rect',
    x: -42,
    y: -10,
    width: 84,
    height: 52,
    rx: 7,
    fill: createVerticalGradient('#E89A55', '#FFBE7D', '#EE9478'),
  },
  { type: 'rect', x: -42, y: 19, width: 84, height: 7, fill: '#FFE9DC' },
  {
    type: 'path',
    d: 'M-44 -10Q-44 -20 -34 -20H34Q44 -20 44 -10V5Q39 15 31 7Q27 3 22 8Q15 15 9 7Q4 2 -1 8Q-8 15 -14 7Q-19 2 -25 8Q-38 17 -44 5Z',
    fill: createVerticalGradient('#FFF3D6', '#FFD9D0'),
  },
  { type: 'path', d: 'M-30 -6l3 -3M17 -2l3 -3', stroke: '#F25CC1', strokeWidth: 3 },
  { type: 'path', d: 'M-1 -11l3 3M31 -10l3 3M-16 -1l3 -2', stroke: '#4DB8FF', strokeWidth: 3 },
  {
    type: 'rect',
    x: -49,
    y: 40,
    width: 98,
    height: 6,
    rx: 3,
    fill: createVerticalGradient('#FFFFFF', '#CFC8E8'),
  },
];

const FLAME_ART: Shape[] = [
  ...drawDrop('#FF9A1F'),
  { type: 'ellipse', cy: 20, rx: 15, ry: 21, fill: '#FFF07A' },
];

function createFlame(candleOffset: number, index: number): Prop {
  const wick = targetSender('leadHand', {
    x: CAKE_ON_PALM.x + (candleOffset * CAKE_SIZE) / 100,
    y: CAKE_ON_PALM.y - 40,
  });
  return {
    art: FLAME_ART,
    size: 28,
    pivot: { x: 0, y: 0.45 },
    keyframes: [
      { atMs: 380 + index * 60, at: wick },
      ...repeatKeyframes(
        { fromMs: 620, toMs: BLOW_MS - 80, count: 3 },
        { degrees: 8 },
        { degrees: -8 },
      ),
      { atMs: BLOW_MS + 40, holdMs: 60 + index * 90, degrees: 65, scaleY: 1.3 },
    ],
  };
}

export const CAKE: GiftArt = {
  image: cakeImage,
  use: {
    durationMs: 3200,
    keyMs: BLOW_MS + 80,
    sender: [
      {
        atMs: 300,
        expression: 'starstruck',
        advance: -20,
        faceOffsetX: 12,
        leadArm: ARM_UNDER_CAKE,
      },
      {
        atMs: 700,
        moveMs: 200,
        holdMs: 200,
        expression: 'content',
        rearArm: placeHand(-4, 0, 'open'),
      },
      { atMs: 1240, expression: 'chewing', torsoDegrees: -7, headDegrees: -9, squash: -0.06 },
      {
        atMs: BLOW_MS,
        ease: 'accelerate',
        holdMs: 480,
        expression: 'kissing',
        torsoDegrees: 6,
        headDegrees: -4,
        squash: 0,
        rearArm: ARMS.swungBack.rearArm,
      },
      {
        atMs: CHEER_MS,
        ease: 'overshoot',
        expression: 'laughing',
        torsoDegrees: -4,
        rearArm: ARMS.raised.rearArm,
        ...LEGS.heelUp,
      },
      ...createBouncing({ fromMs: 2350, toMs: 2860, count: 2 }),
    ],
    props: [
      {
        art: UNLIT_CAKE_ART,
        size: CAKE_SIZE,
        keyframes: [{ atMs: 260, holdMs: 2600, at: targetSender('leadHand', CAKE_ON_PALM) }],
      },
      ...CANDLE_OFFSETS.map(createFlame),
    ],
    effects: [
      {
        type: 'stream',
        particles: [drawPuff('#FFFFFF')],
        atMs: BLOW_MS - 40,
        durationMs: 380,
        at: targetSender('mouth', { x: 14 }),
        to: targetStage(0, -208),
        count: 3,
        size: 22,
        distance: 0,
        lifetimeMs: 260,
      },
      {
        ...EFFECTS.steam,
        particles: [drawPuff('#B9B4C7')],
        atMs: 1750,
        durationMs: 500,
        lifetimeMs: 600,
        at: targetStage(-32, -206),
        size: 22,
        spread: 60,
      },
      { ...EFFECTS.confettiBurst, atMs: CHEER_MS - 100, at: targetStage(-20, -300), count: 8 },
    ],
    haptics: [{ atMs: CHEER_MS - 100, type: 'success' }],
  },
};
