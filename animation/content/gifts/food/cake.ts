import cakeImage from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawPuff } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { createLitCake } from '../../props/cake';
import type { GiftArt } from '../giftArt';

const BLOW_MS = 1400;
const CHEER_MS = 2200;
const CAKE_ON_PALM = { x: 22, y: -62 };
const ARM_UNDER_CAKE: ArmSpec = {
  reach: targetWorld(-54, -98),
  handShape: 'open',
  wristDegrees: -30,
};

export const CAKE: GiftArt = {
  image: cakeImage,
  use: {
    durationMs: 3200,
    keyMs: BLOW_MS + 80,
    sender: [
      {
        atMs: 300,
        expression: 'starstruck',
        advance: -20,
        headTurn: 1.2,
        leadArm: ARM_UNDER_CAKE,
      },
      {
        atMs: 700,
        moveMs: 200,
        holdMs: 200,
        expression: 'content',
        rearArm: positionHand(-4, 0, 'open'),
      },
      { atMs: 1240, expression: 'chewing', torsoDegrees: -7, headDegrees: -9, squash: -0.06 },
      {
        atMs: BLOW_MS,
        ease: 'accelerate',
        holdMs: 480,
        expression: 'kissing',
        torsoDegrees: 6,
        headDegrees: -4,
        squash: 0,
        rearArm: ARMS.swungBack.rearArm,
      },
      {
        atMs: CHEER_MS,
        ease: 'overshoot',
        expression: 'laughing',
        torsoDegrees: -4,
        rearArm: ARMS.raised.rearArm,
        ...LEGS.heelUp,
      },
      ...createBouncing({ fromMs: 2350, toMs: 2860, count: 2 }),
    ],
    props: createLitCake({
      at: targetSender('leadHand', CAKE_ON_PALM),
      blowMs: BLOW_MS,
      blownDegrees: 65,
      endMs: 2860,
    }),
    effects: [
      {
        type: 'stream',
        particles: [drawPuff('#FFFFFF')],
        atMs: BLOW_MS - 40,
        durationMs: 380,
        at: targetSender('mouth', { x: 14 }),
        to: targetWorld(0, -208),
        count: 3,
        size: 22,
        distance: 0,
        lifetimeMs: 260,
      },
      {
        ...EFFECTS.steam,
        particles: [drawPuff('#B9B4C7')],
        atMs: 1750,
        durationMs: 500,
        lifetimeMs: 600,
        at: targetWorld(-32, -206),
        size: 22,
        spread: 60,
      },
      { ...EFFECTS.confettiBurst, atMs: CHEER_MS - 100, at: targetWorld(-20, -300), count: 8 },
    ],
    haptics: [{ atMs: CHEER_MS - 100, type: 'success' }],
  },
};
