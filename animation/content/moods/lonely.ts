import wiltedRoseImage from '@lobehub/fluent-emoji-3d/assets/1f940.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { drawPetal } from '../effects/particleArt';
import { positionHand } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';
import { BARE_TREE_ART } from './props/backdrops';

const HOLDING_ELBOW: PoseSpec = {
  expression: 'sad',
  headDegrees: 7,
  faceOffsetY: 6,
  leadArm: ARMS.limp.leadArm,
  rearArm: positionHand(32, 24),
};

export const LONELY: MoodArt = {
  icon: wiltedRoseImage,
  isLoop: true,
  durationMs: 7000,
  keyMs: 4900,
  sender: [
    { atMs: 0, pose: HOLDING_ELBOW },
    ...repeatKeyframes(
      { fromMs: 600, toMs: 2400, count: 2 },
      { leadLeg: { hipDegrees: 4, kneeDegrees: 34 } },
      { leadLeg: { hipDegrees: -20, kneeDegrees: 8 } },
    ),
    {
      atMs: 3300,
      holdMs: 600,
      expression: 'pleading',
      headDegrees: -6,
      headTurn: -1,
      faceOffsetY: 0,
      ...LEGS.knockKneed,
    },
    { atMs: 4800, holdMs: 900, headDegrees: 5, headTurn: 1.2 },
  ],
  props: [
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
      count: 3,
      size: 30,
      distance: -36,
      spread: 40,
      lifetimeMs: 4200,
      spinDegrees: 420,
    },
  ],
};
