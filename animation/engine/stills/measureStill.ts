import type { Sprite } from '../clips/compiler/compileEffect';
import type { ActorFrame, ClipFrame } from '../clips/sampler/frame';
import { isSpriteVisible } from '../clips/sampler/isSpriteVisible';
import { locateTarget } from '../clips/sampler/locateTarget';
import { WORLD_BOUNDS, type ByRole, type Role } from '../clips/world';
import type { AnchorName } from '../rig/anchors';
import type { AvatarLayer } from '../rig/avatarLayer';
import type { Bounds } from '../shapes/shape';
import { measureHead } from './measureHead';

const MARGIN = 8;

/** Hair and headwear are widest at this offset from the center of the head. */
const BRIM_OFFSET_Y = -25;

/** Circles that cover an avatar with a large hair style. */
const EXTREMITIES: { anchor: AnchorName; radius: number }[] = [
  { anchor: 'head', radius: 82 },
  { anchor: 'headTop', radius: 34 },
  { anchor: 'leadHand', radius: 20 },
  { anchor: 'rearHand', radius: 20 },
  { anchor: 'leadFoot', radius: 18 },
  { anchor: 'rearFoot', radius: 18 },
];

export function locateExtremities(actors: ByRole<ActorFrame>, owner: Role) {
  return EXTREMITIES.map(({ anchor, radius }) => ({
    ...locateTarget({ owner, anchor, x: 0, y: 0 }, actors),
    anchor,
    radius: radius * actors[owner].state.scale,
  }));
}

/** Returns the top and the sides of the hair and the headwear that `layers` draw. */
function locateHeadEdges({ actors }: ClipFrame, owner: Role, layers: AvatarLayer[]) {
  const { x, y, width } = measureHead(layers);
  const offsets = [
    { x: 0, y: y - actors[owner].state.rig.anchors.front.head.y },
    { x, y: BRIM_OFFSET_Y },
    { x: x + width, y: BRIM_OFFSET_Y },
  ];
  return offsets.map(offset => ({
    ...locateTarget({ owner, anchor: 'head', ...offset }, actors),
    radius: 0,
  }));
}

/** Returns the part of the world that holds the avatars of `layersByRole` and the visible sprites. */
export function measureStill(
  frame: ClipFrame,
  sprites: Sprite[],
  layersByRole: Partial<ByRole<AvatarLayer[]>>,
): Bounds {
  const circles = [
    ...(['sender', 'receiver'] as const).flatMap(role =>
      layersByRole[role]
        ? [
            ...locateExtremities(frame.actors, role),
            ...locateHeadEdges(frame, role, layersByRole[role]),
          ]
        : [],
    ),
    ...frame.sprites
      .map((sprite, index) => ({
        ...sprite,
        radius: (sprite.scaleY * (sprites[index]?.size ?? 0)) / 2,
      }))
      .filter(isSpriteVisible),
  ];
  const left = Math.max(WORLD_BOUNDS.x, Math.min(...circles.map(({ x, radius }) => x - radius)));
  const right = Math.min(-WORLD_BOUNDS.x, Math.max(...circles.map(({ x, radius }) => x + radius)));
  const top = Math.max(WORLD_BOUNDS.y, Math.min(...circles.map(({ y, radius }) => y - radius)));
  return {
    x: left - MARGIN,
    y: top - MARGIN,
    width: right - left + 2 * MARGIN,
    height: 3 * MARGIN - top,
  };
}
