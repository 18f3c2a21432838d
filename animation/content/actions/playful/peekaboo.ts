import peekingImage from '@lobehub/fluent-emoji-3d/assets/1fae3.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const HIDE_MS = 520;
const PEEK_MS = 1150;
const KNOCK_MS = 1700;
const SURPRISE_MS = 2150;

const HIDDEN: PoseSpec = { ...ARMS.overEyes, ...LEGS.bent, expression: 'content', squash: 0.06 };

export const PEEKABOO: ActionArt = {
  icon: peekingImage,
  durationMs: 3500,
  keyMs: SURPRISE_MS + 160,
  sender: [
    { atMs: 220, pose: POSES.wave, expression: 'smug', lookAt: 'partner' },
    { atMs: HIDE_MS, holdMs: 280, pose: HIDDEN },
    {
      atMs: PEEK_MS,
      moveMs: 180,
      ease: 'overshoot',
      holdMs: 200,
      pose: ARMS.onCheeks,
      expression: 'smug',
      torsoDegrees: 10,
    },
    { atMs: 1480, ease: 'accelerate', pose: HIDDEN },
    {
      atMs: SURPRISE_MS,
      moveMs: 150,
      ease: 'decelerate',
      holdMs: 240,
      pose: POSES.cheer,
      expression: 'happy',
      lift: 76,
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
      advance: 76,
      faceOffsetY: 6,
    },
    ...repeatKeyframes(
      { fromMs: KNOCK_MS, toMs: SURPRISE_MS - 120, count: 2 },
      { leadArm: { reach: targetPartner('leadHand', { x: 24 }), handShape: 'fist' } },
      { leadArm: { reach: targetPartner('leadHand', { x: 50, y: 10 }) } },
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
  effects: [
    { ...EFFECTS.question, atMs: 820, at: targetWorld(220, -380) },
    {
      ...EFFECTS.confettiBurst,
      atMs: SURPRISE_MS - 80,
      at: targetSender('chest'),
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
