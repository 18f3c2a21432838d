import foldedHandsImage from '@lobehub/fluent-emoji-3d/assets/1f64f.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { THANK_YOU_CARD } from './props/tokens';

const REVEAL_MS = 520;
const HAND_OVER_MS = 1300;
const BONK_MS = 2150;

const CARD_HELD_OUT = { x: 68, y: -38 };

/** Both avatars bow at once, so their heads collide. */
const BOW_AND_BONK: ActorKeyframe[] = [
  { atMs: BONK_MS - 200, pose: ARMS.onBelly, expression: 'content', advance: 0, torsoDegrees: -7 },
  {
    atMs: BONK_MS,
    ease: 'accelerate',
    holdMs: 80,
    torsoDegrees: 16,
    headDegrees: 6,
    faceOffsetY: 6,
  },
  {
    atMs: BONK_MS + 260,
    ease: 'decelerate',
    holdMs: 120,
    expression: 'surprised',
    torsoDegrees: -9,
    headDegrees: -8,
    faceOffsetY: 0,
  },
  { atMs: 2680, pose: POSES.laugh },
  ...createBouncing({ fromMs: 2780, toMs: 3080, count: 2 }),
];

export const THANKS: ActionArt = {
  icon: foldedHandsImage,
  durationMs: 3350,
  keyMs: 900,
  sender: [
    { atMs: 260, pose: POSES.shy, advance: -24, squash: 0.05 },
    {
      atMs: REVEAL_MS,
      ease: 'overshoot',
      holdMs: HAND_OVER_MS - REVEAL_MS,
      pose: POSES.present,
      expression: 'laughing',
      leadArm: { reach: targetWorld(-70, -112) },
      rearArm: positionHand(0, 0, 'open'),
      ...LEGS.heelUp,
    },
    { atMs: 1600, holdMs: 100, pose: POSES.bow, torsoDegrees: 14, headDegrees: 4 },
    ...BOW_AND_BONK,
  ],
  receiver: [
    { atMs: REVEAL_MS + 100, moveMs: 180, ease: 'overshoot', pose: POSES.gasp, advance: -14 },
    { atMs: 860, holdMs: 180, expression: 'shy', headDegrees: -8, squash: 0, ...LEGS.knockKneed },
    { atMs: HAND_OVER_MS, pose: POSES.offer, leadArm: { reach: targetWorld(70, -112) } },
    { atMs: 1560, holdMs: 180, pose: POSES.adore, ...ARMS.onBelly },
    ...BOW_AND_BONK,
  ],
  props: [
    {
      art: THANK_YOU_CARD,
      size: 170,
      hasText: true,
      keyframes: [
        { atMs: REVEAL_MS, degrees: -10, at: targetSender('leadHand', CARD_HELD_OUT) },
        ...repeatKeyframes(
          { fromMs: 720, toMs: HAND_OVER_MS, count: 2 },
          { degrees: 5 },
          { degrees: -5 },
        ),
        {
          atMs: 1560,
          arc: 8,
          holdMs: 1500,
          scale: 0.66,
          layer: 'front',
          at: targetReceiver('chest', { y: 8 }),
          contact: targetReceiver('leadHand'),
        },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.risingHearts,
      atMs: REVEAL_MS - 100,
      durationMs: 700,
      at: targetWorld(-6, -200),
      distance: 150,
      spread: 60,
    },
    { ...EFFECTS.starBurst, atMs: BONK_MS, at: targetWorld(0, -280) },
  ],
  haptics: [
    { atMs: REVEAL_MS, type: 'success' },
    { atMs: BONK_MS, type: 'light' },
  ],
};
