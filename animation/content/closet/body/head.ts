import { fillPath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, mirrorPath, transformPath } from '../../../engine/shapes/paths';
import type { Material } from '../palette';

const SKULL_PATH =
  'M0 -66C42 -66 69 -40 71 2C73 44 44 66 0 66C-44 66 -73 44 -71 2C-69 -40 -42 -66 0 -66Z';
const EARS_PATH = mirrorPath(createEllipsePath(70, 16, 12.5, 13.5));
const INNER_EARS_PATH = mirrorPath('M70 10C78 5 81 16 75 22Q72 24 70 22Z');

export function drawHead(skin: Material, hairShadowPath?: string): NamedShapes {
  return {
    ears: fillPath(EARS_PATH, skin.base),
    innerEars: fillPath(INNER_EARS_PATH, skin.shade),
    skull: fillPath(SKULL_PATH, skin.surface),
    ...(hairShadowPath && {
      hairShadow: fillPath(
        transformPath(hairShadowPath, { y: 3, scaleX: 0.93, scaleY: 0.93 }),
        skin.shade,
        0.55,
      ),
    }),
  };
}
