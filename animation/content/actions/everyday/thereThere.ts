import smilingHeartsImage from '@lobehub/fluent-emoji-3d/assets/1f970.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Effect } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { AnchorName } from '../../../engine/rig/anchors';
import { EFFECTS } from '../../effects/effects';
import { positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { HANDKERCHIEF } from './props/tokens';

const PATTING = { fromMs: 850, toMs: 1500, count: 3 };
const HAND_OVER_MS = 1950;
const BLOW_MS = 2400;

function positionHandOverShoulder(height: number): ArmSpec {
  return {
    reach: targetPartner('shoulder', { x: 12 + height / 2, y: 14 - height }),
    handShape: 'open',
    wristDegrees: -height * 2,
  };
}

function createTears(eye: AnchorName, x: number): Effect {
  return {
    ...EFFECTS.waterStream,
    atMs: 200,
    durationMs: 1400,
    at: targetReceiver(eye),
    to: targetReceiver('chest', { x }),
    count: 4,
    distance: 46,
  };
}

export const THERE_THERE: ActionArt = {
  icon: smilingHeartsImage,
  durationMs: 3400,
  keyMs: 1240,
  sender: [
    { atMs: 360, pose: ARMS.clasped, expression: 'sad', headDegrees: -8 },
    ...repeatKeyframes(
      PATTING,
      {
        expression: 'content',
        advance: 84,
        headDegrees: -7,
        leadArm: positionHandOverShoulder(18),
      },
      { leadArm: positionHandOverShoulder(0) },
    ),
    {
      atMs: 1760,
      holdMs: HAND_OVER_MS - 1760,
      pose: POSES.offer,
      advance: 50,
      leadArm: { reach: targetWorld(14, -140) },
    },
    { atMs: 2200, holdMs: BLOW_MS - 2200, pose: POSES.pleased },
    { atMs: BLOW_MS + 140, ease: 'decelerate', pose: POSES.startled, advance: 24 },
    { atMs: 2800, holdMs: 280, pose: POSES.thumbUp },
  ],
  receiver: [
    {
      atMs: 220,
      pose: POSES.sad,
      expression: 'crying',
      headDegrees: 0,
      torsoDegrees: 2,
      rearArm: ARMS.onCheeks.rearArm,
    },
    ...createBouncing({ fromMs: 340, toMs: 1560, count: 5 }),
    {
      atMs: HAND_OVER_MS,
      pose: POSES.offer,
      expression: 'pleading',
      leadArm: { reach: targetPartner('leadHand', { x: 26 }) },
    },
    { atMs: BLOW_MS - 120, torsoDegrees: -7, squash: -0.06, leadArm: positionHandAtMouth(24, 4) },
    {
      atMs: BLOW_MS,
      ease: 'accelerate',
      holdMs: 180,
      expression: 'hurt',
      torsoDegrees: 6,
      squash: 0.09,
    },
    {
      atMs: 2820,
      ease: 'overshoot',
      holdMs: 260,
      pose: POSES.pleased,
      leadArm: positionHand(70, 16),
    },
  ],
  props: [
    {
      art: HANDKERCHIEF,
      size: 84,
      pivot: { x: 0, y: -0.26 },
      keyframes: [
        { atMs: 1740, holdMs: 130, at: targetSender('leadHand') },
        {
          atMs: HAND_OVER_MS + 40,
          at: targetReceiver('leadHand'),
          contact: targetSender('leadHand'),
        },
        { atMs: BLOW_MS - 120, at: targetReceiver('nose') },
        ...repeatKeyframes(
          { fromMs: BLOW_MS, toMs: BLOW_MS + 180, count: 2 },
          { degrees: 70, scaleY: 1.3 },
          { degrees: 40 },
        ),
        { atMs: 2760, holdMs: 300, degrees: 0, scaleY: 1, at: targetReceiver('leadHand') },
      ],
    },
  ],
  effects: [
    createTears('eye', 76),
    createTears('rearEye', -130),
    { ...EFFECTS.heart, atMs: 2700, at: targetWorld(10, -340) },
  ],
  haptics: [
    { atMs: PATTING.fromMs + 130, type: 'selection' },
    { atMs: PATTING.toMs, type: 'selection' },
    { atMs: BLOW_MS, type: 'light' },
  ],
  shakes: [{ atMs: BLOW_MS, strength: 4 }],
};
