import ponyImage from '@lobehub/fluent-emoji-3d/assets/1f40e.webp';
import { targetSelf, targetSender } from '../../clips/targets';
import { drawPuff } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createRiddenGift } from './ride';

export const PONY = createRiddenGift({
  vehicle: { art: ponyImage, size: 230, pivot: { x: 0.14, y: -0.08 } },
  orientation: { degrees: 0, scaleX: -1 },
  ridingPose: {
    expression: 'laughing',
    lift: 80,
    torsoDegrees: -5,
    leadArm: { reach: targetSelf('seat', { x: 66, y: -40 }) },
    rearArm: ARMS.raised.rearArm,
    ...LEGS.seated,
  },
  parkedHeight: 118,
  riddenAt: targetSender('seat', { y: -4 }),
  stride: { first: { lift: 108, rootDegrees: -6 }, second: { lift: 80, rootDegrees: 5 } },
  trailParticle: drawPuff('#E8D2B0'),
  reaction: {
    durationMs: 1100,
    sender: [
      {
        atMs: 260,
        ease: 'decelerate',
        holdMs: 240,
        expression: 'starstruck',
        lift: 104,
        rootDegrees: -22,
      },
      { atMs: 740, ease: 'accelerate', expression: 'happy', lift: 80, rootDegrees: 0 },
    ],
    haptics: [{ atMs: 740, type: 'heavy' }],
  },
});
