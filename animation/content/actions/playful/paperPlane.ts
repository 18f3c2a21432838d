import airplaneImage from '@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp';
import type { PropKeyframe } from '../../../engine/clips/format/clip';
import {
  targetReceiver,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { FOLDED_PLANE, SMILEY_NOTE } from './props/paper';

const LAUNCH_MS = 620;
const LOOP_START_MS = 820;
const LOOP_STEP_MS = 70;
const LOOP_STEP_COUNT = 12;
const LAND_MS = 1850;
const UNFOLD_MS = 2480;

const LOOP = { x: -10, y: -336, radius: 78 };
const IN_HAND = targetReceiver('leadHand', { x: 22, y: -40 });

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
  durationMs: 3400,
  keyMs: LOOP_START_MS + 40,
  sender: [
    { atMs: 280, pose: POSES.brandish, expression: 'winking', advance: -50 },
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
      expression: 'starstruck',
      ...ARMS.clasped,
    },
    { atMs: LAND_MS + 160, holdMs: 360, pose: POSES.giggle },
    { atMs: 2700, ease: 'overshoot', holdMs: 360, pose: POSES.peace },
  ],
  receiver: [
    { atMs: LOOP_START_MS, moveMs: 240, pose: POSES.welcome, advance: -30, ...LEGS.apart },
    { atMs: 1100, pose: POSES.lookUp, expression: 'surprised' },
    { atMs: 1400, torsoDegrees: 6, headDegrees: 6, headTurn: 1.2 },
    { atMs: LAND_MS, pose: POSES.stand, expression: 'dizzy' },
    { atMs: LAND_MS + 70, holdMs: 100, pose: POSES.recoil },
    {
      atMs: 2240,
      pose: POSES.lookUp,
      headDegrees: 4,
      leadArm: { reach: targetSelf('chest', { x: 80, y: 8 }) },
    },
    {
      atMs: UNFOLD_MS,
      holdMs: 140,
      pose: POSES.brandish,
      expression: 'surprised',
      headTurn: 1.2,
    },
    { atMs: 2760, expression: 'laughing', headDegrees: -8, ...LEGS.heelUp },
    ...createBouncing({ fromMs: 2840, toMs: 3120, count: 2 }),
  ],
  props: [
    {
      art: FOLDED_PLANE,
      size: 112,
      contactArea: { x: 0.44, y: 0, radius: 0.05 },
      exit: 'cut',
      keyframes: [
        {
          atMs: 260,
          holdMs: LAUNCH_MS - 260,
          at: targetSender('leadHand', { x: 22, y: -20 }),
          degrees: -16,
        },
        ...Array.from({ length: LOOP_STEP_COUNT + 1 }, (_, stepIndex) =>
          createLoopKeyframe(stepIndex),
        ),
        {
          atMs: LAND_MS,
          ease: 'linear',
          holdMs: 390,
          at: targetReceiver('chest', { x: 62, y: -6 }),
          contact: targetReceiver('chest'),
        },
        { atMs: UNFOLD_MS, at: IN_HAND, scaleX: 0.5 },
      ],
    },
    {
      art: SMILEY_NOTE,
      size: 100,
      keyframes: [{ atMs: UNFOLD_MS + 120, holdMs: 520, at: IN_HAND, degrees: -8 }],
    },
  ],
  effects: [{ ...EFFECTS.sparkles, atMs: UNFOLD_MS, at: IN_HAND, distance: 70, lifetimeMs: 450 }],
  haptics: [
    { atMs: LAND_MS, type: 'light' },
    { atMs: UNFOLD_MS, type: 'selection' },
  ],
};
