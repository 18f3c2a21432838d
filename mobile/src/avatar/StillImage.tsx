import { Image, type ImageStyle } from 'expo-image';
import QuickLRU from 'quick-lru';
import { renderSvgDataUri } from '../art/renderSvg';
import type { StillDrawing } from './stillDrawings';

const MAX_CACHED_IMAGES = 150;

const dataUris = new QuickLRU<string, string>({ maxSize: MAX_CACHED_IMAGES });

interface StillImageProps {
  /** Identifies the result of `draw`, which runs only on a cache miss. */
  cacheKey: string;
  draw: () => StillDrawing;
  style: ImageStyle;
}

function getDataUri(cacheKey: string, draw: () => StillDrawing): string {
  let dataUri = dataUris.get(cacheKey);
  if (dataUri === undefined) {
    const { shapes, bounds } = draw();
    dataUri = renderSvgDataUri(shapes, bounds);
    dataUris.set(cacheKey, dataUri);
  }
  return dataUri;
}

export function StillImage({ cacheKey, draw, style }: StillImageProps) {
  return (
    <Image
      source={{ uri: getDataUri(cacheKey, draw) }}
      style={style}
      contentFit="contain"
      cachePolicy="memory"
      accessible={false}
      accessibilityLabel=""
    />
  );
}
