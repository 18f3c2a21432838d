import {
  fillPath,
  fillRoundedPath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import type { Gradient } from '../../../engine/shapes/shape';
import type { Material } from '../palette';
import type { HairArt } from '../partFormats';
import { HAIRLINES } from './hairlines';

/** `strands` and `highlights` are quadratic curves that follow the direction of the hair. */
export interface HairSection {
  outline: string;
  strands: string;
  highlights: string;
}

const NECK_SHADOW: Gradient = {
  type: 'radial',
  cx: 0,
  cy: 68,
  r: 88,
  isUserSpace: true,
  stops: [
    { offset: 0.45, color: '#1A080C', opacity: 0.38 },
    { offset: 1, color: '#1A080C', opacity: 0 },
  ],
};

export function drawHairSection(
  hair: Material,
  { outline, strands, highlights }: HairSection,
): NamedShapes {
  return {
    mass: fillRoundedPath(outline, hair.surface, 0.8),
    strands: strokeTapered(strands, hair.shade, 2.8, 0.7),
    highlights: strokeTapered(highlights, hair.sheen, 4.2, 0.6),
  };
}

export function drawScalp(hair: Material, section: HairSection, details?: NamedShapes): HairArt {
  return { shadowPath: section.outline, scalp: { ...drawHairSection(hair, section), ...details } };
}

/** Draws hair that hangs behind the neck, in the shadow of the head. */
export function drawLooseHair(hair: Material, section: HairSection): NamedShapes {
  return { ...drawHairSection(hair, section), neckShadow: fillPath(section.outline, NECK_SHADOW) };
}

/** Draws clipped hair through which the skin shows more toward the ears. */
export function drawFade({ base }: Material, topOpacity: number, earOpacity = 0.25): NamedShapes {
  const stops = [
    { offset: 0.35, color: base, opacity: topOpacity },
    { offset: 1, color: base, opacity: earOpacity },
  ];
  const gradient: Gradient = { type: 'linear', x1: 0, y1: 0, x2: 0, y2: 1, stops };
  return { fade: fillPath(HAIRLINES.squared, gradient) };
}

export function drawScalpShine(skin: Material): NamedShapes {
  return { shine: strokeTapered('M-46 -36Q-34 -56 -8 -57', skin.sheen, 7, 0.6) };
}
