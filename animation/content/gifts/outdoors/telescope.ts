import telescopeImage from '@lobehub/fluent-emoji-3d/assets/1f52d.webp';
import planetImage from '@lobehub/fluent-emoji-3d/assets/1fa90.webp';
import { targetSelf, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawGlow } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import type { GiftArt } from '../giftArt';

const PLANET = targetWorld(76, -404);
const AT_EYE = targetSender('eye', { x: 4 });

export const TELESCOPE: GiftArt = {
  image: telescopeImage,
  use: {
    durationMs: 3300,
    keyMs: 1850,
    sender: [
      { atMs: 260, expression: 'happy', advance: -20, leadArm: ARM_HOLDING_OUT },
      {
        atMs: 600,
        expression: 'determined',
        advance: -46,
        headTurn: 1.2,
        leadArm: { reach: targetSelf('eye', { x: 68, y: 50 }), bend: 'forward' },
        rearArm: ARMS.onHips.rearArm,
      },
      { atMs: 1000, torsoDegrees: -8, headDegrees: -12, ...LEGS.apart },
      { atMs: 1380, expression: 'confused', torsoDegrees: 4, headDegrees: 3 },
      {
        atMs: 1700,
        holdMs: 380,
        expression: 'surprised',
        torsoDegrees: -4,
        headDegrees: -5,
        squash: -0.04,
      },
      {
        atMs: 2360,
        expression: 'starstruck',
        faceOffsetY: -6,
        leadArm: positionHand(100, 36),
        rearArm: ARMS.onCheeks.rearArm,
        ...LEGS.heelUp,
      },
      ...createBouncing({ fromMs: 2480, toMs: 2940, count: 2 }),
    ],
    props: [
      {
        art: drawGlow('#2A1B7A'),
        size: 330,
        entrance: 'fade',
        exit: 'fade',
        keyframes: [{ atMs: 1550, holdMs: 1400, layer: 'behind', at: PLANET }],
      },
      {
        art: planetImage,
        size: 116,
        keyframes: [
          { atMs: 1650, layer: 'behind', at: PLANET },
          { atMs: 2950, degrees: 24 },
        ],
      },
      {
        art: telescopeImage,
        size: 150,
        pivot: { x: 0.43, y: -0.07 },
        rotatesWithBone: true,
        keyframes: [
          { atMs: 260, scaleX: -1, at: targetSender('chest', { x: 26, y: -30 }) },
          { atMs: 600, holdMs: 1480, at: AT_EYE },
          { atMs: 2360, holdMs: 580, at: targetSender('chest', { x: 36, y: -8 }) },
        ],
      },
    ],
    effects: [{ ...EFFECTS.sparkles, atMs: 1500, at: PLANET, count: 5, distance: 74 }],
    haptics: [{ atMs: 1600, type: 'success' }],
  },
};
