import featherImage from '@lobehub/fluent-emoji-3d/assets/1fab6.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { DOWN_FEATHER, drawPillow } from './props/pillow';

const FIRST_HIT_MS = 700;
const RETURN_HIT_MS = 1350;
const LAST_HIT_MS = 2050;
const COLLAPSE_MS = 2500;
const SWING_MS = 130;
const HIT_STOP_MS = 130;

function createSwing(hitMs: number): ActorKeyframe[] {
  return [
    {
      atMs: hitMs - SWING_MS,
      pose: POSES.brandish,
      expression: 'determined',
      torsoDegrees: -17,
      leadArm: { shoulderDegrees: -96, elbowDegrees: -30 },
      ...LEGS.kneeUp,
    },
    {
      atMs: hitMs,
      ease: 'accelerate',
      holdMs: HIT_STOP_MS,
      pose: POSES.swing,
      expression: 'laughing',
      advance: 8,
      travel: 'slide',
    },
  ];
}

function createFlinch(hitMs: number): ActorKeyframe {
  return { atMs: hitMs + 60, moveMs: 60, holdMs: HIT_STOP_MS, pose: POSES.recoil };
}

/** `direction` is 1 for the sender's pillow and -1 for the receiver's. */
function createPillowSwing(hitMs: number, direction: 1 | -1): PropKeyframe[] {
  const targetOpponent = direction === 1 ? targetReceiver : targetSender;
  return [
    { atMs: hitMs - SWING_MS, moveMs: 260, degrees: -84 * direction },
    {
      atMs: hitMs,
      ease: 'accelerate',
      holdMs: HIT_STOP_MS,
      degrees: -36 * direction,
      contact: targetOpponent('cheek'),
    },
    { atMs: hitMs + 420, degrees: 64 * direction },
  ];
}

const PILLOW_GRIP = { size: 124, pivot: { x: -0.42, y: 0 } };

export const PILLOW_FIGHT: ActionArt = {
  icon: featherImage,
  durationMs: 3450,
  keyMs: LAST_HIT_MS + HIT_STOP_MS,
  sender: [
    { atMs: 280, pose: POSES.brandish },
    ...createSwing(FIRST_HIT_MS),
    { atMs: 1100, pose: POSES.brandish, expression: 'laughing' },
    createFlinch(RETURN_HIT_MS),
    ...createSwing(LAST_HIT_MS),
    { atMs: COLLAPSE_MS + 80, arc: 20, pose: POSES.sit, advance: -24 },
    ...createBouncing({ fromMs: 2660, toMs: 3060, count: 2 }),
  ],
  receiver: [
    { atMs: 480, moveMs: 200, expression: 'surprised' },
    createFlinch(FIRST_HIT_MS),
    ...createSwing(RETURN_HIT_MS),
    { atMs: 1750, pose: POSES.brandish, expression: 'teasing' },
    createFlinch(LAST_HIT_MS),
    { atMs: COLLAPSE_MS, arc: 40, pose: POSES.sit, advance: -44, squash: 0.12 },
    { atMs: 2620, expression: 'laughing', squash: 0, headDegrees: -8 },
    ...createBouncing({ fromMs: 2720, toMs: 3080, count: 2 }),
  ],
  props: [
    {
      ...PILLOW_GRIP,
      art: drawPillow('#7CC4FF'),
      keyframes: [
        { atMs: 960, at: targetReceiver('leadHand'), scaleX: -1, degrees: -64 },
        ...createPillowSwing(RETURN_HIT_MS, -1),
        { atMs: COLLAPSE_MS, moveMs: 260, holdMs: 550, degrees: 10 },
      ],
    },
    {
      ...PILLOW_GRIP,
      art: drawPillow('#FF9DBB'),
      keyframes: [
        { atMs: 260, at: targetSender('leadHand'), degrees: 40 },
        ...createPillowSwing(FIRST_HIT_MS, 1),
        ...createPillowSwing(LAST_HIT_MS, 1),
        { atMs: COLLAPSE_MS + 80, holdMs: 470, degrees: -10 },
      ],
    },
  ],
  effects: [
    {
      type: 'burst',
      particles: [DOWN_FEATHER],
      atMs: FIRST_HIT_MS,
      at: targetReceiver('temple'),
      count: 3,
      size: 44,
      spinDegrees: 160,
    },
    {
      type: 'burst',
      particles: [DOWN_FEATHER],
      atMs: RETURN_HIT_MS,
      at: targetSender('temple'),
      count: 3,
      size: 44,
      spinDegrees: 160,
    },
    {
      type: 'fall',
      particles: [DOWN_FEATHER],
      atMs: RETURN_HIT_MS,
      at: targetWorld(0, -400),
      count: 10,
      size: 48,
      distance: 340,
      spread: 460,
      lifetimeMs: 1100,
      spinDegrees: 200,
    },
  ],
  haptics: [
    { atMs: FIRST_HIT_MS, type: 'light' },
    { atMs: RETURN_HIT_MS, type: 'light' },
    { atMs: LAST_HIT_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: LAST_HIT_MS, strength: 5 }],
};
