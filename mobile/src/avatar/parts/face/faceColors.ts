import { colord } from 'colord';
import type { Palette } from '../../palette';
import type { Ramp } from '../../ramps';

// Each function derives its result from the skin, so that a feature reads on every skin tone.

export const EYELINER = '#1F1222';
export const MOUTH_INTERIOR = '#54172B';
export const TONGUE = '#FF7189';

/** The lightness of the brows is at most this fraction of the skin's. */
const MAX_BROW_LIGHTNESS_RATIO = 0.56;

/** Returns a percentage, from about 16 for the darkest skin to 80 for the lightest. */
function getLightness(skin: Ramp): number {
  return colord(skin.shade).toHsl().l;
}

export function getBrowColor({ hair, skin }: Palette): string {
  const { h, s, l } = colord(hair.shade).toHsl();
  return colord({ h, s, l: Math.min(l, getLightness(skin) * MAX_BROW_LIGHTNESS_RATIO) }).toHex();
}

export function getMouthLineColor(skin: Ramp): string {
  return colord({ h: 349, s: 50, l: getLightness(skin) * 0.46 }).toHex();
}

export function getNaturalLipColor(skin: Ramp): string {
  const { s, l } = colord(skin.shade).toHsl();
  return colord({ h: 4, s: s * 0.85, l: 32 + l * 0.46 }).toHex();
}

/** A tint contrasts more with darker skin, so it needs less opacity there. */
export function adaptTintOpacity(opacity: number, skin: Ramp): number {
  return opacity * (0.5 + getLightness(skin) / 150);
}

/** Deepens `color` for darker skin. */
export function adaptLipstickColor(color: string, skin: Ramp): string {
  const { h, s, l } = colord(color).toHsl();
  const scale = 0.6 + getLightness(skin) / 200;
  return colord({ h, s: s * scale, l: l * scale }).toHex();
}
