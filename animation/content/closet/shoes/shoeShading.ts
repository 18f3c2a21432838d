import {
  fillPath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import type { Gradient } from '../../../engine/shapes/shape';
import type { Ramp } from '../ramps';

export const SHOE_PATH = 'M-13 37C-12 29 10 28 13 36C23 37 28 43 27 50H-14Q-16 43 -13 37Z';
const BARE_FOOT_PATH = 'M-9.5 31H9.5Q11 39 18 41Q26 44 25 51H-11Q-13 42 -9.5 32Z';

export const RUBBER_COLOR = '#D3CCE0';

export function createShoeGradient({ light, base, shade }: Ramp): Gradient {
  const stops = [light, base, shade].map((color, index) => ({ offset: index / 2, color }));
  return { type: 'linear', x1: -0.2, y1: -0.1, x2: 1.1, y2: 1.1, stops };
}

export function drawBareFoot(skin: Ramp, path = BARE_FOOT_PATH): NamedShapes {
  return { foot: fillPath(path, skin.base) };
}

export function drawPolishedUpper(leather: Ramp, path = SHOE_PATH): NamedShapes {
  return {
    upper: fillPath(path, createShoeGradient(leather)),
    polish: strokeTapered('M8 39Q18 38 23 45', leather.light, 3.4),
  };
}

export function drawFlatSole(color: string): NamedShapes {
  return { sole: strokePath('M-12.5 51H25', color, 6) };
}

export function drawHeeledSole(color: string): NamedShapes {
  return { sole: fillPath('M-15 49H28Q29 54 24 54H4L-1 52V54H-14Z', color) };
}
