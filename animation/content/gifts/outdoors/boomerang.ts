import boomerangImage from '@lobehub/fluent-emoji-3d/assets/1fa83.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARM_HOLDING_OUT, positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const THROW_MS = 620;
const HIT_MS = 2150;

export const BOOMERANG: GiftArt = {
  image: boomerangImage,
  use: {
    durationMs: 3400,
    keyMs: HIT_MS + 60,
    sender: [
      { atMs: 240, expression: 'smug', leadArm: ARM_HOLDING_OUT },
      {
        atMs: 480,
        expression: 'determined',
        torsoDegrees: -12,
        leadArm: positionHand(56, -4),
        ...LEGS.kneeUp,
      },
      {
        atMs: THROW_MS,
        ease: 'accelerate',
        holdMs: 240,
        pose: POSES.lunge,
        expression: 'happy',
        leadArm: positionHand(108, -56, 'open'),
      },
      {
        atMs: 1140,
        holdMs: 260,
        pose: POSES.leanIn,
        faceOffsetY: -5,
        leadArm: positionHand(96, -40, 'open'),
        ...LEGS.bent,
      },
      { atMs: 1700, holdMs: 450, pose: POSES.shrug },
      {
        atMs: 2260,
        ease: 'decelerate',
        holdMs: 140,
        pose: POSES.land,
        expression: 'hurt',
        torsoDegrees: 14,
        headDegrees: 12,
      },
      { atMs: 2700, pose: POSES.dizzy },
      { atMs: 3060, torsoDegrees: 4, headDegrees: 8 },
    ],
    props: [
      {
        art: boomerangImage,
        size: 108,
        keyframes: [
          { atMs: 220, holdMs: 400, at: targetSender('leadHand', { x: 24, y: -44 }), degrees: 75 },
          { atMs: 1150, arc: 110, degrees: 1000, at: targetWorld(420, -380) },
          { atMs: 1200, opacity: 0 },
          { atMs: 1700, at: targetWorld(-420, -220) },
          { atMs: 1750, opacity: 1 },
          {
            atMs: HIT_MS,
            ease: 'linear',
            degrees: 1800,
            at: targetSender('back', { x: -38 }),
            contact: targetSender('back'),
          },
          { atMs: 2600, arc: 90, holdMs: 460, degrees: 1400, at: targetWorld(-246, -18) },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.question, atMs: 1450, at: targetWorld(-20, -330), lifetimeMs: 650 },
      { ...EFFECTS.impact, atMs: HIT_MS, at: targetSender('back') },
      { ...EFFECTS.dizzyStars, atMs: 2300, durationMs: 900, at: targetSender('headTop') },
    ],
    haptics: [{ atMs: HIT_MS, type: 'heavy' }],
    shakes: [{ atMs: HIT_MS, strength: 7 }],
  },
};
