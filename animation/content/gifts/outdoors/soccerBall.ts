import soccerBallImage from '@lobehub/fluent-emoji-3d/assets/26bd.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const TOUCH_TIMES = [520, 1000];
const HEADER_MS = 1560;
const VOLLEY_MS = 2200;
const ON_FOOT = targetWorld(-44, -84);
const LOOK_AT_BALL = { prop: 'ball' };
const FOOT_UP: PoseSpec = {
  torsoDegrees: -6,
  headDegrees: 10,
  faceOffsetY: 6,
  ...ARMS.out,
  leadLeg: { hipDegrees: -60, kneeDegrees: 14 },
};

export const SOCCER_BALL: GiftArt = {
  image: soccerBallImage,
  use: {
    durationMs: 3450,
    keyMs: 1010,
    sender: [
      ...TOUCH_TIMES.flatMap((atMs): ActorKeyframe[] => [
        {
          atMs: atMs - 180,
          pose: FOOT_UP,
          expression: 'determined',
          lookAt: LOOK_AT_BALL,
          advance: -14,
          ...LEGS.straight,
        },
        { atMs, ease: 'accelerate', holdMs: 50, pose: FOOT_UP },
      ]),
      { atMs: 1400, pose: POSES.land, expression: 'surprised', headDegrees: -12, faceOffsetY: -6 },
      {
        atMs: HEADER_MS,
        holdMs: 60,
        pose: POSES.jump,
        expression: 'happy',
        lift: 16,
        headDegrees: -14,
      },
      {
        atMs: 2040,
        pose: POSES.leanIn,
        expression: 'determined',
        leadLeg: { hipDegrees: 24, kneeDegrees: 60 },
      },
      {
        atMs: VOLLEY_MS,
        ease: 'accelerate',
        holdMs: 200,
        pose: POSES.kick,
        expression: 'shouting',
      },
      {
        atMs: 2760,
        holdMs: 380,
        pose: ARMS.raised,
        expression: 'laughing',
        advance: 20,
        travel: 'slide',
        torsoDegrees: -10,
        ...LEGS.kneeling,
      },
    ],
    receiver: [
      {
        atMs: 500,
        holdMs: 600,
        pose: ARMS.crossed,
        expression: 'smug',
        lookAt: LOOK_AT_BALL,
        advance: -40,
      },
      { atMs: 1600, pose: POSES.lookUp, expression: 'surprised' },
      { atMs: VOLLEY_MS, pose: POSES.land, expression: 'determined', advance: -60 },
      { atMs: 2440, ease: 'decelerate', pose: POSES.cheer, expression: 'shouting' },
      {
        atMs: 2760,
        ease: 'accelerate',
        holdMs: 380,
        pose: POSES.sit,
        expression: 'sad',
        lookAt: 'partner',
      },
    ],
    props: [
      {
        name: LOOK_AT_BALL.prop,
        art: soccerBallImage,
        size: 80,
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          { atMs: 60, at: targetWorld(-10, -520) },
          { atMs: 520, ease: 'accelerate', at: ON_FOOT, contact: targetSender('leadFoot') },
          { atMs: 1000, arc: 100, degrees: -120, contact: targetSender('leadFoot') },
          {
            atMs: HEADER_MS,
            arc: 170,
            degrees: -300,
            at: targetSender('temple', { x: 14, y: -34 }),
            contact: targetSender('temple'),
          },
          {
            atMs: VOLLEY_MS,
            arc: 150,
            holdMs: 60,
            degrees: -60,
            at: targetWorld(-14, -132),
            contact: targetSender('leadFoot'),
          },
          { atMs: 2640, arc: 130, degrees: 400, layer: 'behind', at: targetWorld(400, -480) },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.flash, atMs: VOLLEY_MS, at: targetWorld(-30, -126), size: 140, lifetimeMs: 240 },
      {
        ...EFFECTS.confettiBurst,
        atMs: 2640,
        at: targetSender('headTop'),
        distance: 180,
        layer: 'behind',
      },
    ],
    camera: createPushIn({ fromMs: 700, toMs: 1100, x: 0, zoom: 1.16 }),
    ...createAccentTracks([
      ...TOUCH_TIMES.map((atMs): Accent => ({ atMs, sound: 'pop', impact: 'tap' })),
      { atMs: VOLLEY_MS, sound: 'thud', impact: 'light' },
      { atMs: 2700, sound: 'fanfare' },
    ]),
  },
};
