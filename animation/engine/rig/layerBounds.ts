import { measureShapes } from '../shapes/measureShapes';
import type { Bounds } from '../shapes/shape';
import type { AvatarLayer } from './avatarLayer';
import { listLayerViews } from './poseLayers';

/** Contains every expression, with a margin within which the face can slide. */
export const FACE_BOUNDS: Bounds = { x: -84, y: -128, width: 168, height: 160 };

/** Contains every hand shape. */
export const HAND_BOUNDS: Bounds = { x: -34, y: -22, width: 68, height: 58 };

export function getLayerBounds(layer: AvatarLayer): Bounds {
  switch (layer.kind) {
    case 'static':
      return measureShapes(layer.shapes);
    case 'turning':
      return measureShapes(listLayerViews(layer.turnsWith).flatMap(layer.draw));
    case 'face':
      return FACE_BOUNDS;
    case 'hand':
      return HAND_BOUNDS;
  }
}
