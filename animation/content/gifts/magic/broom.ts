import broomImage from '@lobehub/fluent-emoji-3d/assets/1f9f9.webp';
import { targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createRiddenGift } from '../uses/ride';

export const BROOM = createRiddenGift({
  vehicle: { art: broomImage, size: 240, pivot: { x: 0.07, y: -0.02 } },
  orientations: { partner: { degrees: 50, scaleX: 1 }, away: { degrees: -50, scaleX: -1 } },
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
  stride: { first: { lift: 100, rootDegrees: -9 }, second: { lift: 72, rootDegrees: -2 } },
  trail: { particle: drawSparkle('#FFC83D'), offsetY: 24 },
  reaction: {
    durationMs: 1250,
    sender: [
      ...repeatKeyframes(
        { fromMs: 140, toMs: 640, count: 2 },
        { expression: 'scared', lift: 96, rootDegrees: -28, rearArm: ARMS.raised.rearArm },
        { advance: -20, lift: 56, rootDegrees: 14 },
      ),
      { atMs: 920, expression: 'dizzy', lift: 30, rootDegrees: 0 },
    ],
    effects: [{ ...EFFECTS.dizzyStars, atMs: 600, at: targetSender('headTop') }],
  },
});
