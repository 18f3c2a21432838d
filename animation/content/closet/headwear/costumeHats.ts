import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import {
  createEllipsePath,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../../../engine/shapes/paths';
import { SPARKLE_PATH, STAR_PATH } from '../motifs';
import type { HeadwearArt, PartsById } from '../partFormats';
import { CLOTHING_RAMPS, GOLD_RAMP, LEATHER_RAMP, RED_RAMP, WHITE, type Ramp } from '../ramps';
import { createRampGradient, drawHatBody } from './hatShading';

const { charcoal, white } = CLOTHING_RAMPS;
const PIRATE_HAT_EDGE = 'M-108 -42C-80 -50 -72 -74 -56 -92Q0 -140 56 -92C72 -74 80 -50 108 -42';

function drawBrim(path: string, ramp: Ramp) {
  return fillRoundedPath(path, createRampGradient(ramp), 2);
}

export const COSTUME_HATS: PartsById<HeadwearArt> = {
  headwear_cowboy_hat: ({ headwear = LEATHER_RAMP }) => ({
    kind: 'hat',
    front: {
      ...drawHatBody(headwear, {
        outline: 'M-68 -44C-64 -84 -52 -122 -28 -120Q0 -106 28 -120C52 -122 64 -84 68 -44Z',
        folds: mirrorPath('M20 -108Q30 -94 26 -76'),
        highlights: 'M-54 -76Q-48 -104 -34 -112',
      }),
      band: strokePath('M-61 -62Q0 -54 61 -62', '#4E2B16', 11),
      brim: drawBrim(
        'M-116 -70C-96 -48 -50 -54 0 -50C50 -54 96 -48 116 -70C122 -20 60 -24 0 -33C-60 -24 -122 -20 -116 -70Z',
        headwear,
      ),
      badge: fillRoundedPath(transformPath(STAR_PATH, { y: -66 }), GOLD_RAMP.base, 1),
    },
  }),
  headwear_top_hat: ({ headwear = charcoal }) => ({
    kind: 'hat',
    front: {
      ...drawHatBody(headwear, {
        outline: 'M-62 -44Q-58 -90 -66 -130Q0 -146 66 -130Q58 -90 62 -44Z',
        folds: 'M-62 -127Q0 -118 62 -127',
        highlights: 'M-44 -118Q-39 -98 -41 -78M-32 -116Q-29 -104 -30 -90',
      }),
      ribbon: fillPath('M-62 -70Q0 -80 62 -70L64 -44H-64Z', RED_RAMP.base),
      brim: drawBrim(
        'M-100 -46Q-84 -50 -64 -51Q0 -58 64 -51Q84 -50 100 -46Q98 -24 76 -25Q0 -42 -76 -25Q-98 -24 -100 -46Z',
        headwear,
      ),
    },
  }),
  headwear_wizard_hat: ({ headwear = CLOTHING_RAMPS.violet }) => ({
    kind: 'hat',
    front: {
      ...drawHatBody(headwear, {
        outline:
          'M-70 -46C-50 -84 -30 -140 14 -150Q52 -152 70 -118Q50 -128 36 -122C42 -96 58 -72 70 -46Z',
        folds: 'M37 -122Q24 -124 14 -118M46 -92Q32 -98 18 -96',
        highlights: 'M-42 -88Q-26 -128 2 -141',
      }),
      band: strokePath('M-60 -58Q0 -72 60 -58', GOLD_RAMP.base, 10),
      stars: fillPath(
        transformPath(STAR_PATH, { x: -6, y: -96, scale: 1.2 }) +
          repeatPath(SPARKLE_PATH, [
            { x: 26, y: -83, scale: 0.7 },
            { x: 14, y: -130, scale: 0.7 },
          ]),
        GOLD_RAMP.light,
      ),
      brim: drawBrim(
        'M-114 -24C-80 -70 80 -70 114 -24Q100 -16 78 -23Q0 -44 -78 -23Q-100 -16 -114 -24Z',
        headwear,
      ),
    },
  }),
  headwear_pirate_hat: ({ headwear = charcoal }) => ({
    kind: 'hat',
    front: {
      ...drawHatBody(headwear, {
        outline: `${PIRATE_HAT_EDGE}Q100 -22 78 -24Q0 -48 -78 -24Q-100 -22 -108 -42Z`,
        folds: mirrorPath('M48 -80Q56 -54 80 -38'),
        highlights: 'M-56 -76Q-44 -96 -24 -103',
      }),
      scarf: strokePath('M-74 -24Q0 -46 74 -24', RED_RAMP.base, 8),
      trim: strokePath(PIRATE_HAT_EDGE, GOLD_RAMP.base, 5.5),
      bones: strokePath('M-20 -76L20 -54M20 -76L-20 -54', white.shade, 5),
      skull: fillRoundedPath('M-7 -70C-22 -80 -10 -95 0 -95C10 -95 22 -80 7 -70V-64H-7Z', WHITE, 1),
      eyeSockets: fillPath(mirrorPath(createEllipsePath(5.5, -80, 3.6, 4)), charcoal.shade),
    },
  }),
  headwear_chef_hat: ({ headwear = white }) => ({
    kind: 'hat',
    front: {
      ...drawHatBody(headwear, {
        outline:
          'M-70 -44V-68C-106 -80 -88 -132 -46 -122C-32 -150 32 -150 46 -122C88 -132 106 -80 70 -68V-44Z',
        folds: `M0 -66Q2 -84 0 -102${mirrorPath('M46 -122Q50 -110 44 -98M32 -64Q34 -80 40 -90M58 -60Q60 -72 68 -80')}`,
        highlights: 'M-80 -96Q-74 -116 -54 -115',
      }),
      band: outlinePath(
        'M-74 -52Q0 -74 74 -52L78 -23Q0 -46 -78 -23Z',
        headwear.light,
        headwear.shade,
        1.5,
      ),
    },
  }),
};
