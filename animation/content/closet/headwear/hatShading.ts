import { createVerticalGradient } from '../../../engine/shapes/gradients';
import {
  fillPath,
  fillRoundedPath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import type { Gradient } from '../../../engine/shapes/shape';
import { createHatMaterial } from '../palette';
import { INK, type Ramp } from '../ramps';

/** `folds` and `highlights` are quadratic curves. */
interface HatBody {
  outline: string;
  folds: string;
  highlights: string;
}

const FOREHEAD_SHADOW_PATH = 'M-66 -34Q0 -64 66 -34L68 -18Q0 -38 -68 -18Z';

export function createRampGradient({ light, base, shade }: Ramp): Gradient {
  return createVerticalGradient(light, base, shade);
}

export function drawHatBody(ramp: Ramp, { outline, folds, highlights }: HatBody): NamedShapes {
  const cloth = createHatMaterial(ramp);
  return {
    foreheadShadow: fillPath(FOREHEAD_SHADOW_PATH, INK, 0.14),
    body: fillRoundedPath(outline, cloth.surface),
    folds: strokeTapered(folds, cloth.shade, 3.2, 0.8),
    highlights: strokeTapered(highlights, cloth.sheen, 4.5, 0.6),
  };
}
