import { getCachedValue } from '../../caching/getCachedValue';
import type { Bounds } from '../../art/shape';
import type { AvatarLayer } from '../../avatar/avatarLayers';
import { measureShapes } from '../../avatar/measureShapes';

const boundsByLayers = new WeakMap<AvatarLayer[], Bounds>();

/** Returns the bounds of the head with its hair and headwear, on the head bone. It is memoized. */
export function measureHead(layers: AvatarLayer[]): Bounds {
  return getCachedValue(boundsByLayers, layers, () =>
    measureShapes(
      layers.flatMap(layer =>
        layer.kind === 'static' && layer.bone === 'head' ? layer.shapes : [],
      ),
    ),
  );
}
