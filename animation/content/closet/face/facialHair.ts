import {
  fillPath,
  fillRoundedPath,
  strokePath,
  strokeTapered,
} from '../../../engine/shapes/namedShapes';
import { mirrorPath } from '../../../engine/shapes/paths';
import { createMaterial, type Palette } from '../palette';
import type { FacialHairArt, PartsById } from '../partFormats';

const BEARD_LIGHTING = { cx: -20, cy: 10, r: 110 };
const CHEEK_LINE = 'M-71 0L-65 2C-62 30 -48 44 -28 42Q3 30 32 42C50 43 62 30 65 2L71 0';
const MUSTACHE = 'M0 33C10 29 22 32 25 43Q14 37 0 37.5Q-14 37 -25 43C-22 32 -10 29 0 33Z';

function createBeard(
  { facialHair: hair, skin }: Palette,
  jawLine: string,
  strands: string,
): FacialHairArt {
  return {
    isBeard: true,
    jaw: {
      beard: fillPath(CHEEK_LINE + jawLine, createMaterial(hair, BEARD_LIGHTING).surface),
      strands: strokeTapered(mirrorPath(strands), hair.light, 2, 0.55),
    },
    behindMouth: { skin: fillPath('M-21 40Q0 32 21 40C22 65 -22 65 -21 40Z', skin.light) },
    overMouth: { mustache: fillRoundedPath(MUSTACHE, hair.base, 1) },
  };
}

export const FACIAL_HAIR: PartsById<FacialHairArt> = {
  facial_hair_stubble: ({ facialHair: hair }) => ({
    jaw: {
      shadow: fillPath(`${CHEEK_LINE}C73 44 44 66 0 66C-44 66 -73 44 -71 0Z`, hair.shade, 0.21),
      bristles: strokePath(
        mirrorPath(
          'M61 32v1M54 42v1M46 47v1M38 47v1M40 54v1M30 52v1M28 59v1M19 58v1M12 62v1M4 61v1',
        ),
        hair.shade,
        1.4,
        0.5,
      ),
    },
  }),
  facial_hair_beard: palette =>
    createBeard(
      palette,
      'C77 44 56 62 30 70Q3 82 -24 68C-54 61 -77 44 -71 0Z',
      'M64 32Q61 44 54 52M50 48Q47 57 40 63M35 51Q32 59 26 64M14 64Q13 69 10 73',
    ),
  facial_hair_mustache: ({ facialHair: hair }) => ({
    overMouth: {
      mustache: fillRoundedPath(
        'M0 32C10 28 22 31 25 41Q10 40 0 37Q-10 40 -25 41C-22 31 -10 28 0 32Z',
        hair.base,
        1,
      ),
      strands: strokeTapered(mirrorPath('M4 34Q13 33 19 40'), hair.light, 1.8, 0.8),
    },
  }),
  facial_hair_goatee: ({ facialHair: hair }) => ({
    behindMouth: {
      chin: fillRoundedPath(
        'M-23 43L-19 43Q-17 57 -5 57L-4 54H4L5 57Q17 57 19 43L23 43C25 62 12 73 0 74C-12 73 -25 62 -23 43Z',
        hair.base,
        1,
      ),
      strands: strokeTapered(mirrorPath('M15 59Q13 65 9 69M4 61Q4 66 2 71'), hair.light, 1.6, 0.7),
    },
    overMouth: { mustache: fillRoundedPath(MUSTACHE, hair.base, 0.5) },
  }),
  facial_hair_handlebar: ({ facialHair: hair }) => ({
    overMouth: {
      mustache: fillRoundedPath(
        mirrorPath('M0 34C10 26 18 36 28 35Q34 33 32 26C42 30 38 42 25 41.5Q12 40 0 37.5Z'),
        hair.base,
        0.6,
      ),
      strands: strokeTapered(mirrorPath('M5 34Q15 36 26 40'), hair.light, 1.8, 0.8),
    },
  }),
  facial_hair_short_beard: palette =>
    createBeard(
      palette,
      'C74 44 46 69 0 69C-46 69 -74 44 -71 0Z',
      'M60 36Q57 44 51 49M40 51Q37 56 32 59',
    ),
  facial_hair_full_beard: palette =>
    createBeard(
      palette,
      'C82 50 62 92 2 94C-60 92 -82 50 -71 0Z',
      'M66 34Q63 52 53 63M48 52Q45 68 35 77M28 62Q26 76 19 85M8 70Q8 80 5 88',
    ),
  facial_hair_chin_strap: ({ facialHair: hair }) => ({
    jaw: {
      strap: fillPath(
        'M-71 0L-66 2C-64 40 -38 60 0 60C38 60 64 40 66 2L71 0C75 46 46 72 0 72C-46 72 -75 46 -71 0Z',
        hair.base,
      ),
    },
  }),
  facial_hair_sideburns: ({ facialHair: hair }) => ({
    jaw: {
      whiskers: fillRoundedPath(
        mirrorPath('M70 -4L63 -2Q62 26 44 41Q43 50 47 54Q75 34 70 -4Z'),
        hair.base,
        1,
      ),
    },
  }),
  facial_hair_soul_patch: ({ facialHair: hair }) => ({
    behindMouth: { patch: fillRoundedPath('M-5 55H5Q4 62 0 64Q-4 62 -5 55Z', hair.base, 1) },
  }),
  facial_hair_pencil: ({ facialHair: hair }) => ({
    overMouth: { mustache: strokeTapered(mirrorPath('M1 36Q11 33 21 39'), hair.shade, 3.4) },
  }),
  facial_hair_walrus: ({ facialHair: hair }) => ({
    overMouth: {
      mustache: fillRoundedPath(
        'M0 32C16 26 30 35 29 49Q20 43 0 41.5Q-20 43 -29 49C-30 35 -16 26 0 32Z',
        hair.base,
        1,
      ),
      strands: strokeTapered(mirrorPath('M5 33Q8 36 8 41M15 33Q21 37 22 44'), hair.shade, 1.6, 0.7),
    },
  }),
  facial_hair_long_beard: palette =>
    createBeard(
      palette,
      'C78 44 58 62 34 72Q32 90 21 99L18 94Q14 107 3 113Q-8 106 -11 94L-14 98Q-20 86 -21 68C-54 62 -78 44 -71 0Z',
      'M65 30Q61 46 50 55M44 48Q38 58 28 63M15 62Q16 78 11 92M5 70Q7 90 2 103',
    ),
};
