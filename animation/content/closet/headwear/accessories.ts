import { createGlowGradient, createVerticalGradient } from '../../../engine/shapes/gradients';
import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
  strokeTapered,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath, mirrorPath, repeatPath } from '../../../engine/shapes/paths';
import { SPARKLE_PATH } from '../motifs';
import type { HeadwearArt, PartsById } from '../partFormats';
import { CLOTHING_RAMPS, GOLD_RAMP, RED_RAMP, WHITE, type Ramp } from '../ramps';
import { createRampGradient } from './hatShading';

const { charcoal, white } = CLOTHING_RAMPS;
const GOLD = createRampGradient(GOLD_RAMP);
const PARTY_BLUE: Ramp = { light: '#7FE3FF', base: '#3F8BF0', shade: '#2C5ABB' };

export const ACCESSORIES: PartsById<HeadwearArt> = {
  headwear_sweatband: ({ headwear = RED_RAMP }) => ({
    kind: 'band',
    front: {
      band: fillRoundedPath(
        'M-70 -38Q0 -62 70 -38L75 -22Q0 -44 -75 -22Z',
        createVerticalGradient(WHITE, white.base, white.shade),
        2.5,
      ),
      stripe: strokePath('M-72.5 -30Q0 -53 72.5 -30', headwear.base, 5.5),
    },
  }),
  headwear_headphones: ({ headwear = CLOTHING_RAMPS.violet }) => ({
    kind: 'band',
    coversEars: true,
    front: {
      band: strokePath('M-80 4C-92 -108 92 -108 80 4', white.base, 8),
      padding: strokePath('M-44 -68Q0 -92 44 -68', charcoal.base, 13),
      cushions: strokePath(mirrorPath('M74 -2Q77 14 74 32'), charcoal.shade, 15),
      cups: fillPath(mirrorPath('M79 -8C104 -8 104 38 79 38Z'), createRampGradient(headwear)),
      highlights: strokeTapered(
        'M-85 -1Q-94 6 -93 18M85 -1Q92 4 93 12M-34 -75Q-16 -83 4 -83',
        WHITE,
        3,
        0.55,
      ),
    },
  }),
  headwear_halo: ({ headwear = GOLD_RAMP }) => ({
    kind: 'floating',
    maxLift: 34,
    front: {
      glow: fillPath(createEllipsePath(0, -107, 78, 23), createGlowGradient(headwear.light, 0.7)),
      ring: strokePath(createEllipsePath(0, -108, 46, 11), createRampGradient(headwear), 8),
      sparkles: fillPath(
        repeatPath(SPARKLE_PATH, [
          { x: -34, y: -117 },
          { x: 60, y: -122, scale: 0.7 },
          { x: 24, y: -98, scale: 0.6 },
        ]),
        WHITE,
      ),
    },
  }),
  headwear_party_hat: ({ headwear = PARTY_BLUE }) => ({
    kind: 'topper',
    maxLift: 10,
    front: {
      cone: fillPath(
        'M-12 -76L36 -134L50 -60Q16 -56 -12 -76Z',
        createVerticalGradient(headwear.light, headwear.base),
      ),
      stripes: fillPath(
        'M1 -92Q22 -76 47 -77L45 -88Q24 -88 8 -100ZM16 -110Q28 -101 43 -100L41 -110Q30 -111 22 -117Z',
        GOLD_RAMP.light,
      ),
      trim: strokePath('M-12 -75Q16 -57 50 -60', '#FF6FA5', 8),
      pompom: fillRoundedPath(
        repeatPath(SPARKLE_PATH, [
          { x: 36, y: -132 },
          { x: 36, y: -132, rotate: 45 },
        ]),
        '#FF6FA5',
      ),
    },
  }),
  headwear_crown: ({ headwear = RED_RAMP }) => ({
    kind: 'topper',
    maxLift: 22,
    front: {
      velvet: fillPath('M-42 -70C-52 -116 52 -116 42 -70Z', headwear.shade),
      points: fillRoundedPath(
        'M-46 -62L-58 -106L-38 -88L-29 -116L-14 -91L0 -124L14 -91L29 -116L38 -88L58 -106L46 -62Q0 -72 -46 -62Z',
        GOLD,
      ),
      rim: strokePath('M-46 -62Q0 -71 46 -62', GOLD_RAMP.base, 8),
      pearls: strokePath(`M0 -126h0.1${mirrorPath('M29 -118h0.1M59 -108h0.1')}`, '#FFF8E6', 9),
      ruby: outlinePath('M0 -94L8 -84L0 -74L-8 -84Z', headwear.base, GOLD_RAMP.light, 1.5),
      sapphires: outlinePath(
        mirrorPath(createEllipsePath(28, -80, 4.5, 5.5)),
        '#3F8BF0',
        GOLD_RAMP.light,
        1.5,
      ),
    },
  }),
};
