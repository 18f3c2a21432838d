import type { Sprite } from '../clips/compiler/compileEffect';
import type { ImageAsset } from '../clips/format/clip';
import type { ActorFrame, ClipFrame, SpriteFrame } from '../clips/sampler/frame';
import { isSpriteVisible } from '../clips/sampler/isSpriteVisible';
import { positionBone } from '../clips/sampler/positionBone';
import { getShadowScale } from '../clips/shadow';
import { SPRITE_DEPTHS } from '../clips/spriteDepths';
import { VECTOR_SPRITE_BOUNDS, type ByRole } from '../clips/world';
import type { AvatarLayer } from '../rig/avatarLayer';
import { DEPTHS, getLayerDepth } from '../rig/layerDepths';
import { drawLayer } from '../rig/poseLayers';
import { SHADOW_SHAPES } from '../rig/shadowShapes';
import type { Shape } from '../shapes/shape';
import { transformShapes } from '../shapes/transforms';

export interface StillSprite {
  type: 'image';
  image: ImageAsset;
  size: number;
  frame: SpriteFrame;
}

/** The SVG decoders cannot nest images, so a still alternates between drawings and images. */
export type StillLayer = { type: 'shapes'; shapes: Shape[] } | StillSprite;

type StackedLayer = StillLayer & { depth: number };

function drawActor(actor: ActorFrame, layers: AvatarLayer[], isInFront: boolean): StackedLayer[] {
  const { state } = actor;
  const shadow = transformShapes({ x: actor.x, scale: getShadowScale(actor) }, SHADOW_SHAPES);
  const bones = layers.map((layer): StackedLayer => {
    const { degrees, ...placement } = positionBone(actor, layer.bone);
    const placed = transformShapes({ ...placement, rotate: degrees }, drawLayer(layer, state.pose));
    const depth = getLayerDepth(layer.bone, state.pose, isInFront);
    return { type: 'shapes', shapes: [{ ...placed, opacity: state.opacity }], depth };
  });
  return [{ type: 'shapes', shapes: [shadow], depth: DEPTHS.shadow }, ...bones];
}

function drawSprite({ art, size }: Sprite, frame: SpriteFrame | undefined): StackedLayer[] {
  if (!frame || !isSpriteVisible(frame)) return [];
  const depth = SPRITE_DEPTHS[frame.layer];
  if (!Array.isArray(art)) return [{ type: 'image', image: art, size, frame, depth }];
  const { x, y, degrees, scaleX, scaleY, opacity } = frame;
  const scale = size / VECTOR_SPRITE_BOUNDS.width;
  const placed = transformShapes({ x, y, rotate: degrees, scale, scaleX, scaleY }, art);
  return [{ type: 'shapes', shapes: [{ ...placed, opacity }], depth }];
}

/** Returns `frame` in world coordinates, back to front. A role missing from `layersByRole` is left out. */
export function composeStill(
  frame: ClipFrame,
  sprites: Sprite[],
  layersByRole: Partial<ByRole<AvatarLayer[]>>,
): StillLayer[] {
  const actorLayers = (['receiver', 'sender'] as const).flatMap(role =>
    layersByRole[role]
      ? drawActor(frame.actors[role], layersByRole[role], frame.frontRole === role)
      : [],
  );
  const spriteLayers = sprites.flatMap((sprite, index) => drawSprite(sprite, frame.sprites[index]));
  const stack = [...actorLayers, ...spriteLayers].sort(
    (first, second) => first.depth - second.depth,
  );

  const merged: StillLayer[] = [];
  for (const layer of stack) {
    const previous = merged.at(-1);
    if (previous?.type === 'shapes' && layer.type === 'shapes')
      previous.shapes.push(...layer.shapes);
    else merged.push(layer);
  }
  return merged;
}
