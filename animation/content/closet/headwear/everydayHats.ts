import { sampleCurves } from '../../../engine/shapes/curves';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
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
import { getContrastColor } from '../clothing/garment';
import { DROP_PATH, FLOWER_PATH, STAR_PATH } from '../motifs';
import { createHatMaterial } from '../palette';
import type { HeadwearArt, PartsById } from '../partFormats';
import { CLOTHING_RAMPS, RED_RAMP, WHITE, type Ramp } from '../ramps';
import { drawHatBody } from './hatShading';

const { coral, denim, olive } = CLOTHING_RAMPS;
const TWEED: Ramp = { light: '#A79C8E', base: '#7F7468', shade: '#574E46' };
const STRAW: Ramp = { light: '#FFEDB8', base: '#F0CF85', shade: '#C9A055' };

export const EVERYDAY_HATS: PartsById<HeadwearArt> = {
  headwear_beanie: ({ headwear = coral }) => ({
    kind: 'hat',
    front: {
      pompom: fillPath(
        repeatPath(FLOWER_PATH, [
          { y: -108, scale: 1.8 },
          { y: -108, scale: 1.8, rotate: 36 },
        ]),
        createVerticalGradient(WHITE, '#F2D9C4'),
      ),
      ...drawHatBody(headwear, {
        outline: 'M-77 -36C-76 -118 76 -118 77 -36Q0 -56 -77 -36Z',
        folds: `M0 -56Q1 -76 0 -95${mirrorPath('M26 -56Q24 -78 13 -94M52 -50Q48 -76 28 -90')}`,
        highlights: 'M-64 -58Q-56 -78 -40 -86',
      }),
      cuff: fillRoundedPath(
        'M-77 -42Q0 -70 77 -42L79 -24Q0 -50 -79 -24Z',
        createVerticalGradient(createHatMaterial(headwear).sheen, headwear.base),
        3.5,
      ),
      ribs: strokePath(
        repeatPath('M0 -7V7', sampleCurves('M-72 -35Q0 -58 72 -35', 10)),
        headwear.shade,
        2,
        0.4,
      ),
    },
  }),
  headwear_cap: ({ headwear = denim }) => ({
    kind: 'hat',
    front: {
      button: fillPath(createEllipsePath(0, -95, 8, 5), headwear.shade),
      ...drawHatBody(headwear, {
        outline: 'M-78 -22C-84 -118 84 -118 78 -22Q0 -56 -78 -22Z',
        folds: 'M-2 -93Q-36 -80 -38 -42M4 -93Q50 -80 54 -42',
        highlights: 'M-68 -48Q-60 -74 -38 -84',
      }),
      badge: fillRoundedPath(
        transformPath(STAR_PATH, { x: 8, y: -69, scale: 1.15 }),
        getContrastColor(headwear),
        1,
      ),
      visorUnderside: fillRoundedPath(
        'M-52 -33Q20 -58 102 -26Q94 -18 76 -22Q14 -42 -52 -33Z',
        headwear.shade,
      ),
      visor: fillRoundedPath(
        'M-54 -35C-10 -62 74 -60 104 -28C60 -42 10 -44 -54 -35Z',
        headwear.light,
        2,
      ),
    },
  }),
  headwear_bucket_hat: ({ headwear = olive }) => ({
    kind: 'hat',
    front: {
      ...drawHatBody(headwear, {
        outline:
          'M-70 -48L-58 -88Q0 -106 58 -88L70 -48Q97 -38 106 -12Q0 -52 -106 -12Q-97 -38 -70 -48Z',
        folds: 'M-56 -84Q0 -94 56 -84M-88 -29Q0 -59 88 -29',
        highlights: 'M-58 -60Q-55 -72 -50 -81',
      }),
      band: strokePath('M-68 -50Q0 -68 68 -50', headwear.shade, 7),
      daisy: fillPath(transformPath(FLOWER_PATH, { x: 30, y: -74, scale: 1.15 }), WHITE),
      daisyCenter: fillPath(createEllipsePath(30, -74, 3.6), '#FFC83D'),
    },
  }),
  headwear_beret: ({ headwear = RED_RAMP }) => ({
    kind: 'hat',
    front: {
      stalk: strokePath('M10 -96Q10 -106 16 -109', headwear.shade, 6),
      ...drawHatBody(headwear, {
        outline:
          'M-74 -32C-96 -62 -54 -102 10 -98C70 -96 112 -58 98 -34Q92 -24 76 -24Q0 -54 -74 -32Z',
        folds: 'M30 -54Q68 -52 92 -36M-72 -46Q-54 -56 -34 -56',
        highlights: 'M-66 -64Q-44 -90 -4 -89',
      }),
      band: strokePath('M-74 -29Q0 -52 75 -24', headwear.shade, 8),
    },
  }),
  headwear_sun_hat: ({ headwear = coral }) => ({
    kind: 'hat',
    back: { underside: fillPath(createEllipsePath(0, -22, 116, 34), STRAW.shade) },
    front: {
      ...drawHatBody(STRAW, {
        outline:
          'M-64 -56C-62 -118 62 -118 64 -56C96 -50 122 -36 116 -16C70 -42 -70 -42 -116 -16C-122 -36 -96 -50 -64 -56Z',
        folds: 'M-104 -32Q0 -62 104 -32M-46 -84Q0 -96 46 -84',
        highlights: 'M-44 -88Q-28 -100 -6 -99',
      }),
      ribbon: fillRoundedPath('M-61 -70Q0 -84 61 -70L64 -57Q0 -69 -64 -57Z', headwear.base),
      flower: outlinePath(
        transformPath(FLOWER_PATH, { x: 48, y: -66, scale: 1.7 }),
        WHITE,
        '#F3C9D4',
        1,
      ),
      flowerCenter: fillPath(createEllipsePath(48, -66, 5), '#FFC83D'),
    },
  }),
  headwear_bandana: ({ headwear = RED_RAMP }) => ({
    kind: 'hat',
    front: {
      tails: outlinePath(
        'M-78 -24Q-100 -44 -114 -28Q-98 -14 -78 -24Q-104 -14 -100 12Q-80 2 -78 -24Z',
        headwear.base,
        headwear.shade,
        1.5,
      ),
      ...drawHatBody(headwear, {
        outline: 'M-78 -18C-84 -108 84 -108 78 -18Q0 -50 -78 -18Z',
        folds: 'M-76 -28Q-4 -66 75 -34M-74 -32Q-50 -62 -14 -72',
        highlights: 'M-60 -58Q-44 -77 -18 -80',
      }),
      paisley: fillPath(
        repeatPath(
          transformPath(DROP_PATH, { scale: 0.45, rotate: 50 }),
          sampleCurves('M-50 -35Q4 -50 60 -32M-18 -60Q18 -66 54 -52M4 -75Q16 -76 28 -72', 24),
        ),
        getContrastColor(headwear),
        0.9,
      ),
      knot: fillPath(createEllipsePath(-79, -23, 8), headwear.shade),
    },
  }),
  headwear_flat_cap: ({ headwear = TWEED }) => ({
    kind: 'hat',
    front: {
      ...drawHatBody(headwear, {
        outline: 'M-77 -22C-88 -62 -54 -90 -4 -88C44 -88 88 -62 90 -40L76 -24Q0 -46 -77 -22Z',
        folds:
          'M-78 -34Q-60 -56 -30 -52M-30 -52Q30 -56 88 -41M-4 -87Q-38 -76 -46 -54M6 -87Q46 -74 56 -52',
        highlights: 'M-66 -56Q-52 -78 -24 -82',
      }),
      visor: outlinePath(
        'M-42 -33Q20 -56 88 -38Q98 -30 94 -24Q28 -38 -42 -31Z',
        headwear.light,
        headwear.shade,
        2,
      ),
      snap: strokePath('M26 -48h0.1', headwear.shade, 6),
    },
  }),
};
