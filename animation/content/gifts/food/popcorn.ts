import popcornImage from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender } from '../../../engine/clips/format/targets';
import type { Shape } from '../../../engine/shapes/shape';
import { drawPuff } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import type { GiftArt } from '../giftArt';

const TOSS_TIMES = [560, 1220, 1880];
const FLIGHT_MS = 460;
const KERNEL_ART: Shape[] = [
  ...drawPuff('#FFF4D1'),
  { type: 'circle', cy: 16, r: 14, fill: '#F2B84B' },
];

function createToss(tossMs: number): ActorKeyframe[] {
  return [
    {
      atMs: tossMs - 40,
      expression: 'chewing',
      squash: 0.06,
      headDegrees: 0,
      faceOffsetY: 2,
      leadArm: positionHand(84, 32),
      ...LEGS.bent,
    },
    {
      atMs: tossMs + 100,
      ease: 'decelerate',
      expression: 'surprised',
      squash: -0.03,
      headDegrees: -10,
      faceOffsetY: -6,
      leadArm: positionHand(92, 4),
      ...LEGS.straight,
    },
    { atMs: tossMs + FLIGHT_MS, expression: 'laughing', squash: -0.06, headDegrees: -16 },
  ];
}

export const POPCORN: GiftArt = {
  image: popcornImage,
  use: {
    durationMs: 3250,
    keyMs: 1560,
    sender: [
      { atMs: 300, expression: 'happy', leadArm: ARM_HOLDING_OUT, rearArm: ARMS.out.rearArm },
      ...TOSS_TIMES.flatMap(createToss),
      { atMs: 2480, expression: 'chewing', squash: 0.05, headDegrees: 0, faceOffsetY: 0 },
      {
        atMs: 2720,
        ease: 'overshoot',
        holdMs: 230,
        expression: 'winking',
        squash: 0,
        headDegrees: -6,
        rearArm: ARMS.flexed.rearArm,
      },
    ],
    props: [
      {
        art: popcornImage,
        size: 100,
        pivot: { x: -0.14, y: 0.3 },
        keyframes: [{ atMs: 260, holdMs: 2680, at: LEAD_HAND }],
      },
      ...TOSS_TIMES.map((atMs): Prop => ({
        art: KERNEL_ART,
        size: 34,
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          { atMs, at: targetSender('leadHand', { x: 14, y: -66 }) },
          { atMs: atMs + FLIGHT_MS, arc: 190, degrees: -300, at: targetSender('mouth') },
        ],
      })),
    ],
    effects: TOSS_TIMES.map(atMs => ({
      type: 'burst',
      particles: [KERNEL_ART],
      atMs: atMs + 60,
      at: targetSender('leadHand', { x: 18, y: -70 }),
      count: 3,
      size: 20,
      distance: 44,
      lifetimeMs: 360,
    })),
    haptics: TOSS_TIMES.map(atMs => ({ atMs: atMs + FLIGHT_MS, type: 'selection' })),
  },
};
