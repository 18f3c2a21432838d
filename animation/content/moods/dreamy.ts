import moonImage from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import cloudImage from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import starImage from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSelf, targetSender } from '../../engine/clips/format/targets';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';

const DRIFTING: PoseSpec = {
  expression: 'content',
  lift: 22,
  rootDegrees: -5,
  headDegrees: -11,
  leadArm: { shoulderDegrees: -26, elbowDegrees: -20 },
  rearArm: { reach: targetSelf('rearCheek', { y: 24 }), handShape: 'fist' },
  leadLeg: { hipDegrees: -72, kneeDegrees: 40 },
  rearLeg: { hipDegrees: -62, kneeDegrees: 76 },
};

export const DREAMY: MoodArt = {
  icon: moonImage,
  isLoop: true,
  durationMs: 5200,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: DRIFTING },
    {
      atMs: 2600,
      lift: 34,
      rootDegrees: 1,
      headDegrees: -7,
      leadLeg: { kneeDegrees: 80 },
      rearLeg: { kneeDegrees: 36 },
    },
  ],
  props: [
    attachProp({
      art: cloudImage,
      size: 230,
      layer: 'behind',
      at: targetSender('seat', { x: -4, y: 4 }),
    }),
    {
      art: starImage,
      size: 54,
      keyframes: [
        { atMs: 0, layer: 'behind', at: targetSender('ground', { x: 82, y: -346 }) },
        { atMs: 2600, at: targetSender('ground', { x: 82, y: -370 }), degrees: 24 },
      ],
    },
  ],
  effects: [
    {
      type: 'rise',
      particles: [starImage],
      at: targetSender('ground', { x: -136, y: -290 }),
      count: 2,
      size: 34,
      spread: 30,
      lifetimeMs: 3200,
      spinDegrees: 90,
    },
  ],
};
