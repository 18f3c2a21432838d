import hammerImage from '@lobehub/fluent-emoji-3d/assets/1f528.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Prop, PropKeyframe } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender, type Target } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { createDizzyStars } from '../../effects/headEffects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { createHeadShield, SHIELD_TOP } from './headShield';
import { TOY_MALLET } from './props/toyMallet';

const SPRING_BACK_MS = 2350;
const SWING_MS = 110;
const HIT_STOP_MS = 110;

/** Each strike presses the receiver lower, so the sender jumps less and swings further. */
const STRIKES = [
  { atMs: 850, lift: 54, malletDegrees: 56, squash: 0.2 },
  { atMs: 1280, lift: 26, malletDegrees: 64, squash: 0.36 },
  { atMs: 1710, lift: 4, malletDegrees: 73, squash: 0.52 },
];

const HAIR_TOP = targetReceiver('headTop', { y: -16 });

function createMallet(contact: Target, extraDegrees: number): Prop {
  return {
    art: TOY_MALLET,
    size: 260,
    pivot: { x: 0, y: 0.42 },
    contactArea: { x: 0.14, y: -0.28, radius: 0.18 },
    keyframes: [
      { atMs: 300, holdMs: 180, at: targetSender('leadHand'), degrees: 14 },
      ...STRIKES.flatMap(({ atMs, malletDegrees }): PropKeyframe[] => [
        { atMs: atMs - SWING_MS, degrees: -6 },
        {
          atMs,
          ease: 'accelerate',
          holdMs: HIT_STOP_MS,
          degrees: malletDegrees + extraDegrees,
          contact,
        },
      ]),
      { atMs: 2150, ease: 'overshoot', holdMs: 700, degrees: 12 },
    ],
  };
}

export const MALLET: ActionArt = {
  icon: hammerImage,
  durationMs: 3300,
  keyMs: 1380,
  sender: [
    { atMs: 340, holdMs: 140, pose: POSES.brandish, advance: -56 },
    ...STRIKES.flatMap(({ atMs, lift }): ActorKeyframe[] => [
      {
        atMs: atMs - SWING_MS,
        pose: POSES.swing,
        expression: 'determined',
        torsoDegrees: -16,
        headDegrees: 4,
        squash: 0.06,
        ...LEGS.bent,
      },
      {
        atMs,
        ease: 'accelerate',
        holdMs: HIT_STOP_MS,
        pose: POSES.swing,
        expression: 'laughing',
        lift,
        ...LEGS.jumping,
      },
    ]),
    {
      atMs: 2150,
      ease: 'overshoot',
      holdMs: 700,
      pose: POSES.brandish,
      expression: 'winking',
      advance: -80,
    },
  ],
  receiver: [
    { atMs: 400, moveMs: 200, pose: POSES.lookUp, expression: 'surprised' },
    { atMs: 700, pose: POSES.gasp, expression: 'scared', ...LEGS.knockKneed },
    ...STRIKES.flatMap(({ atMs, squash }): ActorKeyframe[] => [
      { atMs, moveMs: 30, holdMs: HIT_STOP_MS, pose: POSES.flattened, squash },
      {
        atMs: atMs + 260,
        ease: 'overshoot',
        expression: 'surprised',
        squash: squash - 0.08,
        ...ARMS.out,
      },
    ]),
    {
      atMs: SPRING_BACK_MS,
      moveMs: 130,
      ease: 'decelerate',
      pose: POSES.jump,
      squash: -0.16,
      lift: 24,
    },
    { atMs: 2520, ease: 'accelerate', pose: POSES.dizzy, squash: 0.14 },
    ...createReeling({ fromMs: 2720, toMs: 3000, count: 1 }),
  ],
  props: [createMallet(HAIR_TOP, 0)],
  shieldedProps: [...createHeadShield(620, SPRING_BACK_MS - 200), createMallet(SHIELD_TOP, -10)],
  effects: [
    ...STRIKES.map(({ atMs }) => ({
      ...EFFECTS.starBurst,
      atMs,
      at: targetReceiver('headTop', { y: -30 }),
      count: 4,
      distance: 150,
    })),
    createDizzyStars(SPRING_BACK_MS, 800),
  ],
  haptics: STRIKES.map(({ atMs }) => ({ atMs, type: 'heavy' })),
  shakes: STRIKES.map(({ atMs }) => ({ atMs, strength: 6 })),
};
