import broomImage from '@lobehub/fluent-emoji-3d/assets/1f9f9.webp';
import { targetSelf, targetSender } from '../../clips/targets';
import { EFFECTS } from '../../effects/effects';
import { drawSparkle } from '../../effects/particleArt';
import { LEGS } from '../../poses/limbs';
import { createRiddenGift } from '../outdoors/ride';

export const BROOM = createRiddenGift({
  vehicle: { art: broomImage, size: 240, pivot: { x: 0.07, y: -0.02 } },
  orientation: { degrees: 50, scaleX: 1 },
  ridingPose: {
    expression: 'starstruck',
    lift: 50,
    torsoDegrees: 12,
    headDegrees: -10,
    leadArm: { reach: targetSelf('seat', { x: 72, y: -16 }) },
    rearArm: { reach: targetSelf('seat', { x: 40, y: -10 }) },
    ...LEGS.tucked,
  },
  parkedHeight: 90,
  riddenAt: targetSender('seat'),
  stride: { first: { lift: 132, rootDegrees: -9 }, second: { lift: 104, rootDegrees: -2 } },
  trailParticle: drawSparkle('#FFC83D'),
  reaction: {
    durationMs: 1250,
    sender: [
      { atMs: 640, expression: 'scared', advance: 40, lift: 60, rootDegrees: -360 },
      { atMs: 920, expression: 'dizzy', lift: 30 },
    ],
    effects: [{ ...EFFECTS.dizzyStars, atMs: 600, at: targetSender('headTop') }],
  },
});
