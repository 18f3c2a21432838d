import loudspeakerImage from '@lobehub/fluent-emoji-3d/assets/1f4e2.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetReceiver,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawRing } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createGloating } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { HORN_CAN } from './props/hornCan';

const BLAST_MS = 1200;
const SILENCE_MS = 2000;

const BELL = targetSender('leadHand', { x: 86, y: -48 });
const DOZE: PoseSpec = {
  expression: 'asleep',
  torsoDegrees: -3,
  headDegrees: -12,
  faceOffsetY: 5,
  ...ARMS.limp,
};
const BLOWN_AWAY: PoseSpec = {
  expression: 'scared',
  lift: 56,
  rootDegrees: -18,
  squash: -0.05,
  ...ARMS.raised,
  ...LEGS.jumping,
};

export const AIR_HORN: ActionArt = {
  icon: loudspeakerImage,
  durationMs: 3200,
  keyMs: BLAST_MS + 460,
  sender: [
    {
      atMs: 400,
      holdMs: 260,
      pose: POSES.brandish,
      expression: 'kissing',
      advance: -60,
      headTurn: 0,
      rearArm: { reach: targetSelf('mouth'), handShape: 'point' },
    },
    { atMs: 880, expression: 'smug', headTurn: 1.2, advance: -46, ...LEGS.kneeUp },
    {
      atMs: 1080,
      advance: -30,
      rearArm: { reach: targetSelf('rearEar', { y: 10 }), handShape: 'open' },
      ...LEGS.lunging,
    },
    { atMs: BLAST_MS, moveMs: 60, expression: 'laughing', torsoDegrees: -7, squash: 0.05 },
    ...createTrembling({ fromMs: BLAST_MS + 60, toMs: SILENCE_MS, count: 6 }),
    ...createGloating(2300, 2850),
  ],
  receiver: [
    { atMs: 420, pose: DOZE },
    { atMs: 820, squash: -0.03, headDegrees: -7 },
    { atMs: BLAST_MS, squash: 0.04, headDegrees: -14 },
    { atMs: BLAST_MS + 130, ease: 'decelerate', pose: BLOWN_AWAY, advance: -52 },
    ...repeatKeyframes(
      { fromMs: 1420, toMs: SILENCE_MS, count: 4 },
      { rootDegrees: -22, ...ARMS.wide, ...LEGS.kneeUp },
      { rootDegrees: -17, ...ARMS.raised, ...LEGS.jumping },
    ),
    { atMs: 2180, ease: 'accelerate', pose: POSES.land },
    { atMs: 2340, pose: POSES.gasp, expression: 'dizzy', ...LEGS.knockKneed },
    ...createTrembling({ fromMs: 2400, toMs: 2860, count: 5 }),
  ],
  props: [
    {
      art: HORN_CAN,
      size: 116,
      pivot: { x: -0.26, y: 0.22 },
      keyframes: [
        { atMs: 380, at: targetSender('leadHand') },
        { atMs: BLAST_MS, moveMs: 60, scale: 1.25 },
        ...repeatKeyframes(
          { fromMs: BLAST_MS + 70, toMs: SILENCE_MS, count: 6 },
          { scale: 1.1 },
          { scale: 1.2 },
        ),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.snore,
      atMs: 200,
      durationMs: 450,
      at: targetReceiver('headTop', { x: -80 }),
      size: 56,
      lifetimeMs: 700,
    },
    {
      type: 'stream',
      particles: ['#FFC83D', '#FFFFFF'].map(drawRing),
      atMs: BLAST_MS,
      durationMs: SILENCE_MS - BLAST_MS - 200,
      at: BELL,
      to: targetWorld(300, -230),
      count: 5,
      size: 170,
      distance: 0,
      spread: 0,
      lifetimeMs: 460,
      layer: 'behind',
    },
    { ...EFFECTS.exclamation, atMs: BLAST_MS, at: targetWorld(90, -390), size: 76 },
  ],
  haptics: [
    { atMs: BLAST_MS, type: 'heavy' },
    { atMs: BLAST_MS + 400, type: 'heavy' },
  ],
  shakes: [
    { atMs: BLAST_MS, strength: 9 },
    { atMs: BLAST_MS + 400, strength: 6 },
  ],
};
