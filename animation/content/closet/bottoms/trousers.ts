import { PART_LENGTHS } from '../../../engine/rig/proportions';
import {
  fillPath,
  outlinePath,
  strokePath,
  strokeTapered,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath, transformPath } from '../../../engine/shapes/paths';
import { BARE_SHIN_PATH, createLimbPath } from '../body/limbs';
import { getContrastColor, WHITE_CLOTH } from '../clothing/garment';
import { drawBareShin, drawSeat, drawTrouserShin, drawTrouserThigh } from '../clothing/legwear';
import { FLOWER_PATH } from '../motifs';
import type { BottomArt, PartsById } from '../partFormats';
import { WHITE } from '../ramps';

const SLIM_THIGH_PATH = createLimbPath(17.5, 11.8, PART_LENGTHS.thigh);

export const TROUSERS: PartsById<BottomArt> = {
  bottom_jeans: ({ bottom }) => ({
    hips: {
      ...drawSeat(bottom),
      seams: strokePath('M1 0V9M-32 6Q-22 7 -19 0M33 6Q24 7 21 0', bottom.shade, 1.5),
    },
    thigh: {
      ...drawTrouserThigh(bottom),
      fade: strokeTapered('M-4 14Q-6 28 -3 44', bottom.light, 6, 0.3),
    },
    trouserLeg: {
      ...drawTrouserShin(bottom),
      cuff: strokePath('M-11 29Q0 31 11 29', bottom.light, 8),
    },
  }),
  bottom_ripped_jeans: ({ bottom, skin }) => ({
    hips: drawSeat(bottom),
    thigh: {
      ...drawTrouserThigh(bottom),
      rips: outlinePath(
        'M-9 35Q0 29 9 34Q1 43 -9 35ZM-6 23Q0 20 7 22Q0 27 -6 23Z',
        skin.base,
        bottom.sheen,
        1.6,
      ),
      threads: strokePath('M-8 35.5H8', WHITE, 1),
    },
    trouserLeg: drawTrouserShin(bottom),
  }),
  bottom_joggers: ({ bottom }) => ({
    hips: {
      ...drawSeat(bottom),
      drawstring: strokePath('M0 1Q-5 5 -4 12M0 1Q5 4 5 10', getContrastColor(bottom), 1.8),
    },
    thigh: {
      ...drawTrouserThigh(bottom),
      stripe: strokePath('M-1 12L0 38V51.5', getContrastColor(bottom), 3),
    },
    trouserLeg: {
      cuff: strokePath('M-7 29H7', bottom.shade, 9),
      ...drawTrouserShin(bottom, 'M-14.5 0A14.5 14.5 0 0 1 14.5 0Q17 20 10 26H-10Q-17 20 -14.5 0Z'),
      stripe: strokePath('M0 0V24.5', getContrastColor(bottom), 3),
    },
  }),
  bottom_suit_trousers: ({ bottom }) => ({
    hips: drawSeat(bottom),
    thigh: { ...drawTrouserThigh(bottom), crease: strokePath('M0 12V52', bottom.shade, 1.4) },
    hem: {
      ...drawTrouserShin(bottom),
      crease: strokePath('M0 0V32', bottom.shade, 1.4),
    },
  }),
  bottom_leggings: ({ bottom }) => ({
    hips: drawSeat(bottom),
    thigh: {
      leg: fillPath(SLIM_THIGH_PATH, bottom.limb),
      panel: strokeTapered('M-11 10Q-6 30 10 36', bottom.sheen, 4),
    },
    shin: {
      leg: fillPath(BARE_SHIN_PATH, bottom.limb),
      bands: strokePath('M-9 16L9 20M-9 21L9 25', bottom.sheen, 2),
    },
  }),
  bottom_cargo_pants: ({ bottom }) => ({
    hips: drawSeat(bottom),
    thigh: {
      ...drawTrouserThigh(bottom),
      pocket: outlinePath(
        'M-14 19H5V36Q-4 39 -14 36ZM-15 18H6V24H-15Z',
        bottom.light,
        bottom.shade,
        1.4,
      ),
    },
    shin: { cuff: fillPath(BARE_SHIN_PATH, bottom.shade) },
    hem: drawTrouserShin(
      bottom,
      'M-14.5 0A14.5 14.5 0 0 1 14.5 0Q20 20 13 24Q0 27 -13 24Q-20 20 -14.5 0Z',
    ),
  }),
  bottom_flares: ({ bottom }) => ({
    hips: drawSeat(bottom),
    thigh: { leg: fillPath(SLIM_THIGH_PATH, bottom.limb) },
    hem: {
      ...drawTrouserShin(bottom, 'M-12 0A12 12 0 0 1 12 0Q13 22 21 39Q0 45 -21 42Q-13 22 -12 0Z'),
      patch: fillPath(
        transformPath(FLOWER_PATH, { x: -2, y: 30, scale: 0.7 }),
        getContrastColor(bottom),
      ),
    },
  }),
  bottom_space_boots: ({ bottom }) => ({
    hips: drawSeat(WHITE_CLOTH),
    thigh: {
      ...drawTrouserThigh(WHITE_CLOTH),
      kneePad: outlinePath(createEllipsePath(1, 37, 9, 10), bottom.base, bottom.shade, 2),
    },
    trouserLeg: drawTrouserShin(WHITE_CLOTH),
  }),
  bottom_chinos: ({ bottom }) => ({
    hips: {
      ...drawSeat(bottom),
      pocketsAndFly: strokePath('M1 0V11M-24 0L-33 13M25 0L34 13', bottom.shade, 1.5),
    },
    thigh: { leg: fillPath(createLimbPath(17, 13, PART_LENGTHS.thigh), bottom.limb) },
    trouserLeg: {
      ...drawTrouserShin(bottom, 'M-13 0A13 13 0 0 1 13 0L11 33Q0 36 -11 33Z'),
      folds: strokeTapered('M-9 20Q0 26 8 23', bottom.shade, 2, 0.7),
    },
  }),
  bottom_wide_trousers: ({ bottom }) => ({
    hips: drawSeat(bottom),
    thigh: {
      leg: fillPath(createLimbPath(17, 17, PART_LENGTHS.thigh), bottom.limb),
      pleat: strokeTapered('M-3 8Q-1 30 -3 54', bottom.shade, 2.4, 0.7),
    },
    hem: {
      ...drawTrouserShin(bottom, 'M-17 0A17 17 0 0 1 17 0L19 37Q0 42 -19 39Z'),
      pleat: strokeTapered('M-3 8Q-2 24 -4 40', bottom.shade, 2.4, 0.7),
    },
  }),
  bottom_capris: ({ bottom, skin }) => ({
    hips: drawSeat(bottom),
    thigh: { leg: fillPath(SLIM_THIGH_PATH, bottom.limb) },
    shin: {
      ...drawBareShin(skin),
      ...drawTrouserShin(bottom, 'M-12 0A12 12 0 0 1 12 0L12 17Q0 20 -12 17Z'),
      cuff: strokePath('M-10.5 17Q0 20 10.5 17', bottom.light, 4),
    },
  }),
};
