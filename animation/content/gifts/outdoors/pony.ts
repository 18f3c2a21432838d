import ponyImage from '@lobehub/fluent-emoji-3d/assets/1f40e.webp';
import { targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { drawPuff } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { createRiddenGift } from '../uses/ride';

export const PONY = createRiddenGift({
  vehicle: { art: ponyImage, size: 250, pivot: { x: 0.19, y: -0.04 } },
  orientations: { partner: { scaleX: -1 }, away: { scaleX: 1 } },
  ridingPose: {
    expression: 'laughing',
    lift: 44,
    torsoDegrees: -5,
    leadArm: { reach: targetSelf('seat', { x: 88, y: -50 }) },
    rearArm: ARMS.raised.rearArm,
    leadLeg: { hipDegrees: -56, kneeDegrees: 66 },
    rearLeg: { hipDegrees: -52, kneeDegrees: 60 },
  },
  parkedHeight: 118,
  riddenAt: targetSender('seat', { y: -4 }),
  stride: { first: { lift: 70, rootDegrees: -6 }, second: { lift: 44, rootDegrees: 5 } },
  trail: { particle: drawPuff('#FFFFFF'), offsetY: 100 },
  reaction: {
    durationMs: 1100,
    sender: [
      {
        atMs: 260,
        ease: 'decelerate',
        holdMs: 240,
        expression: 'starstruck',
        lift: 62,
        rootDegrees: -22,
      },
      { atMs: 740, ease: 'accelerate', expression: 'happy', lift: 44, rootDegrees: 0 },
    ],
    haptics: [{ atMs: 740, type: 'heavy' }],
  },
});
