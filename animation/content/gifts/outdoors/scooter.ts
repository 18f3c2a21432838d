import scooterImage from '@lobehub/fluent-emoji-3d/assets/1f6f4.webp';
import { targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { drawPuff } from '../../effects/particleArt';
import { createRiddenGift } from '../uses/ride';

export const SCOOTER = createRiddenGift({
  vehicle: { art: scooterImage, size: 200, pivot: { x: 0.12, y: 0.3 } },
  orientations: { partner: { scaleX: -1 }, away: { scaleX: 1 } },
  ridingPose: {
    expression: 'laughing',
    lift: 26,
    torsoDegrees: 8,
    headDegrees: -8,
    leadArm: { reach: targetSelf('seat', { x: 64, y: -48 }) },
    rearArm: { reach: targetSelf('seat', { x: 36, y: -46 }) },
  },
  parkedHeight: 26,
  riddenAt: targetSender('seat', { y: 76 }),
  stride: {
    first: { rearLeg: { hipDegrees: 52, kneeDegrees: 30 } },
    second: { rearLeg: { hipDegrees: 8, kneeDegrees: 6 } },
  },
  trail: { particle: drawPuff('#FFFFFF'), offsetY: 86 },
  reaction: {
    durationMs: 1050,
    sender: [
      {
        atMs: 220,
        ease: 'decelerate',
        holdMs: 160,
        expression: 'starstruck',
        rootDegrees: -18,
        lift: 44,
      },
      { atMs: 560, ease: 'accelerate', rootDegrees: 0, lift: 26, squash: 0.06 },
      { atMs: 740, expression: 'winking', squash: 0 },
    ],
    haptics: [{ atMs: 560, type: 'light' }],
  },
});
