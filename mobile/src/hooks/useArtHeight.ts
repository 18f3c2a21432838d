import { useWindowDimensions } from 'react-native';

/** Returns the fraction `heightRatio` of the window's height, reduced to leave room for large text. */
export function useArtHeight(heightRatio: number): number {
  const { height, fontScale } = useWindowDimensions();
  return Math.round((height * heightRatio) / Math.max(fontScale, 1));
}
