import fireImage from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import impImage from '@lobehub/fluent-emoji-3d/assets/1f608.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { ARMS, LEGS } from '../poses/limbs';
import { createBouncing } from '../poses/moves';
import { POSES } from '../poses/poses';
import { attachProp } from './attachProp';
import { createHandRubbing } from './loopMoves';
import type { MoodArt } from './moodArt';
import { HORNS_ART, TAIL_ART } from './props/costumes';

const SCHEMING: PoseSpec = {
  expression: 'smug',
  lookAt: 'partner',
  torsoDegrees: 4,
  headDegrees: 4,
  headTurn: 1.2,
  faceOffsetY: 4,
  ...ARMS.clasped,
  ...LEGS.apart,
};

export const MISCHIEVOUS: MoodArt = {
  icon: impImage,
  isLoop: true,
  durationMs: 5600,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: SCHEMING },
    ...createHandRubbing({ fromMs: 280, toMs: 2240, count: 4 }),
    { atMs: 2700, holdMs: 600, lookAt: 'natural', torsoDegrees: -2, headDegrees: -5, headTurn: -1 },
    { atMs: 3700, pose: POSES.giggle, leadArm: ARMS.onHips.leadArm, ...LEGS.apart },
    ...createBouncing({ fromMs: 3880, toMs: 4780, count: 3 }),
    { atMs: 5300, pose: SCHEMING },
  ],
  props: [
    attachProp({
      art: HORNS_ART,
      worn: { by: 'sender' },
      size: 170,
      at: targetSender('headTop', { y: -12 }),
    }),
    {
      art: TAIL_ART,
      size: 120,
      pivot: { x: 0.44, y: 0.3 },
      keyframes: [
        { atMs: 0, layer: 'behind', at: targetSender('seat', { x: -16, y: -8 }), degrees: -8 },
        ...repeatKeyframes(
          { fromMs: 700, toMs: 5600, count: 4 },
          { degrees: -28 },
          { degrees: -8 },
        ),
      ],
    },
  ],
  effects: [
    {
      type: 'rise',
      particles: [fireImage],
      at: targetSender('ground', { x: 78, y: -24 }),
      count: 2,
      size: 44,
      distance: 70,
      spread: 30,
      lifetimeMs: 2000,
      layer: 'behind',
    },
  ],
};
