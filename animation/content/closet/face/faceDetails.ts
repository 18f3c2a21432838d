import { taperPath } from '../../../engine/shapes/curves';
import { fillPath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, mirrorPath } from '../../../engine/shapes/paths';
import { findEntry } from '../../resolveEntry';
import type { Material } from '../palette';
import { GOLD_RAMP } from '../ramps';
import { getNoseShadowColor } from './faceColors';

/** From back to front. Details of one pigment share a shape, which limits the native view count. */
function createPigments(skin: Material) {
  return {
    pale: { color: '#FFF1E8', opacity: 0.78 },
    red: { color: '#C93A55', opacity: 0.4 },
    shadow: { color: getNoseShadowColor(skin), opacity: 0.95 },
    dark: { color: '#2E1710', opacity: 0.85 },
    vermilion: { color: '#C81432', opacity: 1 },
    gold: { color: GOLD_RAMP.base, opacity: 1 },
  };
}

interface FaceDetail {
  pigment: keyof ReturnType<typeof createPigments>;
  /** Filled path data in face coordinates. */
  path: string;
  isHiddenByBeard?: boolean;
}

/** `centers` lists points as path data does: "x y, x y". */
function createSpots(centers: string, radius: number): string {
  return centers
    .split(',')
    .map(center => center.trim().split(' ').map(Number))
    .map(([x = 0, y = 0]) => createEllipsePath(x, y, radius))
    .join('');
}

function createMirroredLines(curves: string, width: number): string {
  return taperPath(mirrorPath(curves), width);
}

export const FACE_DETAILS: Record<string, FaceDetail> = {
  face_detail_freckles: {
    pigment: 'shadow',
    path: mirrorPath(createSpots('17 29, 25 27, 32 31, 39 27, 24 34, 44 32, 37 36', 1.4)),
  },
  face_detail_dense_freckles: {
    pigment: 'shadow',
    path:
      mirrorPath(createSpots('8 20, 14 26, 21 30, 29 27, 35 33, 43 28, 50 24, 29 36', 1.5)) +
      mirrorPath(createSpots('3 14, 20 25, 48 33, 42 37, 53 29, 7 -8, 13 -24, 4 -19', 1.1)),
  },
  face_detail_cheek_mole: { pigment: 'dark', path: createSpots('-41 29', 2.3) },
  face_detail_lip_mole: { pigment: 'dark', path: createSpots('24 37', 1.8) },
  face_detail_dimples: {
    pigment: 'shadow',
    path: createMirroredLines('M27 37Q31 42 27 48', 2.6),
    isHiddenByBeard: true,
  },
  face_detail_cleft_chin: {
    pigment: 'shadow',
    path: taperPath('M0 55Q1 59 0 64', 3),
    isHiddenByBeard: true,
  },
  face_detail_forehead_lines: {
    pigment: 'shadow',
    path: taperPath(
      'M-27 -24Q0 -30 27 -24M-21 -32Q0 -37 21 -32M-4 -16Q-2 -11 -4 -6M4 -16Q2 -11 4 -6',
      2,
    ),
  },
  face_detail_eye_lines: {
    pigment: 'shadow',
    path: createMirroredLines('M45 7Q50 5 54 1M46 11Q51 11 56 11M45 15Q50 17 53 21', 2),
  },
  face_detail_smile_lines: {
    pigment: 'shadow',
    path: createMirroredLines('M13 28Q28 35 25 52', 2.6),
    isHiddenByBeard: true,
  },
  face_detail_eye_bags: {
    pigment: 'shadow',
    path: createMirroredLines('M17 21Q28 30 41 21', 2.4),
  },
  face_detail_age_spots: {
    pigment: 'shadow',
    path:
      createSpots('47 -14, -47 26', 2.6) +
      createSpots('52 -7, 41 -24, -52 20, -44 -21, 48 28', 1.7),
  },
  face_detail_vitiligo: {
    pigment: 'pale',
    path:
      'M-8 -8C-2 -14 -10 -17 -12 -23C-16 -34 -26 -28 -33 -30C-45 -30 -44 -20 -48 -14C-50 -6 -42 -4 -36 -7C-26 -10 -14 -2 -8 -8Z' +
      'M-50 16C-58 20 -52 28 -50 33C-48 42 -38 39 -33 45C-26 51 -20 44 -19 38C-13 32 -18 27 -26 28C-36 29 -44 24 -50 16Z' +
      'M28 29C31 23 37 27 41 24C50 20 53 29 47 33C44 38 38 35 34 38C28 39 25 34 28 29Z' +
      'M12 -27C14 -33 20 -29 24 -31C30 -29 27 -23 21 -23C17 -20 11 -22 12 -27Z' +
      createSpots('50 15, 3 -16', 2.4),
  },
  face_detail_birthmark: {
    pigment: 'red',
    path: 'M30 -21C36 -30 49 -23 49 -12C57 -5 50 4 54 13C57 25 46 36 37 33C27 33 30 26 35 22C46 17 45 3 38 -3C31 -8 25 -14 30 -21Z',
  },
  face_detail_acne: {
    pigment: 'red',
    path:
      createSpots('-44 28, -35 34, 37 30, 46 25, -8 -22, 11 -25', 2.2) +
      createSpots('-48 21, 43 34, 3 -17', 1.5),
  },
  face_detail_scar: {
    pigment: 'shadow',
    path: taperPath('M-49 19Q-44 28 -35 35M-49 26Q-46 24 -42 22M-44 32Q-41 30 -38 27', 2.4),
  },
  face_detail_rosy_cheeks: { pigment: 'red', path: mirrorPath(createEllipsePath(41, 30, 10, 6.5)) },
  face_detail_bindi: { pigment: 'vermilion', path: createSpots('0 -12', 3.6) },
  face_detail_nose_stud: { pigment: 'gold', path: createSpots('-9 27', 2.2) },
};

export function drawFaceDetails(itemIds: string[], skin: Material, hasBeard: boolean): NamedShapes {
  const details = itemIds
    .flatMap(itemId => findEntry(FACE_DETAILS, itemId) ?? [])
    .filter(({ isHiddenByBeard }) => !(hasBeard && isHiddenByBeard));
  return Object.fromEntries(
    Object.entries(createPigments(skin)).flatMap(([name, { color, opacity }]) => {
      const paths = details.filter(({ pigment }) => pigment === name).map(({ path }) => path);
      return paths.length > 0 ? [[name, fillPath(paths.join(''), color, opacity)]] : [];
    }),
  );
}
