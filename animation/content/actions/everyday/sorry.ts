import brokenHeartImage from '@lobehub/fluent-emoji-3d/assets/1f494.webp';
import mendedHeartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f-200d-1fa79.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { createHeartsAbove } from '../../effects/headEffects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const MEND_MS = 1250;
const TURN_MS = 1900;
const ACCEPT_MS = 2350;

const HOLDING_OUT_HEART: ArmSpec = { reach: targetWorld(-24, -120), handShape: 'open' };
const HEART_ON_PALM = targetSender('leadHand', { x: 18, y: -42 });

export const SORRY: ActionArt = {
  icon: mendedHeartImage,
  durationMs: 3400,
  keyMs: 1560,
  sender: [
    { atMs: 400, holdMs: 160, pose: POSES.sad, advance: 10, leadArm: HOLDING_OUT_HEART },
    {
      atMs: 860,
      holdMs: 140,
      expression: 'crying',
      torsoDegrees: 7,
      squash: 0.06,
      ...LEGS.kneeling,
    },
    {
      atMs: MEND_MS,
      ease: 'overshoot',
      holdMs: ACCEPT_MS - MEND_MS,
      pose: POSES.plead,
      torsoDegrees: 0,
      leadArm: HOLDING_OUT_HEART,
    },
    {
      atMs: 2650,
      pose: POSES.pleased,
      expression: 'content',
      squash: 0.05,
      rearArm: positionHand(0, 0, 'open'),
    },
    { atMs: 2900, arc: 22, holdMs: 160, pose: POSES.welcome, expression: 'laughing' },
  ],
  receiver: [
    {
      atMs: 260,
      holdMs: 440,
      pose: POSES.sulk,
      expression: 'angry',
      facing: 'away',
      headTurn: 1.2,
    },
    { atMs: 900, ease: 'overshoot', holdMs: 360, headDegrees: -12, squash: -0.04 },
    { atMs: 1450, holdMs: 240, expression: 'bored', headDegrees: 2, squash: 0, headTurn: -1 },
    { atMs: TURN_MS, holdMs: 160, pose: ARMS.clasped, expression: 'pleading', facing: 'partner' },
    {
      atMs: ACCEPT_MS,
      pose: POSES.offer,
      leadArm: { reach: targetPartner('leadHand', { x: 48 }) },
    },
    { atMs: 2650, holdMs: 420, pose: POSES.adore, expression: 'content', ...ARMS.onBelly },
  ],
  props: [
    {
      art: brokenHeartImage,
      size: 92,
      exit: 'cut',
      keyframes: [
        { atMs: 380, holdMs: 480, at: HEART_ON_PALM },
        ...repeatKeyframes(
          { fromMs: 920, toMs: MEND_MS - 90, count: 2 },
          { degrees: 9 },
          { degrees: -9 },
        ),
      ],
    },
    {
      art: mendedHeartImage,
      size: 98,
      keyframes: [
        { atMs: MEND_MS, holdMs: ACCEPT_MS - MEND_MS, at: HEART_ON_PALM },
        {
          atMs: 2650,
          arc: 8,
          holdMs: 420,
          at: targetReceiver('chest', { y: 10 }),
          contact: targetReceiver('leadHand'),
        },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.anger, atMs: 260, at: targetReceiver('headTop', { x: 70, y: -20 }) },
    { ...EFFECTS.sparkleBurst, atMs: MEND_MS - 100, at: HEART_ON_PALM },
    createHeartsAbove(targetReceiver, ACCEPT_MS),
  ],
  haptics: [
    { atMs: MEND_MS, type: 'light' },
    { atMs: ACCEPT_MS, type: 'success' },
  ],
};
