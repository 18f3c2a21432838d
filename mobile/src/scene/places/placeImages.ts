import QuickLRU from 'quick-lru';
import { renderSvgDataUri } from '../../art/renderSvg';
import type { Bounds } from '../../art/shape';
import type { AmbientMotion } from './ambientMotion';
import { composePlace, drawPlace } from './drawPlace';
import { PLACE_BOUNDS, type AmbientSprite } from './placeArt';
import { tileSprite } from './tileSprite';

export interface SpriteImage {
  uri: string;
  /** The area of the canvas that the sprite occupies. */
  bounds: Bounds;
  /** The area that the image covers, which is twice as large for a scrolling sprite. */
  imageBounds: Bounds;
  motion: AmbientMotion;
}

interface BackdropImages {
  backgroundUri: string;
  sprites: SpriteImage[];
  foregroundUri: string | null;
}

const stillUriCache = new QuickLRU<string, string>({ maxSize: 32 });
const backdropCache = new QuickLRU<string, BackdropImages>({ maxSize: 6 });

function memoizeByVariant<Result>(
  cache: QuickLRU<string, Result>,
  renderVariant: (placeId: string, isNight: boolean) => Result,
) {
  return (placeId: string, isNight: boolean): Result => {
    const cacheKey = `${placeId}:${isNight}`;
    const cachedResult = cache.get(cacheKey);
    if (cachedResult !== undefined) return cachedResult;
    const result = renderVariant(placeId, isNight);
    cache.set(cacheKey, result);
    return result;
  };
}

function renderSprite(sprite: AmbientSprite): SpriteImage {
  const { shapes, bounds: imageBounds, motion } = tileSprite(sprite);
  return { uri: renderSvgDataUri(shapes, imageBounds), bounds: sprite.bounds, imageBounds, motion };
}

export const getStillPlaceUri = memoizeByVariant(stillUriCache, (placeId, isNight) =>
  renderSvgDataUri(drawPlace(placeId, isNight), PLACE_BOUNDS),
);

export const getBackdropImages = memoizeByVariant(backdropCache, (placeId, isNight) => {
  const { background, sprites, foreground } = composePlace(placeId, isNight);
  return {
    backgroundUri: renderSvgDataUri(background, PLACE_BOUNDS),
    sprites: sprites.map(renderSprite),
    foregroundUri: foreground.length > 0 ? renderSvgDataUri(foreground, PLACE_BOUNDS) : null,
  };
});
