import popcornImage from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { type Target, targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import type { Shape } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { drawPuff } from '../../effects/particleArt';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const OWN_TOSS_TIMES = [620, 1320];
const LONG_TOSS_MS = 2020;
const FLIGHT_MS = 480;
const STEAL_MS = LONG_TOSS_MS + 620;
const STOW_MS = 3240;

const KERNEL: Shape[] = [
  transformShapes({ scale: 1.14 }, drawPuff('#D9962B')),
  ...drawPuff('#FFF4D1'),
  { type: 'circle', cy: 16, r: 14, fill: '#F2B84B' },
];
const BOX_OPENING = targetSender('leadHand', { x: 14, y: -62 });

function createToss(tossMs: number): ActorKeyframe[] {
  return [
    {
      atMs: tossMs - 40,
      expression: 'chewing',
      squash: 0.05,
      headDegrees: 0,
      faceOffsetY: 2,
      leadArm: positionHand(84, 36, 'grip'),
    },
    {
      atMs: tossMs + 100,
      ease: 'decelerate',
      expression: 'surprised',
      lookAt: { prop: `kernel${tossMs}` },
      squash: -0.03,
      headDegrees: -10,
      faceOffsetY: -6,
      leadArm: positionHand(90, 8, 'grip'),
    },
    { atMs: tossMs + FLIGHT_MS, expression: 'laughing', squash: -0.06, headDegrees: -18 },
  ];
}

function createKernel(tossMs: number, catchMs: number, mouth: Target): Prop {
  return {
    name: `kernel${tossMs}`,
    art: KERNEL,
    size: 38,
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      { atMs: tossMs, at: BOX_OPENING },
      { atMs: catchMs, arc: 150, degrees: -300, at: mouth },
    ],
  };
}

export const POPCORN: GiftArt = {
  image: popcornImage,
  use: {
    durationMs: 3500,
    keyMs: 1600,
    sender: [
      ...createTakingOut(),
      ...[...OWN_TOSS_TIMES, LONG_TOSS_MS].flatMap(createToss),
      {
        atMs: 2840,
        holdMs: 180,
        expression: 'confused',
        lookAt: 'partner',
        squash: 0,
        headDegrees: 4,
        faceOffsetY: 0,
        rearArm: ARMS.onHips.rearArm,
      },
      createLeadReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 500, moveMs: 240, pose: WATCHING_POSES.curious },
      ...OWN_TOSS_TIMES.flatMap((tossMs): ActorKeyframe[] => [
        {
          atMs: tossMs + 220,
          expression: 'surprised',
          lookAt: { prop: `kernel${tossMs}` },
          headDegrees: -12,
          faceOffsetY: -6,
        },
        { atMs: tossMs + FLIGHT_MS + 80, pose: WATCHING_POSES.hungry, lookAt: 'partner' },
      ]),
      {
        atMs: 2320,
        pose: POSES.crouch,
        expression: 'smug',
        lookAt: { prop: `kernel${LONG_TOSS_MS}` },
        faceOffsetY: -6,
      },
      {
        atMs: STEAL_MS,
        ease: 'decelerate',
        pose: POSES.jump,
        expression: 'laughing',
        headDegrees: -16,
        lift: 30,
        advance: 20,
        ...ARMS.swungBack,
      },
      {
        atMs: 2820,
        ease: 'accelerate',
        pose: POSES.land,
        expression: 'chewing',
        lookAt: 'partner',
      },
      { atMs: 3020, holdMs: 220, pose: POSES.proud, expression: 'chewing' },
    ],
    props: [
      {
        art: popcornImage,
        size: 96,
        pivot: { x: -0.14, y: 0.24 },
        keyframes: [...createRetrieval(TAKE_MS, { at: LEAD_HAND }), ...createStowing(STOW_MS)],
      },
      ...OWN_TOSS_TIMES.map(tossMs =>
        createKernel(tossMs, tossMs + FLIGHT_MS, targetSender('mouth')),
      ),
      createKernel(LONG_TOSS_MS, STEAL_MS, targetReceiver('mouth')),
    ],
    effects: [...OWN_TOSS_TIMES, LONG_TOSS_MS].map(tossMs => ({
      type: 'burst',
      particles: [KERNEL],
      atMs: tossMs + 60,
      at: BOX_OPENING,
      count: 3,
      size: 20,
      distance: 44,
      lifetimeMs: 360,
    })),
    camera: createPushIn({ x: 0, y: -220, zoom: 1.28, fromMs: 640, toMs: 2900 }),
    ...createAccentTracks(
      [...OWN_TOSS_TIMES.map(tossMs => tossMs + FLIGHT_MS), STEAL_MS].map(atMs => ({
        atMs,
        sound: 'crunch',
        impact: 'tap',
      })),
    ),
  },
};
