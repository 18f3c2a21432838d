import type { Bounds } from '../../art/shape';
import type { AnchorName } from '../clips/anchors';
import type { Sprite } from '../compiler/compileEffect';
import type { ClipFrame } from '../sampler/frame';
import { isSpriteVisible } from '../sampler/isSpriteVisible';
import { locateTarget } from '../sampler/locateTarget';
import { STAGE_BOUNDS, type Role } from '../stage';

const MARGIN = 8;

/** Circles that cover an avatar with a large hair style. */
const EXTREMITIES: { anchor: AnchorName; radius: number }[] = [
  { anchor: 'head', radius: 96 },
  { anchor: 'headTop', radius: 40 },
  { anchor: 'leadHand', radius: 20 },
  { anchor: 'rearHand', radius: 20 },
  { anchor: 'leadFoot', radius: 18 },
  { anchor: 'rearFoot', radius: 18 },
];

export function locateExtremities({ actors }: ClipFrame, owner: Role) {
  return EXTREMITIES.map(({ anchor, radius }) => ({
    ...locateTarget({ owner, anchor, x: 0, y: 0 }, actors),
    anchor,
    radius: radius * actors[owner].state.scale,
  }));
}

/** Returns the part of the stage that holds the avatars of `roles` and the visible sprites. */
export function measureStill(frame: ClipFrame, sprites: Sprite[], roles: Role[]): Bounds {
  const circles = [
    ...roles.flatMap(role => locateExtremities(frame, role)),
    ...frame.sprites
      .map((sprite, index) => ({
        ...sprite,
        radius: (sprite.scaleY * (sprites[index]?.size ?? 0)) / 2,
      }))
      .filter(isSpriteVisible),
  ];
  const left = Math.max(STAGE_BOUNDS.x, Math.min(...circles.map(({ x, radius }) => x - radius)));
  const right = Math.min(-STAGE_BOUNDS.x, Math.max(...circles.map(({ x, radius }) => x + radius)));
  const top = Math.max(STAGE_BOUNDS.y, Math.min(...circles.map(({ y, radius }) => y - radius)));
  return {
    x: left - MARGIN,
    y: top - MARGIN,
    width: right - left + 2 * MARGIN,
    height: 3 * MARGIN - top,
  };
}
