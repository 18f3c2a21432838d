import broomImage from '@lobehub/fluent-emoji-3d/assets/1f9f9.webp';
import { targetSelf } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { TRICK_START_MS, createRide } from '../uses/ride';
import { BROOM_VEHICLE } from '../uses/vehicles';

export const BROOM: GiftArt = {
  image: broomImage,
  use: createRide({
    keyMs: 1080,
    vehicle: BROOM_VEHICLE,
    ridingPose: {
      expression: 'laughing',
      lift: 40,
      torsoDegrees: 14,
      headDegrees: -12,
      leadArm: { reach: targetSelf('seat', { x: 84, y: -6 }), handShape: 'fist' },
      rearArm: { reach: targetSelf('seat', { x: 52, y: -6 }), handShape: 'fist' },
      leadLeg: { hipDegrees: -50, kneeDegrees: 90 },
      rearLeg: { hipDegrees: -44, kneeDegrees: 96 },
    },
    seatOffsetY: -2,
    stride: { first: { lift: 62, rootDegrees: -2 }, second: { lift: 80, rootDegrees: -9 } },
    trick: {
      rider: repeatKeyframes(
        { fromMs: TRICK_START_MS + 180, toMs: 2020, count: 2 },
        { expression: 'scared', lift: 80, rootDegrees: -28, rearArm: ARMS.raised.rearArm },
        { lift: 50, rootDegrees: 12 },
      ),
      partner: [
        {
          atMs: 1500,
          holdMs: 650,
          pose: POSES.duck,
          expression: 'scared',
          faceOffsetY: -6,
          headDegrees: -10,
        },
      ],
      accent: { atMs: TRICK_START_MS + 180, sound: 'boing', impact: 'light' },
    },
    ending: { rider: POSES.dizzy, partner: POSES.giggle },
    trail: drawSparkle('#FFC83D'),
  }),
};
