import type { Clip } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { createBouncing, createNodding, createWaving } from '../poses/moves';
import { createApplauding } from '../poses/partnerPoses';
import { POSES } from '../poses/poses';
import { CONCERNED, LISTENING, TOUCHED } from './responses';

export const GREET: Clip = {
  durationMs: 1700,
  keyMs: 880,
  sender: [
    { atMs: 280, ease: 'overshoot', pose: POSES.wave, ...LEGS.heelUp },
    ...createWaving({ fromMs: 430, toMs: 1180, count: 3 }),
  ],
  receiver: [
    { atMs: 380, moveMs: 180, expression: 'surprised', squash: -0.04, headDegrees: -4 },
    { atMs: 680, ease: 'overshoot', pose: POSES.wave, expression: 'laughing', advance: -24 },
    ...createWaving({ fromMs: 880, toMs: 1380, count: 2 }),
  ],
};

export const WAVE_GOODBYE: Clip = {
  durationMs: 2100,
  keyMs: 900,
  sender: [
    { atMs: 300, pose: POSES.wave, expression: 'content' },
    ...createWaving({ fromMs: 500, toMs: 1000, count: 2 }),
    { atMs: 1450, holdMs: 200, expression: 'happy', advance: -36, torsoDegrees: -8 },
  ],
  receiver: [
    { atMs: 340, pose: TOUCHED, expression: 'pleading' },
    { atMs: 700, expression: 'happy', advance: -18, leadArm: POSES.wave.leadArm },
    ...createWaving({ fromMs: 940, toMs: 1720, count: 2 }),
  ],
};

export const THANK: Clip = {
  durationMs: 1800,
  keyMs: 900,
  sender: [
    { atMs: 280, pose: TOUCHED, squash: -0.03 },
    { atMs: 680, holdMs: 400, pose: POSES.bow, torsoDegrees: 16, leadArm: ARMS.behindBack.leadArm },
    { atMs: 1400, holdMs: 100, pose: TOUCHED },
  ],
  receiver: [
    { atMs: 360, holdMs: 100, pose: LISTENING },
    { atMs: 800, ease: 'overshoot', holdMs: 240, pose: POSES.welcome, ...ARMS.out },
    ...createNodding({ fromMs: 1240, toMs: 1480, count: 1 }),
  ],
  effects: [
    {
      ...EFFECTS.sparkleBurst,
      atMs: 600,
      at: targetSender('head'),
      distance: 130,
      layer: 'behind',
    },
  ],
};

/** "Sorry" can be a condolence, so the partner neither sulks nor laughs. */
export const APOLOGIZE: Clip = {
  durationMs: 2100,
  keyMs: 1300,
  sender: [
    { atMs: 380, holdMs: 400, pose: POSES.sad, squash: 0.05, ...ARMS.clasped, ...LEGS.knockKneed },
    {
      atMs: 1100,
      holdMs: 650,
      expression: 'pleading',
      lookAt: 'partner',
      squash: 0,
      headDegrees: -9,
      faceOffsetY: -2,
    },
  ],
  receiver: [
    { atMs: 420, holdMs: 380, pose: CONCERNED },
    { atMs: 1200, expression: 'content', advance: 18, leadArm: POSES.offer.leadArm },
    ...createNodding({ fromMs: 1440, toMs: 1700, count: 1 }),
  ],
};

export const PLEAD: Clip = {
  durationMs: 1900,
  keyMs: 800,
  sender: [
    { atMs: 140, expression: 'pleading', lookAt: 'partner', squash: -0.04, ...ARMS.clasped },
    { atMs: 420, ease: 'accelerate', pose: POSES.plead, torsoDegrees: 8, headDegrees: -14 },
    ...createBouncing({ fromMs: 560, toMs: 1460, count: 3 }),
  ],
  receiver: [
    { atMs: 400, expression: 'surprised', lookAt: 'partner', torsoDegrees: -5, faceOffsetY: 4 },
    { atMs: 760, holdMs: 280, pose: POSES.think, headDegrees: 7, faceOffsetY: 4 },
    { atMs: 1340, holdMs: 240, pose: TOUCHED, expression: 'content', headDegrees: 6 },
  ],
  effects: [{ ...EFFECTS.sparkles, atMs: 200, at: targetSender('head') }],
};

export const APPLAUD: Clip = {
  durationMs: 1900,
  keyMs: 1050,
  sender: [
    { atMs: 160, expression: 'happy', headDegrees: -6 },
    ...createApplauding({ fromMs: 360, toMs: 1560, count: 5 }),
  ],
  receiver: [
    { atMs: 480, moveMs: 260, holdMs: 140, pose: TOUCHED, expression: 'surprised' },
    { atMs: 1000, holdMs: 200, pose: POSES.bow, torsoDegrees: 14, ...LEGS.anklesCrossed },
    { atMs: 1500, holdMs: 100, pose: POSES.pleased },
  ],
  effects: [{ ...EFFECTS.sparkles, atMs: 400, at: targetSender('hands'), distance: 44 }],
};
