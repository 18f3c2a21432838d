import angerImage from '@lobehub/fluent-emoji-3d/assets/1f4a2.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../engine/clips/format/clip';
import { targetSender, type Target } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { LEGS } from '../poses/limbs';
import { createTrembling } from '../poses/moves';
import type { MoodArt } from './moodArt';
import { STEAM_JET_ART } from './props/weather';

const FUMING: PoseSpec = {
  expression: 'angry',
  headDegrees: 3,
  faceOffsetY: 3,
  leadArm: { shoulderDegrees: -50, elbowDegrees: 44, handShape: 'fist' },
  rearArm: { shoulderDegrees: 50, elbowDegrees: -44, handShape: 'fist' },
  ...LEGS.apart,
};
const STOMP_MS = 2300;

function createSteamJet(at: Target, degrees: number): Prop {
  return {
    art: STEAM_JET_ART,
    size: 66,
    pivot: { x: 0, y: 0.5 },
    rotatesWithBone: true,
    keyframes: [
      { atMs: 0, at, degrees, scale: 0.6 },
      ...repeatKeyframes({ fromMs: 450, toMs: STOMP_MS, count: 2 }, { scale: 0.8 }, { scale: 0.5 }),
      { atMs: STOMP_MS + 200, ease: 'overshoot', holdMs: 700, scale: 1.1 },
    ],
  };
}

export const ANGRY: MoodArt = {
  icon: angerImage,
  isLoop: true,
  durationMs: 4000,
  keyMs: 2700,
  sender: [
    { atMs: 0, pose: FUMING },
    { atMs: 700, squash: -0.03, headDegrees: -2 },
    { atMs: 1400, holdMs: 300, squash: 0.03, headDegrees: 4 },
    { atMs: 2160, squash: -0.03, torsoDegrees: -5, ...LEGS.kneeUp },
    { atMs: STOMP_MS, ease: 'accelerate', pose: FUMING, squash: 0.07 },
    { atMs: 2500, squash: 0 },
    ...createTrembling({ fromMs: 2600, toMs: 3100, count: 3 }),
  ],
  props: [
    createSteamJet(targetSender('ear'), 32),
    createSteamJet(targetSender('rearEar'), -44),
    {
      art: angerImage,
      size: 46,
      keyframes: [
        { atMs: 0, at: targetSender('headTop', { x: -72, y: -22 }) },
        ...repeatKeyframes({ fromMs: 500, toMs: 4000, count: 4 }, { scale: 1.25 }, { scale: 1 }),
      ],
    },
  ],
};
