import soccerBallImage from '@lobehub/fluent-emoji-3d/assets/26bd.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { HapticKeyframe } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const TOUCH_TIMES = [520, 1000];
const HEADER_MS = 1560;
const VOLLEY_MS = 2200;
const ON_FOOT = targetWorld(-36, -96);
const FOOT_UP: PoseSpec = {
  torsoDegrees: -6,
  headDegrees: 10,
  faceOffsetY: 6,
  ...ARMS.wide,
  leadLeg: { hipDegrees: -60, kneeDegrees: 14 },
};

export const SOCCER_BALL: GiftArt = {
  image: soccerBallImage,
  use: {
    durationMs: 3400,
    keyMs: 1010,
    sender: [
      ...TOUCH_TIMES.flatMap((atMs): ActorKeyframe[] => [
        { atMs: atMs - 180, pose: FOOT_UP, expression: 'determined', ...LEGS.straight },
        { atMs, ease: 'accelerate', holdMs: 50, pose: FOOT_UP },
      ]),
      { atMs: 1400, pose: POSES.land, expression: 'surprised', faceOffsetY: -6 },
      { atMs: 1620, pose: POSES.jump, expression: 'content', lift: 16 },
      {
        atMs: 2040,
        pose: POSES.leanIn,
        expression: 'determined',
        leadLeg: { hipDegrees: 24, kneeDegrees: 60 },
      },
      {
        atMs: VOLLEY_MS,
        ease: 'accelerate',
        holdMs: 160,
        pose: POSES.kick,
        expression: 'shouting',
      },
      {
        atMs: 2680,
        holdMs: 380,
        pose: POSES.flex,
        expression: 'laughing',
        torsoDegrees: -8,
        ...LEGS.kneeling,
      },
    ],
    props: [
      {
        art: soccerBallImage,
        size: 80,
        keyframes: [
          { atMs: 220, at: targetWorld(-14, -250) },
          { atMs: 520, ease: 'accelerate', at: ON_FOOT },
          { atMs: 1000, arc: 100, degrees: -120 },
          {
            atMs: HEADER_MS,
            arc: 170,
            degrees: -300,
            at: targetSender('headTop', { x: 16, y: -40 }),
          },
          { atMs: VOLLEY_MS, arc: 170, degrees: -60, at: targetWorld(-4, -110) },
          { atMs: 2520, arc: 90, degrees: 400, at: targetWorld(130, -520) },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.impact, atMs: VOLLEY_MS, at: targetWorld(-10, -106), size: 64 },
      { ...EFFECTS.confettiBurst, atMs: 2520, at: targetSender('headTop'), distance: 180 },
    ],
    haptics: [
      ...TOUCH_TIMES.map((atMs): HapticKeyframe => ({ atMs, type: 'selection' })),
      { atMs: VOLLEY_MS, type: 'heavy' },
    ],
  },
};
