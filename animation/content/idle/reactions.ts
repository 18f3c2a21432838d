import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import type { Clip } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { LEGS } from '../poses/limbs';
import { createBouncing, createJump, createWaving } from '../poses/moves';
import { POSES } from '../poses/poses';

const FACING_VIEWER: PoseSpec = { view: 'front', lookAt: 'viewer' };

/** The short clips of one avatar, such as its reaction to a tap. */
export const REACTIONS = {
  wave: {
    durationMs: 1600,
    keyMs: 300,
    sender: [
      { atMs: 300, ease: 'overshoot', pose: POSES.wave, ...FACING_VIEWER, ...LEGS.heelUp },
      ...createWaving({ fromMs: 460, toMs: 1260, count: 3 }),
    ],
  },
  cheer: {
    durationMs: 1500,
    keyMs: 440,
    sender: [
      ...createJump(400),
      { atMs: 860, ease: 'overshoot', holdMs: 340, pose: POSES.pleased, ...FACING_VIEWER },
    ],
    effects: [
      {
        ...EFFECTS.confettiBurst,
        atMs: 320,
        at: targetSender('head'),
        distance: 170,
        layer: 'behind',
      },
    ],
  },
  admire: {
    durationMs: 1200,
    keyMs: 520,
    sender: [
      {
        atMs: 120,
        expression: 'happy',
        lookAt: targetSender('leadFoot'),
        faceOffsetY: 6,
        squash: 0.06,
        ...LEGS.apart,
      },
      {
        atMs: 400,
        ease: 'overshoot',
        holdMs: 500,
        pose: POSES.proud,
        ...FACING_VIEWER,
        expression: 'happy',
      },
    ],
    effects: [
      {
        ...EFFECTS.sparkleBurst,
        atMs: 120,
        at: targetSender('chin'),
        distance: 160,
        layer: 'behind',
      },
    ],
  },
  twirl: {
    durationMs: 1500,
    keyMs: 1000,
    sender: [
      { atMs: 150, pose: POSES.crouch, expression: 'content' },
      { atMs: 370, ease: 'decelerate', pose: POSES.jump, lift: 24, facing: 'away' },
      { atMs: 590, ease: 'accelerate', pose: POSES.land, facing: 'partner' },
      { atMs: 840, ease: 'overshoot', holdMs: 360, pose: POSES.peace, ...FACING_VIEWER },
    ],
  },
  giggle: {
    durationMs: 1300,
    keyMs: 420,
    sender: [
      { atMs: 110, ease: 'decelerate', expression: 'surprised', squash: 0.07 },
      { atMs: 340, pose: POSES.giggle },
      ...createBouncing({ fromMs: 440, toMs: 980, count: 3 }),
    ],
  },
  startle: {
    durationMs: 1400,
    keyMs: 240,
    sender: [
      { atMs: 240, ease: 'decelerate', pose: POSES.startled, lift: 34 },
      { atMs: 420, ease: 'accelerate', pose: POSES.land },
      {
        atMs: 700,
        ease: 'overshoot',
        holdMs: 380,
        pose: POSES.pleased,
        lookAt: 'viewer',
        headTurn: 0,
      },
    ],
    effects: [{ ...EFFECTS.exclamation, atMs: 60, at: targetSender('headTop', { x: 84, y: -6 }) }],
  },
  shrug: {
    durationMs: 1400,
    keyMs: 600,
    sender: [{ atMs: 320, ease: 'overshoot', holdMs: 720, pose: POSES.shrug, ...FACING_VIEWER }],
  },
} satisfies Record<string, Clip>;

export type ReactionName = keyof typeof REACTIONS;
