import { flattenShapes } from '../shapes/flattenShapes';
import type { AvatarLayer } from './avatarLayer';
import { IDLE_POSE } from './pose';
import { drawLayer } from './poseLayers';

/** The Svg view, its root group and its definitions. */
const VIEWS_PER_DRAWING = 3;

/** In react-native-svg each shape and each distinct gradient is a native view. */
function countSvgViews(layer: AvatarLayer): number {
  if (layer.kind === 'face' || layer.kind === 'hand') return 0;
  // The other views of a turning layer are always images.
  const shapes = flattenShapes(drawLayer(layer, IDLE_POSE));
  if (shapes.length === 0) return 0;
  const gradientKeys = shapes
    .flatMap(shape => (shape.type === 'group' ? [] : [shape.fill, shape.stroke]))
    .filter(paint => typeof paint === 'object')
    .map(gradient => JSON.stringify(gradient));
  return VIEWS_PER_DRAWING + shapes.length + new Set(gradientKeys).size;
}

/** Returns the most detailed layers, which must be images for the rest to fit in `maxSvgViews`. */
export function selectImageLayers(layers: AvatarLayer[], maxSvgViews: number): AvatarLayer[] {
  const cheapestFirst = layers
    .map(layer => ({ layer, viewCount: countSvgViews(layer) }))
    .sort((first, second) => first.viewCount - second.viewCount);
  const imageLayers: AvatarLayer[] = [];
  let totalViewCount = 0;
  for (const { layer, viewCount } of cheapestFirst) {
    totalViewCount += viewCount;
    if (totalViewCount > maxSvgViews) imageLayers.push(layer);
  }
  return imageLayers;
}
