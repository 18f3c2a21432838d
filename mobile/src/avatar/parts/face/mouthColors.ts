import { colord } from 'colord';
import type { Ramp } from '../../ramps';

export const MOUTH_INTERIOR = '#54172B';
export const TONGUE = '#FF7189';

/** Returns a wine red that is darker than every tone of `skin`. */
export function getMouthLineColor(skin: Ramp): string {
  return colord({ h: 349, s: 50, l: colord(skin.shade).toHsl().l * 0.46 }).toHex();
}

export function getNaturalLipColor(skin: Ramp): string {
  const { s, l } = colord(skin.shade).toHsl();
  return colord({ h: 2, s: s * 0.85, l: 30 + l * 0.48 }).toHex();
}
