import airplaneImage from '@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe } from '../../../engine/clips/format/clip';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
} from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { FOLDED_PLANE, SMILEY_NOTE } from './props/paper';

const LAUNCH_MS = 620;
const LOOP_START_MS = 820;
const LOOP_STEP_MS = 70;
const LOOP_STEP_COUNT = 12;
const LAND_MS = 1900;
const UNFOLD_MS = 2380;
const STOW_MS = 3220;

const LOOP = { x: -10, y: -336, radius: 78 };
const IN_HAND = targetReceiver('leadHand', { x: 22, y: -40 });

const READING: ArmSpec = {
  shoulderDegrees: -56,
  elbowDegrees: -34,
  handShape: 'grip',
  layer: 'front',
};

function createLoopKeyframe(stepIndex: number): PropKeyframe {
  const turns = stepIndex / LOOP_STEP_COUNT;
  const radians = turns * 2 * Math.PI;
  return {
    atMs: LOOP_START_MS + stepIndex * LOOP_STEP_MS,
    ease: 'linear',
    at: targetWorld(
      LOOP.x + Math.sin(radians) * LOOP.radius,
      LOOP.y + Math.cos(radians) * LOOP.radius,
    ),
    degrees: -360 * turns,
  };
}

export const PAPER_PLANE: ActionArt = {
  icon: airplaneImage,
  durationMs: 3500,
  keyMs: LAND_MS + 100,
  sender: [
    { ...createReachBehind(140), lookAt: { prop: 'plane' } },
    {
      atMs: 340,
      pose: POSES.brandish,
      expression: 'happy',
      advance: -50,
      leadArm: { handShape: 'grip' },
    },
    { atMs: LAUNCH_MS - 110, torsoDegrees: -15, ...LEGS.kneeUp },
    {
      atMs: LAUNCH_MS,
      ease: 'accelerate',
      holdMs: 300,
      pose: POSES.followThrough,
      expression: 'happy',
    },
    {
      atMs: 1250,
      holdMs: 560,
      pose: POSES.lookUp,
      expression: 'happy',
      ...ARMS.clasped,
    },
    { atMs: LAND_MS + 160, holdMs: 500, pose: POSES.shy, lookAt: 'partner', headDegrees: -4 },
    { atMs: 2700, ease: 'overshoot', holdMs: 400, pose: POSES.wave },
  ],
  receiver: [
    {
      atMs: 500,
      moveMs: 240,
      holdMs: 240,
      expression: 'surprised',
      lookAt: { prop: 'plane' },
      advance: -30,
    },
    { atMs: 1100, pose: POSES.lookUp, expression: 'surprised', ...ARMS.out },
    { atMs: 1460, expression: 'happy', headDegrees: -4, squash: 0.06, ...LEGS.bent },
    {
      atMs: LAND_MS,
      moveMs: 240,
      holdMs: 200,
      pose: POSES.present,
      leadArm: { ...READING, shoulderDegrees: -92, elbowDegrees: -20 },
      ...LEGS.heelUp,
    },
    {
      atMs: UNFOLD_MS,
      holdMs: 220,
      pose: POSES.stand,
      expression: 'surprised',
      lookAt: { prop: 'note' },
      leadArm: READING,
    },
    {
      atMs: 2780,
      holdMs: 220,
      expression: 'happy',
      lookAt: 'partner',
      headDegrees: -8,
      rearArm: { reach: targetSelf('chest'), handShape: 'flat' },
    },
    createReachBehind(STOW_MS),
  ],
  props: [
    {
      name: 'plane',
      art: FOLDED_PLANE,
      size: 112,
      exit: 'cut',
      keyframes: [
        ...createRetrieval(140, {
          at: targetSender('leadHand', { x: 22, y: -20 }),
          degrees: -16,
          holdMs: LAUNCH_MS - 340,
        }),
        ...Array.from({ length: LOOP_STEP_COUNT + 1 }, (_, stepIndex) =>
          createLoopKeyframe(stepIndex),
        ),
        {
          atMs: LAND_MS,
          ease: 'linear',
          holdMs: 260,
          at: targetReceiver('leadHand', { x: 16, y: -18 }),
          contact: targetReceiver('leadHand'),
          degrees: -350,
        },
        { atMs: UNFOLD_MS, at: IN_HAND, scaleX: 0.4, degrees: -450 },
      ],
    },
    {
      name: 'note',
      art: SMILEY_NOTE,
      size: 100,
      entrance: 'cut',
      keyframes: [
        { atMs: UNFOLD_MS, at: IN_HAND, scaleX: 0.4 },
        { atMs: UNFOLD_MS + 180, ease: 'overshoot', scaleX: 1, degrees: -8 },
        ...createStowing(STOW_MS, targetReceiver('leadHand')),
      ],
    },
  ],
  effects: [{ ...EFFECTS.sparkles, atMs: UNFOLD_MS, at: IN_HAND, distance: 70, lifetimeMs: 450 }],
  camera: createPushIn({ fromMs: LAND_MS + 100, toMs: 2900, x: 0, zoom: 1.18 }),
  ...createAccentTracks([
    { atMs: LAUNCH_MS, sound: 'whoosh' },
    { atMs: LAND_MS, sound: 'pop', impact: 'tap' },
    { atMs: UNFOLD_MS + 100, sound: 'chime' },
  ]),
};
