import type { Shape } from '../../art/shape';
import { transformShapes } from '../../art/transforms';
import type { AvatarLayer } from '../../avatar/avatarLayers';
import { drawLayer } from '../../avatar/drawAvatar';
import { SHADOW_SHAPES } from '../../avatar/shadowShapes';
import type { ImageAsset } from '../clips/clip';
import type { Sprite } from '../compiler/compileEffect';
import { getLayerDepth, SHADOW_DEPTH, SPRITE_DEPTHS } from '../depths';
import type { ActorFrame, ClipFrame, SpriteFrame } from '../sampler/frame';
import { isSpriteVisible } from '../sampler/isSpriteVisible';
import { positionBone } from '../sampler/positionBone';
import { getShadowScale } from '../shadow';
import { VECTOR_SPRITE_BOUNDS, type ByRole } from '../stage';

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
    const depth = getLayerDepth(layer, { ...state, isInFront });
    return { type: 'shapes', shapes: [{ ...placed, opacity: state.opacity }], depth };
  });
  return [{ type: 'shapes', shapes: [shadow], depth: SHADOW_DEPTH }, ...bones];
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

/** Returns `frame` in stage coordinates, back to front. A role missing from `cast` is left out. */
export function composeStill(
  frame: ClipFrame,
  sprites: Sprite[],
  cast: Partial<ByRole<AvatarLayer[]>>,
): StillLayer[] {
  const actorLayers = (['receiver', 'sender'] as const).flatMap(role =>
    cast[role] ? drawActor(frame.actors[role], cast[role], frame.frontRole === role) : [],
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
