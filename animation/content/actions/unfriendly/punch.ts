import gloveImage from '@lobehub/fluent-emoji-3d/assets/1f94a.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetPartner, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { createDizzyStars } from '../../effects/headEffects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createJump } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';

const HIT_MS = 1150;
const RELEASE_MS = 1300;
const GLOVES_OFF_MS = 2650;

const BOXING_STANCE: PoseSpec = { expression: 'determined', ...ARMS.guard, ...LEGS.apart };

function createGlove(hand: 'leadHand' | 'rearHand'): Prop {
  return {
    art: gloveImage,
    size: 86,
    rotatesWithBone: true,
    keyframes: [
      { atMs: 220, at: targetSender(hand), degrees: 180, layer: 'front' },
      { atMs: GLOVES_OFF_MS },
    ],
  };
}

export const PUNCH: ActionArt = {
  icon: gloveImage,
  durationMs: 3000,
  keyMs: HIT_MS + 110,
  sender: [
    { atMs: 240, pose: BOXING_STANCE },
    { atMs: 460, arc: 18, advance: 30, squash: 0.05 },
    { atMs: 680, arc: 18, advance: 6 },
    {
      atMs: 940,
      holdMs: 110,
      expression: 'angry',
      torsoDegrees: -16,
      headDegrees: 8,
      leadArm: { shoulderDegrees: 16, elbowDegrees: -100 },
      ...LEGS.bent,
    },
    {
      atMs: HIT_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - HIT_MS,
      pose: POSES.lunge,
      advance: 62,
      travel: 'slide',
      headDegrees: -18,
      leadArm: { reach: targetPartner('cheek', { x: 30, y: 24 }) },
    },
    { atMs: 1600, holdMs: 160, pose: BOXING_STANCE, expression: 'smug', advance: 20 },
    ...createJump(2150),
    { atMs: 2520, holdMs: 180, pose: POSES.flex, expression: 'smug' },
  ],
  receiver: [
    { atMs: 420, moveMs: 200, expression: 'surprised', headDegrees: -5 },
    {
      atMs: 900,
      moveMs: 260,
      holdMs: HIT_MS - 900,
      expression: 'scared',
      ...ARMS.shrugging,
      ...LEGS.knockKneed,
    },
    { atMs: HIT_MS + 50, ease: 'decelerate', holdMs: 100, pose: POSES.recoil },
    { atMs: 1420, ease: 'decelerate', pose: POSES.jump, facing: 'away', advance: -60 },
    { atMs: 1530, facing: 'partner' },
    { atMs: 1650, facing: 'away', lift: 20 },
    { atMs: 1800, pose: POSES.dizzy, facing: 'partner', squash: 0.1 },
    ...createReeling({ fromMs: 1980, toMs: 2640, count: 2 }),
  ],
  props: [createGlove('rearHand'), createGlove('leadHand')],
  effects: [
    { ...EFFECTS.impact, atMs: HIT_MS, at: targetWorld(76, -226), size: 96, layer: 'held' },
    createDizzyStars(1700, 1100),
  ],
  haptics: [{ atMs: HIT_MS, type: 'heavy' }],
  shakes: [{ atMs: HIT_MS, strength: 9 }],
};
