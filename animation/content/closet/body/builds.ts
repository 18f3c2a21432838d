import type { Avatar } from '@poppet/core';
import {
  DEFAULT_BUILD,
  type BodyShape,
  type Build,
  type FaceShape,
} from '../../../engine/rig/proportions';
import { findEntry } from '../../resolveEntry';

export const FACE_SHAPES = {
  face_shape_round: DEFAULT_BUILD.face,
  face_shape_oval: { width: 0.91, chinLength: 7, jawWidth: 0.97, cheekWidth: 0.99 },
  face_shape_long: { width: 0.84, chinLength: 15, jawWidth: 1.08, cheekWidth: 1 },
  face_shape_square: { width: 0.92, chinLength: 4, jawWidth: 1.26, cheekWidth: 0.98 },
  face_shape_heart: { width: 0.98, chinLength: 8, jawWidth: 0.84, cheekWidth: 0.96 },
  face_shape_diamond: { width: 0.85, chinLength: 11, jawWidth: 0.8, cheekWidth: 1.13 },
  face_shape_pear: { width: 0.85, chinLength: 8, jawWidth: 1.14, cheekWidth: 1.15 },
  face_shape_full: { width: 0.99, chinLength: 7, jawWidth: 1.09, cheekWidth: 1.1 },
} satisfies Record<string, FaceShape>;

export const BODY_SHAPES = {
  body_shape_slim: {
    shoulderWidth: 0.85,
    chestWidth: 0.81,
    waistWidth: 0.73,
    hipWidth: 0.79,
    limbWidth: 0.8,
    bellyDepth: 0,
  },
  body_shape_average: DEFAULT_BUILD.body,
  body_shape_broad: {
    shoulderWidth: 1.26,
    chestWidth: 1.24,
    waistWidth: 1.06,
    hipWidth: 1.02,
    limbWidth: 1.2,
    bellyDepth: 0,
  },
  body_shape_curvy: {
    shoulderWidth: 1,
    chestWidth: 1.14,
    waistWidth: 0.96,
    hipWidth: 1.26,
    limbWidth: 1.15,
    bellyDepth: 1,
  },
  body_shape_heavy: {
    shoulderWidth: 1.2,
    chestWidth: 1.4,
    waistWidth: 1.56,
    hipWidth: 1.44,
    limbWidth: 1.46,
    bellyDepth: 7,
  },
} satisfies Record<string, BodyShape>;

export function getBuild(avatar: Avatar | null): Build {
  return {
    face: findEntry(FACE_SHAPES, avatar?.slots.faceShape ?? null) ?? DEFAULT_BUILD.face,
    body: findEntry(BODY_SHAPES, avatar?.slots.bodyShape ?? null) ?? DEFAULT_BUILD.body,
  };
}
