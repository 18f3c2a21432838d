import { fillPath, strokePath, strokeTapered } from '../../../engine/shapes/namedShapes';
import { mirrorPath } from '../../../engine/shapes/paths';
import { SPARKLE_PATH } from '../motifs';
import type { PartsById } from '../partFormats';
import { INK } from '../ramps';
import type { EyeArt } from './faceFormats';

const BROWS = {
  soft: 'M-10 -1.5Q1 -7.5 12 1Q1 -3 -10 0Z',
  thin: 'M-10 -1Q2 -7.5 12 1Q2 -5.5 -10 -0.8Z',
  arched: 'M-10 -2.5Q-2 -6 5 -6.5Q11 -5 14 0Q9 -4 5 -4.5Q-2 -4 -10 -1.5Z',
  straight: 'M-10 -2.5Q2 -4.5 12 0Q2 -1.5 -10 -0.5Z',
  thick: 'M-10 -3.5Q4 -8 13 1.5Q2 -1.5 -10 1Q-12 -1 -10 -3.5Z',
  bushy: 'M-11 0.5Q-13 -3 -9 -4Q-1 -8 7 -5L6 -4Q13 -3 16 3Q2 -1 -11 0.5Z',
  short: 'M-7 -2.5Q0 -6.5 7 -0.5Q0 -2.5 -7 -1Z',
};
const LASHES = {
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
  browPath: BROWS.soft,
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
    browPath: BROWS.straight,
  }),
  eyes_bold: () => ({
    ...ROUND,
    halfWidth: 12.5,
    upperHeight: 9.5,
    lowerHeight: 10.5,
    taper: 0.38,
    irisRadius: 9,
    browPath: BROWS.thick,
  }),
  eyes_gentle: () => ({
    ...ALMOND,
    halfWidth: 14,
    upperHeight: 13.5,
    lowerHeight: 7.5,
    taper: 0.56,
    cornerLift: -3.5,
    irisRadius: 10,
    browPath: BROWS.thin,
  }),
  eyes_wise: ({ skin }) => ({
    ...ALMOND,
    halfWidth: 12.5,
    upperHeight: 11,
    lowerHeight: 7,
    cornerLift: -1,
    irisRadius: 8,
    browPath: BROWS.bushy,
    surround: strokeTapered(
      mirrorPath('M44 9Q48 8 51 5M44 13Q48 13 52 15M20 21Q30 26 40 19'),
      skin.shade,
      1.8,
    ),
  }),
  eyes_button: () => ({
    ...ROUND,
    halfWidth: 8,
    upperHeight: 10.5,
    lowerHeight: 10.5,
    irisRadius: 10,
    linerWidth: 1.8,
    browPath: BROWS.short,
  }),
  eyes_dreamy: ({ skin }) => ({
    ...ROUND,
    halfWidth: 14,
    upperHeight: 5,
    lowerHeight: 12,
    linerWidth: 2.8,
    lashesPath: LASHES.flick,
    browPath: BROWS.thin,
    surround: fillPath(mirrorPath('M14 9C14 -9 42 -9 42 9Q28 22 14 9Z'), skin.shade, 0.5),
  }),
  eyes_winged: () => ({
    ...ALMOND,
    cornerLift: 3,
    linerWidth: 3.2,
    lashesPath: LASHES.wing,
    browPath: BROWS.arched,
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
    browPath: BROWS.short,
  }),
  eyes_glam: () => ({
    ...ALMOND,
    lowerHeight: 10.5,
    linerWidth: 3,
    lashesPath: LASHES.fan,
    browPath: BROWS.arched,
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
    browPath: BROWS.thin,
    surround: strokePath(mirrorPath('M33 21L34 23.5M37 18L39.5 20'), INK, 1.3),
  }),
};
