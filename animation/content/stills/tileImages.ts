import { getCachedValue, type Avatar } from '@poppet/core';
import QuickLRU from 'quick-lru';
import type { Clip } from '../../engine/clips/format/clip';
import type { ByRole, Direction } from '../../engine/clips/world';
import { renderSvgDataUri } from '../../engine/shapes/renderSvg';
import type { Bounds } from '../../engine/shapes/shape';
import type { StillSprite } from '../../engine/stills/composeStill';
import { composeTile } from '../../engine/stills/composeTile';
import { prepareStill } from './prepareStill';

/** A tile takes about 60 kB, and QuickLRU holds up to twice this count. */
const MAX_CACHED_TILES = 40;

export interface TileRequest extends ByRole<Avatar | null> {
  itemId: string;
  direction: Direction;
}

interface TileImages {
  bounds: Bounds;
  layers: ({ type: 'drawing'; uri: string } | StillSprite)[];
}

const tilesByRequest = new QuickLRU<string, TileImages>({ maxSize: MAX_CACHED_TILES });

function renderTileImages(clip: Clip, { sender, receiver, direction }: TileRequest): TileImages {
  const { fittedClip, figures } = prepareStill(clip, { sender, receiver });
  const { layers, bounds } = composeTile(fittedClip, figures, direction);
  return {
    bounds,
    layers: layers.map(layer =>
      layer.type === 'image'
        ? layer
        : { type: 'drawing', uri: renderSvgDataUri(layer.shapes, bounds) },
    ),
  };
}

/** `clip` is the clip of `request.itemId`. */
export function getTileImages(clip: Clip, request: TileRequest): TileImages {
  return getCachedValue(tilesByRequest, JSON.stringify(request), () =>
    renderTileImages(clip, request),
  );
}
