import { fillPath, strokeTapered, type NamedShapes } from '../../../engine/shapes/namedShapes';
import {
  createEllipsePath,
  createRange,
  repeatPath,
  transformPath,
} from '../../../engine/shapes/paths';
import { FLOWER_PATH } from '../motifs';
import type { Material, Palette } from '../palette';
import type { BottomArt } from '../partFormats';
import { getContrastColor } from '../tops/garment';
import { drawBareShin, SKIRT_WAIST } from './legwear';

/** A sector around the lead hip, from 26 degrees outward to 62 degrees inward. */
const PANEL_PATH = 'M-44 2Q0 -22 15 -4L30 61A68 68 0 0 1 -60 32Z';
const GORES = createRange(-20, 55, 6).map(rotate => ({ rotate }));
const RUFFLE_PATH = repeatPath(createEllipsePath(0, 67, 10, 9), GORES);
const FOLD_CURVES = repeatPath('M4 34Q7 50 8 67', GORES.slice(1));
const FLOWERS_PATH = repeatPath(transformPath(FLOWER_PATH, { y: 56, scale: 0.42 }), GORES);

function drawPanel(cloth: Material, scaleX: 1 | -1): NamedShapes {
  const orientPath = (path: string) => transformPath(path, { scaleX });
  return {
    ruffle: fillPath(orientPath(RUFFLE_PATH), cloth.light),
    panel: fillPath(orientPath(PANEL_PATH), cloth.base),
    folds: strokeTapered(orientPath(FOLD_CURVES), cloth.shade, 2.6, 0.7),
    flowers: fillPath(orientPath(FLOWERS_PATH), getContrastColor(cloth), 0.8),
  };
}

/** A wrap skirt: its two panels overlap at rest, and fan out to fill the space between the legs. */
export function drawLongSkirt({ bottom, skin }: Palette): BottomArt {
  return {
    hips: { yoke: fillPath(`${SKIRT_WAIST}Q40 10 32 13Q0 23 -32 13Q-40 10 -34 -8Z`, bottom.shade) },
    thigh: drawPanel(bottom, 1),
    rearThigh: drawPanel(bottom, -1),
    shin: drawBareShin(skin),
  };
}
