import roseImage from '@lobehub/fluent-emoji-3d/assets/1f339.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { drawPetal } from '../../effects/particleArt';
import { positionHandAtMouth } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createSmelledGift } from '../uses/smell';

export const ROSE = createSmelledGift({
  source: { art: roseImage, size: 104, pivot: { x: 0, y: 0.32 } },
  uprightDegrees: 0,
  scentColor: '#FFB3C0',
  reaction: {
    durationMs: 1800,
    sender: [
      { atMs: 240, pose: POSES.stand, expression: 'smug', leadArm: positionHandAtMouth(14, 12) },
      { atMs: 600, ease: 'overshoot', holdMs: 200, pose: POSES.danceForward, headDegrees: -7 },
      {
        atMs: 1100,
        ease: 'overshoot',
        holdMs: 360,
        pose: POSES.kneel,
        expression: 'winking',
        headDegrees: -4,
        ...ARMS.wide,
      },
    ],
    gift: [{ atMs: 240, holdMs: 1220, degrees: 90, at: targetSender('mouth', { x: -6 }) }],
    effects: [
      {
        type: 'burst',
        particles: [drawPetal('#F0324B')],
        atMs: 900,
        at: targetSender('chin'),
        count: 9,
        size: 30,
        distance: 180,
        lifetimeMs: 850,
        spinDegrees: 200,
        layer: 'behind',
      },
    ],
    haptics: [{ atMs: 920, type: 'light' }],
  },
});
