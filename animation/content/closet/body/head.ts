import { fillPath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, transformPath } from '../../../engine/shapes/paths';
import type { Material } from '../palette';

const SKULL_PATH =
  'M0 -66C42 -66 69 -40 71 2C73 44 44 66 0 66C-44 66 -73 44 -71 2C-69 -40 -42 -66 0 -66Z';
const EAR_PATH = createEllipsePath(70, 16, 12.5, 13.5);
const INNER_EAR_PATH = 'M70 10C78 5 81 16 75 22Q72 24 70 22Q73 16 70 10Z';

export function drawEar(skin: Material): NamedShapes {
  return { ear: fillPath(EAR_PATH, skin.base), innerEar: fillPath(INNER_EAR_PATH, skin.shade) };
}

export function drawSkull(skin: Material, hairShadowPath?: string): NamedShapes {
  return {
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
