import { DEFAULT_AVATAR, type ColorId, type ColorSlot, type OptionalColorSlot } from '@poppet/core';
import { colord } from 'colord';
import type { Gradient, GradientStop } from '../../engine/shapes/shape';
import { findEntry, resolveEntry } from '../resolveEntry';
import {
  CLOTHING_RAMPS,
  EYE_RAMPS,
  FRAME_RAMPS,
  HAIR_RAMPS,
  MAKEUP_RAMPS,
  type Ramp,
} from './ramps';

/** A ramp with gradients in drawing units, so that adjacent shapes join without a seam. */
export interface Material extends Ramp {
  /** Lighter than `light`, for specular highlights. */
  sheen: string;
  /** Darker than `shade`, for thin lines. */
  crease: string;
  surface: Gradient;
  /** Shades a cylinder along the y axis. */
  limb: Gradient;
}

export interface Palette {
  skin: Material;
  hair: Material;
  eyes: Ramp;
  top: Material;
  bottom: Material;
  facialHair: Ramp;
  // Undefined selects the item's own color.
  headwear?: Ramp;
  shoes?: Ramp;
  glasses?: Ramp;
  makeup?: Ramp;
}

type RequiredColorSlot = Exclude<ColorSlot, OptionalColorSlot>;

/** The center of a surface's light tone, and the distance from it to the shade tone. */
interface Lighting {
  cx: number;
  cy: number;
  r: number;
  /** The fraction of `r` at which the base tone lies. */
  baseOffset?: number;
}

/** The light tone lies behind the eyes and mouth, where dark skin needs the contrast. */
const HEAD_LIGHTING: Lighting = { cx: -5, cy: 4, r: 92, baseOffset: 0.62 };
const HAIR_LIGHTING: Lighting = { cx: -26, cy: -66, r: 215, baseOffset: 0.36 };
const HAT_LIGHTING: Lighting = { cx: -30, cy: -92, r: 130 };
const TORSO_LIGHTING: Lighting = { cx: -12, cy: -62, r: 78 };
const HIP_LIGHTING: Lighting = { cx: -18, cy: -4, r: 82 };

const RAMPS_BY_COLOR_SLOT: Record<ColorSlot, Record<string, Ramp>> = {
  hair: HAIR_RAMPS,
  eyes: EYE_RAMPS,
  top: CLOTHING_RAMPS,
  bottom: CLOTHING_RAMPS,
  headwear: CLOTHING_RAMPS,
  shoes: CLOTHING_RAMPS,
  facialHair: HAIR_RAMPS,
  glasses: FRAME_RAMPS,
  makeup: MAKEUP_RAMPS,
};

function createGradientStops({ light, base, shade }: Ramp, baseOffset = 0.55): GradientStop[] {
  return [
    { offset: 0, color: light },
    { offset: baseOffset, color: base },
    { offset: 1, color: shade },
  ];
}

export function createMaterial(ramp: Ramp, { baseOffset, ...circle }: Lighting): Material {
  return {
    ...ramp,
    sheen: colord(ramp.light).lighten(0.11).toHex(),
    crease: colord(ramp.shade).darken(0.06).desaturate(0.06).toHex(),
    surface: {
      type: 'radial',
      ...circle,
      stops: createGradientStops(ramp, baseOffset),
      isUserSpace: true,
    },
    limb: {
      type: 'linear',
      x1: -20,
      y1: 0,
      x2: 20,
      y2: 0,
      stops: createGradientStops(ramp),
      isUserSpace: true,
    },
  };
}

export function createHatMaterial(ramp: Ramp): Material {
  return createMaterial(ramp, HAT_LIGHTING);
}

export function createTorsoMaterial(ramp: Ramp): Material {
  return createMaterial(ramp, TORSO_LIGHTING);
}

export function createPalette(
  ramps: Record<'skin' | RequiredColorSlot, Ramp> & Partial<Record<OptionalColorSlot, Ramp>>,
): Palette {
  return {
    ...ramps,
    facialHair: ramps.facialHair ?? ramps.hair,
    skin: createMaterial(ramps.skin, HEAD_LIGHTING),
    hair: createMaterial(ramps.hair, HAIR_LIGHTING),
    top: createTorsoMaterial(ramps.top),
    bottom: createMaterial(ramps.bottom, HIP_LIGHTING),
  };
}

export function getRamp(colorSlot: RequiredColorSlot, colorId: ColorId): Ramp {
  return resolveEntry(RAMPS_BY_COLOR_SLOT[colorSlot], colorId, DEFAULT_AVATAR.colors[colorSlot]);
}

/** Returns undefined for null, and for a color that this release does not know. */
export function findRamp(colorSlot: ColorSlot, colorId: ColorId | null): Ramp | undefined {
  return findEntry(RAMPS_BY_COLOR_SLOT[colorSlot], colorId);
}
