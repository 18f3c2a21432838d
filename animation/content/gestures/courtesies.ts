import type { Clip } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { createBouncing, createClapping, createWaving } from '../poses/moves';
import { POSES } from '../poses/poses';

export const GREET: Clip = {
  durationMs: 1500,
  keyMs: 280,
  sender: [
    { atMs: 280, ease: 'overshoot', pose: POSES.wave },
    ...createWaving({ fromMs: 430, toMs: 1180, count: 3 }),
  ],
};

export const WAVE_GOODBYE: Clip = {
  durationMs: 2000,
  keyMs: 520,
  sender: [
    { atMs: 300, pose: POSES.wave, expression: 'content', torsoDegrees: -7, ...LEGS.heelUp },
    ...createWaving({ fromMs: 520, toMs: 1120, count: 2 }),
    { atMs: 1350, ease: 'overshoot', holdMs: 350, pose: POSES.peace },
  ],
};

export const THANK: Clip = {
  durationMs: 1700,
  keyMs: 800,
  sender: [
    { atMs: 280, pose: POSES.pleased, rearArm: POSES.bow.rearArm },
    { atMs: 680, holdMs: 550, pose: POSES.bow, torsoDegrees: 10, leadArm: ARMS.behindBack.leadArm },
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

export const APOLOGIZE: Clip = {
  durationMs: 1900,
  keyMs: 1300,
  sender: [
    { atMs: 380, holdMs: 400, pose: POSES.sad, squash: 0.05, ...ARMS.clasped, ...LEGS.knockKneed },
    {
      atMs: 1100,
      holdMs: 500,
      expression: 'pleading',
      squash: 0,
      headDegrees: -9,
      faceOffsetY: -2,
    },
  ],
};

export const PLEAD: Clip = {
  durationMs: 1600,
  keyMs: 480,
  sender: [
    { atMs: 300, ease: 'overshoot', pose: POSES.plead, ...LEGS.heelUp },
    ...createBouncing({ fromMs: 480, toMs: 1280, count: 3 }),
  ],
  effects: [{ ...EFFECTS.sparkles, atMs: 200, at: targetSender('head') }],
};

export const APPLAUD: Clip = {
  durationMs: 1700,
  keyMs: 640,
  sender: [
    { atMs: 160, expression: 'happy', headDegrees: -6 },
    ...createClapping({ fromMs: 360, toMs: 1360, count: 4 }),
  ],
  effects: [{ ...EFFECTS.sparkles, atMs: 400, at: targetSender('chest', { y: 10 }), distance: 54 }],
};
