import ballImage from '@lobehub/fluent-emoji-3d/assets/26bd.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { HapticKeyframe } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const FIRST_TOUCH_MS = 420;
const SECOND_TOUCH_MS = 820;
const JUGGLE_TIMES_MS = [FIRST_TOUCH_MS, SECOND_TOUCH_MS];
const PASS_MS = 1250;
const HEADER_MS = 1800;
const TRAP_MS = 2450;

const ON_FOOT = targetSender('leadFoot', { x: 26, y: -34 });
const FLICK: PoseSpec = {
  expression: 'happy',
  rootDegrees: -6,
  faceOffsetY: 5,
  ...ARMS.swungBack,
  leadLeg: { hipDegrees: -56, kneeDegrees: 10 },
};

export const FOOTBALL: ActionArt = {
  icon: ballImage,
  durationMs: 3400,
  keyMs: PASS_MS + 20,
  sender: [
    { atMs: 260, advance: -44, faceOffsetY: 5 },
    ...JUGGLE_TIMES_MS.flatMap((atMs): ActorKeyframe[] => [
      { atMs, moveMs: 130, ease: 'accelerate', pose: FLICK },
      {
        atMs: atMs + 220,
        rootDegrees: 0,
        faceOffsetY: -3,
        squash: 0.04,
        leadLeg: { hipDegrees: 6, kneeDegrees: 40 },
      },
    ]),
    {
      atMs: PASS_MS,
      moveMs: 120,
      ease: 'accelerate',
      holdMs: 140,
      pose: POSES.kick,
      expression: 'laughing',
      ...ARMS.wide,
    },
    { atMs: 1680, holdMs: 400, pose: POSES.lookUp, expression: 'happy', ...ARMS.out },
    { atMs: TRAP_MS, pose: FLICK, leadLeg: { hipDegrees: -96, kneeDegrees: 30 } },
    {
      atMs: TRAP_MS + 160,
      holdMs: 440,
      pose: POSES.thumbUp,
      leadLeg: { reach: targetWorld(-92, -84) },
    },
  ],
  receiver: [
    { atMs: 400, expression: 'happy', advance: -30, ...ARMS.out, ...LEGS.apart },
    { atMs: 700, arc: 16, advance: -50, squash: 0.05 },
    { atMs: 1000, arc: 16, holdMs: 280, advance: -24 },
    {
      atMs: 1540,
      pose: POSES.crouch,
      expression: 'determined',
      torsoDegrees: -10,
      faceOffsetY: -6,
    },
    {
      atMs: HEADER_MS,
      ease: 'decelerate',
      holdMs: 60,
      pose: POSES.jump,
      expression: 'laughing',
      torsoDegrees: 8,
      headDegrees: 8,
    },
    { atMs: 2080, ease: 'accelerate', pose: POSES.land },
    {
      atMs: 2500,
      ease: 'decelerate',
      holdMs: 520,
      pose: POSES.cheer,
      lift: 0,
      torsoDegrees: -8,
      advance: 10,
      travel: 'slide',
      ...LEGS.kneeling,
    },
  ],
  props: [
    {
      art: ballImage,
      size: 88,
      keyframes: [
        { atMs: 200, at: targetWorld(-50, -170) },
        {
          atMs: FIRST_TOUCH_MS,
          ease: 'accelerate',
          at: ON_FOOT,
          contact: targetSender('leadFoot'),
        },
        {
          atMs: SECOND_TOUCH_MS,
          arc: 100,
          at: targetWorld(-56, -80),
          contact: targetSender('leadFoot'),
          degrees: 120,
        },
        {
          atMs: PASS_MS,
          arc: 120,
          at: targetWorld(-26, -124),
          contact: targetSender('leadFoot'),
          degrees: 240,
        },
        {
          atMs: HEADER_MS,
          arc: 110,
          holdMs: 60,
          at: targetReceiver('temple', { x: 20, y: -42 }),
          contact: targetReceiver('temple'),
          degrees: 600,
        },
        { atMs: TRAP_MS, arc: 130, holdMs: 600, at: targetWorld(-78, -40), degrees: 200 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.starBurst,
      atMs: HEADER_MS,
      at: targetReceiver('temple', { y: -30 }),
      distance: 130,
      layer: 'behind',
    },
    {
      ...EFFECTS.confettiBurst,
      atMs: TRAP_MS - 100,
      at: targetReceiver('headTop'),
      layer: 'behind',
      distance: 180,
    },
  ],
  haptics: [
    ...JUGGLE_TIMES_MS.map((atMs): HapticKeyframe => ({ atMs, type: 'selection' })),
    { atMs: PASS_MS, type: 'light' },
    { atMs: HEADER_MS, type: 'light' },
  ],
};
