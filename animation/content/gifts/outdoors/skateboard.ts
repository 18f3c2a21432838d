import skateboardImage from '@lobehub/fluent-emoji-3d/assets/1f6f9.webp';
import { drawPuff } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createJump } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { TRICK_START_MS, createRide } from '../uses/ride';
import { SKATEBOARD_VEHICLE } from '../uses/vehicles';

const TAKEOFF_MS = TRICK_START_MS + 120;
const LANDING_MS = 2000;

export const SKATEBOARD: GiftArt = {
  image: skateboardImage,
  use: createRide({
    keyMs: 1900,
    vehicle: SKATEBOARD_VEHICLE,
    ridingPose: { expression: 'determined', lift: 32, ...ARMS.wide, ...LEGS.apart },
    seatOffsetY: 94,
    stride: { first: { torsoDegrees: 8, ...ARMS.out }, second: { torsoDegrees: -6, ...ARMS.wide } },
    trick: {
      rider: [
        { atMs: TAKEOFF_MS, torsoDegrees: 14, ...ARMS.swungBack },
        {
          atMs: 1700,
          ease: 'decelerate',
          expression: 'laughing',
          lift: 76,
          rootDegrees: -12,
          torsoDegrees: 6,
          ...ARMS.wide,
          ...LEGS.tucked,
        },
        { atMs: LANDING_MS, ease: 'accelerate', lift: 32, rootDegrees: 0, ...LEGS.apart },
      ],
      partner: [{ atMs: 1650, pose: POSES.gasp, faceOffsetY: -5 }, ...createJump(2150)],
      vehicle: [
        { atMs: TAKEOFF_MS + 80 },
        { atMs: LANDING_MS - 60, ease: 'linear', degrees: -360 },
        { atMs: LANDING_MS - 59, degrees: 0 },
      ],
      accent: { atMs: LANDING_MS, sound: 'clap', impact: 'light' },
    },
    ending: {
      rider: { ...ARMS.crossed, expression: 'smug', torsoDegrees: -6 },
      partner: POSES.bow,
    },
    trail: drawPuff('#FFFFFF'),
  }),
};
