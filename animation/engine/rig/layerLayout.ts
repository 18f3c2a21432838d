import type { Bounds } from '../shapes/shape';
import type { AvatarLayer } from './avatarLayer';
import { getLayerBounds } from './layerBounds';
import type { BoneName } from './rig';

/** Returns the style of a view that covers `bounds`, at `scale` points per rig unit. */
export function getBoundsStyle({ x, y, width, height }: Bounds, scale: number) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}

interface BoneGroup {
  bone: BoneName;
  /** Contains the bounds of all `members`. */
  bounds: Bounds;
  members: { layer: AvatarLayer; bounds: Bounds }[];
}

function uniteBounds(first: Bounds, second: Bounds): Bounds {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const right = Math.max(first.x + first.width, second.x + second.width);
  const bottom = Math.max(first.y + first.height, second.y + second.height);
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns one group for each animated view. The face slides inside the view of the head. */
export function groupLayersByBone(layers: AvatarLayer[]): BoneGroup[] {
  const groups: BoneGroup[] = [];
  for (const layer of layers) {
    const bounds = getLayerBounds(layer);
    if (bounds.width === 0) continue;
    const bone = layer.bone === 'face' ? 'head' : layer.bone;
    const previous = groups.at(-1);
    if (previous?.bone === bone) {
      previous.bounds = uniteBounds(previous.bounds, bounds);
      previous.members.push({ layer, bounds });
    } else {
      groups.push({ bone, bounds, members: [{ layer, bounds }] });
    }
  }
  return groups;
}
