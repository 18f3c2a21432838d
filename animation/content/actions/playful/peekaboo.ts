import peekingImage from '@lobehub/fluent-emoji-3d/assets/1fae3.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { CARDBOARD_BOX } from './props/cardboardBox';

const HIDE_MS = 680;
const PEEK_MS = 1150;
const KNOCK_MS = 1700;
const SURPRISE_MS = 2150;

const BOX_X = -125;
const HIDDEN: PoseSpec = { squash: 0.34, ...ARMS.clasped, ...LEGS.kneeling };

export const PEEKABOO: ActionArt = {
  icon: peekingImage,
  durationMs: 3400,
  keyMs: SURPRISE_MS + 160,
  sender: [
    { atMs: 240, holdMs: 220, expression: 'laughing', ...ARMS.overEyes },
    { atMs: HIDE_MS, ease: 'anticipate', pose: HIDDEN, scale: 0.76 },
    {
      atMs: PEEK_MS,
      moveMs: 180,
      ease: 'overshoot',
      holdMs: 200,
      expression: 'smug',
      squash: -0.05,
      lift: 14,
      ...LEGS.straight,
    },
    { atMs: 1460, ease: 'accelerate', pose: HIDDEN },
    {
      atMs: SURPRISE_MS,
      moveMs: 150,
      ease: 'decelerate',
      holdMs: 240,
      pose: POSES.cheer,
      lift: 76,
      scale: 1,
    },
    { atMs: 2640, ease: 'accelerate', pose: POSES.land },
    { atMs: 2840, ease: 'overshoot', holdMs: 260, pose: POSES.taunt, expression: 'laughing' },
  ],
  receiver: [
    { atMs: HIDE_MS, moveMs: 200, expression: 'surprised', headDegrees: 5 },
    {
      atMs: 1020,
      holdMs: 280,
      pose: POSES.shrug,
      facing: 'away',
      headTurn: 1.2,
      torsoDegrees: 8,
      headDegrees: 4,
    },
    { atMs: KNOCK_MS - 100, pose: POSES.think, facing: 'partner', advance: 34, faceOffsetY: 6 },
    ...repeatKeyframes(
      { fromMs: KNOCK_MS, toMs: SURPRISE_MS - 120, count: 2 },
      { leadArm: { reach: targetWorld(-22, -174) } },
      { leadArm: { reach: targetWorld(-14, -200) } },
    ),
    {
      atMs: SURPRISE_MS + 80,
      ease: 'decelerate',
      holdMs: 120,
      pose: POSES.startled,
      lift: 30,
      advance: -4,
    },
    { atMs: 2540, ease: 'accelerate', pose: POSES.land, advance: -20 },
    { atMs: 2720, pose: POSES.laugh },
    ...createBouncing({ fromMs: 2800, toMs: 3120, count: 2 }),
  ],
  props: [
    {
      art: CARDBOARD_BOX,
      size: 290,
      hasText: true,
      pivot: { x: 0, y: 0.3 },
      keyframes: [
        { atMs: 480, at: targetWorld(BOX_X, 10), layer: 'front' },
        { atMs: SURPRISE_MS - 130, moveMs: 160, scaleX: 1.06 },
        { atMs: SURPRISE_MS + 200, ease: 'elastic', scaleX: 1 },
        { atMs: 2640, moveMs: 160, ease: 'accelerate', holdMs: 300, scaleY: 0.08 },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.question, atMs: 820, at: targetWorld(220, -380) },
    {
      ...EFFECTS.confettiBurst,
      atMs: SURPRISE_MS - 80,
      at: targetWorld(BOX_X, -260),
      distance: 210,
      layer: 'behind',
    },
  ],
  haptics: [
    { atMs: KNOCK_MS, type: 'selection' },
    { atMs: SURPRISE_MS, type: 'success' },
  ],
};
