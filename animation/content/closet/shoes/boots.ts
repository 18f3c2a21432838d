import {
  fillPath,
  fillRoundedPath,
  strokePath,
  strokeTapered,
} from '../../../engine/shapes/namedShapes';
import { getContrastColor, WHITE_CLOTH } from '../clothing/garment';
import type { PartsById, ShoeArt } from '../partFormats';
import { CLOTHING_RAMPS, GOLD_RAMP, LEATHER_RAMP, RED_RAMP, WHITE } from '../ramps';
import { createShoeGradient, drawFlatSole, drawHeeledSole, drawPolishedUpper } from './shoeShading';

const { charcoal, denim, yellow } = CLOTHING_RAMPS;

export const BOOTS: PartsById<ShoeArt> = {
  shoes_boots: ({ shoes = LEATHER_RAMP }) => ({
    kind: 'boot',
    shoe: {
      upper: fillPath(
        'M-15.5 20Q0 23 15.5 20V35C24 36 28 43 27 50H-15.5Z',
        createShoeGradient(shoes),
      ),
      collarAndLaces: strokePath('M-14 21Q0 24 14 21M6 28H12M6 33H12M9 39L14 37', shoes.light, 2.6),
      ...drawFlatSole(shoes.shade),
    },
  }),
  shoes_chelsea_boots: ({ shoes = charcoal }) => ({
    kind: 'boot',
    shoe: {
      ...drawPolishedUpper(
        shoes,
        'M-15.5 22Q0 25 15.5 22Q14.5 34 18 37C25 39 29 44 28 50H-14Q-16.5 40 -15.5 22Z',
      ),
      elastic: fillPath('M-7 23.3H4L3 38Q-1.5 44 -6 38Z', shoes.shade),
      ...drawHeeledSole(LEATHER_RAMP.shade),
    },
  }),
  shoes_rain_boots: ({ shoes = yellow }) => ({
    kind: 'boot',
    shoe: {
      upper: fillPath(
        'M-16 12Q0 15 16 12L15.5 35C25 36 29 43 28 50H-15.5Z',
        createShoeGradient(shoes),
      ),
      shine: strokeTapered('M-9 18Q-11 30 -8 42M12 39Q20 39 24 45', shoes.light, 4),
      rimAndSole: strokePath('M-15 13Q0 16 15 13M-13 51.5H26', shoes.shade, 5),
    },
  }),
  shoes_cowboy_boots: ({ shoes = LEATHER_RAMP }) => ({
    kind: 'boot',
    shoe: {
      upper: fillRoundedPath(
        'M-16 12Q-6 10 0 18Q6 10 16 12L14.5 34Q17 41 30 44Q29 49 24 50H-13.5Z',
        createShoeGradient(shoes),
        1,
      ),
      stitching: strokePath(
        'M0 34Q-1 24 -8 21M0 34Q1 24 8 21M-12 39Q0 44 12 36',
        GOLD_RAMP.light,
        1.5,
      ),
      sole: fillPath('M-14 48H-1Q10 52 31 46Q30 54 20 54H7L-1 51V54H-12Z', shoes.shade),
    },
  }),
  shoes_space_boots: ({ shoes = denim }) => ({
    kind: 'boot',
    shoe: {
      upper: fillPath('M-16 18H16V33C28 34 31 42 30 50H-17Z', createShoeGradient(WHITE_CLOTH)),
      strapsAndSole: strokePath('M-15 19H15M-15 29H15M-15 51H28', shoes.shade, 5.5),
    },
  }),
  shoes_high_tops: ({ shoes = RED_RAMP }) => ({
    kind: 'boot',
    shoe: {
      upper: fillPath(
        'M-15.5 22Q0 24 15.5 21V36C24 37 28 43 27 50H-15Z',
        createShoeGradient(shoes),
      ),
      toeCapAndSole: fillPath(
        'M17 37.5C25 40 28 44 28 51Q28 54 25 54H-12Q-16 54 -15 48H14Q13 42 17 37.5Z',
        WHITE,
      ),
      laces: strokePath('M6 28H12M6 33H12M6 39L11 37.5', getContrastColor(shoes), 2.2),
      soleStripe: strokePath('M-14 51H27', shoes.shade, 1.2),
    },
  }),
};
