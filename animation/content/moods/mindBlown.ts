import explodingHeadImage from '@lobehub/fluent-emoji-3d/assets/1f92f.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { createHeadShaking } from '../poses/moves';
import type { MoodArt } from './moodArt';
import { BLAST_CLOUD_ART } from './props/weather';

const BLAST_MS = 1400;
const FISTS_AT_HEAD: PoseSpec = {
  expression: 'confused',
  leadArm: { ...ARMS.flexed.leadArm, layer: 'front' },
  rearArm: { ...ARMS.flexed.rearArm, layer: 'front' },
};
const BLOWN_AWAY: PoseSpec = {
  expression: 'surprised',
  torsoDegrees: -3,
  view: 'front',
  faceOffsetY: -3,
  leadArm: { shoulderDegrees: -78, elbowDegrees: -56, handShape: 'open', layer: 'front' },
  rearArm: { shoulderDegrees: 78, elbowDegrees: 56, handShape: 'open', layer: 'front' },
  ...LEGS.apart,
};

export const MIND_BLOWN: MoodArt = {
  icon: explodingHeadImage,
  isLoop: true,
  durationMs: 5600,
  keyMs: 2200,
  sender: [
    { atMs: 0, holdMs: 300, pose: FISTS_AT_HEAD },
    { atMs: BLAST_MS - 300, squash: 0.07, faceOffsetY: 5 },
    { atMs: BLAST_MS, ease: 'overshoot', holdMs: 900, pose: BLOWN_AWAY },
    ...createHeadShaking({ fromMs: 2900, toMs: 4800, count: 2 }),
  ],
  props: [
    {
      art: BLAST_CLOUD_ART,
      worn: { by: 'sender' },
      size: 130,
      pivot: { x: 0, y: 0.44 },
      rotatesWithBone: true,
      keyframes: [
        {
          atMs: 0,
          holdMs: BLAST_MS - 250,
          at: targetSender('headTop', { y: 6 }),
          scale: 0,
          opacity: 0,
        },
        { atMs: BLAST_MS + 100, ease: 'overshoot', scale: 1, opacity: 1 },
        { atMs: 4800, scale: 1.1, scaleX: 1.15 },
        { atMs: 5400, scale: 1.2, opacity: 0 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      at: targetSender('aboveHead', { y: 6 }),
      distance: 72,
      layer: 'behind',
      lifetimeMs: 1500,
    },
  ],
};
