import type { SpriteImage } from '@poppet/animation/content/places/placeImages';
import { sampleAmbientMotion } from '@poppet/animation/engine/places/ambientMotion';
import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';
import type { Bounds, Point } from '@poppet/animation/engine/shapes/shape';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { formatDegrees } from '../live/formatDegrees';
import { LayerImage } from './LayerImage';

interface AmbientSpriteViewProps {
  sprite: SpriteImage;
  /** Points per canvas unit. */
  scale: number;
  clock: SharedValue<number>;
}

function getLayout(bounds: Bounds, parentOrigin: Point, scale: number) {
  return {
    left: (bounds.x - parentOrigin.x) * scale,
    top: (bounds.y - parentOrigin.y) * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
  };
}

export function AmbientSpriteView({ sprite, scale, clock }: AmbientSpriteViewProps) {
  const { uri, bounds, imageBounds, motion } = sprite;
  const isTiled = imageBounds.width > bounds.width || imageBounds.height > bounds.height;
  const pivotStyle = motion.type === 'sway' && {
    transformOrigin: [(motion.pivot.x - bounds.x) * scale, (motion.pivot.y - bounds.y) * scale, 0],
  };
  const motionStyle = useAnimatedStyle(() => {
    const { x, y, rotate, opacity } = sampleAmbientMotion(motion, bounds, clock.get());
    return {
      opacity,
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: formatDegrees(rotate) },
      ],
    };
  });

  return (
    <View
      style={[styles.positioned, getLayout(bounds, PLACE_BOUNDS, scale), isTiled && styles.clipped]}
    >
      <Animated.View
        style={[styles.positioned, getLayout(imageBounds, bounds, scale), pivotStyle, motionStyle]}
      >
        <LayerImage uri={uri} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  clipped: { overflow: 'hidden' },
});
