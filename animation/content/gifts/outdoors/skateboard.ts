import skateboardImage from '@lobehub/fluent-emoji-3d/assets/1f6f9.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { drawPuff } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRiddenGift } from '../uses/ride';

export const SKATEBOARD = createRiddenGift({
  vehicle: { art: skateboardImage, size: 160, pivot: { x: -0.02, y: -0.02 } },
  orientations: { partner: { degrees: 45 }, away: { degrees: 45 } },
  ridingPose: { expression: 'determined', lift: 30, ...ARMS.wide, ...LEGS.bent },
  parkedHeight: 32,
  riddenAt: targetSender('seat', { y: 68 }),
  stride: { first: { torsoDegrees: 8, ...ARMS.out }, second: { torsoDegrees: -6, ...ARMS.wide } },
  trail: { particle: drawPuff('#FFFFFF'), offsetY: 90 },
  reaction: {
    durationMs: 1100,
    sender: [
      {
        atMs: 260,
        ease: 'decelerate',
        expression: 'laughing',

        lift: 96,
        rootDegrees: -12,
        ...ARMS.raised,
      },
      { atMs: 500, ease: 'accelerate', lift: 30, rootDegrees: 0, squash: 0.1 },
      { atMs: 660, holdMs: 160, expression: 'winking', squash: 0, leadArm: POSES.peace.leadArm },
    ],
    gift: [{ atMs: 40 }, { atMs: 480, ease: 'linear', holdMs: 320, degrees: 405 }],
    haptics: [{ atMs: 500, type: 'heavy' }],
  },
});
