import knotImage from '@lobehub/fluent-emoji-3d/assets/1faa2.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { HapticKeyframe } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { createDizzyStars } from '../../effects/headEffects';
import { POSES } from '../../poses/poses';
import { createGloating, createReeling } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { TUG_ROPE } from './props/tugRope';

const YANK_MS = 2000;
const CRASH_MS = 2380;
const ROPE_Y = -122;

/** `ropeX` is the position of the flag. A negative value favors the sender. */
const HEAVES = [
  { atMs: 380, ropeX: 0 },
  { atMs: 800, ropeX: -36 },
  { atMs: 1220, ropeX: 22 },
  { atMs: 1640, ropeX: 48 },
];
const HEAVE_TIMING = { holdMs: 180 };

/** `direction` is 1 for the sender and -1 for the receiver. */
function createHeaving(direction: 1 | -1): ActorKeyframe[] {
  return HEAVES.map(({ atMs, ropeX }) => {
    const advance = ropeX * direction;
    const isLosing = advance > 0;
    return {
      ...HEAVE_TIMING,
      atMs,
      advance,
      travel: isLosing ? 'slide' : 'step',
      expression: isLosing ? 'hurt' : 'angry',
      rootDegrees: isLosing ? -8 : -17,
      torsoDegrees: 6,
      headDegrees: -6,
      leadArm: { reach: targetWorld(ropeX - 62 * direction, ROPE_Y) },
      rearArm: { reach: targetWorld(ropeX - 112 * direction, ROPE_Y) },
      leadLeg: { hipDegrees: -22, kneeDegrees: 4 },
      rearLeg: { hipDegrees: 4, kneeDegrees: 44 },
    };
  });
}

export const TUG_OF_WAR: ActionArt = {
  icon: knotImage,
  durationMs: 3450,
  keyMs: 900,
  sender: [
    ...createHeaving(1),
    { atMs: YANK_MS - 40, expression: 'smug', headTurn: 0 },
    {
      atMs: YANK_MS + 80,
      ease: 'decelerate',
      holdMs: 420,
      pose: POSES.shrug,
      expression: 'teasing',
    },
    ...createGloating(2680, 3080),
  ],
  receiver: [
    ...createHeaving(-1),
    { atMs: YANK_MS, expression: 'shouting', rootDegrees: -22 },
    {
      atMs: YANK_MS + 120,
      ease: 'decelerate',
      pose: POSES.knockedBack,
      expression: 'surprised',
      advance: -66,
    },
    { atMs: CRASH_MS, arc: 30, pose: POSES.sit, expression: 'hurt', advance: -84, squash: 0.16 },
    ...createReeling({ fromMs: 2560, toMs: 2860, count: 1 }),
    { atMs: 3100, pose: POSES.crouch, expression: 'laughing' },
  ],
  props: [
    {
      art: TUG_ROPE,
      size: 400,
      exit: 'fade',
      keyframes: [
        { atMs: 200, at: targetWorld(0, ROPE_Y) },
        ...HEAVES.map(({ atMs, ropeX }) => ({
          ...HEAVE_TIMING,
          atMs,
          at: targetWorld(ropeX, ROPE_Y),
        })),
        {
          atMs: CRASH_MS,
          moveMs: CRASH_MS - YANK_MS,
          arc: 60,
          holdMs: 500,
          at: targetWorld(130, -6),
          scaleX: 0.8,
          scaleY: 0.6,
        },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.splash,
      atMs: 700,
      at: targetReceiver('headTop'),
      count: 4,
      distance: 130,
      layer: 'behind',
    },
    { ...EFFECTS.dust, atMs: 1100, at: targetSender('leadFoot'), layer: 'behind' },
    {
      ...EFFECTS.dust,
      atMs: CRASH_MS,
      at: targetReceiver('ground'),
      distance: 100,
      layer: 'behind',
    },
    createDizzyStars(CRASH_MS, 700),
  ],
  haptics: [
    ...HEAVES.map(({ atMs }): HapticKeyframe => ({ atMs, type: 'selection' })),
    { atMs: CRASH_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: CRASH_MS, strength: 6 }],
};
