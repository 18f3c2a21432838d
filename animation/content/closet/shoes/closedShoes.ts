import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import { getContrastColor } from '../clothing/garment';
import type { PartsById, ShoeArt } from '../partFormats';
import { CLOTHING_RAMPS, LEATHER_RAMP, WHITE } from '../ramps';
import {
  createShoeGradient,
  drawFlatSole,
  drawHeeledSole,
  drawPolishedUpper,
  RUBBER_COLOR,
  SHOE_PATH,
} from './shoeShading';

const { mint, violet } = CLOTHING_RAMPS;

export const CLOSED_SHOES: PartsById<ShoeArt> = {
  shoes_sneakers: ({ shoes = violet }) => ({
    kind: 'closed',
    shoe: {
      upper: fillPath(SHOE_PATH, WHITE),
      heelAndLaces: fillPath(
        'M-13 37Q-11 32 -5 31.5Q-5 42 1 50H-14Q-16 43 -13 37ZM8 35L10 36.5L6.5 42L4.5 40.5ZM14 37L16 38.5L12.5 44L10.5 42.5Z',
        shoes.base,
      ),
      ...drawFlatSole(RUBBER_COLOR),
    },
  }),
  shoes_running: ({ shoes = mint }) => ({
    kind: 'closed',
    shoe: {
      upper: fillPath(
        'M-13 31Q-4 33 2 30Q10 28 12 34C20 39 29 40 28 48H-14Z',
        createShoeGradient(shoes),
      ),
      stripeAndLaces: strokePath(
        'M-10 43L-3 39L1 43M8 35L5 39M14 38L11 42',
        getContrastColor(shoes),
        2.2,
      ),
      sole: fillPath('M-15 45Q4 50 29 45Q28 54 18 54H-12Q-18 53 -15 45Z', WHITE),
    },
  }),
  shoes_dress: ({ shoes = LEATHER_RAMP }) => ({
    kind: 'closed',
    shoe: {
      ...drawPolishedUpper(shoes),
      ...drawHeeledSole(shoes.shade),
    },
  }),
};
