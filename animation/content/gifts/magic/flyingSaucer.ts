import saucerImage from '@lobehub/fluent-emoji-3d/assets/1f6f8.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetWorld } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { createAccentTracks } from '../../effects/accents';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { createWaving } from '../../poses/moves';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const HOVERING = targetWorld(-125, -400);
const LOOK_AT_SAUCER = { prop: 'saucer' };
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
      { atMs: 280, pose: POSES.wave, lookAt: LOOK_AT_SAUCER, faceOffsetY: -6 },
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
      { atMs: 3000, holdMs: 220, pose: POSES.dizzy, lookAt: 'partner' },
    ],
    receiver: [
      {
        atMs: 300,
        holdMs: 300,
        pose: POSES.lookUp,
        expression: 'surprised',
        lookAt: LOOK_AT_SAUCER,
      },
      { atMs: 900, holdMs: 300, pose: POSES.gasp, lookAt: 'partner', advance: -20 },
      {
        atMs: 1500,
        arc: 30,
        pose: POSES.lunge,
        expression: 'shouting',
        lookAt: LOOK_AT_SAUCER,
        advance: 30,
        faceOffsetY: -6,
        leadArm: { aim: HOVERING, handShape: 'open' },
      },
      {
        atMs: 1900,
        holdMs: 100,
        pose: POSES.lookUp,
        expression: 'scared',
        headTurn: -1,
        ...ARMS.onCheeks,
      },
      { atMs: 2400, holdMs: 300, pose: POSES.lookUp, expression: 'surprised' },
      {
        atMs: 3000,
        holdMs: 220,
        pose: POSES.offer,
        lookAt: 'partner',
        advance: 30,
        rearArm: HAND_ON_HEART,
      },
    ],
    props: [
      createBeam(720, 700),
      createBeam(2400, 360),
      {
        name: LOOK_AT_SAUCER.prop,
        art: saucerImage,
        size: 190,
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          { atMs: 40, scale: 0.5, degrees: -34, at: targetWorld(410, -420) },
          { atMs: 580, ease: 'decelerate', holdMs: 960, scale: 1, degrees: -16, at: HOVERING },
          { atMs: 1870, scale: 0.6, degrees: 14, at: targetWorld(260, -410) },
          { atMs: 2240, holdMs: 620, scale: 1, degrees: -376, at: HOVERING },
          { atMs: 3250, ease: 'accelerate', scale: 0.4, at: targetWorld(-410, -470) },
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
    ...createAccentTracks([
      { atMs: 700, sound: 'slideUp', impact: 'tap' },
      { atMs: 1560, sound: 'zap' },
      { atMs: 2780, sound: 'thud', impact: 'light' },
    ]),
    timeOfDay: [{ atMs: 500, moveMs: 400, holdMs: 2500, value: 'night' }],
  },
};
