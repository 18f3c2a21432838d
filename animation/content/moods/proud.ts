import medalImage from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender, targetSelf } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { positionHand } from '../poses/hands';
import { POSES } from '../poses/poses';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';
import { CAPE_ART, MEDAL_ART } from './props/costumes';

const HEROIC: PoseSpec = { ...POSES.proud, squash: -0.03, faceOffsetY: -5 };

export const PROUD: MoodArt = {
  icon: medalImage,
  isLoop: true,
  durationMs: 5600,
  keyMs: 700,
  sender: [
    { atMs: 0, holdMs: 1200, pose: HEROIC },
    { atMs: 2100, holdMs: 600, expression: 'content', headDegrees: -10, headTurn: 0 },
    {
      atMs: 3300,
      expression: 'happy',
      lookAt: targetSelf('belly', { x: 20 }),
      squash: 0,
      headDegrees: 6,
      headTurn: 1,
      faceOffsetY: 6,
      rearArm: positionHand(-16, 16),
    },
    ...repeatKeyframes(
      { fromMs: 3500, toMs: 4400, count: 3 },
      { rearArm: positionHand(-8, 26) },
      { rearArm: positionHand(-16, 14) },
    ),
    { atMs: 5000, ease: 'overshoot', pose: HEROIC, lookAt: 'natural' },
  ],
  props: [
    {
      art: CAPE_ART,
      size: 190,
      pivot: { x: 0.18, y: -0.44 },
      keyframes: [
        { atMs: 0, layer: 'behind', at: targetSender('chest', { x: -4, y: -28 }) },
        ...repeatKeyframes(
          { fromMs: 700, toMs: 5600, count: 4 },
          { degrees: 7, scaleX: 1.06 },
          { degrees: 0, scaleX: 1 },
        ),
      ],
    },
    attachProp({ art: MEDAL_ART, size: 72, at: targetSender('chest', { x: -2, y: 8 }) }),
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      at: targetSender('chest', { y: 20 }),
      count: 2,
      size: 28,
      distance: 26,
      lifetimeMs: 1600,
    },
  ],
};
