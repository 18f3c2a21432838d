import saucerImage from '@lobehub/fluent-emoji-3d/assets/1f6f8.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetWorld } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { drawSparkle } from '../../effects/particleArt';
import { createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const HOVERING = targetWorld(-125, -400);
const BEAM_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-10 -50H10L40 46Q0 54 -40 46Z',
    fill: createVerticalGradient('#FFE94D', '#FFF9C9'),
    opacity: 0.75,
  },
];

function createBeam(atMs: number, holdMs: number): Prop {
  return {
    art: BEAM_ART,
    size: 380,
    pivot: { x: 0, y: -0.5 },
    exit: 'fade',
    keyframes: [{ atMs, holdMs, layer: 'behind', at: targetWorld(HOVERING.x, -372) }],
  };
}

export const FLYING_SAUCER: GiftArt = {
  image: saucerImage,
  use: {
    durationMs: 3500,
    keyMs: 1080,
    sender: [
      { atMs: 280, pose: POSES.wave, faceOffsetY: -6 },
      ...createWaving({ fromMs: 400, toMs: 640, count: 1 }),
      {
        atMs: 1080,
        pose: POSES.jump,
        expression: 'surprised',
        lift: 90,
        scale: 0.74,
        rootDegrees: -12,
      },
      {
        atMs: 1320,
        ease: 'linear',
        expression: 'laughing',
        lift: 340,
        scale: 0.5,
        rootDegrees: 14,
      },
      { atMs: 1480, ease: 'linear', holdMs: 860, lift: 800, scale: 0.32, opacity: 0 },
      { atMs: 2500, ease: 'linear', expression: 'dizzy', lift: 340, scale: 0.5, opacity: 1 },
      { atMs: 2780, ease: 'linear', pose: POSES.land, scale: 1 },
      { atMs: 3000, holdMs: 220, pose: POSES.peace, expression: 'starstruck' },
    ],
    props: [
      createBeam(720, 700),
      createBeam(2400, 360),
      {
        art: saucerImage,
        size: 170,
        keyframes: [
          { atMs: 180, scale: 0.5, degrees: -34, at: targetWorld(300, -420) },
          { atMs: 580, ease: 'decelerate', holdMs: 960, scale: 1, degrees: -16, at: HOVERING },
          { atMs: 1870, scale: 0.6, degrees: 14, at: targetWorld(260, -410) },
          { atMs: 2240, holdMs: 620, scale: 1, degrees: -376, at: HOVERING },
          { atMs: 3250, ease: 'accelerate', scale: 0.4, at: targetWorld(-340, -450) },
        ],
      },
    ],
    effects: [
      {
        type: 'rise',
        particles: [drawSparkle('#FFFFFF')],
        atMs: 650,
        durationMs: 600,
        at: targetWorld(HOVERING.x, -20),
        count: 6,
        size: 30,
        distance: 280,
        spread: 150,
        lifetimeMs: 600,
      },
    ],
    haptics: [
      { atMs: 700, type: 'light' },
      { atMs: 2780, type: 'heavy' },
    ],
  },
};
