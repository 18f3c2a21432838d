import scooterImage from '@lobehub/fluent-emoji-3d/assets/1f6f4.webp';
import { targetSelf } from '../../../engine/clips/format/targets';
import { drawPuff } from '../../effects/particleArt';
import { LEGS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { TRICK_START_MS, createRide } from '../uses/ride';
import { SCOOTER_VEHICLE } from '../uses/vehicles';

export const SCOOTER: GiftArt = {
  image: scooterImage,
  use: createRide({
    keyMs: 1080,
    vehicle: SCOOTER_VEHICLE,
    ridingPose: {
      expression: 'happy',
      lift: 28,
      torsoDegrees: 8,
      headDegrees: -8,
      leadArm: { reach: targetSelf('seat', { x: 80, y: -33 }), handShape: 'fist' },
      rearArm: { reach: targetSelf('seat', { x: 54, y: -33 }), handShape: 'fist' },
    },
    seatOffsetY: 95,
    stride: {
      first: { rearLeg: { hipDegrees: 8, kneeDegrees: 6 } },
      second: { rearLeg: { hipDegrees: 52, kneeDegrees: 30 } },
    },
    trick: {
      rider: [
        {
          atMs: TRICK_START_MS + 240,
          ease: 'decelerate',
          holdMs: 280,
          expression: 'laughing',
          rootDegrees: -18,
          lift: 42,
        },
        { atMs: 2020, ease: 'accelerate', rootDegrees: 0, lift: 28 },
      ],
      partner: [{ atMs: 1500, ease: 'decelerate', holdMs: 500, pose: POSES.cower, ...LEGS.kneeUp }],
      accent: { atMs: TRICK_START_MS, sound: 'honk', impact: 'tap' },
    },
    ending: { rider: POSES.present, partner: { ...POSES.laugh, rearArm: HAND_ON_HEART } },
    trail: drawPuff('#FFFFFF'),
  }),
};
