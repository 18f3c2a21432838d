import { INK, WHITE, type Ramp } from '../../ramps';
import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../namedShapes';
import type { PartsById } from '../partFormats';
import { taperPath } from '../curves';
import { createEllipsePath, mirrorPath, repeatPath, transformPath } from '../paths';
import type { MouthArt } from './faceFormats';
import {
  adaptLipstickColor,
  getMouthLineColor,
  getNaturalLipColor,
  MOUTH_INTERIOR,
} from './faceColors';

const FRONT_TEETH = { path: mirrorPath('M0.4 0H6V6Q6 8 4 8H0.4Z'), color: WHITE };
const FANGS = { path: mirrorPath('M4 0.5L10 -0.5L7.5 9Z'), color: WHITE };
const TOOTH_GAP = { path: 'M-0.8 -1H0.8L1.1 5H-1.1Z', color: MOUTH_INTERIOR };
const BRACES = {
  path:
    'M-11 2.2H11V3.2H-11Z' +
    repeatPath('M-1.4 1.2H1.4V4.2H-1.4Z', [{ x: -7.5 }, { x: -2.5 }, { x: 2.5 }, { x: 7.5 }]),
  color: '#6F8FC9',
};

function drawSmile(curves: string, skin: Ramp): NamedShapes {
  return {
    lowerLip: strokeTapered(
      transformPath(curves, { y: 3, scaleX: 0.85 }),
      getNaturalLipColor(skin),
      3.6,
      0.6,
    ),
    line: fillRoundedPath(taperPath(curves, 1.8), getMouthLineColor(skin), 1.1),
  };
}

function createLips(outline: string, color: string, skin: Ramp): MouthArt {
  return {
    resting: {
      lips: fillRoundedPath(outline, color, 0.6),
      line: strokeTapered('M-14 -1.5Q0 6.5 14 -1.5', getMouthLineColor(skin), 2),
      gloss: strokeTapered('M-6 5Q-2 7.5 3 6.5', WHITE, 1.8, 0.5),
    },
    widthScale: 0.95,
    lips: { color, width: 2.4 },
  };
}

function createGrin(skin: Ramp, teethDetail?: MouthArt['teethDetail']): MouthArt {
  return {
    resting: {
      teeth: outlinePath(
        'M-15 -3Q0 0 15 -3C12 11 -12 11 -15 -3Z',
        WHITE,
        getMouthLineColor(skin),
        2,
      ),
      ...(teethDetail && { detail: fillPath(teethDetail.path, teethDetail.color) }),
    },
    widthScale: 1.08,
    teethDetail,
  };
}

function createOverbite(skin: Ramp, teethDetail: NonNullable<MouthArt['teethDetail']>): MouthArt {
  const lineColor = getMouthLineColor(skin);
  return {
    resting: {
      teeth: outlinePath(
        transformPath(teethDetail.path, { y: 1 }),
        teethDetail.color,
        lineColor,
        0.8,
      ),
      line: strokePath('M-13 -2.5Q0 5 13 -2.5', lineColor, 3),
    },
    widthScale: 1,
    teethDetail,
  };
}

export const MOUTHS: PartsById<MouthArt> = {
  mouth_smile: ({ skin }) => ({ resting: drawSmile('M-12 -2Q0 8 12 -2', skin), widthScale: 1 }),
  mouth_small: ({ skin }) => ({ resting: drawSmile('M-7 0Q0 7 7 0', skin), widthScale: 0.78 }),
  mouth_dimples: ({ skin }) => ({
    resting: drawSmile('M-17 -3Q0 10 17 -3', skin),
    widthScale: 1.12,
    marks: { dimples: strokeTapered(mirrorPath('M20 -8Q25 -5 23 2'), skin.shade, 2.2) },
  }),
  mouth_grin: ({ skin }) => createGrin(skin),
  mouth_full: ({ skin }) =>
    createLips(
      'M-14 -1.5Q-6 -7 0 -4Q6 -7 14 -1.5C11 12.5 -11 12.5 -14 -1.5Z',
      getNaturalLipColor(skin),
      skin,
    ),
  mouth_gap: ({ skin }) => createGrin(skin, TOOTH_GAP),
  mouth_braces: ({ skin }) => createGrin(skin, BRACES),
  mouth_bunny: ({ skin }) => createOverbite(skin, FRONT_TEETH),
  mouth_kitten: ({ skin }) => ({
    resting: drawSmile('M-13 -1Q-7 8 0 0Q7 8 13 -1', skin),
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
      'M-14 -1.5L-4.5 -6L0 -3L4.5 -6L14 -1.5Q8 10 0 10Q-8 10 -14 -1.5Z',
      adaptLipstickColor('#E5294D', skin),
      skin,
    ),
    marks: { beautyMark: fillPath(createEllipsePath(22, -6, 1.5), INK, 0.8) },
  }),
  mouth_gloss: ({ skin }) =>
    createLips(
      'M-11 0C-7 -6 -2 -5 0 -2.5C2 -5 7 -6 11 0C8 12 -8 12 -11 0Z',
      adaptLipstickColor('#F773AE', skin),
      skin,
    ),
  mouth_fangs: ({ skin }) => createOverbite(skin, FANGS),
};
