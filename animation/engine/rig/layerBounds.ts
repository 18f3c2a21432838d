import { measureShapes } from '../shapes/measureShapes';
import type { Bounds } from '../shapes/shape';
import type { AvatarLayer } from './avatarLayer';

/** Contains every expression. */
export const FACE_BOUNDS: Bounds = { x: -90, y: -136, width: 180, height: 160 };

/** Contains every hand shape. */
export const HAND_BOUNDS: Bounds = { x: -30, y: -20, width: 60, height: 52 };

export function getLayerBounds(layer: AvatarLayer): Bounds {
  if (layer.kind === 'static') return measureShapes(layer.shapes);
  return layer.kind === 'hand' ? HAND_BOUNDS : FACE_BOUNDS;
}
