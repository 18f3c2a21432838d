import { getTileImages, type TileRequest } from '@poppet/animation/content/stills/tileImages';
import type { Clip } from '@poppet/animation/engine/clips/format/clip';
import { getBoundsStyle } from '@poppet/animation/engine/rig/layerLayout';
import { DrawingImage } from '../avatar/DrawingImage';
import { getSpriteFrameStyle, getSpriteLayoutStyle } from './live/spriteStyles';
import { WorldOrigin } from './live/WorldOrigin';

interface ClipTileProps extends TileRequest {
  clip: Clip;
  width: number;
  height: number;
}

/** Centers the key moment of `clip` in a parent of `width` by `height`. */
export function ClipTile({ clip, width, height, ...request }: ClipTileProps) {
  const { bounds, layers } = getTileImages(clip, request);
  const scale = Math.min(width / bounds.width, height / bounds.height);
  return (
    <WorldOrigin
      x={width / 2 - (bounds.x + bounds.width / 2) * scale}
      y={height / 2 - (bounds.y + bounds.height / 2) * scale}
    >
      {layers.map((layer, index) =>
        layer.type === 'drawing' ? (
          <DrawingImage key={index} source={layer.uri} style={getBoundsStyle(bounds, scale)} />
        ) : (
          <DrawingImage
            key={index}
            source={layer.image}
            style={[
              getSpriteLayoutStyle(layer.size, scale),
              getSpriteFrameStyle(layer.frame, scale),
            ]}
          />
        ),
      )}
    </WorldOrigin>
  );
}
