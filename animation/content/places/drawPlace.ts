import { LAYER_NAMES, type AmbientSprite } from '../../engine/places/placeArt';
import type { Shape } from '../../engine/shapes/shape';
import { getPlaceArt } from './placeRegistry';

interface PlaceComposition {
  background: Shape[];
  sprites: AmbientSprite[];
  foreground: Shape[];
}

/** Merges the still layers of a place into those behind its sprites and those in front of them. */
export function composePlace(placeId: string, isNight: boolean): PlaceComposition {
  const layers = getPlaceArt(placeId).drawLayers(isNight);
  const splitIndex = LAYER_NAMES.indexOf(layers.ambient.inFrontOf) + 1;
  return {
    background: LAYER_NAMES.slice(0, splitIndex).flatMap(name => layers[name]),
    sprites: layers.ambient.sprites,
    foreground: LAYER_NAMES.slice(splitIndex).flatMap(name => layers[name]),
  };
}

/** Returns the whole place on the PLACE_BOUNDS canvas, with its sprites at rest. */
export function drawPlace(placeId: string, isNight: boolean): Shape[] {
  const { background, sprites, foreground } = composePlace(placeId, isNight);
  return [...background, ...sprites.flatMap(sprite => sprite.shapes), ...foreground];
}
