import { colord } from 'colord';
import type { Palette } from '../palette';
import type { Ramp } from '../ramps';

// Each function derives its result from the skin, so that a feature is visible on every skin tone.

export const EYELINER = '#120812';
export const MOUTH_INTERIOR = '#3F0D1E';
export const TONGUE = '#FF7189';

/** On skin of this lightness, brows and mouth lines are black. */
const BLACK_LINE_SKIN_LIGHTNESS = 14;
const BROW_LIGHTNESS_RATIO = 0.62;
/** Yellow and lime look brighter than other hues of the same lightness. */
const BRIGHT_HUES = { min: 42, max: 100, browLightnessRatio: 0.46 };
const MOUTH_LINE_LIGHTNESS_RATIO = 0.52;

/** Returns a percentage, from about 18 for the darkest skin to 80 for the lightest. */
function getLightness(skin: Ramp): number {
  return colord(skin.shade).toHsl().l;
}

function getLineLightness(skin: Ramp, ratio: number): number {
  return (getLightness(skin) - BLACK_LINE_SKIN_LIGHTNESS) * ratio;
}

export function getBrowColor({ hair, skin }: Palette): string {
  const { h, s, l } = colord(hair.shade).toHsl();
  const isBrightHue = h >= BRIGHT_HUES.min && h <= BRIGHT_HUES.max;
  const ratio = isBrightHue ? BRIGHT_HUES.browLightnessRatio : BROW_LIGHTNESS_RATIO;
  return colord({ h, s, l: Math.min(l, getLineLightness(skin, ratio)) }).toHex();
}

export function getMouthLineColor(skin: Ramp): string {
  return colord({ h: 349, s: 50, l: getLineLightness(skin, MOUTH_LINE_LIGHTNESS_RATIO) }).toHex();
}

export function getNoseShadowColor(skin: Ramp): string {
  const { h, s, l } = colord(skin.shade).toHsl();
  return colord({ h, s: s * 0.9, l: 5 + l * 0.82 }).toHex();
}

export function getNaturalLipColor(skin: Ramp): string {
  const { s, l } = colord(skin.shade).toHsl();
  return colord({ h: 8, s: s * 0.85, l: 44 + l * 0.34 }).toHex();
}

/** A tint contrasts more with darker skin, so it needs less opacity there. */
export function adaptTintOpacity(opacity: number, skin: Ramp): number {
  return opacity * (0.5 + getLightness(skin) / 150);
}

/** A highlight separates a dark line from dark skin, and light skin needs almost none. */
export function getHighlightOpacity(skin: Ramp): number {
  return 0.8 - getLightness(skin) / 120;
}

/** A mouth line contrasts less with darker skin, so it is up to 35% wider there. */
export function getMouthLineScale(skin: Ramp): number {
  return Math.max(1, 1.58 - getLightness(skin) / 80);
}

/** A lighter lower lip keeps a plain mouth visible on dark skin. */
export function getLowerLipOpacity(skin: Ramp): number {
  return 1.1 - getLightness(skin) / 95;
}

/** Deepens `color` for darker skin. */
export function adaptLipstickColor(color: string, skin: Ramp): string {
  const { h, s, l } = colord(color).toHsl();
  const scale = 0.6 + getLightness(skin) / 200;
  return colord({ h, s: s * scale, l: l * scale }).toHex();
}
