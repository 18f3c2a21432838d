import blossomImage from '@lobehub/fluent-emoji-3d/assets/1f338.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender, targetSelf } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { positionHand } from '../poses/hands';
import { LEGS, ARMS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import type { MoodArt } from './moodArt';

const FINGERS_TOGETHER: PoseSpec = {
  leadArm: { ...positionHand(22, 22, 'point'), bend: 'backward', wristDegrees: 22 },
  rearArm: { ...positionHand(-28, 22, 'point'), wristDegrees: -22 },
};
const FINGERS_APART: PoseSpec = {
  leadArm: { ...positionHand(30, 24, 'point'), bend: 'backward' },
  rearArm: positionHand(-36, 24, 'point'),
};

export const SHY: MoodArt = {
  icon: blossomImage,
  isLoop: true,
  durationMs: 6000,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: POSES.shy, lookAt: targetSelf('leadFoot'), ...FINGERS_TOGETHER },
    ...repeatKeyframes({ fromMs: 400, toMs: 2400, count: 3 }, FINGERS_APART, FINGERS_TOGETHER),
    { atMs: 3000, holdMs: 500, lookAt: 'partner', headDegrees: -3, headTurn: 1.2, faceOffsetY: 0 },
    {
      atMs: 3950,
      holdMs: 1100,
      lookAt: 'natural',
      ...ARMS.behindBack,
      squash: 0.04,
      torsoDegrees: -4,
      headDegrees: -8,
      headTurn: -1,
      faceOffsetY: 6,
      ...LEGS.heelUp,
    },
  ],
  effects: [
    {
      type: 'rise',
      particles: [blossomImage],
      at: targetSender('ground', { x: -108, y: -200 }),
      count: 2,
      size: 44,
      distance: 130,
      spread: 30,
      lifetimeMs: 3400,
      spinDegrees: 120,
    },
    {
      type: 'rise',
      particles: [blossomImage],
      atMs: 800,
      at: targetSender('ground', { x: 96, y: -290 }),
      count: 2,
      size: 34,
      distance: 80,
      spread: 24,
      lifetimeMs: 3400,
      spinDegrees: 120,
    },
  ],
};
