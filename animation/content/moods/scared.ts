import ghostImage from '@lobehub/fluent-emoji-3d/assets/1f47b.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender, targetSelf } from '../../engine/clips/format/targets';
import { positionHand } from '../poses/hands';
import { LEGS } from '../poses/limbs';
import { createTrembling } from '../poses/moves';
import type { MoodArt } from './moodArt';
import { createGhost } from './props/ghost';
import { SWEAT_DROPS } from './sweatDrops';

const DURATION_MS = 5600;

const QUAKING: PoseSpec = {
  expression: 'scared',
  squash: 0.05,
  headDegrees: 3,
  leadArm: { shoulderDegrees: -24, elbowDegrees: -132, handShape: 'fist', layer: 'front' },
  rearArm: positionHand(-4, -4),
  ...LEGS.knockKneed,
};
const GHOST_HIDDEN = { at: targetSender('ground', { x: -10, y: -230 }), scale: 0.5, degrees: 0 };

export const SCARED: MoodArt = {
  icon: ghostImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 1700,
  sender: [
    { atMs: 0, holdMs: 700, pose: QUAKING, headTurn: 1.2 },
    ...createTrembling({ fromMs: 800, toMs: 2700, count: 9 }),
    {
      atMs: 3200,
      holdMs: 900,
      lookAt: targetSelf('rearEar', { x: -80 }),
      rootDegrees: 0,
      squash: 0,
      headDegrees: -7,
      headTurn: -1,
    },
    ...createTrembling({ fromMs: 4200, toMs: 4750, count: 3 }),
  ],
  props: [
    createGhost(DURATION_MS, [
      { atMs: 0, layer: 'behind', ...GHOST_HIDDEN },
      {
        atMs: 800,
        ease: 'overshoot',
        at: targetSender('ground', { x: -128, y: -276 }),
        scale: 1,
        degrees: -4,
      },
      { atMs: 1700, at: targetSender('ground', { x: -122, y: -304 }), degrees: 14 },
      { atMs: 2700, at: targetSender('ground', { x: -128, y: -276 }), degrees: -4 },
      { atMs: 3050, ease: 'anticipate', ...GHOST_HIDDEN },
    ]),
  ],
  effects: [{ ...SWEAT_DROPS, count: 1 }],
};
