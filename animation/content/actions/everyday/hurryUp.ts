import snailImage from '@lobehub/fluent-emoji-3d/assets/1f40c.webp';
import stopwatchImage from '@lobehub/fluent-emoji-3d/assets/23f1-fe0f.webp';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { createRinging } from './ringing';

const GRAB_MS = 1750;
const YANK_MS = 2000;
const STOP_MS = 2550;

export const HURRY_UP: ActionArt = {
  icon: stopwatchImage,
  durationMs: 3400,
  keyMs: 1200,
  sender: [
    {
      atMs: 240,
      pose: POSES.angry,
      expression: 'bored',
      advance: -10,
      leadArm: positionHand(92, 10),
    },
    ...repeatKeyframes(
      { fromMs: 340, toMs: 880, count: 3 },
      { leadLeg: { hipDegrees: -30, kneeDegrees: 6 } },
      LEGS.apart,
    ),
    ...repeatKeyframes(
      { fromMs: 1000, toMs: 1300, count: 2 },
      {
        expression: 'shouting',
        lift: 14,
        leadArm: positionHand(104, -16),
        rearArm: { ...ARMS.wide.rearArm, handShape: 'point' },
        ...LEGS.kneeUp,
      },
      { lift: 0, ...LEGS.heelUp },
    ),
    {
      atMs: GRAB_MS,
      pose: POSES.leanIn,
      expression: 'determined',
      advance: 96,
      facing: 'away',
      rearArm: positionHand(-92, 24),
    },
    { atMs: YANK_MS, torsoDegrees: 16, squash: 0.06, leadArm: ARMS.guard.leadArm },
    { atMs: STOP_MS, expression: 'laughing', advance: -66, torsoDegrees: 10, squash: 0 },
    { atMs: 2800, holdMs: 120, pose: POSES.proud, facing: 'partner' },
  ],
  receiver: [
    { atMs: 300, pose: ARMS.behindBack, expression: 'content', advance: -56 },
    { atMs: 800, advance: -46, travel: 'slide', headDegrees: -8, ...LEGS.kneeUp },
    { atMs: 1400, expression: 'sleepy', advance: -30, travel: 'slide', ...LEGS.lunging },
    {
      atMs: GRAB_MS,
      holdMs: YANK_MS - GRAB_MS,
      pose: POSES.stand,
      expression: 'surprised',
      leadArm: { reach: targetPartner('rearHand', { x: -8 }) },
    },
    {
      atMs: STOP_MS,
      advance: 130,
      lift: 44,
      rootDegrees: 26,
      torsoDegrees: -12,
      headDegrees: -26,
      rearArm: ARMS.raised.rearArm,
      ...LEGS.jumping,
    },
    { atMs: 2740, ease: 'accelerate', holdMs: 140, pose: POSES.dizzy, advance: 110, squash: 0.09 },
  ],
  props: [
    {
      art: stopwatchImage,
      size: 96,
      pivot: { x: 0, y: 0.4 },
      keyframes: [
        { atMs: 240, holdMs: 700, at: targetSender('leadHand', { x: 18 }) },
        ...createRinging({ fromMs: 1000, toMs: 1300, count: 3 }),
      ],
    },
    {
      art: snailImage,
      size: 76,
      keyframes: [
        { atMs: 300, at: targetWorld(240, -22) },
        { atMs: 1500, ease: 'linear', at: targetWorld(10, -22) },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.anger, atMs: 800, at: targetSender('headTop', { x: -70, y: -10 }) },
    ...[YANK_MS + 120, YANK_MS + 300].map(atMs => ({
      ...EFFECTS.dust,
      atMs,
      at: targetReceiver('ground', { x: -40 }),
    })),
  ],
  haptics: [
    { atMs: 1000, type: 'selection' },
    { atMs: YANK_MS, type: 'heavy' },
  ],
};
