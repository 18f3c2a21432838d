import {
  fillPath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import type { PartsById, ShoeArt } from '../partFormats';
import { CLOTHING_RAMPS, GOLD_RAMP, LEATHER_RAMP, RED_RAMP, type Ramp } from '../ramps';
import { createShoeGradient, drawBareFoot, drawHeeledSole } from './shoeShading';

const { charcoal, pink, sky } = CLOTHING_RAMPS;

function drawFlat(skin: Ramp, color: string): NamedShapes {
  return {
    ...drawBareFoot(skin),
    upper: fillPath('M-12 40Q2 50 16 40C26 42 30 54 22 54H-9Q-15 52 -12 40Z', color),
    strap: strokePath('M-2 46L9 36', color, 3),
  };
}

export const OPEN_SHOES: PartsById<ShoeArt> = {
  shoes_flats: ({ skin, shoes = charcoal }) => ({
    kind: 'open',
    shoe: drawFlat(skin, shoes.shade),
  }),
  shoes_ballet: ({ skin, shoes = pink }) => ({
    kind: 'open',
    shoe: {
      ...drawFlat(skin, shoes.light),
      ribbons: strokePath('M-9 20L9 27L-9 34M9 20L-9 27L9 34', shoes.light, 2),
    },
  }),
  shoes_sandals: ({ skin, shoes = LEATHER_RAMP }) => ({
    kind: 'open',
    shoe: {
      ...drawBareFoot(skin),
      soleAndStraps: strokePath('M-12 52H26M2 51L13 40L17 51', shoes.shade, 4),
    },
  }),
  shoes_heels: ({ skin, shoes = RED_RAMP }) => ({
    kind: 'open',
    shoe: {
      ...drawBareFoot(skin, 'M-9.5 30H9Q10 40 19 46L12 51L-11 39Z'),
      upper: fillPath(
        'M-11 33Q0 38 7 46Q12 48 17 44Q27 48 27 54H9Q3 52 -1 45L-6 43L-7 54H-10L-12 42Q-14 37 -11 33Z',
        createShoeGradient(shoes),
      ),
      polish: strokeTapered('M15 48Q20 47 24 52', shoes.light, 2.4),
    },
  }),
  shoes_loafers: ({ skin, shoes = LEATHER_RAMP }) => ({
    kind: 'open',
    shoe: {
      ...drawBareFoot(skin),
      upper: fillPath('M-12 39Q-2 44 4 40L9 35C20 38 29 42 27 50H-14Q-15 44 -12 39Z', shoes.shade),
      buckle: strokePath('M8 43L14 38.5', GOLD_RAMP.base, 2.8),
      ...drawHeeledSole(shoes.light),
    },
  }),
  shoes_clogs: ({ skin, shoes = sky }) => ({
    kind: 'open',
    shoe: {
      ...drawBareFoot(skin),
      upper: fillPath(
        'M-14 46Q-2 46 3 35C16 32 30 38 29 50Q29 54 24 54H-11Q-16 53 -14 46Z',
        createShoeGradient(shoes),
      ),
      holesAndStrap: strokePath(
        'M12 39h0.1M18 41h0.1M13 45h0.1M23 45h0.1M-11 39L2 44M-12 52.5H26',
        shoes.shade,
        3,
      ),
    },
  }),
  shoes_slippers: ({ skin, shoes = pink }) => ({
    kind: 'open',
    shoe: {
      ...drawBareFoot(skin),
      upper: fillPath(
        'M-14 48H0L6 37C20 35 30 42 28 51Q27 54 23 54H-11Q-16 53 -14 48Z',
        createShoeGradient(shoes),
      ),
      fleece: strokePath('M9 36h0.1M5 40h0.1M2 44h0.1M-1 48h0.1', '#FFF4E8', 8),
    },
  }),
};
