import type { Shape } from '../shapes/shape';
import { transformShapes } from '../shapes/transforms';
import type { AvatarLayer } from './avatarLayer';
import type { Pose } from './pose';
import { computeSkeleton, type BoneName } from './rig';

/** A crop that ends above the hips omits the other bones, which a decoder would parse in vain. */
export const UPPER_BODY_BONES: BoneName[] = [
  'head',
  'face',
  'torso',
  'leadUpperArm',
  'leadForearm',
  'rearUpperArm',
  'rearForearm',
];

export function drawLayer(layer: AvatarLayer, pose: Pose): Shape[] {
  switch (layer.kind) {
    case 'static':
      return layer.shapes;
    case 'face':
      return layer.draw(pose.expression);
    case 'blink':
      return [];
    case 'hand':
      return layer.draw(pose[layer.arm].handShape);
  }
}

export function poseLayers(layers: AvatarLayer[], pose: Pose): Shape[] {
  const skeleton = computeSkeleton(pose);
  return layers.flatMap(layer => {
    const { x, y, degrees, lengthScale } = skeleton[layer.bone];
    const shapes = drawLayer(layer, pose);
    return shapes.length > 0
      ? [transformShapes({ x, y, rotate: degrees, scaleY: lengthScale }, shapes)]
      : [];
  });
}
