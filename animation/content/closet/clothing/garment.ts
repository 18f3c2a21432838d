import { colord } from 'colord';
import { PART_LENGTHS } from '../../../engine/rig/proportions';
import {
  fillPath,
  outlinePath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath } from '../../../engine/shapes/paths';
import type { Primitive } from '../../../engine/shapes/shape';
import { BARE_FOREARM_PATH, BARE_UPPER_ARM_PATH, createLimbPath } from '../body/limbs';
import { createTorsoMaterial, type Material } from '../palette';
import type { SleeveArt } from '../partFormats';
import { CLOTHING_RAMPS, GOLD_RAMP, INK, WHITE, type Ramp } from '../ramps';
import { createDrapeGradient } from './drapedSkirts';

export const WHITE_CLOTH = createTorsoMaterial(CLOTHING_RAMPS.white);
export const SILVER = '#D5D9E6';

/** Perceived brightness, from 0 to 1. */
const MAX_BRIGHTNESS_UNDER_WHITE = 0.88;
const TORSO_PATH =
  'M-14 -86H14C30 -83 36 -74 36 -58L38 -8Q38 -3 33 -2Q0 5 -33 -2Q-38 -3 -38 -8L-36 -58C-36 -74 -30 -83 -14 -86Z';
export const TUNIC_PATH =
  'M-14 -86H14C30 -83 36 -74 36 -58Q37 -20 43 20Q0 30 -43 20Q-37 -20 -36 -58C-36 -74 -30 -83 -14 -86Z';
export const BLAZER_PATH =
  'M-14 -86H14C30 -83 36 -74 36 -58L39 2Q22 10 9 5L2 -6L-5 5Q-22 10 -39 2L-36 -58C-36 -74 -30 -83 -14 -86Z';
export const COAT_PATH =
  'M-14 -86H14C30 -83 36 -74 36 -58Q36 -16 43 19Q24 25 6 23L2 12L-2 23Q-24 25 -43 19Q-36 -16 -36 -58C-36 -74 -30 -83 -14 -86Z';
/** Continues an outline from the lead armpit, around the waist and hips, to the rear armpit. */
export const FITTED_WAIST = 'Q35 -38 32 -24Q37 -12 38 2Q0 10 -38 2Q-37 -12 -32 -24Q-35 -38 -36 -54';
export const FITTED_PATH = `M-14 -86H14C30 -83 36 -74 36 -54${FITTED_WAIST}C-36 -74 -30 -83 -14 -86Z`;
export const LAPELS_PATH =
  'M-15 -84L2 -31L-19 -56L-14 -62L-23 -67ZM19 -84L2 -31L23 -56L18 -62L27 -67Z';
export const NECKLINES = {
  scoop: 'M-16 -88H19V-82C20 -54 -17 -54 -16 -82Z',
  crew: 'M-15 -88H17V-80C14 -66 -12 -66 -15 -80Z',
  vee: 'M-15 -86H19Q14 -70 2 -60Q-10 -70 -15 -86Z',
};

const UPPER_SLEEVE_PATH = createLimbPath(13, 12, PART_LENGTHS.upperArm);
const LOWER_SLEEVE_PATH = 'M-12 0A12 12 0 0 1 12 0Q13 16 11 27H-11Q-13 16 -12 0Z';

export function drawBodice(cloth: Material, path = TORSO_PATH): NamedShapes {
  return {
    bodice: fillPath(path, cloth.surface),
    folds: strokeTapered(
      'M-22 -66Q-21 -44 -34 -24M36 -26Q30 -16 18 -12M34 -52Q32 -44 27 -39',
      INK,
      3.4,
      0.11,
    ),
  };
}

/** Draws a bodice whose shading continues into a draped skirt. */
export function drawDrapedBodice(cloth: Material, path: string): NamedShapes {
  return { bodice: fillPath(path, createDrapeGradient(cloth)) };
}

export function drawBareShoulders(skin: Ramp): NamedShapes {
  return {
    shoulders: fillPath('M-14 -88H14C30 -83 36 -74 35 -48H-35C-36 -74 -30 -83 -14 -88Z', skin.base),
    chinShadow: fillPath('M-16 -88H18V-76Q0 -66 -16 -76Z', skin.shade),
  };
}

export function drawNeckline(path: string, skin: Ramp, trimColor: string): NamedShapes {
  return { neckline: outlinePath(path, skin.shade, trimColor, 3.4) };
}

export function drawRibbedHem(color: string): NamedShapes {
  return { hem: strokePath('M-33.5 -5Q0 2 33.5 -5', color, 8) };
}

export function drawLongSleeves(
  cloth: Material,
  cuffColor = cloth.shade,
  details: Partial<SleeveArt> = {},
): SleeveArt {
  return {
    upperArm: { sleeve: fillPath(UPPER_SLEEVE_PATH, cloth.limb), ...details.upperArm },
    forearm: {
      sleeve: fillPath(LOWER_SLEEVE_PATH, cloth.limb),
      ...details.forearm,
      cuff: strokePath('M-8 27Q0 28.5 8 27', cuffColor, 7),
    },
  };
}

export function drawBellSleeves(cloth: Material, trimColor: string): SleeveArt {
  return {
    upperArm: drawLongSleeves(cloth).upperArm,
    forearm: {
      sleeve: fillPath('M-12 0A12 12 0 0 1 12 0Q13 16 19 28Q0 33 -19 28Q-13 16 -12 0Z', cloth.limb),
      trim: strokePath('M-18 28Q0 33 18 28', trimColor, 3.4),
    },
  };
}

export function drawBareArms(skin: Material, details?: NamedShapes): SleeveArt {
  return {
    upperArm: { arm: fillPath(BARE_UPPER_ARM_PATH, skin.limb), ...details },
    forearm: { arm: fillPath(BARE_FOREARM_PATH, skin.limb) },
  };
}

export function drawShortSleeves(
  cloth: Material,
  arm: Material,
  trimColor = cloth.shade,
): SleeveArt {
  return drawBareArms(arm, {
    sleeve: fillPath('M-13 0A13 13 0 0 1 13 0L14 20Q0 25 -14 20Z', cloth.limb),
    trim: strokePath('M-12.8 20Q0 24.5 12.8 20', trimColor, 3),
  });
}

function isPale(cloth: Ramp): boolean {
  return colord(cloth.base).brightness() > MAX_BRIGHTNESS_UNDER_WHITE;
}

/** Returns a gold that is visible on `cloth`. */
export function getEmbroideryColor(cloth: Ramp): string {
  return isPale(cloth) ? GOLD_RAMP.shade : GOLD_RAMP.light;
}

/** Returns a color for prints and trim that is visible on `cloth`. */
export function getContrastColor(cloth: Ramp): string {
  return isPale(cloth) ? CLOTHING_RAMPS.denim.shade : WHITE;
}

export function drawButtons(rowYs: number[], color: string, x = 2): Primitive {
  return fillPath(rowYs.map(y => createEllipsePath(x, y, 1.9)).join(''), color);
}

export function drawShirtCollar(color: string, edgeColor: string): Primitive {
  return outlinePath(
    'M-15 -84L2 -68L-8 -60Q-19 -68 -20 -80ZM19 -84L2 -68L12 -60Q23 -68 24 -80Z',
    color,
    edgeColor,
    1.2,
  );
}
