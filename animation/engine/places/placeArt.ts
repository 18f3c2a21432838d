import type { Bounds, Shape } from '../shapes/shape';
import type { AmbientMotion } from './ambientMotion';

export const PLACE_BOUNDS: Bounds = { x: 0, y: 0, width: 390, height: 280 };

/** Ordered from back to front. The avatars stand in front of all of them. */
export const LAYER_NAMES = ['sky', 'far', 'ground', 'near'] as const;
type LayerName = (typeof LAYER_NAMES)[number];

/** One animated view. `shapes` use canvas coordinates and are cropped to `bounds`. */
export interface AmbientSprite {
  shapes: Shape[];
  bounds: Bounds;
  motion: AmbientMotion;
}

export interface PlaceLayers extends Record<LayerName, Shape[]> {
  ambient: { inFrontOf: LayerName; sprites: AmbientSprite[] };
}

export interface PlaceArt {
  hasNightPalette: boolean;
  drawLayers: (isNight: boolean) => PlaceLayers;
}

interface PlaceDefinition<Palette> {
  day: Palette;
  night?: NoInfer<Palette>;
  drawLayers: (palette: Palette, isNight: boolean) => PlaceLayers;
}

/** A place without a `night` palette is always drawn by day. */
export function definePlace<Palette>({
  day,
  night,
  drawLayers,
}: PlaceDefinition<Palette>): PlaceArt {
  return {
    hasNightPalette: night !== undefined,
    drawLayers: isNight => (isNight && night ? drawLayers(night, true) : drawLayers(day, false)),
  };
}
