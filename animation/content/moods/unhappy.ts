import rainCloudImage from '@lobehub/fluent-emoji-3d/assets/1f327-fe0f.webp';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { POSES } from '../poses/poses';
import type { MoodArt } from './moodArt';

export const UNHAPPY: MoodArt = {
  icon: rainCloudImage,
  isLoop: true,
  durationMs: 4200,
  keyMs: 0,
  sender: [
    { atMs: 0, holdMs: 900, pose: POSES.sad, torsoDegrees: 2 },
    {
      atMs: 1800,
      holdMs: 500,
      lookAt: { prop: 'cloud' },
      squash: -0.03,
      torsoDegrees: -3,
      headDegrees: -9,
      faceOffsetY: -5,
      leadArm: { shoulderDegrees: -30, elbowDegrees: -64, handShape: 'flat' },
    },
    {
      atMs: 3100,
      pose: POSES.sad,
      lookAt: 'natural',
      squash: 0.04,
      torsoDegrees: 2,
      headDegrees: 11,
      faceOffsetY: 7,
    },
  ],
  props: [
    {
      name: 'cloud',
      art: rainCloudImage,
      size: 104,
      keyframes: [
        { atMs: 0, layer: 'front', at: targetSender('ground', { x: 10, y: -388 }) },
        { atMs: 2100, at: targetSender('ground', { x: 24, y: -396 }) },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.rain,
      at: targetSender('ground', { x: 16, y: -362 }),
      count: 3,
      size: 16,
      distance: 60,
      spread: 80,
      layer: 'held',
    },
  ],
};
