import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { getStillPlaceUri } from './placeImages';

interface PlaceImageProps {
  placeId: string;
  isNight: boolean;
  style?: StyleProp<ImageStyle>;
}

/** A still picture of a place that covers the box given by `style`. */
export function PlaceImage({ placeId, isNight, style }: PlaceImageProps) {
  return (
    <Image
      source={{ uri: getStillPlaceUri(placeId, isNight) }}
      style={style}
      contentFit="cover"
      cachePolicy="memory"
      accessible={false}
    />
  );
}
