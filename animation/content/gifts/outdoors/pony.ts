import ponyImage from '@lobehub/fluent-emoji-3d/assets/1f40e.webp';
import { targetSelf } from '../../../engine/clips/format/targets';
import { drawPuff } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { TRICK_START_MS, createRide } from '../uses/ride';
import { PONY_VEHICLE } from '../uses/vehicles';

const LANDING_MS = 2060;

export const PONY_GIFT: GiftArt = {
  image: ponyImage,
  use: createRide({
    keyMs: 1650,
    vehicle: PONY_VEHICLE,
    ridingPose: {
      expression: 'laughing',
      lift: 26,
      torsoDegrees: -6,
      leadArm: { reach: targetSelf('seat', { x: 66, y: -44 }), handShape: 'fist' },
      rearArm: { reach: targetSelf('seat', { x: 36, y: -30 }), handShape: 'fist' },
      leadLeg: { hipDegrees: -50, kneeDegrees: 60 },
      rearLeg: { hipDegrees: -54, kneeDegrees: 60 },
    },
    seatOffsetY: -4,
    stride: { first: { lift: 28, rootDegrees: 3 }, second: { lift: 50, rootDegrees: -5 } },
    trick: {
      rider: [
        {
          atMs: TRICK_START_MS + 260,
          ease: 'decelerate',
          holdMs: 280,
          lift: 30,
          rootDegrees: -24,
          torsoDegrees: 10,
          rearArm: ARMS.raised.rearArm,
        },
        { atMs: LANDING_MS, ease: 'accelerate', expression: 'happy', lift: 26, rootDegrees: 0 },
      ],
      partner: [{ atMs: 1600, holdMs: 500, pose: POSES.gasp, faceOffsetY: -5 }],
      accent: { atMs: LANDING_MS, sound: 'thud', impact: 'light' },
    },
    ending: { rider: POSES.bow, partner: { ...POSES.thumbUp, expression: 'happy' } },
    trail: drawPuff('#F4EFE8'),
  }),
};
