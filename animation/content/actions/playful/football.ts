import ballImage from '@lobehub/fluent-emoji-3d/assets/26bd.webp';
import type { PoseSpec, ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld, targetSender, targetReceiver } from '../../../engine/clips/format/targets';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const TRAP_MS = 520;
const JUGGLE_TIMES_MS = [800, 1080];
const TOUCH_MS = 60;
const PASS_MS = 1400;
const CHEST_MS = 1900;
const VOLLEY_MS = 2400;
const CRASH_MS = 2900;

const FLICKING: PoseSpec = {
  expression: 'happy',
  rootDegrees: -6,
  faceOffsetY: 7,
  headDegrees: 10,
  leadArm: ARMS.behindBack.leadArm,
  rearArm: ARMS.wide.rearArm,
  leadLeg: { hipDegrees: -50, kneeDegrees: 10 },
};

const BACKSWING: PoseSpec = {
  expression: 'determined',
  torsoDegrees: 4,
  ...ARMS.out,
  leadLeg: { hipDegrees: 22, kneeDegrees: 64 },
};

const STRIKING: PoseSpec = {
  ...POSES.kick,
  expression: 'determined',
  lift: 0,
  leadArm: ARMS.shrugging.leadArm,
  rearArm: ARMS.wide.rearArm,
  leadLeg: { hipDegrees: -52, kneeDegrees: 2 },
};

/** Both avatars react to the sound of the ball hitting something outside the scene. */
const WINCING: PoseSpec = { expression: 'hurt', squash: 0.06, ...ARMS.shrugging };

export const FOOTBALL: ActionArt = {
  icon: ballImage,
  durationMs: 3500,
  keyMs: PASS_MS + 40,
  sender: [
    { atMs: 300, expression: 'happy', lookAt: { prop: 'ball' }, advance: -50, ...ARMS.out },
    { atMs: TRAP_MS, holdMs: TOUCH_MS, pose: FLICKING },
    ...JUGGLE_TIMES_MS.flatMap((atMs): ActorKeyframe[] => [
      { atMs: atMs - 110, leadLeg: { hipDegrees: -48, kneeDegrees: 30 } },
      { atMs, holdMs: TOUCH_MS, pose: FLICKING },
    ]),
    { atMs: PASS_MS - 120, leadLeg: BACKSWING.leadLeg },
    { atMs: PASS_MS, moveMs: 120, ease: 'accelerate', holdMs: 120, pose: STRIKING },
    { atMs: 1800, holdMs: 560, pose: POSES.pleased, ...LEGS.apart },
    {
      atMs: VOLLEY_MS + 170,
      moveMs: 120,
      holdMs: 160,
      pose: POSES.duck,
      expression: 'scared',
      ...ARMS.out,
    },
    { atMs: CRASH_MS, pose: WINCING, headTurn: -1 },
    { atMs: 3120, holdMs: 160, pose: POSES.point, expression: 'scared', lookAt: 'partner' },
  ],
  receiver: [
    {
      atMs: 400,
      expression: 'happy',
      lookAt: { prop: 'ball' },
      advance: -40,
      ...ARMS.out,
      ...LEGS.apart,
    },
    { atMs: 760, arc: 16, advance: -60, squash: 0.05 },
    { atMs: 1100, arc: 16, holdMs: 440, advance: -44 },
    {
      atMs: CHEST_MS,
      holdMs: 60,
      pose: POSES.leanBack,
      torsoDegrees: -20,
      headDegrees: 4,
      ...ARMS.swungBack,
    },
    { atMs: VOLLEY_MS - 130, pose: BACKSWING },
    { atMs: VOLLEY_MS, ease: 'accelerate', holdMs: 160, pose: STRIKING },
    { atMs: CRASH_MS, pose: WINCING },
    { atMs: 3120, holdMs: 160, pose: POSES.whistle },
  ],
  props: [
    {
      name: 'ball',
      art: ballImage,
      size: 80,
      keyframes: [
        { atMs: 40, at: targetWorld(-10, -520) },
        {
          atMs: TRAP_MS,
          ease: 'accelerate',
          at: targetWorld(-72, -84),
          contact: targetSender('leadFoot'),
          degrees: 200,
          layer: 'held',
        },
        ...JUGGLE_TIMES_MS.map((atMs, index) => ({
          atMs,
          arc: 44,
          at: targetWorld(-70, -84),
          contact: targetSender('leadFoot'),
          degrees: 250 + index * 50,
        })),
        {
          atMs: PASS_MS,
          arc: 70,
          holdMs: 70,
          at: targetWorld(-44, -92),
          contact: targetSender('leadFoot'),
          degrees: 360,
          scaleX: 0.88,
          scaleY: 1.08,
        },
        {
          atMs: CHEST_MS,
          arc: 130,
          holdMs: 60,
          at: targetReceiver('ribs', { x: 30, y: -8 }),
          contact: targetReceiver('ribs'),
          degrees: 700,
          scaleX: 1,
          scaleY: 1,
        },
        {
          atMs: VOLLEY_MS,
          arc: 110,
          holdMs: 50,
          at: targetWorld(38, -92),
          contact: targetReceiver('leadFoot'),
          degrees: 600,
        },
        { atMs: CRASH_MS - 60, arc: 200, at: targetWorld(-440, -400), degrees: 0 },
      ],
    },
  ],
  effects: [{ ...EFFECTS.flash, atMs: PASS_MS - 60, at: targetWorld(-60, -86), size: 130 }],
  camera: createPushIn({ fromMs: PASS_MS, toMs: CHEST_MS, x: 0, zoom: 1.14 }),
  ...createAccentTracks([
    ...JUGGLE_TIMES_MS.map((atMs): Accent => ({ atMs, sound: 'pop', impact: 'tap' })),
    { atMs: PASS_MS, sound: 'thud', impact: 'light' },
    { atMs: VOLLEY_MS, sound: 'thud', impact: 'light' },
    { atMs: CRASH_MS, sound: 'crunch', impact: 'light' },
  ]),
};
