import type { Shape } from '../shapes/shape';
import { transformShapes } from '../shapes/transforms';
import type { AvatarLayer, Figure } from './avatarLayer';
import { getFaceVariant } from './faceCells';
import { getBone } from './gussets';
import { getLayerDepth } from './layerDepths';
import { getHeadView, HEAD_VIEWS, type HeadView, type Pose } from './pose';
import { computeSkeleton, type BoneName } from './rig';

export const HEAD_BONES: BoneName[] = ['hair', 'headBack', 'head', 'face', 'ears'];

/** A crop that ends above the elbows omits the other bones, which saves decoding time. */
export const UPPER_BODY_BONES: BoneName[] = [
  ...HEAD_BONES,
  'torso',
  'leadUpperArm',
  'rearUpperArm',
];

export function listLayerViews(turnsWith: 'head' | 'body'): HeadView[] {
  return HEAD_VIEWS.filter(view => turnsWith === 'head' || view !== 'overShoulder');
}

export function getLayerView(turnsWith: 'head' | 'body', pose: Pose): HeadView {
  'worklet';
  return turnsWith === 'head' ? getHeadView(pose) : pose.view;
}

export function drawLayer(layer: AvatarLayer, pose: Pose): Shape[] {
  switch (layer.kind) {
    case 'static':
      return layer.shapes;
    case 'turning':
      return layer.draw(getLayerView(layer.turnsWith, pose));
    case 'face':
      return layer.draw(getFaceVariant(pose, false));
    case 'hand':
      return layer.draw(pose[layer.arm].handShape);
  }
}

/** Draws `figure` on the rig canvas. With `bones`, it draws only the layers on those bones. */
export function poseLayers({ rig, layers }: Figure, pose: Pose, bones?: BoneName[]): Shape[] {
  const skeleton = computeSkeleton(pose, rig);
  const getDepth = ({ bone }: AvatarLayer) => getLayerDepth(bone, pose, true);
  return layers
    .filter(({ bone }) => bones?.includes(bone) ?? true)
    .sort((first, second) => getDepth(first) - getDepth(second))
    .flatMap(layer => {
      const { x, y, degrees, lengthScale, widthScale } = getBone(skeleton, layer.bone);
      const shapes = drawLayer(layer, pose);
      const transform = { x, y, rotate: degrees, scaleX: widthScale, scaleY: lengthScale };
      return shapes.length > 0 ? [transformShapes(transform, shapes)] : [];
    });
}
