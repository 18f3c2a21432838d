import wiltedRoseImage from '@lobehub/fluent-emoji-3d/assets/1f940.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender, targetSelf } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { drawPetal } from '../effects/particleArt';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';
import { BARE_TREE_ART } from './props/backdrops';
import { STUMP_ART } from './props/seats';

const SLUMPED: PoseSpec = {
  expression: 'sad',
  torsoDegrees: 6,
  headDegrees: 4,
  faceOffsetY: 6,
  leadArm: { reach: targetSelf('knee', { y: -14 }), handShape: 'flat' },
  rearArm: { reach: targetSelf('rearHip', { x: -8, y: 4 }), handShape: 'flat' },
  leadLeg: { hipDegrees: -78, kneeDegrees: 62 },
  rearLeg: { hipDegrees: -62, kneeDegrees: 76 },
};

export const LONELY: MoodArt = {
  icon: wiltedRoseImage,
  isLoop: true,
  durationMs: 7000,
  keyMs: 4900,
  sender: [
    { atMs: 0, pose: SLUMPED },
    ...repeatKeyframes(
      { fromMs: 600, toMs: 2400, count: 2 },
      { torsoDegrees: 2, squash: -0.02 },
      { torsoDegrees: 6, squash: 0.02 },
    ),
    {
      atMs: 3300,
      holdMs: 600,

      expression: 'pleading',
      torsoDegrees: 0,
      headDegrees: -6,
      headTurn: -1,
      faceOffsetY: 0,
    },
    { atMs: 4800, holdMs: 900, lookAt: 'partner', headDegrees: -8, headTurn: 1.2, faceOffsetY: -3 },
  ],
  props: [
    attachProp({
      art: STUMP_ART,
      size: 128,
      pivot: { x: 0, y: 0.2 },
      layer: 'behind',
      at: targetSender('ground', { x: 4 }),
    }),
    attachProp({
      art: BARE_TREE_ART,
      size: 250,
      layer: 'behind',
      at: targetSender('ground', { x: -104, y: -122 }),
    }),
  ],
  effects: [
    {
      type: 'stream',
      particles: ['#E8843C', '#C9552E', '#F2B544'].map(drawPetal),
      at: targetSender('ground', { x: -140, y: -180 }),
      to: targetSender('ground', { x: 104, y: -24 }),
      count: 2,
      size: 30,
      distance: -36,
      spread: 40,
      lifetimeMs: 4200,
      layer: 'behind',
      spinDegrees: 420,
    },
  ],
};
