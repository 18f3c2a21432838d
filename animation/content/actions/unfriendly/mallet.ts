import hammerImage from '@lobehub/fluent-emoji-3d/assets/1f528.webp';
import type { ArmSpec, ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe, Prop } from '../../../engine/clips/format/clip';
import {
  type Target,
  targetWorld,
  targetSender,
  targetReceiver,
} from '../../../engine/clips/format/targets';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { createDizzyStars } from '../../effects/headEffects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createClapping } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { GUARDING_ARM, SHIELD_TOP, createHeadShield } from './headShield';
import { MALLET_HANDLE, MALLET_BELLOWS } from './props/toyMallet';

const SPRING_BACK_MS = 2350;
const SWING_MS = 110;
const HIT_STOP_MS = 110;
const TOSS_MS = 2760;

/** Each strike presses the receiver lower, so the sender jumps less and swings further. */
const STRIKES = [
  { atMs: 850, lift: 54, malletDegrees: 59, squash: 0.16 },
  { atMs: 1280, lift: 26, malletDegrees: 66, squash: 0.28 },
  { atMs: 1710, lift: 4, malletDegrees: 71, squash: 0.4 },
];

const GRIP: ArmSpec = { handShape: 'grip' };

const HAIR_TOP = targetReceiver('headTop', { y: -16 });

function createMallet(contact: Target, extraDegrees: number): Prop {
  return {
    name: 'mallet',
    art: MALLET_HANDLE,
    parts: [
      {
        art: MALLET_BELLOWS,
        joint: { x: 0, y: -0.28 },
        keyframes: STRIKES.flatMap(({ atMs }) => [
          { atMs: atMs + 40, moveMs: 40, holdMs: HIT_STOP_MS - 40, scaleX: 0.74, scaleY: 1.14 },
          { atMs: atMs + 300, ease: 'elastic', scaleX: 1, scaleY: 1 },
        ]),
      },
    ],
    size: 260,
    pivot: { x: 0, y: 0.42 },
    contactArea: { x: 0.14, y: -0.28, radius: 0.18 },
    keyframes: [
      ...createRetrieval(160, { at: targetSender('leadHand'), degrees: 22, holdMs: 120 }),
      ...STRIKES.flatMap(({ atMs, malletDegrees }): PropKeyframe[] => [
        { atMs: atMs - SWING_MS, degrees: 6 },
        {
          atMs,
          ease: 'accelerate',
          holdMs: HIT_STOP_MS,
          degrees: malletDegrees + extraDegrees,
          contact,
        },
      ]),
      { atMs: 2150, ease: 'overshoot', holdMs: TOSS_MS - 2150, degrees: 26 },
      { atMs: 3150, arc: 120, at: targetWorld(-680, -380), degrees: -260, layer: 'behind' },
    ],
  };
}

export const MALLET: ActionArt = {
  icon: hammerImage,
  durationMs: 3500,
  keyMs: 1340,
  sender: [
    { ...createReachBehind(160), lookAt: 'partner' },
    { atMs: 360, holdMs: 120, pose: POSES.brandish, advance: -56, leadArm: GRIP },
    ...STRIKES.flatMap(({ atMs, lift }): ActorKeyframe[] => [
      {
        atMs: atMs - SWING_MS,
        pose: POSES.swing,
        expression: 'determined',
        leadArm: GRIP,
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
        expression: 'happy',
        leadArm: GRIP,
        lift,
        ...LEGS.jumping,
      },
    ]),
    {
      atMs: 2150,
      ease: 'overshoot',
      holdMs: 440,
      pose: POSES.brandish,
      advance: -80,
      leadArm: GRIP,
    },
    { atMs: TOSS_MS, leadArm: ARMS.raised.leadArm },
    ...createClapping({ fromMs: 2940, toMs: 3260, count: 2 }),
  ],
  receiver: [
    {
      atMs: 400,
      moveMs: 200,
      pose: POSES.lookUp,
      expression: 'surprised',
      lookAt: { prop: 'mallet' },
      leadArm: ARMS.behindBack.leadArm,
    },
    {
      atMs: 700,
      pose: POSES.gasp,
      expression: 'scared',
      leadArm: GUARDING_ARM,
      ...LEGS.knockKneed,
    },
    ...STRIKES.flatMap(({ atMs, squash }): ActorKeyframe[] => [
      {
        atMs,
        moveMs: 30,
        holdMs: HIT_STOP_MS,
        pose: POSES.flattened,
        headTurn: 1,
        squash,
        leadArm: GUARDING_ARM,
      },
      {
        atMs: atMs + 260,
        ease: 'overshoot',
        expression: 'surprised',
        squash: squash - 0.08,
        rearArm: ARMS.out.rearArm,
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
  shieldedProps: [createHeadShield(440, SPRING_BACK_MS - 100), createMallet(SHIELD_TOP, -17)],
  effects: [
    ...STRIKES.map(({ atMs }) => ({
      ...EFFECTS.starBurst,
      atMs,
      at: targetReceiver('headTop', { y: -30 }),
      count: 3,
      distance: 150,
      layer: 'behind' as const,
    })),
    createDizzyStars(SPRING_BACK_MS, 800),
  ],
  camera: createPushIn({ fromMs: 1710, toMs: 1900, x: 0, y: -200, zoom: 1.12 }),
  ...createAccentTracks([
    ...STRIKES.map(({ atMs }): Accent => ({ atMs, sound: 'squeak', impact: 'light' })),
    { atMs: SPRING_BACK_MS, sound: 'boing' },
  ]),
};
