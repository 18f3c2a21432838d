import bubblesImage from '@lobehub/fluent-emoji-3d/assets/1fae7.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { BUBBLE_ART } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, LEAD_HAND, positionHandAtMouth } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { BUBBLE_WAND } from '../../props/handhelds';
import type { GiftArt } from '../giftArt';

const POP_MS = 2500;
const RING = targetSender('leadHand', { y: -52 });

export const BUBBLES: GiftArt = {
  image: bubblesImage,
  use: {
    durationMs: 3400,
    keyMs: 1300,
    sender: [
      { atMs: 280, expression: 'happy', advance: -24, headTurn: 1.2, leadArm: ARM_HOLDING_OUT },
      { atMs: 560, expression: 'kissing', torsoDegrees: 4, leadArm: positionHandAtMouth(66, 50) },
      { atMs: 1300, torsoDegrees: -4, ...LEGS.heelUp },
      { atMs: 1560, expression: 'chewing', torsoDegrees: -8, squash: -0.06, ...LEGS.apart },
      { atMs: 1760, expression: 'kissing', torsoDegrees: 0, squash: 0 },
      { atMs: 2320, moveMs: 160, holdMs: 180, expression: 'surprised', squash: 0.03 },
      {
        atMs: 2620,
        ease: 'decelerate',
        pose: POSES.startled,
        expression: 'hurt',
        leadArm: ARM_HOLDING_OUT,
      },
      { atMs: 2880, holdMs: 200, pose: POSES.laugh, leadArm: ARM_HOLDING_OUT },
    ],
    props: [
      {
        art: BUBBLE_WAND,
        size: 84,
        pivot: { x: 0, y: 0.36 },
        keyframes: [{ atMs: 240, holdMs: 2840, at: LEAD_HAND }],
      },
      {
        art: BUBBLE_ART,
        size: 150,
        pivot: { x: -0.44, y: 0.08 },
        exit: 'cut',
        keyframes: [
          { atMs: 1720, scale: 0.15, at: RING },
          { atMs: 2150, scale: 0.8, scaleY: 0.85 },
          { atMs: POP_MS, scale: 1, scaleY: 1.1 },
        ],
      },
    ],
    effects: [
      {
        type: 'stream',
        particles: [BUBBLE_ART, bubblesImage],
        atMs: 560,
        durationMs: 800,
        at: RING,
        to: targetWorld(80, -430),
        count: 8,
        size: 54,
        distance: -50,
        spread: 150,
        lifetimeMs: 950,
      },
      {
        ...EFFECTS.splash,
        particles: [BUBBLE_ART],
        atMs: POP_MS,
        at: targetSender('leadHand', { x: 66, y: -64 }),
        count: 8,
        distance: 120,
      },
    ],
    haptics: [{ atMs: POP_MS, type: 'light' }],
  },
};
