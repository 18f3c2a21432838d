import peekingImage from '@lobehub/fluent-emoji-3d/assets/1fae3.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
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
  durationMs: 3500,
  keyMs: SURPRISE_MS + 160,
  sender: [
    { atMs: 160, pose: POSES.crouch, expression: 'smug', lookAt: 'partner' },
    {
      atMs: 400,
      ease: 'decelerate',
      pose: POSES.jump,
      expression: 'laughing',
      lift: 76,
      ...LEGS.tucked,
    },
    { atMs: HIDE_MS, ease: 'accelerate', pose: HIDDEN, scale: 0.76 },
    {
      atMs: PEEK_MS,
      moveMs: 180,
      ease: 'overshoot',
      holdMs: 200,
      expression: 'smug',
      squash: -0.05,
      lift: 30,
      ...LEGS.straight,
    },
    { atMs: 1460, ease: 'accelerate', pose: HIDDEN },
    {
      atMs: SURPRISE_MS,
      moveMs: 150,
      ease: 'decelerate',
      holdMs: 240,
      pose: POSES.cheer,
      expression: 'happy',
      lift: 76,
      scale: 1,
    },
    { atMs: 2640, ease: 'accelerate', holdMs: 260, pose: ARMS.overEyes, expression: 'content' },
    { atMs: 3060, ease: 'overshoot', holdMs: 200, pose: POSES.taunt, expression: 'happy' },
  ],
  receiver: [
    { atMs: HIDE_MS, moveMs: 200, expression: 'surprised', lookAt: 'partner', headDegrees: 5 },
    {
      atMs: 1020,
      holdMs: 280,
      pose: POSES.shrug,
      lookAt: 'natural',
      facing: 'away',
      headTurn: 1.2,
      torsoDegrees: 8,
      headDegrees: 4,
    },
    {
      atMs: KNOCK_MS - 100,
      pose: POSES.think,
      facing: 'partner',
      lookAt: 'partner',
      advance: 34,
      faceOffsetY: 6,
    },
    ...repeatKeyframes(
      { fromMs: KNOCK_MS, toMs: SURPRISE_MS - 120, count: 2 },
      { leadArm: { reach: targetWorld(-12, -160), handShape: 'fist' } },
      { leadArm: { reach: targetWorld(2, -186) } },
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
    { atMs: 2720, holdMs: 180, pose: ARMS.overEyes, expression: 'content' },
    { atMs: 3060, ease: 'overshoot', holdMs: 200, pose: POSES.taunt, expression: 'laughing' },
  ],
  props: [
    {
      art: CARDBOARD_BOX,
      size: 290,
      hasText: true,
      pivot: { x: 0, y: 0.3 },
      keyframes: [
        { atMs: 120, at: targetWorld(-500, 10), layer: 'front' },
        { atMs: 460, ease: 'decelerate', at: targetWorld(BOX_X, 10) },
        { atMs: SURPRISE_MS - 130, moveMs: 160, scaleX: 1.06 },
        { atMs: SURPRISE_MS + 200, ease: 'elastic', scaleX: 1 },
        { atMs: 2640, moveMs: 160, ease: 'accelerate', holdMs: 260, scaleY: 0.08 },
        { atMs: 3300, ease: 'accelerate', at: targetWorld(-520, 10) },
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
  camera: [
    { atMs: KNOCK_MS, moveMs: 700, holdMs: 240, zoom: 1.22, at: targetWorld(-20, -188) },
    { atMs: SURPRISE_MS - 40, zoom: 1 },
  ],
  ...createAccentTracks([
    { atMs: HIDE_MS, sound: 'slideDown' },
    { atMs: KNOCK_MS, sound: 'bonk', impact: 'tap' },
    { atMs: SURPRISE_MS, sound: 'boing', impact: 'light' },
    { atMs: 3060, sound: 'pop' },
  ]),
};
