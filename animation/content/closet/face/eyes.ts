import { fillPath, strokePath, strokeTapered } from '../../../engine/shapes/namedShapes';
import { mirrorPath } from '../../../engine/shapes/paths';
import { SPARKLE_PATH } from '../motifs';
import type { PartsById } from '../partFormats';
import { INK } from '../ramps';
import type { EyeArt } from './faceFormats';

export const LASHES = {
  pair: 'M-2 -3Q2 -3 5 -7Q4 -1 -1 0ZM1 1Q5 2 8 -1Q6 4 1 3.5Z',
  fan: 'M-7 -5Q-4 -7 -3 -11Q-1 -6 -4 -4ZM-3 -3Q2 -4 4 -9Q4 -2 -1 -0.5ZM0 0Q5 0 9 -4Q7 3 1 3Z',
  wing: 'M-4 -4Q4 -2 11 -7Q8 1 2 3.5Z',
  flick: 'M-2 -2.5Q3 0 7 -1Q5 2.5 1 2.5Z',
};

const ROUND: EyeArt = {
  halfWidth: 13,
  upperHeight: 13,
  lowerHeight: 12,
  taper: 0.5,
  cornerLift: 0,
  irisRadius: 10.3,
  linerWidth: 2,
};
const ALMOND: EyeArt = {
  ...ROUND,
  halfWidth: 14.5,
  upperHeight: 11.5,
  lowerHeight: 9,
  taper: 0.72,
  cornerLift: 1.5,
  irisRadius: 9,
};

export const EYES: PartsById<EyeArt> = {
  eyes_round: () => ROUND,
  eyes_lashes: () => ({ ...ROUND, linerWidth: 2.6, lashesPath: LASHES.pair }),
  eyes_almond: ({ skin }) => ({
    ...ALMOND,
    surround: strokeTapered(mirrorPath('M17 -1Q28 -11 41 -2'), skin.crease, 1.6),
  }),
  eyes_monolid: () => ({
    ...ALMOND,
    upperHeight: 9,
    lowerHeight: 8,
    taper: 0.66,
    irisRadius: 8.6,
    linerWidth: 2.6,
    lashesPath: LASHES.flick,
  }),
  eyes_bold: () => ({
    ...ROUND,
    halfWidth: 12.5,
    upperHeight: 9.5,
    lowerHeight: 10.5,
    taper: 0.38,
    irisRadius: 9,
  }),
  eyes_gentle: () => ({
    ...ALMOND,
    halfWidth: 14,
    upperHeight: 13.5,
    lowerHeight: 7.5,
    taper: 0.56,
    cornerLift: -3.5,
    irisRadius: 10,
  }),
  eyes_wise: ({ skin }) => ({
    ...ALMOND,
    halfWidth: 12.5,
    upperHeight: 11,
    lowerHeight: 7,
    cornerLift: -1,
    irisRadius: 8,
    surround: strokeTapered(
      mirrorPath('M44 9Q48 8 51 5M44 13Q48 13 52 15M20 21Q30 26 40 19'),
      skin.shade,
      1.8,
    ),
  }),
  eyes_hooded: ({ skin }) => ({
    ...ALMOND,
    upperHeight: 7.5,
    lowerHeight: 8.5,
    cornerLift: -1,
    irisRadius: 8.2,
    surround: strokeTapered(mirrorPath('M15 2Q30 -7 46 8'), skin.crease, 2.4),
  }),
  eyes_narrow: () => ({
    ...ALMOND,
    upperHeight: 7,
    lowerHeight: 5.5,
    irisRadius: 7.6,
    linerWidth: 2.4,
  }),
  eyes_upturned: () => ({
    ...ALMOND,
    upperHeight: 10,
    lowerHeight: 8,
    cornerLift: 4.5,
    irisRadius: 8.4,
  }),
  eyes_deep_set: ({ skin }) => ({
    ...ALMOND,
    halfWidth: 12.5,
    upperHeight: 8.5,
    lowerHeight: 7.5,
    cornerLift: 0,
    irisRadius: 7.6,
    surround: fillPath(mirrorPath('M12 10C11 -8 42 -8 44 9C40 23 16 23 12 10Z'), skin.shade, 0.55),
  }),
  eyes_small: () => ({
    ...ROUND,
    halfWidth: 10,
    upperHeight: 8.5,
    lowerHeight: 7.5,
    taper: 0.58,
    irisRadius: 6.8,
  }),
  eyes_button: () => ({
    ...ROUND,
    halfWidth: 8,
    upperHeight: 10.5,
    lowerHeight: 10.5,
    irisRadius: 10,
    linerWidth: 1.8,
  }),
  eyes_dreamy: ({ skin }) => ({
    ...ROUND,
    halfWidth: 14,
    upperHeight: 5,
    lowerHeight: 12,
    linerWidth: 2.8,
    lashesPath: LASHES.flick,
    surround: fillPath(mirrorPath('M14 9C14 -9 42 -9 42 9Q28 22 14 9Z'), skin.shade, 0.5),
  }),
  eyes_winged: () => ({
    ...ALMOND,
    cornerLift: 3,
    linerWidth: 3.2,
    lashesPath: LASHES.wing,
  }),
  eyes_sparkle: () => ({
    ...ROUND,
    halfWidth: 14.5,
    upperHeight: 14,
    lowerHeight: 15,
    taper: 0.44,
    irisRadius: 12,
    linerWidth: 2.8,
    lashesPath: LASHES.flick,
    glintPath: SPARKLE_PATH,
  }),
  eyes_glam: () => ({
    ...ALMOND,
    lowerHeight: 10.5,
    linerWidth: 3,
    lashesPath: LASHES.fan,
    surround: fillPath(
      mirrorPath('M13 9C14 -10 36 -11 49 -4Q47 6 42 10Q28 18 13 9Z'),
      '#B45CE8',
      0.6,
    ),
  }),
  eyes_doll: () => ({
    ...ROUND,
    halfWidth: 12,
    upperHeight: 14,
    lashesPath: LASHES.fan,
    surround: strokePath(mirrorPath('M33 21L34 23.5M37 18L39.5 20'), INK, 1.3),
  }),
};
