import { getCachedValue } from '@poppet/core';
import type { AvatarLayer } from '../rig/avatarLayer';
import { IDLE_POSE } from '../rig/pose';
import { drawLayer, HEAD_BONES } from '../rig/poseLayers';
import { measureShapes } from '../shapes/measureShapes';
import type { Bounds } from '../shapes/shape';

const boundsByLayers = new WeakMap<AvatarLayer[], Bounds>();

/** Returns the bounds of the head with its hair and headwear, on the head bone. It is memoized. */
export function measureHead(layers: AvatarLayer[]): Bounds {
  return getCachedValue(boundsByLayers, layers, () =>
    measureShapes(
      layers.flatMap(layer =>
        layer.bone !== 'face' && HEAD_BONES.includes(layer.bone) ? drawLayer(layer, IDLE_POSE) : [],
      ),
    ),
  );
}
