import lotusImage from '@lobehub/fluent-emoji-3d/assets/1fab7.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { drawGlow, drawPetal } from '../effects/particleArt';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';
import { LOTUS_SEAT_ART } from './props/seats';

const MEDITATING: PoseSpec = {
  expression: 'content',
  lift: 25,
  view: 'front',
  leadArm: { shoulderDegrees: -26, elbowDegrees: -56, wristDegrees: -20, handShape: 'flat' },
  rearArm: { shoulderDegrees: 26, elbowDegrees: 56, wristDegrees: 20, handShape: 'flat' },
  leadLeg: { hipDegrees: -72, kneeDegrees: 148 },
  rearLeg: { hipDegrees: 72, kneeDegrees: -148 },
};

export const ZEN: MoodArt = {
  icon: lotusImage,
  isLoop: true,
  durationMs: 6000,
  keyMs: 1500,
  sender: [
    { atMs: 0, pose: MEDITATING },
    {
      atMs: 3000,
      lift: 34,
      squash: -0.02,
      faceOffsetY: -3,
      leadArm: { elbowDegrees: -70 },
      rearArm: { elbowDegrees: 70 },
    },
  ],
  props: [
    {
      art: [...drawGlow('#FFF1B8'), { type: 'circle', r: 46, stroke: '#FFD84D', strokeWidth: 2 }],
      size: 240,
      keyframes: [
        { atMs: 0, layer: 'behind', at: targetSender('head', { y: -10 }), opacity: 0.6 },
        { atMs: 3000, scale: 1.1, opacity: 1 },
      ],
    },
    attachProp({
      art: LOTUS_SEAT_ART,
      size: 210,
      layer: 'behind',
      at: targetSender('ground', { y: -48 }),
    }),
  ],
  effects: [
    {
      type: 'rise',
      particles: [drawPetal('#FF9CCB')],
      at: targetSender('ground', { y: -50 }),
      count: 2,
      size: 24,
      distance: 130,
      spread: 220,
      lifetimeMs: 4000,
      spinDegrees: 200,
      layer: 'behind',
    },
  ],
};
