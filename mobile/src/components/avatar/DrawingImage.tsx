import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';

interface DrawingImageProps {
  /** An SVG data URI, or an imported image. */
  source: string | number;
  style: StyleProp<ImageStyle>;
  contentFit?: ImageContentFit;
  onLoad?: () => void;
}

/** Decorative art in a single native view. It loads even while it is clipped out of view. */
export function DrawingImage({ source, style, contentFit = 'fill', onLoad }: DrawingImageProps) {
  return (
    <Image
      source={source}
      style={style}
      onLoad={onLoad}
      contentFit={contentFit}
      cachePolicy="memory"
      loading="eager"
      accessible={false}
      accessibilityLabel=""
    />
  );
}
