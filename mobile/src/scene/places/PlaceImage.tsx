import type { ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { DrawingImage } from '../../art/DrawingImage';
import { getStillPlaceUri } from './placeImages';

interface PlaceImageProps {
  placeId: string;
  isNight: boolean;
  style?: StyleProp<ImageStyle>;
}

/** A still picture of a place that covers the box given by `style`. */
export function PlaceImage({ placeId, isNight, style }: PlaceImageProps) {
  return (
    <DrawingImage source={getStillPlaceUri(placeId, isNight)} style={style} contentFit="cover" />
  );
}
