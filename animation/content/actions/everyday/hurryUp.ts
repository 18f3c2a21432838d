import stopwatchImage from '@lobehub/fluent-emoji-3d/assets/23f1-fe0f.webp';
import {
  targetReceiver,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { ARM_CLASPING } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';

const REVEAL_MS = 160;
const TAPPING = { fromMs: 760, toMs: 1300, count: 3 };
const STOW_MS = 1520;
const GRAB_MS = 1850;
const YANK_MS = 2080;
const STOP_MS = 2580;
const DAYDREAMING = { lookAt: targetWorld(60, -460), headDegrees: -12, faceOffsetY: -6 };
const RUNNING = { fromMs: 2860, toMs: 3240, count: 2 };

const JOGGING = repeatKeyframes(
  RUNNING,
  { lift: 8, ...ARMS.guard, ...LEGS.kneeUp },
  { lift: 0, ...ARMS.swungBack, ...LEGS.heelUp },
);

export const HURRY_UP: ActionArt = {
  icon: stopwatchImage,
  durationMs: 3500,
  keyMs: 1190,
  sender: [
    { atMs: REVEAL_MS, pose: REACHING_BEHIND, expression: 'bored' },
    {
      atMs: 400,
      holdMs: 180,
      pose: POSES.angry,
      expression: 'surprised',
      lookAt: targetSelf('leadHand'),
      advance: -10,
      leadArm: positionHand(80, 22, 'grip'),
    },
    ...repeatKeyframes(
      TAPPING,
      {
        expression: 'angry',
        lookAt: 'partner',
        torsoDegrees: 3,
        rearArm: positionHand(54, -2, 'point'),
        ...LEGS.toeUp,
      },
      { rearArm: positionHand(34, 8, 'point'), ...LEGS.toeDown },
    ),
    {
      atMs: STOW_MS,
      pose: REACHING_BEHIND,
      expression: 'bored',
      advance: 10,
    },
    {
      atMs: GRAB_MS,
      holdMs: 60,
      advance: 50,
      expression: 'determined',
      lookAt: 'partner',
      headDegrees: 0,
      faceOffsetY: 0,
      torsoDegrees: 4,
      leadArm: positionHand(92, 26),
    },
    {
      atMs: YANK_MS,
      torsoDegrees: -14,
      squash: 0.05,
      rearArm: ARMS.swungBack.rearArm,
      ...LEGS.apart,
    },
    { atMs: STOP_MS, expression: 'happy', advance: -74, torsoDegrees: -8, squash: 0 },
    { atMs: 2740, pose: POSES.stand, advance: -60 },
    ...JOGGING,
  ],
  receiver: [
    { atMs: 300, pose: ARMS.behindBack, expression: 'content', advance: -56 },
    {
      atMs: 800,
      expression: 'neutral',
      ...DAYDREAMING,
      advance: -46,
      travel: 'slide',
      ...LEGS.kneeUp,
    },
    {
      atMs: 1400,
      expression: 'sleepy',
      advance: -30,
      travel: 'slide',
      ...LEGS.lunging,
    },
    {
      atMs: GRAB_MS,
      holdMs: YANK_MS - GRAB_MS - 60,
      pose: POSES.stand,
      expression: 'surprised',
      lookAt: 'partner',
      advance: 4,
      leadArm: ARM_CLASPING,
    },
    {
      atMs: STOP_MS,
      advance: 108,
      lift: 40,
      rootDegrees: 24,
      torsoDegrees: -10,
      headDegrees: -22,
      rearArm: ARMS.wide.rearArm,
      ...LEGS.jumping,
    },
    { atMs: 2740, ease: 'accelerate', pose: POSES.land, expression: 'determined', advance: 76 },
    ...JOGGING,
  ],
  props: [
    {
      art: stopwatchImage,
      size: 80,
      pivot: { x: -0.16, y: 0.3 },
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND }),
        ...repeatKeyframes(TAPPING, { degrees: 7 }, { degrees: -2 }),
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    { ...EFFECTS.anger, atMs: 800, at: targetSender('headTop', { x: -70, y: -10 }) },
    ...[YANK_MS + 120, YANK_MS + 300].map(atMs => ({
      ...EFFECTS.dust,
      atMs,
      at: targetReceiver('ground', { x: -40, y: -10 }),
      layer: 'behind' as const,
    })),
  ],
  camera: createPushIn({ fromMs: 700, toMs: GRAB_MS, zoom: 1.18, x: 16, y: -182 }),
  shakes: [{ atMs: YANK_MS, strength: 3 }],
  haptics: [
    { atMs: TAPPING.fromMs, type: 'selection' },
    { atMs: YANK_MS, type: 'heavy' },
  ],
  sounds: [
    { atMs: TAPPING.fromMs, name: 'click' },
    { atMs: 1190, name: 'click' },
    { atMs: YANK_MS, name: 'whoosh' },
  ],
};
