import { getCachedValue } from '@poppet/core';
import QuickLRU from 'quick-lru';
import type { AmbientMotion } from '../../engine/places/ambientMotion';
import { PLACE_BOUNDS, type AmbientSprite } from '../../engine/places/placeArt';
import { tileSprite } from '../../engine/places/tileSprite';
import { renderSvgDataUri } from '../../engine/shapes/renderSvg';
import type { Bounds } from '../../engine/shapes/shape';
import { composePlace, drawPlace } from './drawPlace';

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

const MAX_CACHED_STILLS = 6;
const MAX_CACHED_BACKDROPS = 6;

const stillUriCache = new QuickLRU<string, string>({ maxSize: MAX_CACHED_STILLS });
const backdropCache = new QuickLRU<string, BackdropImages>({ maxSize: MAX_CACHED_BACKDROPS });

function renderSprite(sprite: AmbientSprite): SpriteImage {
  const { shapes, bounds: imageBounds, motion } = tileSprite(sprite);
  return { uri: renderSvgDataUri(shapes, imageBounds), bounds: sprite.bounds, imageBounds, motion };
}

export function getStillPlaceUri(placeId: string, isNight: boolean): string {
  return getCachedValue(stillUriCache, `${placeId}:${isNight}`, () =>
    renderSvgDataUri(drawPlace(placeId, isNight), PLACE_BOUNDS),
  );
}

function renderBackdrop(placeId: string, isNight: boolean): BackdropImages {
  const { background, sprites, foreground } = composePlace(placeId, isNight);
  return {
    backgroundUri: renderSvgDataUri(background, PLACE_BOUNDS),
    sprites: sprites.map(renderSprite),
    foregroundUri: foreground.length > 0 ? renderSvgDataUri(foreground, PLACE_BOUNDS) : null,
  };
}

export function getBackdropImages(placeId: string, isNight: boolean): BackdropImages {
  return getCachedValue(backdropCache, `${placeId}:${isNight}`, () =>
    renderBackdrop(placeId, isNight),
  );
}
