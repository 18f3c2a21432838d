import { getStillPlaceUri } from '@poppet/animation/content/places/placeImages';
import type { ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { DrawingImage } from '../../avatar/DrawingImage';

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
