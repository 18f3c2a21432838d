import type { StillDrawing } from '@poppet/animation/content/closet/stillDrawings';
import { renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import { getCachedValue } from '@poppet/core';
import type { ImageStyle } from 'expo-image';
import QuickLRU from 'quick-lru';
import type { StyleProp } from 'react-native';
import { DrawingImage } from './DrawingImage';

const MAX_CACHED_IMAGES = 150;

const dataUris = new QuickLRU<string, string>({ maxSize: MAX_CACHED_IMAGES });

interface StillImageProps {
  /** Identifies the result of `draw`, which runs only on a cache miss. */
  cacheKey: string;
  draw: () => StillDrawing;
  style: StyleProp<ImageStyle>;
}

export function StillImage({ cacheKey, draw, style }: StillImageProps) {
  const dataUri = getCachedValue(dataUris, cacheKey, () => {
    const { shapes, bounds } = draw();
    return renderSvgDataUri(shapes, bounds);
  });
  return <DrawingImage source={dataUri} style={style} contentFit="contain" />;
}
