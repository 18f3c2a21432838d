import { StyleSheet, View } from 'react-native';
import { DrawingImage } from '../../avatar/DrawingImage';

/**
 * Fills its parent with an SVG image. Android replays the drawing commands of an SVG whenever
 * something moves over it, so the result is kept in a texture. View flattening would move the
 * image out of that texture without `collapsable={false}`.
 */
export function LayerImage({ uri }: { uri: string }) {
  return (
    <View style={StyleSheet.absoluteFill} collapsable={false} renderToHardwareTextureAndroid>
      <DrawingImage source={uri} style={StyleSheet.absoluteFill} />
    </View>
  );
}
