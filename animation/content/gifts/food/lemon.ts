import lemonImage from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawDrop } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing, createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createShakingOff } from '../../poses/slapstickMoves';
import type { GiftArt } from '../giftArt';
import { createEating } from '../uses/eat';
import { CLOSE_UP, GRIPPING_OUT } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';
import { LEFTOVERS } from './leftovers';

const SQUIRT_MS = 1900;
const SPLASH_MS = SQUIRT_MS + 200;
const DROP_MS = 2440;
const JUICE = [drawDrop('#FFE03D')];

export const LEMON: GiftArt = {
  image: lemonImage,
  use: createEating({
    food: { art: lemonImage, size: 86, pivot: { x: -0.14, y: -0.44 }, tip: { x: 0.22, y: 0.36 } },
    heldDegrees: 200,
    biteDegrees: 136,
    crumbColor: '#FFE03D',
    leftover: {
      art: LEFTOVERS.lemon,
      keyframes: [
        { atMs: SQUIRT_MS - 100, degrees: 260 },
        { atMs: SQUIRT_MS, holdMs: DROP_MS - SQUIRT_MS, scaleX: 0.65, scaleY: 1.15 },
        {
          atMs: 2700,
          ease: 'accelerate',
          scaleX: 1,
          scaleY: 1,
          layer: 'behind',
          at: targetWorld(-40, -24),
        },
        { atMs: 3350, arc: 40, degrees: -360, at: targetWorld(-420, -24) },
      ],
    },
    watching: WATCHING_POSES.wary,
    ending: {
      durationMs: 3450,
      keyMs: SPLASH_MS + 80,
      sender: [
        { atMs: 1040, holdMs: 100, expression: 'surprised', squash: -0.06, leadArm: GRIPPING_OUT },
        {
          atMs: 1280,
          ease: 'overshoot',
          expression: 'hurt',
          squash: 0.14,
          rearArm: ARMS.flexed.rearArm,
          ...LEGS.knockKneed,
        },
        ...createTrembling({ fromMs: 1340, toMs: 1780, count: 4 }),
        {
          atMs: SQUIRT_MS,
          holdMs: DROP_MS - SQUIRT_MS,
          rootDegrees: 0,
          squash: 0.06,
          leadArm: positionHand(88, -10),
        },
        { atMs: 2620, holdMs: 160, pose: WATCHING_POSES.amazed },
        { atMs: 2980, holdMs: 220, pose: POSES.shrug, expression: 'shy' },
      ],
      receiver: [
        { atMs: 1300, pose: POSES.laugh },
        ...createBouncing({ fromMs: 1420, toMs: SPLASH_MS - 80, count: 3 }),
        {
          atMs: SPLASH_MS + 60,
          holdMs: 200,
          pose: POSES.leanBack,
          expression: 'hurt',
          advance: -14,
        },
        ...createShakingOff({ fromMs: 2480, toMs: 2860, count: 2 }),
        { atMs: 3060, holdMs: 160, pose: POSES.angry, lookAt: 'partner' },
      ],
      effects: [
        {
          ...EFFECTS.waterStream,
          particles: JUICE,
          atMs: SQUIRT_MS,
          durationMs: 300,
          lifetimeMs: 220,
          at: targetSender('leadHand', { x: 30, y: -30 }),
          to: targetReceiver('eye'),
          distance: 20,
          spread: 8,
          count: 6,
        },
        {
          ...EFFECTS.splash,
          particles: JUICE,
          atMs: SPLASH_MS,
          at: targetReceiver('eye'),
          count: 5,
          distance: 70,
        },
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 2400 }),
      accents: [
        { atMs: 1240, sound: 'squeak' },
        { atMs: SPLASH_MS, sound: 'splat', impact: 'light' },
      ],
    },
  }),
};
