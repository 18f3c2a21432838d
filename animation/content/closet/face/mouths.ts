import { taperPath } from '../../../engine/shapes/curves';
import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import {
  createEllipsePath,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../../../engine/shapes/paths';
import type { PartsById } from '../partFormats';
import { INK, WHITE, type Ramp } from '../ramps';
import {
  adaptLipstickColor,
  getLowerLipOpacity,
  getMouthLineColor,
  getMouthLineScale,
  getNaturalLipColor,
  getNoseShadowColor,
  MOUTH_INTERIOR,
} from './faceColors';
import type { MouthArt, TeethDetail } from './faceFormats';

const FRONT_TEETH = { path: mirrorPath('M0.4 0H6V6Q6 8 4 8H0.4Z'), color: WHITE };
const FANGS = { path: mirrorPath('M4 0.5L10 -0.5L7.5 9Z'), color: WHITE };
const TOOTH_GAP = { path: 'M-0.8 -1H0.8L1.1 5H-1.1Z', color: MOUTH_INTERIOR };
const BRACES = {
  path:
    'M-9.5 2.2H9.5V3.2H-9.5Z' +
    repeatPath('M-1.4 1.2H1.4V4.2H-1.4Z', [{ x: -7.5 }, { x: -2.5 }, { x: 2.5 }, { x: 7.5 }]),
  color: '#6F8FC9',
};

const COLORED_BRACES = { path: transformPath(BRACES.path, { scaleX: 1.25 }), color: '#E0479E' };
const SMILING_LIPS_PATH = 'M-14 -2Q-8 -1 -4 -2Q0 0.5 4 -2Q8 -1 14 -2C10 13 -10 13 -14 -2Z';
const FULL_LIPS_PATH = 'M-16 -3Q-8 -2.5 -4 -3.5Q0 -1.5 4 -3.5Q8 -2.5 16 -3C11 13 -11 13 -16 -3Z';

function drawSmile(curves: string, lowerLipCurve: string, skin: Ramp): NamedShapes {
  const scale = getMouthLineScale(skin);
  // A wider line would cover the lip.
  const lowerLipPath = transformPath(lowerLipCurve, { y: 4 * (scale - 1) });
  return {
    lips: strokeTapered(lowerLipPath, getNaturalLipColor(skin), 5, getLowerLipOpacity(skin)),
    line: fillRoundedPath(taperPath(curves, 1.4 * scale), getMouthLineColor(skin), 1.3 * scale),
  };
}

function createLips(outline: string, teethPath: string, color: string, skin: Ramp): MouthArt {
  return {
    resting: {
      lips: fillRoundedPath(outline, color, 0.6),
      teeth: outlinePath(teethPath, WHITE, getMouthLineColor(skin), 1.1),
      gloss: strokeTapered('M-6 7Q-2 9 3 8.2', WHITE, 1.5, 0.45),
    },
    lipsPath: outline,
    widthScale: 0.95,
    lips: { color, width: 2.2 },
  };
}

function createGrin(outline: string, skin: Ramp, teethDetail: TeethDetail): MouthArt {
  return {
    resting: {
      teeth: outlinePath(outline, WHITE, getMouthLineColor(skin), 1.8),
      detail: fillPath(teethDetail.path, teethDetail.color),
    },
    lipsPath: transformPath(outline, { scaleX: 1.12, scaleY: 1.35, y: -0.5 }),
    widthScale: 1.08,
    teethDetail,
  };
}

function createOverbite(skin: Ramp, teethDetail: TeethDetail): MouthArt {
  const lineColor = getMouthLineColor(skin);
  return {
    resting: {
      teeth: outlinePath(
        transformPath(teethDetail.path, { y: 1 }),
        teethDetail.color,
        lineColor,
        0.8,
      ),
      line: strokePath('M-15 -4Q0 7 15 -4', lineColor, 3 * getMouthLineScale(skin)),
    },
    lipsPath: transformPath(SMILING_LIPS_PATH, { y: -1.5, scaleY: 1.25 }),
    widthScale: 1,
    teethDetail,
  };
}

export const MOUTHS: PartsById<MouthArt> = {
  mouth_smile: ({ skin }) => ({
    resting: drawSmile('M-14 -2Q0 11 14 -2', 'M-13 0Q0 15 13 0', skin),
    lipsPath: SMILING_LIPS_PATH,
    widthScale: 1,
  }),
  mouth_small: ({ skin }) => ({
    resting: drawSmile('M-8 1Q2 7.5 10.5 -1.5', 'M-7.5 2.5Q3 11.5 10 0.5', skin),
    lipsPath: transformPath(SMILING_LIPS_PATH, { x: 1.2, y: 1, rotate: -7, scale: 0.72 }),
    widthScale: 0.82,
  }),
  mouth_dimples: ({ skin }) => ({
    resting: drawSmile('M-19 -4Q0 13 19 -4', 'M-16 0Q0 15 16 0', skin),
    lipsPath: transformPath(SMILING_LIPS_PATH, { scaleX: 1.25 }),
    widthScale: 1.12,
    marks: {
      dimples: strokeTapered(mirrorPath('M18 -9Q24 -8 24.5 -1'), getNoseShadowColor(skin), 2.2),
    },
  }),
  mouth_grin: ({ skin }) => ({
    resting: {
      interior: outlinePath(
        'M-17 -4Q0 1 17 -4C13 12 -13 12 -17 -4Z',
        MOUTH_INTERIOR,
        getMouthLineColor(skin),
        1.6,
      ),
      teeth: fillPath('M-15.6 -2.8Q0 1.6 15.6 -2.8L13.4 1.4Q0 8.5 -13.4 1.4Z', WHITE),
    },
    lipsPath: 'M-18.5 -5Q0 -2.5 18.5 -5C14 16 -14 16 -18.5 -5Z',
    widthScale: 1.12,
  }),
  mouth_full: ({ skin }) => ({
    resting: {
      lips: fillPath(FULL_LIPS_PATH, getNaturalLipColor(skin)),
      line: fillRoundedPath(
        taperPath('M-16 -3Q0 8 16 -3', 1.4),
        getMouthLineColor(skin),
        0.8 * getMouthLineScale(skin),
      ),
      gloss: strokeTapered('M-6 5.4Q-2 7.4 3 6.6', WHITE, 1.5, 0.35),
    },
    lipsPath: FULL_LIPS_PATH,
    widthScale: 1,
    lips: { color: getNaturalLipColor(skin), width: 1.8 },
  }),
  mouth_thin: ({ skin }) => ({
    resting: drawSmile('M-15 0Q0 5.5 15 0', 'M-9 4Q0 8 9 4', skin),
    lipsPath: transformPath(SMILING_LIPS_PATH, { y: 0.5, scaleY: 0.62 }),
    widthScale: 1,
  }),
  mouth_crooked: ({ skin }) => ({
    resting: drawSmile('M-13 2Q4 8 16 -5', 'M-10 4Q5 12 14 -1', skin),
    lipsPath: transformPath(SMILING_LIPS_PATH, { x: 1.5, y: -0.5, rotate: -12 }),
    widthScale: 1,
  }),
  mouth_plump: ({ skin }) =>
    createLips(
      'M-19 -2Q-11 -4 -5 -6.5Q0 -4 5 -6.5Q11 -4 19 -2C14 17 -14 17 -19 -2Z',
      'M-17 -1.5Q0 2.5 17 -1.5Q0 9 -17 -1.5Z',
      getNaturalLipColor(skin),
      skin,
    ),
  mouth_wide_braces: ({ skin }) =>
    createGrin('M-20 -6Q0 0 20 -6C16 15 -16 15 -20 -6Z', skin, COLORED_BRACES),
  mouth_gap: ({ skin }) => createGrin('M-13 -4Q0 1 13 -4C11 11 -11 11 -13 -4Z', skin, TOOTH_GAP),
  mouth_braces: ({ skin }) => createGrin('M-17 -5Q0 0 17 -5C14 13 -14 13 -17 -5Z', skin, BRACES),
  mouth_bunny: ({ skin }) => createOverbite(skin, FRONT_TEETH),
  mouth_kitten: ({ skin }) => ({
    resting: drawSmile('M-14 -2Q-8 8 0 1Q8 8 14 -2', 'M-7 5Q0 8 7 5', skin),
    lipsPath: transformPath(SMILING_LIPS_PATH, { scale: 0.85 }),
    widthScale: 0.9,
    marks: {
      whiskers: strokeTapered(
        mirrorPath('M30 -9Q39 -12 48 -12M30 -4Q39 -4 47 -2'),
        getMouthLineColor(skin),
        1.6,
        0.7,
      ),
    },
  }),
  mouth_lipstick: ({ skin }) => ({
    ...createLips(
      'M-17 -4Q-10 -3 -4.5 -5.5L0 -3.2L4.5 -5.5Q10 -3 17 -4C12 16 -12 16 -17 -4Z',
      'M-15 -2.8Q0 2.5 15 -2.8Q0 12 -15 -2.8Z',
      adaptLipstickColor('#E5294D', skin),
      skin,
    ),
    marks: { beautyMark: fillPath(createEllipsePath(22, -6, 1.5), INK, 0.8) },
  }),
  mouth_gloss: ({ skin }) =>
    createLips(
      'M-14 -2.5Q-8 -2 -5 -3.2Q-2 -4 0 -2Q2 -4 5 -3.2Q8 -2 14 -2.5C12 15 -12 15 -14 -2.5Z',
      'M-13 -2Q0 5 13 -2Q0 9.5 -13 -2Z',
      adaptLipstickColor('#F773AE', skin),
      skin,
    ),
  mouth_fangs: ({ skin }) => createOverbite(skin, FANGS),
};
