import teaImage from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../../engine/clips/format/targets';
import { drawGlow, drawPetal } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createDrinkGift } from '../uses/drink';

const LOTUS_POSE: PoseSpec = {
  expression: 'content',
  headTurn: 0,
  ...ARMS.shrugging,
  leadLeg: { hipDegrees: -68, kneeDegrees: 146 },
  rearLeg: { hipDegrees: 68, kneeDegrees: -146 },
};

export const TEA = createDrinkGift({
  cup: { art: teaImage, size: 78, pivot: { x: 0.34, y: 0.28 } },
  uprightDegrees: 0,
  tiltedDegrees: -12,
  openingPose: POSES.angry,
  vaporColor: '#FFFFFF',
  reaction: {
    durationMs: 1800,
    sender: [
      { atMs: 550, pose: LOTUS_POSE, lift: 84 },
      { atMs: 980, lift: 68 },
      { atMs: 1400, lift: 86 },
    ],
    props: [
      {
        art: drawGlow('#FFF6B8'),
        size: 460,
        entrance: 'fade',
        exit: 'fade',
        keyframes: [{ atMs: 450, holdMs: 1000, layer: 'behind', at: targetSender('chin') }],
      },
    ],
    effects: [
      {
        type: 'orbit',
        particles: ['#58C46B', '#9BDB5A'].map(drawPetal),
        atMs: 300,
        durationMs: 1300,
        at: targetSender('seat'),
        count: 6,
        size: 28,
        distance: 116,
        lifetimeMs: 1800,
      },
    ],
  },
});
